import '../../test/support/phoneNetworking'

import { fetch as phoneFetch } from 'whatwg-fetch'

import { ApiError, createApiClient, getErrorMessage, NetworkError, TimeoutError } from '.'

const API_BASE_URL = 'https://api.example.com'

beforeEach(() => jest.useFakeTimers())

function sendRequestAnsweredWith (body, status) {
  return createApiClient({ apiBaseUrl: API_BASE_URL, fetch: async () => new Response(body, { status }) }).sendRequest('GET', '/me')
}

describe('over React Native’s fetch', () => {
  /** Starts a request and returns what reaches XMLHttpRequest, the boundary to native code. */
  function startRequest (method, path, options) {
    const headers = {}
    const xhr = { open: jest.fn(), send: jest.fn(), abort: () => xhr.onabort(), setRequestHeader: (name, value) => { headers[name] = value } }
    global.XMLHttpRequest = function () { return xhr }
    const response = createApiClient({ apiBaseUrl: API_BASE_URL, fetch: phoneFetch }).sendRequest(method, path, options)
    return { xhr, headers, response }
  }

  it('sends JSON with the bearer token and without cookies', () => {
    const { xhr, headers } = startRequest('POST', '/checks', { token: 'secret', body: { value_raw: '0.20' } })

    expect(headers).toEqual({ authorization: 'Bearer secret', 'content-type': 'application/json' })
    expect(xhr.withCredentials).toBe(false)
    expect(xhr.send).toHaveBeenCalledWith('{"value_raw":"0.20"}')
  })

  it('encodes the query and omits undefined parameters', () => {
    const { xhr } = startRequest('GET', '/checks', { params: { query: { cursor: 'a+b=', limit: undefined } } })

    expect(xhr.open).toHaveBeenCalledWith('GET', `${API_BASE_URL}/checks?cursor=a%2Bb%3D`, true)
  })

  it('passes a file part on unchanged and leaves the multipart header to native code', () => {
    const body = new FormData()
    body.append('file', { uri: 'file:///photos/face.jpg', type: 'image/jpeg', name: 'face.jpg' })

    const { xhr, headers } = startRequest('POST', '/checks/{check_id}/photos/{kind}', { params: { path: { check_id: '1', kind: 'face' } }, body })

    expect(xhr.send.mock.calls[0][0].getParts()).toEqual([expect.objectContaining({ fieldName: 'file', uri: 'file:///photos/face.jpg' })])
    expect(headers).toEqual({})
  })

  it('aborts the request with a TimeoutError after 15 seconds', async () => {
    const result = startRequest('GET', '/me').response.catch(error => error)

    await jest.advanceTimersByTimeAsync(15001)

    expect(await result).toBeInstanceOf(TimeoutError)
  })
})

it('times out when the headers arrive and the body stalls', async () => {
  const fetch = async ({ signal }) => Object.assign(new Response(''), {
    text: () => new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))))
  })
  const result = createApiClient({ apiBaseUrl: API_BASE_URL, fetch }).sendRequest('GET', '/me').catch(error => error)

  await jest.advanceTimersByTimeAsync(15000)

  expect(await result).toBeInstanceOf(TimeoutError)
})

it('throws the error body of the API as an ApiError', async () => {
  const errorBody = { code: 'invalid', message: 'Check the serial.', fields: { serial: 'Too long.' } }

  const error = await sendRequestAnsweredWith(JSON.stringify(errorBody), 422).catch(error => error)

  expect(error).toBeInstanceOf(ApiError)
  expect(error).toMatchObject({ status: 422, ...errorBody })
})

it('describes the error page of a gateway without showing it', async () => {
  const error = await sendRequestAnsweredWith('<html>502 Bad Gateway</html>', 502).catch(error => error)

  expect(getErrorMessage(error)).toBe('The server isn’t responding properly. Try again in a moment.')
})

it.each([['', 200], ['<html>', 200], ['{"id":', 200], ['{"error":"login required"}', 401]])(
  'treats the body %p with status %i as a network error',
  async (body, status) => {
    await expect(sendRequestAnsweredWith(body, status)).rejects.toThrow(NetworkError)
  }
)
