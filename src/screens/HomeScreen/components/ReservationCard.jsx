import { useTranslation } from 'react-i18next'

import { CHECK_TYPES, getCoverage } from '../../../domain/badges'
import { formatTimeRange, getDateKey } from '../../../domain/time'
import { useDayFormat } from '../../../hooks'
import { BadgeRow, ListRow, RowGroup, StatusBadge, Text } from '../../../ui'
import { RESULT_APPEARANCES, VEHICLE_ICON } from '../../components/checkAppearance'

const BADGE_APPEARANCES = {
  upcoming: { icon: 'clock-outline', tone: 'neutral' },
  due: { icon: 'clock-outline', tone: 'warning' },
  done: { icon: 'check', tone: 'success' },
  detected: RESULT_APPEARANCES.detected,
  missing: { icon: 'alert-circle-outline', tone: 'danger' }
}

export function ReservationCard ({ reservation, schedule, onPress }) {
  const { t } = useTranslation()
  const { formatDayRange, formatShortTime } = useDayFormat()
  const { checks, nowMs, timeZone } = schedule
  const { vehicle, start_at: startAt, end_at: endAt } = reservation
  const isWithinToday = [startAt, endAt].every(instant => getDateKey(instant, timeZone) === getDateKey(nowMs, timeZone))

  return (
    <RowGroup>
      <ListRow
        icon={VEHICLE_ICON}
        title={vehicle.name}
        subtitle={vehicle.plate}
        trailing={<Text variant='label'>{isWithinToday ? formatTimeRange(startAt, endAt, timeZone) : formatDayRange(startAt, endAt)}</Text>}
        onPress={onPress}
      >
        <BadgeRow>
          {CHECK_TYPES.map(type => {
            const { status, window } = getCoverage(reservation, type, checks, nowMs)
            const { icon, tone } = BADGE_APPEARANCES[status]
            const label = t(`home.badge.${status}`, { check: t(`home.checkName.${type}`), time: formatShortTime(window.opens_at) })
            return <StatusBadge key={type} icon={icon} tone={tone} label={label} />
          })}
        </BadgeRow>
      </ListRow>
    </RowGroup>
  )
}
