import { ApiError } from '../../api'
import { i18n } from '../../i18n'
import { driverDeactivated, selectDriverId, sessionExpired, tokenRead } from './slice'

/** Returns the bearer token of the driver who is signed in, or null. */
export function getSessionToken () {
  return async (dispatch, getState, { sessionStore }) => {
    const driverId = selectDriverId(getState())
    const session = await sessionStore.getSession(driverId)
    if (!driverId || driverId !== selectDriverId(getState())) return null

    if (getState().auth.isTokenMissing === Boolean(session)) dispatch(tokenRead(Boolean(session)))
    return session?.token ?? null
  }
}

/** Sends a request with the token of `driverId`, and with no other driver's. */
export function callApiAsDriver (driverId, method, path, options) {
  return async (dispatch, getState, { apiClient, sessionStore }) => {
    const token = driverId === selectDriverId(getState()) ? await dispatch(getSessionToken()) : null
    if (!token) throw new ApiError({ status: null, code: 'token_missing', message: i18n.t('sync.errors.sessionExpired') })

    try {
      return await apiClient.sendRequest(method, path, { ...options, token })
    } catch (error) {
      if (!sessionStore.isCurrentToken(token)) throw error
      if (error.status === 401) dispatch(sessionExpired())
      // Queued checks block sign-out, so after a deactivation only an expired session lets another driver sign in.
      if (error.code === 'account_deactivated') dispatch(driverDeactivated())
      throw error
    }
  }
}

/**
 * Sends a request as the current driver and returns the response body. `options` are openapi-fetch's.
 * It throws if the driver changes meanwhile, so that the response cannot reach another driver's state.
 */
export function callApi (method, path, options) {
  return async (dispatch, getState) => {
    const driverId = selectDriverId(getState())
    const body = await dispatch(callApiAsDriver(driverId, method, path, options))
    if (driverId !== selectDriverId(getState())) throw new Error(`The driver changed during ${method} ${path}`)
    return body
  }
}

const MAX_PAGE_SIZE = 500

/** Returns the items of every page of the list at `path`. */
export function fetchAllItems (path) {
  return async dispatch => {
    const items = []
    for (let page = 1; ; page += 1) {
      const body = await dispatch(callApi('GET', path, { params: { query: { page, page_size: MAX_PAGE_SIZE } } }))
      items.push(...body.items)
      if (page * MAX_PAGE_SIZE >= body.total) return items
    }
  }
}
