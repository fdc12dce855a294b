const UNREACHABLE_MESSAGE = 'Clearstart can’t be reached. Check your connection and try again.'
const SERVER_FAILURE_MESSAGE = 'The server had a problem. Try again in a moment.'

/** A failed request. `message` is fit to show a user; `fields` maps a field name to its message. */
export class ApiError extends Error {
  constructor ({ status, code, message, fields = {} }) {
    super(message)
    this.name = 'ApiError'
    this.status = status
    this.code = code
    this.fields = fields
  }
}

export function createNetworkError () {
  return new ApiError({ status: 0, code: 'unreachable', message: UNREACHABLE_MESSAGE })
}

/** A `body` that is not the API's error format, such as a proxy's HTML page, is never shown. */
export function createResponseError (status, body) {
  if (!body?.code || !body.message) return new ApiError({ status, code: 'server_failure', message: SERVER_FAILURE_MESSAGE })
  return new ApiError({ ...body, status })
}
