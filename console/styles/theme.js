import { createTheme, darken, lighten } from '@mantine/core'

import { lightPalette as palette } from '../../src/styles/palette'

// Mantine's filled variant uses shades 6 and 7 (hover); its light variant uses 1, 2 (hover) and 9 (text).
function createColorScale (containerColor, color) {
  return [
    lighten(containerColor, 0.5), containerColor, darken(containerColor, 0.05),
    lighten(color, 0.7), lighten(color, 0.5), lighten(color, 0.25),
    color, darken(color, 0.15), darken(color, 0.3), color
  ]
}

const dialogDefaults = {
  defaultProps: {
    padding: 'lg',
    overlayProps: { color: palette.text, backgroundOpacity: 0.4 },
    closeButtonProps: { 'aria-label': 'Close', size: 'lg' },
    // A dialog's record is gone as soon as it closes, so an exit animation would show it empty.
    transitionProps: { exitDuration: 0 }
  },
  styles: { title: { fontFamily: 'var(--mantine-font-family-headings)', fontSize: 20, fontWeight: 700, lineHeight: 1.3, overflowWrap: 'anywhere' } }
}

export const theme = createTheme({
  black: palette.text,
  primaryColor: 'primary',
  colors: {
    primary: createColorScale(palette.primaryContainer, palette.primary),
    success: createColorScale(palette.successContainer, palette.success),
    warning: createColorScale(palette.warningContainer, palette.warning),
    danger: createColorScale(palette.dangerContainer, palette.danger),
    neutral: createColorScale(palette.neutralContainer, palette.mutedText),
    // Mantine draws its own borders, hover backgrounds and secondary text from `gray`.
    gray: [
      palette.background, palette.neutralContainer, palette.divider, palette.divider, lighten(palette.outline, 0.45),
      palette.outline, palette.mutedText, palette.mutedText, palette.text, palette.text
    ]
  },
  fontFamily: 'Roboto, system-ui, sans-serif',
  fontSizes: { xs: '0.8125rem', sm: '0.9375rem', md: '1rem', lg: '1.125rem', xl: '1.375rem' },
  headings: {
    fontFamily: '"Roboto Slab", system-ui, serif',
    sizes: { h1: { fontSize: '1.625rem' }, h2: { fontSize: '1.125rem' }, h3: { fontSize: '1rem' } }
  },
  radius: { md: '0.625rem', lg: '1rem' },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Text: { defaultProps: { size: 'sm' } },
    Anchor: { defaultProps: { size: 'sm' } },
    Paper: { defaultProps: { radius: 'lg' } },
    Drawer: dialogDefaults,
    Modal: { ...dialogDefaults, defaultProps: { ...dialogDefaults.defaultProps, centered: true, radius: 'lg' } },
    Popover: { defaultProps: { shadow: 'md' } },
    // The list box itself scrolls, which assistive technology handles better than a scroll area around it.
    Select: { defaultProps: { withScrollArea: false }, styles: { options: { maxHeight: 300, overflowY: 'auto' } } },
    Notification: { defaultProps: { withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } } },
    InputWrapper: { styles: { label: { marginBottom: 4 }, description: { fontSize: 13 }, error: { fontSize: 13 } } }
  }
})

/** Exposes each palette entry to style sheets: `mutedText` becomes `--color-muted-text`. */
export function resolveCssVariables () {
  const paletteVariables = Object.entries(palette).map(([name, color]) => {
    return [`--color-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`, color]
  })
  return {
    variables: Object.fromEntries(paletteVariables),
    light: { '--mantine-color-error': palette.danger, '--mantine-color-placeholder': palette.mutedText },
    dark: {}
  }
}
