import { requestApi } from '../../api/client'

const REVIEW_ROUTES = { approve: '/admin/logs/{log_id}/approve', return: '/admin/logs/{log_id}/return' }

/** @param {{ decision: 'approve'|'return', comment?: string }} review */
export function reviewLog (logId, { decision, comment }) {
  return requestApi('POST', REVIEW_ROUTES[decision], { path: { log_id: logId }, body: { comment } })
}

export function describeReviewResult (log) {
  return log.status === 'approved' ? `${log.driver.display_name}’s log approved` : `Log returned to ${log.driver.display_name}`
}
