import { getDayBounds } from '../../src/domain/time'
import { buildDetector } from '../support/builders'
import { createApiError } from './httpServer'

function getPage (items, query) {
  const pageSize = Number(query.page_size)
  const startIndex = (Number(query.page) - 1) * pageSize
  return { items: items.slice(startIndex, startIndex + pageSize), total: items.length }
}

/** Adds the vehicle, detector and reservation routes. */
export function addFleetRoutes (server) {
  function findDetector ({ user, params }) {
    const detector = server.detectors.find(({ id, owner }) => id === params.id && owner?.id === user.id)
    if (!detector) throw createApiError(404)
    return detector
  }

  function listDetectors ({ user, query }) {
    return getPage(server.detectors.filter(({ owner }) => !owner || owner.id === user.id), query)
  }

  function createDetector ({ user, body }) {
    server.detectors.push(buildDetector({ ...body, owner: { id: user.id, display_name: user.display_name } }))
    return server.detectors.at(-1)
  }

  function deleteDetector (request) {
    server.detectors.splice(server.detectors.indexOf(findDetector(request)), 1)
  }

  function listReservations ({ user, query }) {
    const { startMs, endMs } = getDayBounds(query.date, server.organization.time_zone)
    const items = server.reservations.filter(({ driver, start_at: startAt, end_at: endAt, take_home_return_at: returnAt }) => (
      driver.id === user.id && Date.parse(returnAt ?? endAt) > startMs && Date.parse(startAt) < endMs
    ))
    return { items }
  }

  server.addRoute('listVehicles', 'GET', '/vehicles', ({ query }) => getPage(server.vehicles, query))
  server.addRoute('listDetectors', 'GET', '/detectors', listDetectors)
  server.addRoute('createDetector', 'POST', '/detectors', createDetector)
  server.addRoute('updateDetector', 'PUT', '/detectors/{id}', request => Object.assign(findDetector(request), request.body))
  server.addRoute('deleteDetector', 'DELETE', '/detectors/{id}', deleteDetector)
  server.addRoute('listReservations', 'GET', '/reservations', listReservations)
}
