import { MeasurementPhase } from './phases'

/** Folds protocol events into `MeasurementProgress` snapshots, and reports each one that differs. */
export function createProgressTracker (onProgress) {
  let progress = { phase: MeasurementPhase.CONNECTING, countdownSeconds: null, blowProgress: null, status: {} }
  let blowDurationSeconds = 0
  onProgress(progress)

  function updateProgress (changes) {
    const nextProgress = { ...progress, ...changes }
    if (JSON.stringify(nextProgress) === JSON.stringify(progress)) return
    progress = nextProgress
    onProgress(progress)
  }

  return {
    getStatus: () => progress.status,

    mergeStatus (fields) {
      updateProgress({ status: { ...progress.status, ...fields } })
    },

    setPhase ({ phase, countdownSeconds = null }) {
      // No detector reports the required blow duration, so the highest count stands for it.
      const isBlowCounted = phase === MeasurementPhase.BLOWING && countdownSeconds !== null
      blowDurationSeconds = isBlowCounted ? Math.max(blowDurationSeconds, countdownSeconds) : 0
      const blowProgress = blowDurationSeconds > 0 ? 1 - countdownSeconds / blowDurationSeconds : null
      updateProgress({ phase, countdownSeconds, blowProgress })
    }
  }
}
