import { formatRelativeTime } from '../../format'

/** Returns "08:42–10:55" or "Since 08:42", or null for a reservation that has not been in use. */
export function describeOperatingTime ({ start_at: startAt, in_use_at: inUseAt, returned_at: returnedAt }, timeZone) {
  if (!inUseAt) return null
  const inUseTime = formatRelativeTime(inUseAt, startAt, timeZone)
  return returnedAt ? `${inUseTime}–${formatRelativeTime(returnedAt, inUseAt, timeZone)}` : `Since ${inUseTime}`
}
