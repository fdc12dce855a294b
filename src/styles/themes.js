import { DarkTheme, DefaultTheme } from '@react-navigation/native'
// Paper's Babel plugin has no mapping for MD3LightTheme or MD3DarkTheme, so importing either bundles all of Paper.
import { configureFonts, DefaultTheme as PaperDefaultTheme } from 'react-native-paper'

import { darkPalette, lightPalette } from './palette'
import { fontFamilies } from './typography'

// Solid fills carry white content, so they are the same in both color schemes.
const solidColors = {
  successSolid: lightPalette.success,
  dangerSolid: lightPalette.danger,
  onHeaderMuted: 'rgba(255, 255, 255, 0.88)',
  headerOverlay: 'rgba(255, 255, 255, 0.16)',
  headerTrack: 'rgba(255, 255, 255, 0.28)'
}

function buildTones (palette) {
  return {
    primary: { color: palette.primary, container: palette.primaryContainer },
    success: { color: palette.success, container: palette.successContainer },
    warning: { color: palette.warning, container: palette.warningContainer },
    danger: { color: palette.danger, container: palette.dangerContainer },
    neutral: { color: palette.mutedText, container: palette.neutralContainer }
  }
}

function buildMaterialColors (palette) {
  return {
    onPrimaryContainer: palette.primary,
    secondary: palette.primary,
    onSecondary: palette.onPrimary,
    secondaryContainer: palette.primaryContainer,
    onSecondaryContainer: palette.primary,
    tertiary: palette.primary,
    onTertiary: palette.onPrimary,
    tertiaryContainer: palette.primaryContainer,
    onTertiaryContainer: palette.primary,
    onBackground: palette.text,
    onSurface: palette.text,
    surfaceVariant: palette.neutralContainer,
    onSurfaceVariant: palette.mutedText,
    surfaceDisabled: palette.neutralContainer,
    onSurfaceDisabled: palette.outline,
    inverseSurface: palette.text,
    inverseOnSurface: palette.surface,
    inversePrimary: palette.primaryContainer,
    outlineVariant: palette.divider,
    error: palette.danger,
    onError: palette.onPrimary,
    errorContainer: palette.dangerContainer,
    onErrorContainer: palette.danger,
    backdrop: 'rgba(0, 0, 0, 0.55)',
    elevation: {
      level0: 'transparent',
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.surface,
      level5: palette.surface
    }
  }
}

function buildTheme (navigationTheme, palette) {
  return {
    ...PaperDefaultTheme,
    dark: navigationTheme.dark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' } }),
    colors: { ...PaperDefaultTheme.colors, ...buildMaterialColors(palette), ...palette, ...solidColors },
    tones: buildTones(palette),
    navigation: {
      ...navigationTheme,
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.divider,
        notification: palette.danger
      }
    }
  }
}

export const lightTheme = buildTheme(DefaultTheme, lightPalette)
export const darkTheme = buildTheme(DarkTheme, darkPalette)
