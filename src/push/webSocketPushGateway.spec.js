import { createWebSocketPushGateway } from '.'

const SESSION_TOKEN = 'session-token'
const LOG_EVENT = { type: 'log.returned', id: 'log-1' }

async function createRegisteredGateway (apiBaseUrl = 'https://fleet.example.com') {
  const sockets = []
  class FakeWebSocket {
    sentMessages = []
    isClosed = false

    constructor (url) {
      this.url = url
      sockets.push(this)
    }

    send (data) { this.sentMessages.push(JSON.parse(data)) }
    close () { this.isClosed = true }
    receiveMessage (message) { this.onmessage?.({ data: JSON.stringify(message) }) }
    receiveClose (code = 1006) { this.onclose?.({ code }) }

    completeHandshake () {
      this.onopen()
      this.receiveMessage({ type: 'ready' })
    }
  }
  const gateway = createWebSocketPushGateway({ apiBaseUrl, WebSocket: FakeWebSocket })
  const handler = jest.fn()
  const unsubscribe = gateway.onMessage(handler)
  const pushToken = await gateway.register(SESSION_TOKEN)
  return { gateway, sockets, handler, unsubscribe, pushToken }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('registration', () => {
  it.each([
    ['https://fleet.example.com', 'wss://fleet.example.com/ws'],
    ['https://fleet.example.com/api/', 'wss://fleet.example.com/api/ws'],
    ['http://localhost:8000', 'ws://localhost:8000/ws']
  ])('connects from %s to %s, with no token in the URL', async (apiBaseUrl, expectedUrl) => {
    const { sockets } = await createRegisteredGateway(apiBaseUrl)

    expect(sockets[0].url).toBe(expectedUrl)
  })

  it('authenticates in the first message', async () => {
    const { sockets } = await createRegisteredGateway()

    sockets[0].completeHandshake()

    expect(sockets[0].sentMessages).toEqual([{ type: 'authenticate', token: SESSION_TOKEN }])
  })

  it('keeps the session token out of the push token', async () => {
    const { pushToken } = await createRegisteredGateway()

    expect(pushToken).toMatch(/^websocket:[0-9a-f-]{36}$/)
  })

  it('replaces the connection when another session registers', async () => {
    const { gateway, sockets } = await createRegisteredGateway()

    await gateway.register('next-token')
    sockets[1].completeHandshake()

    expect(sockets[0].isClosed).toBe(true)
    expect(sockets[1].sentMessages[0].token).toBe('next-token')
  })

  it('leaves no connection or timer after unregister', async () => {
    const { gateway, sockets } = await createRegisteredGateway()

    gateway.unregister()
    sockets[0].receiveClose()

    expect(sockets[0].isClosed).toBe(true)
    expect(jest.getTimerCount()).toBe(0)
  })
})

describe('delivery', () => {
  it('delivers events and drops heartbeats', async () => {
    const { sockets, handler } = await createRegisteredGateway()

    sockets[0].receiveMessage({ type: 'heartbeat' })
    sockets[0].receiveMessage(LOG_EVENT)

    expect(handler.mock.calls).toEqual([[LOG_EVENT]])
  })

  it('stops calling an unsubscribed handler', async () => {
    const { sockets, handler, unsubscribe } = await createRegisteredGateway()

    unsubscribe()
    sockets[0].receiveMessage(LOG_EVENT)

    expect(handler).not.toHaveBeenCalled()
  })
})

describe('reconnection', () => {
  it('emits resync after a reconnect', async () => {
    const { sockets, handler } = await createRegisteredGateway()
    sockets[0].completeHandshake()
    handler.mockClear()

    sockets[0].receiveClose()
    jest.advanceTimersByTime(1000)
    sockets[1].completeHandshake()

    expect(handler.mock.calls).toEqual([[{ type: 'resync' }]])
  })

  it('keeps a connection that receives heartbeats', async () => {
    const { sockets } = await createRegisteredGateway()
    sockets[0].completeHandshake()

    for (let index = 0; index < 10; index++) {
      jest.advanceTimersByTime(25_000)
      sockets[0].receiveMessage({ type: 'heartbeat' })
    }

    expect(sockets).toHaveLength(1)
  })

  it('replaces a connection whose heartbeats stop', async () => {
    const { sockets } = await createRegisteredGateway()
    sockets[0].completeHandshake()

    jest.advanceTimersByTime(61_000)

    expect(sockets.map(socket => socket.isClosed)).toEqual([true, false])
  })

  it('replaces a connection whose handshake times out', async () => {
    const { sockets } = await createRegisteredGateway()

    jest.advanceTimersByTime(16_000)

    expect(sockets.map(socket => socket.isClosed)).toEqual([true, false])
  })

  it('backs off to between 15 and 30 s while connections fail', async () => {
    const { sockets } = await createRegisteredGateway()
    for (let index = 0; index < 10; index++) {
      sockets.at(-1).receiveClose()
      jest.advanceTimersToNextTimer()
    }

    sockets.at(-1).receiveClose()

    jest.advanceTimersByTime(14_999)
    expect(sockets).toHaveLength(11)
    jest.advanceTimersByTime(15_001)
    expect(sockets).toHaveLength(12)
  })

  it('reconnects after the server\'s authentication timeout', async () => {
    const { sockets } = await createRegisteredGateway()

    sockets[0].receiveClose(4401)
    jest.advanceTimersByTime(1000)

    expect(sockets).toHaveLength(2)
  })
})
