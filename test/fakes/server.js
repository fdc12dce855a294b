import { randomUUID } from 'node:crypto'

import { buildDetector, buildOrganization, buildUser, buildVehicle } from '../support/builders'
import { addCheckRoutes } from './checkRoutes'
import { addFleetRoutes } from './fleetRoutes'
import { createApiError, createDeactivationError, createHttpServer } from './httpServer'

export const SIGN_IN_CODE = '123456'

const ROUTES_OPEN_AFTER_DEACTIVATION = ['createCheck', 'uploadPhoto', 'signOut']

function buildDefaultDetectors () {
  return [
    buildDetector({
      maker: 'BACtrack',
      model: 'C8',
      serial: '1240417',
      kind: 'ble',
      unit: 'percent_bac',
      ble_adapter_id: 'bactrack-c-series',
      ble_device_id: 'C4:7F:51:00:00:01'
    }),
    buildDetector()
  ]
}

/** An in-memory API for one organization with two drivers. Tests read and change its records directly. */
export function createFakeServer ({ organization, detectors = buildDefaultDetectors(), vehicles = [buildVehicle()], reservations = [], checks = [] } = {}) {
  const usersByToken = new Map()

  function authenticate ({ name, token }) {
    const user = usersByToken.get(token)
    if (!user) throw createApiError(401)
    if (server.deactivationTimes.has(user.id) && !ROUTES_OPEN_AFTER_DEACTIVATION.includes(name)) throw createDeactivationError()
    return user
  }

  function issueToken (user) {
    const token = `token-${randomUUID()}`
    usersByToken.set(token, user)
    return { token, expires_at: new Date(Date.now() + 30 * 24 * 60 * 60 * 1000).toISOString() }
  }

  function getProfile (user) {
    return { ...user, organization: server.organization }
  }

  function verifyCode ({ body }) {
    const user = [server.driver, server.otherDriver].find(({ email }) => email === body.email)
    if (!user || body.code !== SIGN_IN_CODE) throw createApiError(401, 'code_incorrect', 'Code incorrect')
    return { ...issueToken(user), user: getProfile(user) }
  }

  const server = Object.assign(createHttpServer({ authenticate }), {
    organization: buildOrganization(organization),
    driver: buildUser(),
    otherDriver: buildUser({ id: randomUUID(), display_name: 'Daichi Sato', email: 'daichi@example.com' }),
    detectors,
    vehicles,
    reservations,
    checks,
    deactivationTimes: new Map(),
    deactivateDriver: () => server.deactivationTimes.set(server.driver.id, Date.now()),
    expireTokens: () => usersByToken.clear()
  })

  server.addRoute('requestCode', 'POST', '/auth/code', () => ({ expires_in_seconds: 600 }), { isPublic: true })
  server.addRoute('verifyCode', 'POST', '/auth/verify', verifyCode, { isPublic: true })
  server.addRoute('refreshToken', 'POST', '/auth/refresh', ({ user }) => issueToken(user))
  server.addRoute('signOut', 'POST', '/auth/sign-out', ({ token }) => { usersByToken.delete(token) })
  server.addRoute('getProfile', 'GET', '/me', ({ user }) => getProfile(user))
  server.addRoute('savePushToken', 'PUT', '/me/push-token', () => {})
  addFleetRoutes(server)
  addCheckRoutes(server)
  return server
}
