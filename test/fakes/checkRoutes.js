import { convertToMgL, evaluateResult, isReadingInRange } from '../../src/domain/readings'
import { createApiError, createDeactivationError, createJsonResponse } from './httpServer'

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9)

/** Adds the check and photo routes. `server.photos` maps a storage key to the uploaded file's name. */
export function addCheckRoutes (server) {
  server.photos = new Map()

  function findCheck ({ user, params }) {
    const check = server.checks.find(({ id, driver_id: driverId }) => id === params.id && driverId === user.id)
    if (!check) throw createApiError(404)
    return check
  }

  function createCheck ({ user, body: { device_time: deviceTime, ...record } }) {
    if (!isReadingInRange(record.value_raw, record.unit)) throw createApiError(422)

    const clockSkewMs = Date.parse(deviceTime) - Date.now()
    const measuredAtMs = Date.parse(record.measured_at) - Math.max(clockSkewMs, 0)
    if (measuredAtMs > server.deactivationTimes.get(user.id)) throw createDeactivationError()

    const storedCheck = server.checks.find(({ id }) => id === record.id)
    if (storedCheck && storedCheck.driver_id !== user.id) throw createApiError(409, 'check_id_taken')
    if (storedCheck) return storedCheck

    const valueMgL = convertToMgL(record.value_raw, record.unit)
    const thresholdMgL = server.organization.threshold_mg_l
    server.checks.push({
      ...record,
      driver_id: user.id,
      value_mg_l: valueMgL,
      threshold_mg_l: thresholdMgL,
      result: evaluateResult(valueMgL, thresholdMgL),
      meter_photo_key: null,
      face_photo_key: null,
      received_at: new Date().toISOString(),
      clock_skew_seconds: Math.round(clockSkewMs / 1000)
    })
    return createJsonResponse(201, server.checks.at(-1))
  }

  function listChecks ({ user, query }) {
    const checks = server.checks
      .filter(check => check.driver_id === user.id)
      .sort((first, second) => Date.parse(second.measured_at) - Date.parse(first.measured_at))
    const startIndex = checks.findIndex(({ id }) => id === query.cursor) + 1
    const endIndex = startIndex + Number(query.limit)
    const items = checks.slice(startIndex, endIndex).map(check => ({
      vehicle: server.vehicles.find(({ id }) => id === check.vehicle_id) ?? null,
      detector: server.detectors.find(({ id }) => id === check.detector_id),
      ...check
    }))
    return { items, next_cursor: endIndex < checks.length ? items.at(-1).id : null }
  }

  function uploadPhoto (request) {
    const check = findCheck(request)
    const file = request.body.find(part => part.fieldName === 'file')
    if (file?.type !== 'image/jpeg') throw createApiError(415)

    const key = `${check.id}/${request.params.kind}.jpg`
    if (!server.photos.has(key)) server.photos.set(key, file.name)
    check[`${request.params.kind}_photo_key`] = key
    return { key }
  }

  function getPhoto (request) {
    if (!findCheck(request)[`${request.params.kind}_photo_key`]) throw createApiError(404)
    return new Response(JPEG_BYTES, { headers: { 'Content-Type': 'image/jpeg' } })
  }

  server.addRoute('createCheck', 'POST', '/checks', createCheck)
  server.addRoute('listChecks', 'GET', '/checks', listChecks)
  server.addRoute('uploadPhoto', 'POST', '/checks/{id}/photos/{kind}', uploadPhoto)
  server.addRoute('getPhoto', 'GET', '/checks/{id}/photos/{kind}', getPhoto)
}
