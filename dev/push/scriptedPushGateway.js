export const SCRIPTED_PUSH_TOKEN = 'scripted-push-token'

const DETECTED_ALERT = { type: 'alert.created', id: '00000000-0000-4000-8000-00000000a1e7', alert_kind: 'detected' }

/** A `PushGateway` that delivers the messages its caller scripts. Like the real one, it is silent while unregistered. */
export function createScriptedPushGateway () {
  const handlers = new Set()
  let sessionToken = null

  function emitMessage (message) {
    if (sessionToken) handlers.forEach(handler => handler(message))
  }

  return {
    async register (token) {
      sessionToken = token
      return SCRIPTED_PUSH_TOKEN
    },

    onMessage (handler) {
      handlers.add(handler)
      return () => handlers.delete(handler)
    },

    unregister () {
      sessionToken = null
    },

    getSessionToken: () => sessionToken,
    emitMessage,
    emitDetectedAlert: () => emitMessage(DETECTED_ALERT)
  }
}
