import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { getLogValues } from '../../../domain/drivingLog'
import { formatKm } from '../../../domain/odometer'
import { useDayFormat, usePullToRefresh } from '../../../hooks'
import { refreshLog, selectLogEdit } from '../../../store/logs'
import { Banner, Icon, KeyValueRow, ListRow, RowGroup, Screen, SectionTitle, Text } from '../../../ui'
import { CheckBadges } from './CheckBadges'
import { OdometerTitle } from './OdometerTitle'
import { ReviewBanner } from './ReviewBanner'

/** A submitted or approved log. */
export function LogSummary ({ log, header }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { formatDayTime } = useDayFormat()
  const edit = useSelector(state => selectLogEdit(state, log.id))
  const refresh = usePullToRefresh(() => dispatch(refreshLog(log.id)))

  return (
    <Screen header={header} refresh={refresh}>
      <ReviewBanner log={log} />
      {edit && edit.syncState !== 'sent' && (
        <Banner icon='alert-outline' title={t('logs.review.changedTitle')} message={t(`logs.review.changedMessage.${log.status}`)} />
      )}
      <CheckBadges log={log} />
      <OdometerTitle values={getLogValues(log)} />
      <RowGroup>
        <KeyValueRow icon='ray-start-arrow' label={t('logs.summary.odo_start')} value={t('logs.km', { km: formatKm(log.odo_start) })} />
        <KeyValueRow icon='flag-checkered' label={t('logs.summary.odo_end')} value={t('logs.km', { km: formatKm(log.odo_end) })} />
      </RowGroup>
      <SectionTitle title={t('logs.form.trip')} />
      <RowGroup>
        <TextRow label={t('logs.field.destination')} text={log.destination} />
        <TextRow label={t('logs.field.purpose')} text={log.purpose} />
        {log.notes ? <TextRow label={t('logs.field.notes')} text={log.notes} /> : null}
      </RowGroup>
      {log.take_home && (
        <RowGroup>
          <ListRow
            leading={<Icon name='home-clock-outline' color='primary' />}
            title={t('logs.summary.takenHome')}
            subtitle={t('logs.returnBy', { time: formatDayTime(log.take_home_return_at) })}
          />
        </RowGroup>
      )}
    </Screen>
  )
}

function TextRow ({ label, text }) {
  const { t } = useTranslation()
  return (
    <View accessible style={styles.textRow}>
      <Text variant='caption' color='mutedText'>{label}</Text>
      <Text color={text ? 'text' : 'mutedText'}>{text || t('logs.form.notEntered')}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  textRow: { paddingHorizontal: 16, paddingVertical: 12, gap: 2 }
})
