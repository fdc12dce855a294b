import createClient from 'openapi-fetch'

import { i18n } from '../i18n'
import { ApiError, NetworkError, TimeoutError } from './errors'

const REQUEST_TIMEOUT_MS = 15 * 1000

// AbortSignal.timeout() and AbortSignal.any() are missing from React Native.
async function runWithTimeout (timeoutMs, callerSignal, sendRequest) {
  const controller = new AbortController()
  const abortRequest = () => controller.abort()
  const timer = setTimeout(abortRequest, timeoutMs)
  callerSignal?.addEventListener('abort', abortRequest)
  if (callerSignal?.aborted) abortRequest()
  try {
    return await sendRequest(controller.signal)
  } catch (cause) {
    if (controller.signal.aborted && !callerSignal?.aborted) throw new TimeoutError(`No complete response within ${timeoutMs} ms`)
    throw new NetworkError(`Request failed: ${cause.message}`, { cause })
  } finally {
    clearTimeout(timer)
  }
}

// Only the API's own error body may expire a session or refuse a check: a proxy or captive portal can send any status.
function createResponseError (status, body) {
  if (typeof body?.code === 'string' && typeof body.message === 'string' && body.fields) {
    return new ApiError({ ...body, status })
  }
  if (status >= 500) return new ApiError({ status, code: 'server_error', message: i18n.t('sync.errors.server') })
  return new NetworkError(`Response with status ${status} is not from the API`)
}

export function createApiClient ({ apiBaseUrl, fetch }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl: apiBaseUrl, fetch, credentials: 'omit' })

  /**
   * Sends one request and returns its parsed body. The timeout covers reading the body.
   * `options` are openapi-fetch's (`params`, `body`, `parseAs`, `signal`), and `token` and `timeoutMs`.
   * @param {string} method
   * @param {keyof import('./schema').paths} path
   * @throws {NetworkError|ApiError}
   */
  async function sendRequest (method, path, { token, timeoutMs = REQUEST_TIMEOUT_MS, ...options } = {}) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {}
    const { data, error, response } = await runWithTimeout(timeoutMs, options.signal, signal => (
      client.request(method, path, { ...options, headers, signal })
    ))

    if (!response.ok) throw createResponseError(response.status, error)
    const hasExpectedBody = response.status === 204 || (data && !response.headers.get('Content-Type')?.includes('html'))
    if (!hasExpectedBody) throw new NetworkError(`Response to ${method} ${path} is not from the API`)
    return data
  }

  return { sendRequest }
}
