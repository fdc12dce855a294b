import { NetworkError } from '../../api'
import { normalizeTypedText } from '../../domain/text'
import { trackLoad } from '../loads'
import { saveState } from '../persistence'
import { callApi } from './callApi'
import { driverChanged, profileLoaded, selectDriverId, sessionRenewed } from './slice'

const TOKEN_RENEWAL_AGE_MS = 24 * 60 * 60 * 1000

function normalizeEmail (email) {
  return normalizeTypedText(email).toLowerCase()
}

export function requestSignInCode (email) {
  return (dispatch, getState, { apiClient }) => (
    apiClient.sendRequest('POST', '/auth/code', { body: { email: normalizeEmail(email) } })
  )
}

/** Signs in, also over an expired session. The previous driver's unsent checks stay in the outbox. */
export function signIn ({ email, code }) {
  return async (dispatch, getState, { apiClient, sessionStore }) => {
    const body = { email: normalizeEmail(email), code: normalizeTypedText(code).replace(/\s/g, '') }
    const { token, user } = await apiClient.sendRequest('POST', '/auth/verify', { body })
    if (!token) throw new NetworkError('Response to POST /auth/verify has no token')

    await sessionStore.saveSession({ driverId: user.id, token })
    dispatch(driverChanged(user))
    await dispatch(saveState())
  }
}

function renewOldToken () {
  return async (dispatch, getState, { sessionStore }) => {
    const session = await sessionStore.getSession(selectDriverId(getState()))
    // The age is negative after the clock moves back.
    if (!session || Math.abs(Date.now() - session.issuedAtMs) < TOKEN_RENEWAL_AGE_MS) return

    const { token } = await dispatch(callApi('POST', '/auth/refresh'))
    if (!token || !sessionStore.isCurrentToken(session.token)) return

    await sessionStore.saveSession({ driverId: session.driverId, token })
    dispatch(sessionRenewed())
  }
}

/** Reloads the profile and the organization's settings, and renews a token that is more than a day old. */
export function refreshProfile () {
  return trackLoad('profile', async (dispatch, getState) => {
    const user = await dispatch(callApi('GET', '/me'))
    if (user.id !== selectDriverId(getState())) throw new NetworkError('Response to GET /me is not this driver’s profile')

    dispatch(profileLoaded(user))
    await dispatch(renewOldToken())
  })
}
