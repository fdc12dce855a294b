import { describeUploadDelay } from '../../checks/checkText'
import { formatDuration } from '../../format'

/** Says why a check near the missed `checkWindow` did not prevent the alert. */
export function describeNearbyCheck (check, checkWindow) {
  const measuredMs = Date.parse(check.measured_at)
  const opensMs = Date.parse(checkWindow.opens_at)

  if (check.is_inside_window) return `In the window, received ${describeUploadDelay(check)}`
  if (measuredMs < opensMs) return `${formatDuration(opensMs - measuredMs)} before the window opened`
  return `${formatDuration(measuredMs - Date.parse(checkWindow.closes_at))} after the window closed`
}
