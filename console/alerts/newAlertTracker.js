/**
 * Returns `selectNewAlerts(alerts)`, which takes successive copies of a newest-first list of open alerts and returns
 * those raised since the first copy, each once. Comparing lists, not events, includes alerts raised while disconnected.
 */
export function createNewAlertTracker () {
  const seenIds = new Set()
  let baselineMs = null

  return function selectNewAlerts (alerts) {
    // An old alert enters a full page when a newer one is closed; it is older than the baseline.
    const newAlerts = baselineMs === null ? [] : alerts.filter((alert) => !seenIds.has(alert.id) && Date.parse(alert.created_at) >= baselineMs)
    baselineMs ??= alerts.length > 0 ? Date.parse(alerts[0].created_at) : 0
    for (const alert of alerts) seenIds.add(alert.id)
    return newAlerts
  }
}
