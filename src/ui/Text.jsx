import { Text as NativeText } from 'react-native'

import { typography, useTheme } from '../styles'

// Titles are already large; at 200 % one word would be wider than a small phone.
const MAX_FONT_SCALES = { display: 1.3, headline: 1.5, title: 1.6, subtitle: 1.6 }

/** `variant` is a key of `typography`; `color` is a key of `theme.colors`. */
export function Text ({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: colors[color], textAlign: align, fontVariant: ['tabular-nums'] }, style]}
      {...textProps}
    />
  )
}
