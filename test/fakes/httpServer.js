import { ApiError } from '../../src/api'

const CODES_BY_STATUS = { 404: 'not_found', 422: 'invalid_fields' }
const MESSAGES_BY_STATUS = { 401: 'Sign in again.', 422: 'The value is not valid.' }

export function createApiError (status, code, message) {
  return new ApiError({
    status,
    code: code ?? CODES_BY_STATUS[status] ?? `status_${status}`,
    message: message ?? MESSAGES_BY_STATUS[status] ?? 'The request failed.'
  })
}

export function createDeactivationError () {
  return createApiError(403, 'account_deactivated', 'Your account has been deactivated. Contact your administrator.')
}

export function createHtmlResponse (status) {
  return new Response('<html>Accept the terms to use this Wi-Fi</html>', { status, headers: { 'Content-Type': 'text/html' } })
}

export function createJsonResponse (status, body) {
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } })
}

async function readBody (request) {
  // The polyfill offers no public way to read a multipart body.
  if (request._bodyFormData) return request._bodyFormData.getParts()
  const text = await request.text()
  return text ? JSON.parse(text) : undefined
}

/** Routes `fetch` requests to handlers, records them and injects faults. A fault applies to one request of its route. */
export function createHttpServer ({ authenticate }) {
  const routes = []
  const faults = []

  function addRoute (name, method, path, handler, { isPublic = false } = {}) {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`)
    routes.push({ name, method, pattern, handler, isPublic })
  }

  async function runHandler (route, request) {
    const user = route.isPublic ? null : authenticate(request)
    const result = await route.handler({ ...request, user })
    if (result instanceof Response) return result
    return result === undefined ? new Response(null, { status: 204 }) : createJsonResponse(200, result)
  }

  async function handleRequest (httpRequest) {
    if (!server.isReachable) throw new TypeError('Network request failed')

    const url = new URL(httpRequest.url)
    const route = routes.find(({ method, pattern }) => method === httpRequest.method && pattern.test(url.pathname))
    const request = {
      name: route?.name,
      params: { ...route?.pattern.exec(url.pathname).groups },
      query: Object.fromEntries(url.searchParams),
      token: httpRequest.headers.get('Authorization')?.replace('Bearer ', ''),
      body: await readBody(httpRequest)
    }
    server.requests.push(request)

    const faultIndex = faults.findIndex(({ name }) => name === request.name)
    const [fault] = faultIndex === -1 ? [] : faults.splice(faultIndex, 1)
    try {
      if (!route) throw createApiError(404)
      return await (fault ? fault.intercept(() => runHandler(route, request)) : runHandler(route, request))
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      return createJsonResponse(error.status, { code: error.code, message: error.message, fields: error.fields })
    }
  }

  function fetch (request) {
    return new Promise((resolve, reject) => {
      if (request.signal.aborted) throw new Error('Aborted')
      request.signal.addEventListener('abort', () => reject(new Error('Aborted')))
      handleRequest(request).then(resolve, reject)
    })
  }

  /** `intercept(handle)` returns the response. The route's handler runs only if it calls `handle`. */
  function interceptNextRequest (name, intercept) {
    faults.push({ name, intercept })
  }

  /** `failure` is an HTTP status, an ApiError to answer with, or another error for `fetch` to reject with. */
  function failNextRequest (name, failure) {
    interceptNextRequest(name, () => { throw typeof failure === 'number' ? createApiError(failure) : failure })
  }

  function loseNextResponse (name) {
    interceptNextRequest(name, async handle => {
      await handle()
      throw new TypeError('Network request failed')
    })
  }

  /** Holds a request until `release()`: before its handler runs, or with `isCommitted` after. */
  function holdNextRequest (name, { isCommitted = false } = {}) {
    const hold = {}
    const released = new Promise(resolve => { hold.release = resolve })
    interceptNextRequest(name, async handle => {
      const response = isCommitted ? await handle() : null
      await released
      return response ?? handle()
    })
    return hold
  }

  const server = {
    isReachable: true,
    requests: [],
    fetch,
    addRoute,
    interceptNextRequest,
    failNextRequest,
    loseNextResponse,
    holdNextRequest,
    clearFaults: () => { faults.length = 0 },
    getRequests: name => server.requests.filter(request => request.name === name)
  }
  return server
}
