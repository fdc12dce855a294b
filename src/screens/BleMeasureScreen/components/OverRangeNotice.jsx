import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAnnouncement } from '../../../hooks'
import { Banner, Button, Hint, IconTile, Text } from '../../../ui'

/** An over-range reading creates no check, so the driver must be stopped here and tell the administrator. */
export function OverRangeNotice ({ onRetry }) {
  const { t } = useTranslation()
  const title = t('bluetooth.overRange.title')
  const warning = t('bluetooth.overRange.warning')
  useAnnouncement(`${title}. ${t('common.doNotDrive')} ${warning}`)

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <IconTile icon='hand-back-right' tone='danger' size={80} isRound />
        <Text role='heading' variant='title' align='center'>{title}</Text>
      </View>
      <Banner tone='danger' isProminent title={t('common.doNotDrive')} message={warning} />
      <Hint text={t('bluetooth.overRange.hint')} />
      <Button variant='tonal' icon='refresh' label={t('bluetooth.overRange.measureAgain')} onPress={onRetry} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 12 },
  heading: { marginBottom: 8, alignItems: 'center', gap: 16 }
})
