import { DarkTheme, DefaultTheme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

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
    secondaryContainer: palette.primaryContainer,
    onSecondaryContainer: palette.primary,
    tertiary: palette.primary,
    tertiaryContainer: palette.primaryContainer,
    onTertiaryContainer: palette.primary,
    onBackground: palette.text,
    onSurface: palette.text,
    surfaceVariant: palette.neutralContainer,
    onSurfaceVariant: palette.mutedText,
    outlineVariant: palette.divider,
    error: palette.danger,
    errorContainer: palette.dangerContainer,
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

function buildTheme (paperTheme, navigationTheme, palette) {
  return {
    ...paperTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' } }),
    colors: { ...paperTheme.colors, ...buildMaterialColors(palette), ...palette, ...solidColors },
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

export const lightTheme = buildTheme(MD3LightTheme, DefaultTheme, lightPalette)
export const darkTheme = buildTheme(MD3DarkTheme, DarkTheme, darkPalette)
