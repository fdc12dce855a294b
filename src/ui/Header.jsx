import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles, useTheme } from '../styles'
import { IconButton } from './IconButton'
import { Text } from './Text'

const CHECK_STEPS = [1, 2, 3, 4]
// The header does not scroll, so it must leave the screen to the content.
const MAX_CAPTION_FONT_SCALE = 1.4

/** The solid area that extends under the status bar. `color` is a key of `theme.colors`. */
export function HeaderSurface ({ color = 'header', style, children }) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  return (
    <View style={{ backgroundColor: colors[color], paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
      <View style={style}>{children}</View>
    </View>
  )
}

/** The header of a stack screen. `step` (1 to 4) adds the check flow's subtitle and step bar. */
export function Header ({ title, subtitle, step, onBack, onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const caption = step ? t('common.step', { step, stepCount: CHECK_STEPS.length }) : subtitle

  return (
    <HeaderSurface>
      <View style={styles.bar}>
        <View style={styles.buttonSlot}>
          {onBack && <IconButton icon='arrow-left' color='onHeader' label={t('common.back')} onPress={onBack} />}
          {onClose && <IconButton icon='close' color='onHeader' label={t('common.close')} onPress={onClose} />}
        </View>
        <View style={styles.titles}>
          <Text role='heading' variant='subtitle' color='onHeader' align='center' numberOfLines={2}>{title}</Text>
          {caption ? <Text variant='caption' color='onHeaderMuted' align='center' numberOfLines={2} maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>{caption}</Text> : null}
        </View>
        <View style={styles.buttonSlot} />
      </View>
      {step && (
        <View style={styles.stepBar}>
          {CHECK_STEPS.map(stepNumber => <View key={stepNumber} style={[styles.step, stepNumber <= step && styles.reachedStep]} />)}
        </View>
      )}
    </HeaderSurface>
  )
}

/** The header of a tab screen. */
export function LargeHeader ({ title }) {
  const styles = useStyles(createStyles)
  return (
    <HeaderSurface style={styles.largeBar}>
      <Text role='heading' variant='headline' color='onHeader' style={styles.titles}>{title}</Text>
    </HeaderSurface>
  )
}

function createStyles ({ colors }) {
  return {
    bar: { minHeight: 64, paddingHorizontal: 4, paddingVertical: 8, flexDirection: 'row', alignItems: 'center' },
    largeBar: { minHeight: 64, paddingHorizontal: 16, paddingVertical: 8, flexDirection: 'row', alignItems: 'center' },
    buttonSlot: { width: 48 },
    titles: { flex: 1 },
    stepBar: { paddingHorizontal: 16, paddingTop: 2, paddingBottom: 16, flexDirection: 'row', gap: 6 },
    step: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.headerTrack },
    reachedStep: { backgroundColor: colors.onHeader }
  }
}
