import { mdiCheck, mdiClockOutline, mdiPencilOutline, mdiUndoVariant } from '@mdi/js'

import { formatKm } from '../../../src/domain/odometer'

export const LOG_STATUS_BADGES = {
  draft: { label: 'Draft', icon: mdiPencilOutline, color: 'neutral' },
  submitted: { label: 'Waiting', icon: mdiClockOutline, color: 'primary' },
  approved: { label: 'Approved', icon: mdiCheck, color: 'success' },
  returned: { label: 'Returned', icon: mdiUndoVariant, color: 'warning' }
}

/** Returns "42 km", or "Incomplete" while the odometer readings give no distance, as in a draft or a returned log. */
export function formatDistance ({ odo_start: startKm, odo_end: endKm }) {
  return startKm === null || endKm === null || endKm < startKm ? 'Incomplete' : `${formatKm(endKm - startKm)} km`
}

export function formatOdometerRange ({ odo_start: startKm, odo_end: endKm }) {
  return `${formatKm(startKm) || '?'} to ${formatKm(endKm) || '?'}`
}

export function describeOdometerGap ({ odo_start: startKm, odometer_gap_km: gapKm }) {
  return `The vehicle’s previous log ends at ${formatKm(startKm - gapKm)} km and this one starts at ${formatKm(startKm)} km, so no log covers ${formatKm(gapKm)} km.`
}
