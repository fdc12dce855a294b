import { appStateChanged, networkStateChanged, selectIsOnline } from './app'
import { selectSessionRevision } from './auth'
import { sendLogEdits } from './logs'
import { holdsReleased, sendDueUploads, sendNow } from './outbox'
import { saveState } from './persistence'
import { refreshAll } from './refresh'

/** Sends every queued check and log edit, and reloads every cache. */
export function synchronize () {
  return dispatch => Promise.all([dispatch(sendNow()), dispatch(sendLogEdits()), dispatch(refreshAll())])
}

/**
 * Synchronizes now, on sign-in, on foreground and on network return.
 * @returns {() => void} Removes the triggers.
 */
export function startSyncTriggers ({ store, services }) {
  const { dispatch, getState } = store
  let sessionRevision = null

  function handleStoreChange () {
    const previousRevision = sessionRevision
    sessionRevision = selectSessionRevision(getState())
    if (sessionRevision !== null && sessionRevision !== previousRevision) dispatch(synchronize())
  }

  function handleNetworkState (isOnline) {
    const wasOnline = selectIsOnline(getState())
    dispatch(networkStateChanged(isOnline))
    // A weak signal or a captive portal counts as online, so any change of network may be the one that works.
    if (isOnline) dispatch(wasOnline ? sendNow() : synchronize())
  }

  function handleAppState (isActive) {
    dispatch(appStateChanged(isActive))
    if (isActive) {
      dispatch(synchronize())
    } else {
      // The system may suspend or kill the app from now on.
      dispatch(holdsReleased())
      dispatch(sendDueUploads())
      dispatch(saveState())
    }
  }

  const unsubscribeFunctions = [
    store.subscribe(handleStoreChange),
    services.networkState.subscribe(handleNetworkState),
    services.appState.subscribe(handleAppState)
  ]
  handleStoreChange()
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe())
}
