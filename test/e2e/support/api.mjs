import { receiveSignInCode } from './inbox.mjs'
import { testStack } from './testStack.mjs'

/** Returns an HTTP client whose methods resolve to the JSON body, and throw on an error status. */
export function createApiClient ({ token, baseUrl = testStack.urls.api } = {}) {
  async function sendRequest (method, path, body) {
    const isJson = !(body instanceof FormData)
    const response = await fetch(baseUrl + path, {
      method,
      headers: { ...(isJson && { 'Content-Type': 'application/json' }), ...(token && { Authorization: `Bearer ${token}` }) },
      body: isJson ? JSON.stringify(body) : body
    })
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`)
    return response.status === 204 ? undefined : response.json()
  }

  return {
    get: path => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    delete: path => sendRequest('DELETE', path)
  }
}

/** Signs in with an e-mailed code and returns that user's HTTP client. */
export async function signInToApi (email, baseUrl) {
  const anonymousApi = createApiClient({ baseUrl })
  const code = await receiveSignInCode(email, () => anonymousApi.post('/auth/code', { email }))
  const { token } = await anonymousApi.post('/auth/verify', { email, code })
  return createApiClient({ token, baseUrl })
}
