import { useTranslation } from 'react-i18next'

import { Text } from './Text'

const SIZES = {
  small: { valueStyle: {}, unitVariant: 'caption' },
  large: { valueStyle: { fontSize: 56, lineHeight: 66 }, unitVariant: 'button', maxFontScale: 1.15 },
  hero: { valueStyle: { fontSize: 64, lineHeight: 74 }, unitVariant: 'button', maxFontScale: 1.1 }
}

// The unit inherits the value's line height; its own smaller one would clip the digits on Android.
const UNIT_STYLE = { lineHeight: undefined }

/** Shows a decimal string with its unit. `unit` is the API's value, such as `mg_l_breath`. */
export function ReadingValue ({ value, unit = 'mg_l_breath', size = 'large', color = 'text', unitColor = 'mutedText' }) {
  const { t } = useTranslation()
  const { valueStyle, unitVariant, maxFontScale } = SIZES[size]
  return (
    <Text variant='bodyStrong' color={color} maxFontSizeMultiplier={maxFontScale} style={valueStyle}>
      {value}
      <Text variant={unitVariant} color={unitColor} style={UNIT_STYLE}>{` ${t(`common.unit.${unit}`)}`}</Text>
    </Text>
  )
}
