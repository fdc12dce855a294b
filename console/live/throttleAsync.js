/**
 * Returns a function that runs `task` at once, then at most once per `intervalMs` and never concurrently.
 * Calls made in between collapse into one more run. Waiting for `task` keeps a slow server from being
 * sent requests that each cancel the one before. `task` must not reject.
 */
export function throttleAsync (task, intervalMs) {
  let isRunning = false
  let isRunRequested = false

  return async function requestRun () {
    isRunRequested = true
    if (isRunning) return

    isRunning = true
    while (isRunRequested) {
      isRunRequested = false
      await Promise.all([task(), new Promise((resolve) => setTimeout(resolve, intervalMs))])
    }
    isRunning = false
  }
}
