import { parseOdometer } from './odometer'
import { addDays, formatTime, getDateKey, parseLocalDateTime } from './time'

/** @typedef {import('../api/schema').components['schemas']['Log']} Log */

/**
 * What the driver sees in the form. The keys are the API's field names, and the odometers are text as typed.
 *
 * @typedef {object} LogValues
 * @property {string} odo_start
 * @property {string} odo_end
 * @property {string} destination
 * @property {string} purpose
 * @property {string} notes
 * @property {boolean} take_home
 * @property {string | null} take_home_return_at
 */

export const MAX_TAKE_HOME_DAYS = 31

const MAX_TAKE_HOME_MS = MAX_TAKE_HOME_DAYS * 24 * 60 * 60 * 1000
const ODOMETER_FIELDS = ['odo_start', 'odo_end']

export function isLogEditable (log) {
  return log.status === 'draft' || log.status === 'returned'
}

/**
 * Returns the log's values with the driver's changes on top. A read-only log shows only what the server holds.
 *
 * @param {Log} log
 * @param {Partial<LogValues>} [changedValues]
 * @returns {LogValues}
 */
export function getLogValues (log, changedValues) {
  return {
    odo_start: String(log.odo_start ?? ''),
    odo_end: String(log.odo_end ?? ''),
    destination: log.destination,
    purpose: log.purpose,
    notes: log.notes,
    take_home: log.take_home,
    take_home_return_at: log.take_home_return_at,
    ...(isLogEditable(log) ? changedValues : {})
  }
}

/** Returns the distance driven, or `null` unless both odometers are valid and in order. */
export function getDistanceKm (values) {
  const [startKm, endKm] = ODOMETER_FIELDS.map(field => parseOdometer(values[field]).km ?? null)
  return startKm === null || endKm === null || endKm < startKm ? null : endKm - startKm
}

/** Returns the epoch milliseconds between which a vehicle taken home may be returned: (`afterMs`, `latestMs`]. */
export function getReturnTimeBounds (log) {
  const afterMs = Date.parse(log.reservation.end_at)
  return { afterMs, latestMs: afterMs + MAX_TAKE_HOME_MS }
}

/** Returns the time that the pickers open at: the day after the reservation ends, at the time of day it started. */
export function getDefaultReturnAt (log, timeZone) {
  const dateKey = addDays(getDateKey(log.reservation.end_at, timeZone), 1)
  return parseLocalDateTime(`${dateKey} ${formatTime(log.reservation.start_at, timeZone)}`, timeZone)
}

/** Returns an error code for each field that the server would not store, even in a draft. */
export function validateDraft (log, values) {
  const errorCodes = {}
  for (const field of ODOMETER_FIELDS) {
    const { errorCode } = parseOdometer(values[field])
    if (errorCode) errorCodes[field] = errorCode
  }
  if (values.take_home && values.take_home_return_at) {
    const returnMs = Date.parse(values.take_home_return_at)
    const { afterMs, latestMs } = getReturnTimeBounds(log)
    if (returnMs <= afterMs) errorCodes.take_home_return_at = 'return_time_too_early'
    if (returnMs > latestMs) errorCodes.take_home_return_at = 'return_time_too_late'
  }
  return errorCodes
}

/** Returns an error code for each field that blocks submission. */
export function validateSubmission (log, values) {
  const errorCodes = validateDraft(log, values)
  const [startKm, endKm] = ODOMETER_FIELDS.map(field => parseOdometer(values[field]).km)
  if (startKm === null) errorCodes.odo_start = 'odometer_start_required'
  if (endKm === null) errorCodes.odo_end = 'odometer_end_required'
  else if (endKm < startKm) errorCodes.odo_end = 'odometer_end_below_start'
  if (values.take_home && !values.take_home_return_at) errorCodes.take_home_return_at = 'return_time_required'
  return errorCodes
}

/**
 * Builds the body of `PUT /logs/{id}`. An invalid field keeps the server's value, so that a mistyped odometer
 * does not hold back a take-home.
 */
export function buildLogUpdate (log, values) {
  const update = {
    ...values,
    odo_start: parseOdometer(values.odo_start).km,
    odo_end: parseOdometer(values.odo_end).km,
    take_home_return_at: values.take_home ? values.take_home_return_at : null
  }
  for (const field of Object.keys(validateDraft(log, values))) update[field] = log[field]
  return update
}
