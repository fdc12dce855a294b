import { configureStore } from '@reduxjs/toolkit'

import { createApiClient } from '../api'
import { launchStatusChanged } from './app'
import { createSessionStore, driverChanged, selectUser } from './auth'
import { endCheckFlowAtDriverChange } from './checkFlow'
import { startLogSync } from './logs'
import { createUploadLoop, recoverInterruptedCaptures, startUnsentNotification } from './outbox'
import { createPersistence } from './persistence'
import { startPushMessages } from './push'
import { refreshAfterUpload } from './refresh'
import { startReminders } from './reminders'
import { createRootReducer } from './rootReducer'
import { startSyncTriggers, synchronize } from './syncTriggers'

const BACKGROUND_PROCESSES = [
  endCheckFlowAtDriverChange, startSyncTriggers, startUnsentNotification, startLogSync, startPushMessages, startReminders
]

function createStore (services, persistence) {
  const uploadLoop = createUploadLoop({
    dispatch: action => store.dispatch(action),
    getState: () => store.getState(),
    onProgress: () => store.dispatch(refreshAfterUpload())
  })
  const extraArgument = {
    services,
    persistence,
    uploadLoop,
    apiClient: createApiClient(services),
    sessionStore: createSessionStore(services.keychain),
    runningLoads: new Map(),
    logWrites: { lastWrite: Promise.resolve() }
  }
  const store = configureStore({
    reducer: createRootReducer(persistence),
    // Both development checks walk the whole state on every action, which a long outbox makes too slow.
    middleware: getDefaultMiddleware => getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false })
  })
  return { store, uploadLoop }
}

/** Creates and launches the one store that the UI and the background task share. */
export function createAppStore (services) {
  const persistence = createPersistence(services.keyValueStorage)
  const { store, uploadLoop } = createStore(services, persistence)
  const stopFunctions = [uploadLoop.stop]
  let launchAttempt = null

  async function attemptLaunch () {
    store.dispatch(launchStatusChanged('loading'))
    try {
      await persistence.restoreState(store)
    } catch {
      launchAttempt = null
      store.dispatch(launchStatusChanged('storage_error'))
      return false
    }

    // Slices are written separately, so a crash during sign-in can leave the caches with another driver.
    store.dispatch(driverChanged(selectUser(store.getState())))
    await store.dispatch(recoverInterruptedCaptures())
    store.dispatch(launchStatusChanged('ready'))
    stopFunctions.push(...BACKGROUND_PROCESSES.map(startProcess => startProcess({ store, services })))
    return true
  }

  /** Waits for the launch, or retries it after a storage error. Resolves to whether the store is ready. */
  function launch () {
    launchAttempt ??= attemptLaunch()
    return launchAttempt
  }

  function stop () {
    stopFunctions.forEach(stopFunction => stopFunction())
  }

  services.backgroundTask.register(async () => {
    if (await launch()) await store.dispatch(synchronize())
  })
  launch()
  return { store, launch, stop }
}
