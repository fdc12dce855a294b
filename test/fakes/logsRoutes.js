import { createApiError } from './httpServer'

export const LOG_PAGE_SIZE = 25

/** Adds the driving log routes to a fake server. The logs are in the mutable array `server.logs`. */
export function addLogsRoutes (server, logs) {
  server.logs = logs

  function getOwnLogs (user) {
    if (!server.organization.log_plan) throw createApiError(403, 'log_plan_off', 'Driving logs are turned off.')
    return server.logs.filter(log => log.driver.id === user.id)
  }

  function findLog ({ user, params }) {
    const log = getOwnLogs(user).find(({ id }) => id === params.id)
    if (!log) throw createApiError(404, 'not_found', 'This log no longer exists.')
    return log
  }

  function updateEditableLog (request, changes) {
    const log = findLog(request)
    if (!['draft', 'returned'].includes(log.status)) throw createApiError(409, 'log_status_changed', 'This log was already submitted.')
    return server.changeLog(log.id, changes)
  }

  server.changeLog = (logId, changes) => {
    const log = server.logs.find(({ id }) => id === logId)
    Object.assign(log, changes, { updated_at: new Date(Date.parse(log.updated_at) + 1000).toISOString() })
    const reservation = server.reservations.find(({ id }) => id === log.reservation.id)
    if (reservation) reservation.take_home_return_at = log.take_home_return_at
    return log
  }

  server.addRoute('listLogs', 'GET', '/logs', ({ user, query }) => {
    const matchingLogs = getOwnLogs(user).filter(log => log.status === query.status)
    const startIndex = Number(query.cursor ?? 0)
    const endIndex = startIndex + LOG_PAGE_SIZE
    return { items: matchingLogs.slice(startIndex, endIndex), next_cursor: endIndex < matchingLogs.length ? String(endIndex) : null }
  })
  server.addRoute('getLog', 'GET', '/logs/{id}', findLog)
  server.addRoute('updateLog', 'PUT', '/logs/{id}', request => updateEditableLog(request, request.body))
  server.addRoute('submitLog', 'POST', '/logs/{id}/submit', request => (
    updateEditableLog(request, { status: 'submitted', submitted_at: new Date().toISOString() })
  ))
}
