import moment from 'moment-timezone'

// `instant` is an ISO 8601 string or epoch milliseconds. `timeZone` is the organization's IANA time zone.
// A date key is a calendar date in that zone, formatted YYYY-MM-DD.

const DATE_KEY_FORMAT = 'YYYY-MM-DD'

/** Returns a time such as "08:42". */
export function formatTime (instant, timeZone) {
  return moment.tz(instant, timeZone).format('HH:mm')
}

/** Returns a date such as "Monday 11 January". */
export function formatDate (instant, timeZone) {
  return moment.tz(instant, timeZone).format('dddd D MMMM')
}

/** Returns a date and time such as "11 Jan 2027, 08:42". */
export function formatDateTime (instant, timeZone) {
  return moment.tz(instant, timeZone).format('D MMM YYYY, HH:mm')
}

/** Returns a range such as "09:00–11:00". */
export function formatTimeRange (startAt, endAt, timeZone) {
  return `${formatTime(startAt, timeZone)}–${formatTime(endAt, timeZone)}`
}

export function getDateKey (instant, timeZone) {
  return moment.tz(instant, timeZone).format(DATE_KEY_FORMAT)
}

export function addDays (dateKey, dayCount) {
  return moment.utc(dateKey, DATE_KEY_FORMAT).add(dayCount, 'days').format(DATE_KEY_FORMAT)
}

/** Returns the half-open range of a calendar day in epoch milliseconds. */
export function getDayBounds (dateKey, timeZone) {
  return {
    startMs: moment.tz(dateKey, timeZone).valueOf(),
    endMs: moment.tz(addDays(dateKey, 1), timeZone).valueOf()
  }
}

/** Converts a local date and time in `timeZone`, such as "2027-01-11 09:00", to an ISO 8601 instant. */
export function parseLocalDateTime (localDateTime, timeZone) {
  return moment.tz(localDateTime, timeZone).toISOString()
}

/** Returns a date such as "Mon 11 Jan". */
export function formatShortDate (instant, timeZone) {
  return moment.tz(instant, timeZone).format('ddd D MMM')
}

/** Returns a month such as "January 2027". */
export function formatMonth (instant, timeZone) {
  return moment.tz(instant, timeZone).format('MMMM YYYY')
}

/** Returns a date such as "11 Jan 2027". */
export function formatDateWithYear (instant, timeZone) {
  return moment.tz(instant, timeZone).format('D MMM YYYY')
}

/** Returns a date key as a date such as "11 Jan 2027". */
export function formatDateKey (dateKey) {
  return moment.utc(dateKey, DATE_KEY_FORMAT).format('D MMM YYYY')
}

export function isDateKey (text) {
  return moment.utc(text, DATE_KEY_FORMAT, true).isValid()
}
