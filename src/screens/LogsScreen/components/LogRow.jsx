import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getDistanceKm, getLogValues, isLogEditable } from '../../../domain/drivingLog'
import { formatKm } from '../../../domain/odometer'
import { formatShortDate, formatTimeRange } from '../../../domain/time'
import { useTimeZone } from '../../../hooks'
import { selectLogEdit } from '../../../store/logs'
import { BadgeRow, ListRow, StatusBadge, Text } from '../../../ui'
import { VEHICLE_ICON } from '../../components/checkAppearance'
import { LOG_STATUS_APPEARANCES } from '../../components/logAppearance'

export function LogRow ({ log }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const timeZone = useTimeZone()
  const edit = useSelector((state) => selectLogEdit(state, log.id))

  const values = getLogValues(log, edit?.values)
  const distanceKm = getDistanceKm(values)
  const { start_at: startAt, end_at: endAt } = log.reservation
  const hasUnsentEdit = isLogEditable(log) && edit !== undefined && edit.syncState !== 'sent'

  return (
    <ListRow
      icon={VEHICLE_ICON}
      title={log.vehicle.name}
      subtitle={`${formatShortDate(startAt, timeZone)} · ${formatTimeRange(startAt, endAt, timeZone)}`}
      trailing={distanceKm !== null && <Text variant='label'>{t('logs.km', { km: formatKm(distanceKm) })}</Text>}
      hasChevron
      onPress={() => navigation.navigate('LogForm', { logId: log.id })}
    >
      {log.status === 'returned' && <Text variant='small' numberOfLines={2}>{t('logs.comment', { comment: log.review_comment })}</Text>}
      <BadgeRow>
        <StatusBadge {...LOG_STATUS_APPEARANCES[log.status]} label={t(`logs.status.${log.status}`)} />
        {values.take_home && <StatusBadge icon='home-clock-outline' label={t('logs.takeHome.badge')} />}
        {hasUnsentEdit && <StatusBadge icon='cloud-off-outline' tone='warning' label={t('logs.unsentChanges')} />}
      </BadgeRow>
    </ListRow>
  )
}
