import { CHECK_TYPES, compareToWindow, findLatestCheck, getCheckTimeMs, getCoverage, isCountable } from './badges'
import { getDateKey } from './time'

// Long enough to span a shift that crosses midnight.
const RECENT_CHECK_AGE_MS = 16 * 60 * 60 * 1000
// Past this, a post-check says little about the drive.
const LATE_POST_CHECK_LIMIT_MS = 2 * 60 * 60 * 1000

/**
 * @typedef {object} Schedule
 * @property {object[]} reservations
 * @property {object[]} checks The driver's checks, unsent ones included.
 * @property {number} nowMs
 * @property {string} timeZone
 */

/** Returns the driver's latest check if it belongs to the current shift. */
export function findRecentCheck ({ checks, nowMs }) {
  const latestCheck = findLatestCheck(checks)
  return latestCheck && nowMs - getCheckTimeMs(latestCheck) <= RECENT_CHECK_AGE_MS ? latestCheck : undefined
}

function getScheduledTimeMs ({ reservation, type }) {
  return Date.parse(type === 'pre' ? reservation.start_at : reservation.end_at)
}

function isOpen ({ status, window }, nowMs) {
  return status === 'due' || (status === 'detected' && compareToWindow(nowMs, window) === 'inside')
}

// A late check does not change the badge, but it is still worth taking until a later one is not detected.
function isOverdue ({ status, type, window, reservation }, { checks, nowMs }) {
  if (status !== 'missing' && status !== 'detected') return false

  const deadlineMs = type === 'pre' ? Date.parse(reservation.end_at) : Date.parse(window.closes_at) + LATE_POST_CHECK_LIMIT_MS
  if (nowMs > deadlineMs) return false
  return !checks.some(check => isCountable(check) && check.result === 'not_detected' && getCheckTimeMs(check) > Date.parse(window.closes_at))
}

// The post-check of an overnight drive belongs to the day on which the drive begins.
function isUpcomingToday ({ status, reservation }, { nowMs, timeZone }) {
  return status === 'upcoming' && getDateKey(reservation.pre_window.opens_at, timeZone) <= getDateKey(nowMs, timeZone)
}

/**
 * Returns the check that the driver should take next: an open one, else an overdue one, else today's next.
 * @param {Schedule} schedule
 * @returns {import('./badges').Coverage | undefined}
 */
export function findNextCoverage (schedule) {
  const { reservations, checks, nowMs } = schedule
  const coverages = reservations
    .flatMap(reservation => CHECK_TYPES.map(type => getCoverage(reservation, type, checks, nowMs)))
    .sort((first, second) => getScheduledTimeMs(first) - getScheduledTimeMs(second))

  return coverages.find(coverage => isOpen(coverage, nowMs)) ??
    coverages.filter(coverage => isOverdue(coverage, schedule)).pop() ??
    coverages.find(coverage => isUpcomingToday(coverage, schedule))
}

/**
 * Returns what Home tells the driver. A recent detection comes before any check that is due.
 * @param {Schedule} schedule
 * @returns {{ status: 'detected'|'due'|'missing'|'upcoming'|'none', type?: string, window?: object, check?: object }}
 */
export function getNextAction (schedule) {
  const recentCheck = findRecentCheck(schedule)
  if (recentCheck?.result === 'detected') return { status: 'detected', check: recentCheck }

  const coverage = findNextCoverage(schedule)
  return coverage && coverage.status !== 'detected' ? coverage : { status: 'none' }
}

/**
 * Moves reservations whose post-check is no longer expected after the others, keeping the order within each group.
 * @param {Schedule} schedule
 */
export function sortFinishedLast ({ reservations, checks, nowMs }) {
  const isFinished = reservation => !['upcoming', 'due'].includes(getCoverage(reservation, 'post', checks, nowMs).status)
  return [...reservations].sort((first, second) => isFinished(first) - isFinished(second))
}
