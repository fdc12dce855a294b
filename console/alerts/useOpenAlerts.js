import { useApiQuery } from '../api/queries'

// Each group has its own query, so that many missed checks cannot push a detection off the page.
const ALERT_QUERIES = {
  readings: { kind: ['detected', 'downward_correction'], limit: 100 },
  conflicts: { kind: ['take_home_conflict'], limit: 100 },
  missed: { kind: ['missed_pre', 'missed_post'], limit: 10 }
}

/** Returns the query of the newest open alerts in `group`: 'readings', 'conflicts' or 'missed'. */
export function useOpenAlerts (group) {
  return useApiQuery('/admin/alerts', { query: { ...ALERT_QUERIES[group], state: 'open' } })
}
