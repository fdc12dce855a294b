export { createApiClient } from './client'
export { ApiError, getErrorMessage, NetworkError, TimeoutError } from './errors'
