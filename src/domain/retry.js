const RETRY_DELAYS_MS = [30 * 1000, 2 * 60 * 1000, 10 * 60 * 1000, 30 * 60 * 1000]

/** Returns the back-off after `attemptCount` consecutive failures (1 or more). The last delay repeats. */
export function getRetryDelayMs (attemptCount) {
  return RETRY_DELAYS_MS[Math.min(attemptCount, RETRY_DELAYS_MS.length) - 1]
}

/**
 * Returns the time left of a wait of `durationMs` that ends at `deadlineMs`, or 0 without a deadline.
 * More time left than `durationMs` means that the clock moved back, which ends the wait.
 */
export function getRemainingMs (deadlineMs, durationMs, nowMs) {
  if (!deadlineMs) return 0

  const remainingMs = deadlineMs - nowMs
  return remainingMs > 0 && remainingMs <= durationMs ? remainingMs : 0
}
