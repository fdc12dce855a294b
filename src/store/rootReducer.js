import { combineReducers } from '@reduxjs/toolkit'

import { appReducer } from './app'
import { authReducer } from './auth'
import { checkFlowReducer } from './checkFlow'
import { historyFirstPageReducer, historyOlderPagesReducer } from './checks'
import { detectorsReducer, pairingsReducer } from './detectors'
import { loadsReducer } from './loads'
import { logsReducer } from './logs'
import { OUTBOX_PERSIST_OPTIONS, outboxReducer, uploadsReducer } from './outbox'
import { scopeToDriver } from './persistence'
import { reservationsReducer } from './reservations'
import { vehiclesReducer } from './vehicles'

const cacheReducer = combineReducers({
  detectors: detectorsReducer,
  historyFirstPage: historyFirstPageReducer,
  reservations: reservationsReducer,
  vehicles: vehiclesReducer
})

/** Each persisted slice has its own storage key. A change to a slice's shape needs a new `version` and a `migrate` option. */
export function createRootReducer ({ persistSlice }) {
  return combineReducers({
    auth: persistSlice({ key: 'auth', version: 1, whitelist: ['user'] }, authReducer),
    cache: persistSlice({ key: 'cache', version: 1 }, scopeToDriver(cacheReducer, { isRetained: false })),
    logs: persistSlice({ key: 'logs', version: 1 }, scopeToDriver(logsReducer, { isRetained: true })),
    outbox: persistSlice(OUTBOX_PERSIST_OPTIONS, outboxReducer),
    pairings: persistSlice({ key: 'pairings', version: 1 }, pairingsReducer),

    app: appReducer,
    checkFlow: checkFlowReducer,
    historyOlderPages: historyOlderPagesReducer,
    loads: loadsReducer,
    uploads: uploadsReducer
  })
}
