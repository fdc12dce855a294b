import { createResponseError } from './ApiError'

describe('createResponseError', () => {
  it('keeps the message and field errors that the API sent', () => {
    const body = { code: 'plate_taken', message: 'That plate is in use.', fields: { plate: 'Hiace 2 has this plate.' } }

    expect(createResponseError(409, body)).toMatchObject({ status: 409, ...body })
  })

  it.each(['<h1>502 Bad Gateway</h1>', '', undefined, { detail: 'Traceback' }])('replaces the body %j with a general message', (body) => {
    expect(createResponseError(502, body).message).toBe('The server had a problem. Try again in a moment.')
  })
})
