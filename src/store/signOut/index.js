import { driverChanged, getSessionToken } from '../auth'
import { selectOutboxSummary } from '../outbox'
import { saveState } from '../persistence'

/**
 * Signs out and resolves to true, or to false without any change while checks are queued.
 * Failed checks stay in the outbox for that driver's next sign-in.
 */
export function signOut () {
  return async (dispatch, getState, { apiClient, sessionStore }) => {
    const token = await dispatch(getSessionToken())
    if (selectOutboxSummary(getState()).queuedCount > 0) return false

    // Sign-out also works offline. The token then leaves the phone unrevoked, and expires on the server.
    if (token) apiClient.sendRequest('POST', '/auth/sign-out', { token }).catch(() => {})
    dispatch(driverChanged(null))
    await Promise.all([sessionStore.deleteSession(), dispatch(saveState())])
    return true
  }
}
