import { appStateChanged, networkStateChanged, selectIsOnline } from './app'
import { selectAuthStatus, selectSessionRevision } from './auth'
import { holdsReleased, sendDueUploads, sendNow } from './outbox'
import { saveState } from './persistence'
import { refreshAll } from './refresh'

/** Sends every queued check and reloads every cache. */
export function synchronize () {
  return dispatch => Promise.all([dispatch(sendNow()), dispatch(refreshAll())])
}

/**
 * Synchronizes now, on sign-in, on foreground and on network return.
 * @returns {() => void} Removes the triggers.
 */
export function startSyncTriggers ({ store, services }) {
  const { dispatch, getState } = store
  let lastSession = null

  function handleStoreChange () {
    const previousSession = lastSession
    lastSession = selectAuthStatus(getState()) === 'signed_in' ? selectSessionRevision(getState()) : null
    if (lastSession !== null && lastSession !== previousSession) dispatch(synchronize())
  }

  function handleNetworkState (isOnline) {
    const wasOnline = selectIsOnline(getState())
    dispatch(networkStateChanged(isOnline))
    if (isOnline && !wasOnline) dispatch(synchronize())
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
