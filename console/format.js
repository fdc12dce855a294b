import { formatDateTime, formatTime, getDateKey } from '../src/domain/time'

const MINUTES_PER_HOUR = 60
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR

/** Returns "1 vehicle" or "1,200 vehicles". */
export function formatCount (count, singularNoun) {
  return `${count.toLocaleString('en')} ${singularNoun}${count === 1 ? '' : 's'}`
}

/** Returns the magnitude of `durationMs`, such as "24 min", "3 h 5 min" or "2 days". */
export function formatDuration (durationMs) {
  const minuteCount = Math.max(1, Math.round(Math.abs(durationMs) / 60_000))
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min`
  if (minuteCount >= 2 * MINUTES_PER_DAY) return `${Math.floor(minuteCount / MINUTES_PER_DAY)} days`

  const hours = `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h`
  const remainingMinutes = minuteCount % MINUTES_PER_HOUR
  return remainingMinutes === 0 ? hours : `${hours} ${remainingMinutes} min`
}

/** Returns the time of `instant`, with its date when that differs from the date of `referenceInstant`. */
export function formatRelativeTime (instant, referenceInstant, timeZone) {
  const isSameDay = getDateKey(instant, timeZone) === getDateKey(referenceInstant, timeZone)
  return isSameDay ? formatTime(instant, timeZone) : formatDateTime(instant, timeZone)
}

/** Returns "11 Jan 2027, 09:00–11:00", with the end's date too when the period passes midnight. */
export function formatPeriod (startAt, endAt, timeZone) {
  return `${formatDateTime(startAt, timeZone)}–${formatRelativeTime(endAt, startAt, timeZone)}`
}
