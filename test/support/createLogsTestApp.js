import { editLog, selectLogEdit } from '../../src/store/logs'
import { addLogsRoutes } from '../fakes/logsRoutes'
import { createFakeServer } from '../fakes/server'
import { buildLog, LOG_ID } from './buildLog'
import { createTestApp } from './index'

/** Creates a test app with the log plan on. Each of `logs` overrides the fields of a draft of the signed-in driver. */
export function createLogsTestApp ({ logs = [{}], reservations = [], ...appOptions } = {}) {
  const server = createFakeServer({ organization: { log_plan: true, time_zone: 'Asia/Tokyo' }, reservations })
  const driver = { id: server.driver.id, display_name: server.driver.display_name }
  addLogsRoutes(server, logs.map(overrides => buildLog({ driver, ...overrides })))
  return createTestApp({ server, ...appOptions })
}

export function changeValues ({ store }, values) {
  store.dispatch(editLog({ logId: LOG_ID, values }))
}

export function getEdit ({ store }) {
  return selectLogEdit(store.getState(), LOG_ID)
}
