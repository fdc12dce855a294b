import { i18n } from '../i18n'

/** The API was not reached: no connection, or something else answered in its place, such as a captive portal. */
export class NetworkError extends Error {
  name = 'NetworkError'
}

export class TimeoutError extends NetworkError {
  name = 'TimeoutError'
}

/** An error response. `message` and the values of `fields` are fit to show to a user. */
export class ApiError extends Error {
  name = 'ApiError'

  constructor ({ status, code, message, fields = {} }) {
    super(message)
    this.status = status
    this.code = code
    this.fields = fields
  }
}

/** Returns a sentence for the user that describes any thrown `error`. */
export function getErrorMessage (error) {
  if (error instanceof ApiError) return error.message
  return i18n.t(error instanceof NetworkError ? 'sync.errors.network' : 'sync.errors.unexpected')
}
