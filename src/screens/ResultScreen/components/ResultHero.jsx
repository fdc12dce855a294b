import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { useDayFormat } from '../../../hooks'
import { useStyles } from '../../../styles'
import { Icon, ReadingValue, Text } from '../../../ui'
import { RESULT_APPEARANCES } from '../../components/checkAppearance'

// Below this, relative to the font scale, the icon would push "Do not drive." off the screen.
const MIN_WINDOW_HEIGHT_FOR_ICON_DP = 660

export function ResultHero ({ check }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatDayTime } = useDayFormat()
  const { height, fontScale } = useWindowDimensions()

  return (
    <View style={styles.hero}>
      {height / fontScale >= MIN_WINDOW_HEIGHT_FOR_ICON_DP && (
        <View style={styles.iconCircle}>
          <Icon name={RESULT_APPEARANCES[check.result].icon} size={52} color='onHeader' />
        </View>
      )}
      <Text role='heading' variant='display' color='onHeader' align='center' style={styles.title}>{t(`common.result.${check.result}`)}</Text>
      <ReadingValue value={check.value_mg_l} size='hero' color='onHeader' unitColor='onHeader' />
      <Text variant='small' color='onHeader' align='center'>
        {`${t(`common.checkTitle.${check.type}`)} · ${formatDayTime(check.measured_at)}`}
      </Text>
    </View>
  )
}

function createStyles ({ colors }) {
  return {
    hero: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 28, alignItems: 'center', gap: 4 },
    iconCircle: { marginVertical: 14, width: 88, height: 88, borderRadius: 44, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.headerOverlay },
    title: { fontSize: 30, lineHeight: 38 }
  }
}
