import { v4 as generateUuid } from 'uuid'

import { openEventStream } from './eventStream'

/**
 * Delivers messages over the API's WebSocket for as long as the app runs.
 *
 * @returns {import('./index').PushGateway}
 */
export function createWebSocketPushGateway ({ apiBaseUrl, WebSocket }) {
  const url = `${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`
  const handlers = new Set()
  let closeStream = null

  function emitMessage (message) {
    handlers.forEach(handler => handler(message))
  }

  function unregister () {
    closeStream?.()
    closeStream = null
  }

  return {
    async register (sessionToken) {
      unregister()
      closeStream = openEventStream({ url, sessionToken, WebSocket, onEvent: emitMessage })
      // The server stores the push token in clear text, so it must not be the session token.
      return `websocket:${generateUuid()}`
    },

    onMessage (handler) {
      handlers.add(handler)
      return () => handlers.delete(handler)
    },

    unregister
  }
}
