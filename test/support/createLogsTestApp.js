import { createScriptedPushGateway } from '../../dev/push/scriptedPushGateway'
import { addLogsRoutes } from '../fakes/logsRoutes'
import { createFakeServer } from '../fakes/server'
import { buildLog } from './buildLog'
import { createTestApp } from './index'

/** Creates a test app with the log plan on. Each of `logs` overrides the fields of a draft of the signed-in driver. */
export function createLogsTestApp ({ logs = [{}], reservations = [], ...appOptions } = {}) {
  const server = createFakeServer({ organization: { log_plan: true, time_zone: 'Asia/Tokyo' }, reservations })
  const driver = { id: server.driver.id, display_name: server.driver.display_name }
  addLogsRoutes(server, logs.map((overrides) => buildLog({ driver, ...overrides })))
  return createTestApp({ server, services: { pushGateway: createScriptedPushGateway() }, ...appOptions })
}
