import { CHECK_TYPES, getCoverage } from './badges'

/**
 * @typedef {object} Reminder
 * @property {string} id
 * @property {'pre' | 'post' | 'takeHome'} kind
 * @property {string} vehicleName
 * @property {string} dueAt When the check window closes, or when the vehicle is due back.
 * @property {number} timestamp When to show the reminder, in epoch milliseconds.
 */

const MINUTE_MS = 60_000
const PRE_CHECK_LEAD_MS = 15 * MINUTE_MS
const WINDOW_CLOSE_LEAD_MS = 10 * MINUTE_MS
const TAKE_HOME_LEAD_MS = 60 * MINUTE_MS

/**
 * Returns the reminders that lie after `nowMs`, earliest first. A check that is not done gets one around the
 * start or end of its trip, and one more shortly before its window closes.
 *
 * @returns {Reminder[]}
 */
export function getReminders ({ reservations, checks, takeHomes, nowMs }) {
  const checkReminders = reservations
    .flatMap(reservation => CHECK_TYPES.map(type => getCoverage(reservation, type, checks, nowMs)))
    .filter(({ status }) => status === 'upcoming' || status === 'due')
    .flatMap(buildCheckReminders)

  return [...checkReminders, ...takeHomes.map(buildTakeHomeReminder)]
    .filter(reminder => reminder.timestamp > nowMs)
    .sort((first, second) => first.timestamp - second.timestamp)
}

function buildCheckReminders ({ reservation, type, window }) {
  const preferredMs = type === 'pre' ? Date.parse(reservation.start_at) - PRE_CHECK_LEAD_MS : Date.parse(reservation.end_at)
  const finalMs = Date.parse(window.closes_at) - WINDOW_CLOSE_LEAD_MS
  // A check before the window opens would not count.
  const firstMs = Math.max(preferredMs, Date.parse(window.opens_at))
  const timestamps = firstMs < finalMs ? [firstMs, finalMs] : [finalMs]

  return timestamps.map((timestamp, index) => ({
    id: `${type}-check-${reservation.id}-${index}`,
    kind: type,
    vehicleName: reservation.vehicle.name,
    dueAt: window.closes_at,
    timestamp
  }))
}

function buildTakeHomeReminder ({ reservationId, vehicleName, returnAt }) {
  return {
    id: `take-home-${reservationId}`,
    kind: 'takeHome',
    vehicleName,
    dueAt: returnAt,
    timestamp: Date.parse(returnAt) - TAKE_HOME_LEAD_MS
  }
}
