import createClient from 'openapi-fetch'

import { createNetworkError, createResponseError } from './ApiError'

const REQUEST_TIMEOUT_MS = 15_000

/** @type {import('openapi-fetch').Client<import('../../src/api/schema').paths>} */
const client = createClient()

/** Drops the values of unset filters, which the API would refuse as invalid. */
export function omitEmptyValues (query = {}) {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== '' && value != null))
}

/**
 * Resolves to the response body, or rejects with an ApiError.
 * @param {'GET'|'POST'|'PUT'|'DELETE'} method
 * @param {keyof import('../../src/api/schema').paths} route
 * @param {{ path?: object, query?: object, body?: object }} [parameters]
 */
export async function requestApi (method, route, { path, query, body } = {}) {
  const options = { params: { path, query: omitEmptyValues(query) }, body, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }
  const { data, error, response } = await client.request(method, route, options).catch(() => {
    throw createNetworkError()
  })
  if (!response.ok) throw createResponseError(response.status, error)
  return data
}
