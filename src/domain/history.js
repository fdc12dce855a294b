import { getCheckTimeMs } from './badges'
import { getDateKey, getDayBounds } from './time'

/**
 * Groups checks by calendar day in `timeZone`, newest first.
 * @returns {{ dateKey: string, startMs: number, checks: object[] }[]}
 */
export function groupChecksByDay (checks, timeZone) {
  const timedChecks = checks
    .map(check => ({ check, timeMs: getCheckTimeMs(check) }))
    .sort((first, second) => second.timeMs - first.timeMs)
  const days = []
  let day = null

  for (const { check, timeMs } of timedChecks) {
    if (!day || timeMs < day.startMs) {
      const dateKey = getDateKey(timeMs, timeZone)
      day = { dateKey, startMs: getDayBounds(dateKey, timeZone).startMs, checks: [] }
      days.push(day)
    }
    day.checks.push(check)
  }
  return days
}
