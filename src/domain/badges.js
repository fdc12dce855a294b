/**
 * @typedef {object} Coverage The state of one reservation's pre-check or post-check.
 * @property {object} reservation
 * @property {'pre'|'post'} type
 * @property {{ opens_at: string, closes_at: string }} window
 * @property {'upcoming'|'due'|'done'|'detected'|'missing'} status
 */

export const CHECK_TYPES = ['pre', 'post']

const UNCOVERED_STATUSES = { before: 'upcoming', inside: 'due', after: 'missing' }

export function getCheckWindow (reservation, type) {
  return reservation[`${type}_window`]
}

/** Returns 'before', 'inside' or 'after'. Both bounds are inside. */
export function compareToWindow (timeMs, window) {
  if (timeMs < Date.parse(window.opens_at)) return 'before'
  return timeMs > Date.parse(window.closes_at) ? 'after' : 'inside'
}

/** Returns the earlier of `measured_at` and `received_at`, as the server does for a phone whose clock is ahead. */
export function getCheckTimeMs (check) {
  return Math.min(Date.parse(check.measured_at), Date.parse(check.received_at ?? check.measured_at))
}

/** Returns the most recent of `checks`, or undefined. */
export function findLatestCheck (checks) {
  return checks.reduce((latest, check) => getCheckTimeMs(check) > getCheckTimeMs(latest) ? check : latest, checks[0])
}

/** A refused check never reaches the administrator, so it is not "done". A detection is shown regardless. */
export function isCountable (check) {
  return check.sync.state !== 'failed' || check.result === 'detected'
}

/**
 * Combines the server's covering check with `checks` on the phone, unsent ones included.
 * @returns {Coverage}
 */
export function getCoverage (reservation, type, checks, nowMs) {
  const window = getCheckWindow(reservation, type)
  const localChecks = checks.filter(check => (
    check.type === type && isCountable(check) && compareToWindow(getCheckTimeMs(check), window) === 'inside'
  ))
  const coveringCheck = findLatestCheck([...localChecks, reservation[`${type}_check`]].filter(Boolean))

  if (!coveringCheck) return { reservation, type, window, status: UNCOVERED_STATUSES[compareToWindow(nowMs, window)] }
  return { reservation, type, window, status: coveringCheck.result === 'detected' ? 'detected' : 'done' }
}
