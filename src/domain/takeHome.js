import { buildLogUpdate, getLogValues, isLogEditable } from './drivingLog'

/**
 * @typedef {object} TakeHome
 * @property {string} reservationId
 * @property {string | null} logId `null` when the log is not cached.
 * @property {string} vehicleName
 * @property {string} returnAt
 * @property {boolean} isSent False while the server does not know this return time.
 */

/**
 * Returns the driver's take-homes, earliest return first. A log is newer than its cached reservation right after
 * an edit, so it decides. A log whose reservation is not listed (cancelled, or over) counts only for an unsent edit.
 *
 * @returns {TakeHome[]}
 */
export function getTakeHomes ({ reservations, logs, edits }) {
  const listedReservationIds = new Set(reservations.map(reservation => reservation.id))
  const loggedReservationIds = new Set(logs.map(log => log.reservation.id))

  const logTakeHomes = logs
    .map(log => buildLogTakeHome(log, edits[log.id]))
    .filter(takeHome => listedReservationIds.has(takeHome.reservationId) || !takeHome.isSent)
  const reservationTakeHomes = reservations
    .filter(reservation => !loggedReservationIds.has(reservation.id))
    .map(buildReservationTakeHome)

  return [...logTakeHomes, ...reservationTakeHomes]
    .filter(takeHome => takeHome.returnAt !== null)
    .sort((first, second) => Date.parse(first.returnAt) - Date.parse(second.returnAt))
}

function buildLogTakeHome (log, edit) {
  const returnAt = edit && isLogEditable(log)
    ? buildLogUpdate(log, getLogValues(log, edit.values)).take_home_return_at
    : log.take_home_return_at
  return {
    reservationId: log.reservation.id,
    logId: log.id,
    vehicleName: log.vehicle.name,
    returnAt,
    isSent: Date.parse(returnAt) === Date.parse(log.take_home_return_at)
  }
}

function buildReservationTakeHome (reservation) {
  return {
    reservationId: reservation.id,
    logId: null,
    vehicleName: reservation.vehicle.name,
    returnAt: reservation.take_home_return_at,
    isSent: true
  }
}
