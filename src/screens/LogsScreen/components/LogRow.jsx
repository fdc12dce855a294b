import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getDistanceKm, getLogValues, isLogEditable } from '../../../domain/drivingLog'
import { formatKm } from '../../../domain/odometer'
import { formatShortDate, formatTime } from '../../../domain/time'
import { useTimeZone } from '../../../hooks'
import { selectLogEdit } from '../../../store/logs'
import { BadgeRow, ListRow, StatusBadge, Text, TrailingColumn } from '../../../ui'
import { VEHICLE_ICON } from '../../components/checkAppearance'
import { LOG_STATUS_APPEARANCES } from '../../components/logAppearance'

export function LogRow ({ log }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const timeZone = useTimeZone()
  const edit = useSelector(state => selectLogEdit(state, log.id))

  const values = getLogValues(log, edit?.values)
  const distanceKm = getDistanceKm(values)
  const startAt = log.reservation.start_at
  const hasUnsentEdit = isLogEditable(log) && edit !== undefined && edit.syncState !== 'sent'

  const trailing = (
    <TrailingColumn>
      {distanceKm !== null && <Text variant='bodyStrong'>{t('logs.km', { km: formatKm(distanceKm) })}</Text>}
      <StatusBadge {...LOG_STATUS_APPEARANCES[log.status]} label={t(`logs.status.${log.status}`)} isPlain />
    </TrailingColumn>
  )

  return (
    <ListRow
      icon={VEHICLE_ICON}
      title={log.vehicle.name}
      subtitle={`${formatShortDate(startAt, timeZone)}, ${formatTime(startAt, timeZone)}`}
      trailing={trailing}
      onPress={() => navigation.navigate('LogForm', { logId: log.id })}
    >
      {log.status === 'returned' && <Text variant='small' numberOfLines={2}>{t('logs.comment', { comment: log.review_comment })}</Text>}
      {(values.take_home || hasUnsentEdit) && (
        <BadgeRow>
          {values.take_home && <StatusBadge icon='home-clock-outline' label={t('logs.takeHome.badge')} />}
          {hasUnsentEdit && <StatusBadge icon='cloud-off-outline' tone='warning' label={t('logs.unsentChanges')} />}
        </BadgeRow>
      )}
    </ListRow>
  )
}
