import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useDayFormat } from '../../../hooks'
import { useStyles } from '../../../styles'
import { Icon, ReadingValue, Text } from '../../../ui'
import { RESULT_APPEARANCES } from '../../components/checkAppearance'

export function ResultHero ({ check }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatDayTime } = useDayFormat()

  return (
    <View style={styles.hero}>
      <View style={styles.iconCircle}>
        <Icon name={RESULT_APPEARANCES[check.result].icon} size={52} color='onHeader' />
      </View>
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
    hero: { paddingHorizontal: 16, paddingTop: 24, paddingBottom: 26, alignItems: 'center', gap: 4 },
    iconCircle: { width: 88, height: 88, borderRadius: 44, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.headerOverlay },
    title: { marginTop: 10, fontSize: 30, lineHeight: 38 }
  }
}
