import { mdiAlertCircleOutline, mdiCalendarBlankOutline, mdiCancel, mdiHomeClockOutline, mdiKeyboardReturn, mdiSteering } from '@mdi/js'

import { useCurrentTime } from '../../../hooks/useCurrentTime'
import { getReservationCoverage } from '../../../timeline/reservationCoverage'
import { StatusBadge } from '../../../ui'

const STATUS_BADGES = {
  booked: { label: 'Booked', icon: mdiCalendarBlankOutline },
  in_use: { label: 'In use', icon: mdiSteering, color: 'primary' },
  returned: { label: 'Returned', icon: mdiKeyboardReturn },
  cancelled: { label: 'Cancelled', icon: mdiCancel }
}

export function ReservationStatusBadge ({ reservation }) {
  const nowMs = useCurrentTime()
  const isTakenHome = reservation.status === 'in_use' && reservation.take_home_return_at && nowMs >= Date.parse(reservation.end_at)
  return isTakenHome ? <StatusBadge color='primary' icon={mdiHomeClockOutline} label='Taken home' /> : <StatusBadge {...STATUS_BADGES[reservation.status]} />
}

/** How the reservation's checks stand. It renders nothing where that would only repeat the status. */
export function CoverageBadge ({ reservation }) {
  const coverage = getReservationCoverage(reservation, useCurrentTime())
  if (coverage.color === 'neutral') return null
  const isUncheckedDrive = reservation.is_driving_without_check && coverage.color !== 'danger'
  return <StatusBadge {...coverage} {...isUncheckedDrive && { icon: mdiAlertCircleOutline, label: 'Driving without a check' }} />
}
