function wait (durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs))
}

/**
 * Returns a function that runs `task` after `delayMs`, then at most once per `intervalMs` and never concurrently.
 * Calls made during the delay share its run, and later ones collapse into one more. Waiting for `task` keeps a
 * slow server from being sent requests that each cancel the one before. `task` must not reject.
 */
export function throttleAsync (task, { delayMs, intervalMs }) {
  let isRunning = false
  let isRunRequested = false

  return async function requestRun () {
    isRunRequested = true
    if (isRunning) return

    isRunning = true
    while (isRunRequested) {
      await wait(delayMs)
      isRunRequested = false
      await Promise.all([task(), wait(intervalMs)])
    }
    isRunning = false
  }
}
