import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useDayFormat, useIsCompactHeight } from '../../../hooks'
import { useStyles } from '../../../styles'
import { Icon, ReadingValue, Text } from '../../../ui'
import { RESULT_APPEARANCES } from '../../components/checkAppearance'

export function ResultHero ({ check }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatDayTime } = useDayFormat()
  // The large icon would push "Do not drive." off a short screen.
  const isCompact = useIsCompactHeight()
  const { icon } = RESULT_APPEARANCES[check.result]

  return (
    <View style={styles.hero}>
      {!isCompact && <View style={styles.iconCircle}><Icon name={icon} size={52} color='onHeader' /></View>}
      <View style={styles.titleRow}>
        {isCompact && <Icon name={icon} size={30} color='onHeader' />}
        <Text role='heading' variant='display' color='onHeader' align='center' style={styles.title}>{t(`common.result.${check.result}`)}</Text>
      </View>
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
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    title: { flexShrink: 1, fontSize: 30, lineHeight: 38 }
  }
}
