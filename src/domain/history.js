import { getCheckTimeMs } from './badges'
import { getDateKey, getDayBounds } from './time'

/**
 * Flattens checks, newest first, into list items: a `day` item followed by that day's `check` items.
 * @returns {({ kind: 'day', key: string, timeMs: number } | { kind: 'check', key: string, check: object, isFirst: boolean, isLast: boolean })[]}
 */
export function buildHistoryItems (checks, timeZone) {
  const timedChecks = checks
    .map(check => ({ check, timeMs: getCheckTimeMs(check) }))
    .sort((first, second) => second.timeMs - first.timeMs)
  const items = []
  let dayStartMs = Infinity

  timedChecks.forEach(({ check, timeMs }, index) => {
    const isFirst = timeMs < dayStartMs
    if (isFirst) {
      const dateKey = getDateKey(timeMs, timeZone)
      dayStartMs = getDayBounds(dateKey, timeZone).startMs
      items.push({ kind: 'day', key: dateKey, timeMs })
    }
    const isLast = index === timedChecks.length - 1 || timedChecks[index + 1].timeMs < dayStartMs
    items.push({ kind: 'check', key: check.id, check, isFirst, isLast })
  })
  return items
}
