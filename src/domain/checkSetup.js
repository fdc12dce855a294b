import { compareToWindow } from './badges'
import { findNextCoverage, findRecentCheck } from './nextAction'

function getDefaultType (reservation, schedule) {
  if (schedule.nowMs < Date.parse(reservation.start_at)) return 'pre'

  const nextCoverage = findNextCoverage({ ...schedule, reservations: [reservation] })
  if (nextCoverage) return nextCoverage.type
  return compareToWindow(schedule.nowMs, reservation.pre_window) === 'after' ? 'post' : 'pre'
}

/**
 * Completes the driver's `choices` to `{ type, reservation, vehicleId }`.
 * @param {{ type?: string, reservationId?: string|null, vehicleId?: string|null }} choices Undefined takes the default; null means none.
 * @param {import('./nextAction').Schedule} schedule
 */
export function applySetupDefaults (choices, schedule) {
  const reservation = choices.reservationId === undefined
    ? findNextCoverage(schedule)?.reservation
    : schedule.reservations.find(({ id }) => id === choices.reservationId)
  if (reservation) return { type: choices.type ?? getDefaultType(reservation, schedule), reservation, vehicleId: reservation.vehicle.id }

  const recentCheck = findRecentCheck(schedule)
  const isDriving = recentCheck?.type === 'pre' && recentCheck.result === 'not_detected'
  const { type = isDriving ? 'post' : 'pre', vehicleId = isDriving ? recentCheck.vehicle_id : null } = choices
  return { type, reservation: null, vehicleId }
}

export function isPairingRequired (detector, pairings) {
  return detector.kind === 'ble' && !pairings[detector.id]
}

/** Orders detectors by how likely the driver is to use them: used last, paired on this phone, their own, the company's. */
export function sortDetectorsByRelevance (detectors, { lastUsedDetectorId, pairings }) {
  function getRank (detector) {
    if (detector.id === lastUsedDetectorId) return 0
    if (pairings[detector.id]) return 1
    return detector.owner ? 2 : 3
  }
  return [...detectors].sort((first, second) => getRank(first) - getRank(second))
}
