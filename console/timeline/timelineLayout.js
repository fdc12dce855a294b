const HOUR_MS = 3_600_000
const MIN_RANGE_MS = 8 * HOUR_MS
const MAX_TICK_INTERVAL_COUNT = 8

/** Returns a reservation's booked, operating and take-home periods as `{ startMs, endMs }`; the last two may be null. */
export function getReservationPeriods (reservation, nowMs) {
  const { start_at: startAt, end_at: endAt, in_use_at: inUseAt, returned_at: returnedAt, take_home_return_at: takeHomeReturnAt } = reservation
  return {
    booked: { startMs: Date.parse(startAt), endMs: Date.parse(endAt) },
    operating: inUseAt && { startMs: Date.parse(inUseAt), endMs: returnedAt ? Date.parse(returnedAt) : nowMs },
    takeHome: takeHomeReturnAt && { startMs: Date.parse(endAt), endMs: Date.parse(takeHomeReturnAt) }
  }
}

/** Returns the whole hours of `day` that contain `periods`, widened to at least 8 hours. */
export function getVisibleRange (periods, day) {
  const earliestMs = Math.min(...periods.map((period) => period.startMs), day.endMs - MIN_RANGE_MS)
  const startMs = day.startMs + Math.max(0, Math.floor((earliestMs - day.startMs) / HOUR_MS)) * HOUR_MS
  const latestMs = Math.max(...periods.map((period) => period.endMs), startMs + MIN_RANGE_MS)
  const endMs = Math.min(day.endMs, startMs + Math.ceil((latestMs - startMs) / HOUR_MS) * HOUR_MS)
  return { startMs, endMs }
}

/** Returns evenly spaced whole hours of `range`, in epoch milliseconds. */
export function getTicks ({ startMs, endMs }) {
  const intervalMs = Math.ceil((endMs - startMs) / HOUR_MS / MAX_TICK_INTERVAL_COUNT) * HOUR_MS
  return Array.from({ length: Math.floor((endMs - startMs) / intervalMs) + 1 }, (_, index) => startMs + index * intervalMs)
}

/** Returns the position of `instantMs` from 0 to 100, clamped to `range`. */
export function getOffsetPercent (instantMs, { startMs, endMs }) {
  return Math.min(100, Math.max(0, (instantMs - startMs) / (endMs - startMs) * 100))
}

/** Returns the CSS `left` and `width` of `period`, or null when none of it lies in `range`. */
export function getPeriodStyle (period, range) {
  if (!period) return null
  const leftPercent = getOffsetPercent(period.startMs, range)
  const widthPercent = getOffsetPercent(period.endMs, range) - leftPercent
  return widthPercent > 0 ? { left: `${leftPercent}%`, width: `${widthPercent}%` } : null
}
