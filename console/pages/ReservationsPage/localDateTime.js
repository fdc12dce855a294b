import { normalizeTypedText } from '../../../src/domain/text'
import { formatTime, getDateKey, parseLocalDateTime } from '../../../src/domain/time'

// A local date-time is a form field's `{ date, time }`: a date key and typed text, both in the organization's time zone.

const TIME_PATTERN = /^([01]?\d|2[0-3])(?:\s*[:.,h時]?\s*([0-5]\d)分?|[h時])?$/i

/** Returns typed text such as "9", "930" or "9.30" as "HH:mm", or null unless it is a 24-hour time. */
export function parseTypedTime (text) {
  const match = normalizeTypedText(text).match(TIME_PATTERN)
  return match && `${match[1].padStart(2, '0')}:${match[2] ?? '00'}`
}

export function toLocalDateTime (instant, timeZone) {
  return { date: getDateKey(instant, timeZone), time: formatTime(instant, timeZone) }
}

/** Returns an ISO 8601 instant. An unedited `storedInstant` is returned as it is, which keeps its seconds and its UTC offset in a repeated hour. */
export function toInstant ({ date, time }, timeZone, storedInstant) {
  const clockTime = parseTypedTime(time)
  const stored = storedInstant && toLocalDateTime(storedInstant, timeZone)
  return stored?.date === date && stored.time === clockTime ? storedInstant : parseLocalDateTime(`${date} ${clockTime}`, timeZone)
}

/** Returns an error message, or null for a time that exists on its date. */
export function validateLocalDateTime (localDateTime, timeZone) {
  const clockTime = parseTypedTime(localDateTime.time)
  if (!clockTime) return 'Enter a time from 00:00 to 23:59'
  const isSkipped = formatTime(toInstant(localDateTime, timeZone), timeZone) !== clockTime
  return isSkipped ? `The clocks go forward on this day, so there is no ${clockTime}` : null
}
