import { mdiClockAlertOutline, mdiHandBackRight, mdiHomeAlertOutline, mdiPencilOutline } from '@mdi/js'

import { CHECK_METHODS, CHECK_TYPE_LABELS, describeCorrection } from '../checks/checkText'
import { formatRelativeTime } from '../format'

export const ALERT_KINDS = {
  detected: { label: 'Alcohol detected', icon: mdiHandBackRight, color: 'danger' },
  downward_correction: { label: 'Reading corrected downward', icon: mdiPencilOutline, color: 'danger' },
  take_home_conflict: { label: 'Vehicle taken home', icon: mdiHomeAlertOutline, color: 'warning' },
  missed_pre: { label: 'Pre-drive check missed', icon: mdiClockAlertOutline, color: 'warning' },
  missed_post: { label: 'Post-drive check missed', icon: mdiClockAlertOutline, color: 'warning' }
}

/** Returns the `title` and one-line `description` of an alert. Times not on the day of `nowMs` carry their date. */
export function describeAlert ({ kind, check, reservation }, nowMs, timeZone) {
  const { label } = ALERT_KINDS[kind]
  const reservedFrom = reservation && formatRelativeTime(reservation.start_at, nowMs, timeZone)

  if (kind === 'take_home_conflict') {
    return {
      title: `${label}: ${reservation.vehicle.name}`,
      description: `It won’t be back for ${reservation.driver.display_name}’s reservation from ${reservedFrom}`
    }
  }

  const vehicleText = reservation ? `${reservation.vehicle.name}, reserved from ${reservedFrom}` : check.vehicle?.name
  if (!check) return { title: `${label}: ${reservation.driver.display_name}`, description: vehicleText }

  const parts = [
    `${CHECK_TYPE_LABELS[check.type]} at ${formatRelativeTime(check.measured_at, nowMs, timeZone)}`,
    vehicleText,
    check.ocr_corrected ? describeCorrection(check) : `${CHECK_METHODS[check.method].label} reading`
  ]
  return { title: `${label}: ${check.driver.display_name}`, description: parts.filter(Boolean).join(' · ') }
}

/** Returns the console path at which an administrator acts on an alert. */
export function getAlertPath ({ kind, check, reservation }) {
  if (check) return `/?check=${check.id}`
  return kind === 'take_home_conflict' ? `/reservations?reservation=${reservation.id}` : '/missed'
}
