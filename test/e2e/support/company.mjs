import { randomUUID } from 'node:crypto'

import { runServerModule } from '../../../dev/stack/commands.mjs'
import { signInToApi } from './api.mjs'
import { testStack } from './testStack.mjs'

const MINUTE_MS = 60000

/** Returns the instant `minuteCount` minutes from now, in ISO 8601. */
export function getTimeFromNow (minuteCount) {
  return new Date(Date.now() + minuteCount * MINUTE_MS).toISOString()
}

function createEmailAddress (name) {
  return `${name}-${randomUUID().slice(0, 8)}@example.com`
}

// Tests reserve vehicles a few hours either side of now, which must stay within the organization's day.
function getTimeZoneNearNoon () {
  const hoursWestOfUtc = new Date().getUTCHours() - 12
  return `Etc/GMT${hoursWestOfUtc < 0 ? '' : '+'}${hoursWestOfUtc}`
}

/** Creates an organization of its own for one test, with an administrator, a driver and a vehicle. */
export async function createCompany (stack = testStack) {
  const timeZone = getTimeZoneNearNoon()
  const administrator = { email: createEmailAddress('ken'), display_name: 'Ken Sato' }
  await runServerModule(stack, [
    'clearstart', 'create-organization', '--organization-name', 'Minato Logistics', '--time-zone', timeZone,
    '--admin-email', administrator.email, '--admin-name', administrator.display_name
  ])
  const adminApi = await signInToApi(administrator.email, stack.urls.api)

  const addDriver = name => adminApi.post('/admin/users', { display_name: name, email: createEmailAddress('driver'), role: 'driver' })
  const driver = await addDriver('Aiko Mori')
  const vehicle = await adminApi.post('/admin/vehicles', { name: 'Hiace 2', plate: 'SHN 400 21-87', odometer_km: 5000 })

  return {
    timeZone,
    administrator,
    driver,
    vehicle,
    adminApi,
    addDriver,
    addStandaloneDetector: () => adminApi.post('/admin/detectors', {
      maker: 'Tanita', model: 'EA-100', serial: 'T-1001', kind: 'standalone', unit: 'mg_l_breath'
    }),
    addReservation: ({ startMinutes, endMinutes, driverId = driver.id, vehicleId = vehicle.id }) => adminApi.post('/admin/reservations', {
      driver_id: driverId, vehicle_id: vehicleId, start_at: getTimeFromNow(startMinutes), end_at: getTimeFromNow(endMinutes)
    }),
    updateSettings: async changes => adminApi.put('/admin/settings', { ...await adminApi.get('/admin/settings'), ...changes })
  }
}

/** Returns the body of `POST /checks` for a not-detected photo check measured now. */
export function buildCheckPayload (detector, overrides) {
  return {
    id: randomUUID(),
    detector_id: detector.id,
    type: 'pre',
    value_raw: '0.00',
    unit: 'mg_l_breath',
    method: 'ocr',
    measured_at: getTimeFromNow(0),
    ...overrides
  }
}
