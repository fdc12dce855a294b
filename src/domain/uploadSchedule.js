import { getNextUploadPart, isEntryDetected, isEntryFailed } from './outboxEntry'
import { getRemainingMs, getRetryDelayMs } from './retry'

export const SUBMIT_TIMEOUT_MS = 2 * 60 * 1000
export const LOCATION_TIMEOUT_MS = 10 * 1000

/** Returns whether `entry` waits for its driver to sign in again. */
export function isEntryPaused (entry, isSessionExpired) {
  return isSessionExpired && entry.error?.code === 'session_expired'
}

function getWaitMs (entry, flags, nowMs) {
  return Math.max(
    getRemainingMs(entry.nextAttemptAtMs, getRetryDelayMs(entry.attemptCount), nowMs),
    getRemainingMs(flags?.submitDeadlineMs, SUBMIT_TIMEOUT_MS, nowMs),
    getRemainingMs(flags?.locationDeadlineMs, LOCATION_TIMEOUT_MS, nowMs)
  )
}

// Fewer failures first, so that entries that keep timing out cannot starve the others.
function compareUploads (first, second) {
  return first.waitMs - second.waitMs ||
    Number(second.part === 'record') - Number(first.part === 'record') ||
    Number(isEntryDetected(second.entry)) - Number(isEntryDetected(first.entry)) ||
    first.entry.attemptCount - second.entry.attemptCount
}

/**
 * Returns the upload to do next and the time until it is due, or null when there is none.
 * Among due uploads, records precede photos and detected checks precede the rest; ties keep the order of `entries`.
 * @returns {{ entry: import('./outboxEntry').OutboxEntry, part: 'record'|'meter'|'face', waitMs: number }|null}
 */
export function findNextUpload ({ entries, flagsByCheckId, isSessionExpired, nowMs }) {
  let nextUpload = null
  for (const entry of entries) {
    const part = getNextUploadPart(entry)
    if (!part || isEntryFailed(entry) || isEntryPaused(entry, isSessionExpired)) continue

    const upload = { entry, part, waitMs: getWaitMs(entry, flagsByCheckId[entry.record.id], nowMs) }
    if (!nextUpload || compareUploads(upload, nextUpload) < 0) nextUpload = upload
  }
  return nextUpload
}
