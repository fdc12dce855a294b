import { ApiError } from '../../api'
import { callApi } from '../auth'
import { trackLoad } from '../loads'
import { selectLogsById, selectNextLogCursors } from './selectors'
import { appendLogPage, receiveLog, removeLog, replaceLogs } from './slice'

const LOG_STATUSES = ['returned', 'draft', 'submitted', 'approved']

function fetchLogPage (status, cursor) {
  return callApi('GET', '/logs', { params: { query: { status, cursor } } })
}

/** Loads the first page of each status, so that an old returned log is not hidden behind newer approved ones. */
export function refreshLogs () {
  return trackLoad('logs', async (dispatch, getState) => {
    const previousLogsById = selectLogsById(getState())
    const entries = await Promise.all(LOG_STATUSES.map(async status => [status, await dispatch(fetchLogPage(status))]))

    // A log that was created or changed status during these requests may be in none of the pages.
    const retainedLogIds = Object.values(selectLogsById(getState()))
      .filter(log => log !== previousLogsById[log.id])
      .map(log => log.id)
    dispatch(replaceLogs({ pagesByStatus: Object.fromEntries(entries), retainedLogIds, updatedAt: Date.now() }))
  })
}

export function loadMoreLogs (status) {
  return trackLoad('moreLogs', async (dispatch, getState) => {
    const cursor = selectNextLogCursors(getState())[status]
    if (!cursor) return

    const page = await dispatch(fetchLogPage(status, cursor))
    // A refresh during the request restarts the paging, and this page would leave a gap.
    if (selectNextLogCursors(getState())[status] === cursor) dispatch(appendLogPage({ status, page }))
  })
}

/** Reloads one log. Resolves with it, or with `null` when it is gone or the request fails. */
export function refreshLog (logId) {
  return async dispatch => {
    try {
      const log = await dispatch(callApi('GET', '/logs/{log_id}', { params: { path: { log_id: logId } } }))
      dispatch(receiveLog(log))
      return log
    } catch (error) {
      if (error instanceof ApiError && error.status === 404) dispatch(removeLog(logId))
      return null
    }
  }
}
