// The server sends a heartbeat every 25 s, so this allows one to be late or lost.
const HEARTBEAT_TIMEOUT_MS = 60_000
const HANDSHAKE_TIMEOUT_MS = 15_000
const MIN_RECONNECT_DELAY_MS = 1000
const MAX_RECONNECT_DELAY_MS = 30_000

/**
 * Keeps an authenticated WebSocket open and returns a function that closes it. Emits `resync` after each
 * handshake, because the server does not replay the events of the time without a connection.
 *
 * partysocket cannot do the reconnecting: it needs the global `MessageEvent`, which React Native lacks.
 */
export function openEventStream ({ url, sessionToken, WebSocket, onEvent }) {
  let socket
  let timer
  let failureCount = 0

  function setTimer (callback, delayMs) {
    clearTimeout(timer)
    timer = setTimeout(callback, delayMs)
  }

  function connect () {
    socket = new WebSocket(url)
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token: sessionToken }))
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data))
    // Close code 4401 is retried too: the server also sends it when the token arrives late on a slow network.
    socket.onclose = scheduleReconnect
    setTimer(scheduleReconnect, HANDSHAKE_TIMEOUT_MS)
  }

  function handleMessage (message) {
    setTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS)
    if (message.type === 'ready') {
      failureCount = 0
      onEvent({ type: 'resync' })
    } else if (message.type !== 'heartbeat') {
      onEvent(message)
    }
  }

  // A dead connection may report its close minutes later, so the handlers are detached first.
  function disconnect () {
    clearTimeout(timer)
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
  }

  function scheduleReconnect () {
    disconnect()
    setTimer(connect, getReconnectDelayMs(failureCount))
    failureCount += 1
  }

  connect()
  return disconnect
}

// The jitter keeps a whole fleet from reconnecting at the same instant after a server restart.
function getReconnectDelayMs (failureCount) {
  const backoffMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS)
  return backoffMs * (1 + Math.random()) / 2
}
