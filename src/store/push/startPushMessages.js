import { callApi, getSessionToken, selectSessionRevision } from '../auth'
import { handlePushMessage } from './handlePushMessage'
import { startLogNotifications } from './startLogNotifications'

/** Keeps the push gateway registered for the current session and handles its messages. Returns a stop function. */
export function startPushMessages ({ store, services }) {
  const { pushGateway } = services
  let sessionRevision = null
  let unsavedPushToken = null

  function handleStateChange () {
    const revision = selectSessionRevision(store.getState())
    if (revision === sessionRevision) return
    sessionRevision = revision

    unsavedPushToken = null
    pushGateway.unregister()
    if (revision !== null) registerSession(revision)
  }

  async function registerSession (revision) {
    const sessionToken = await store.dispatch(getSessionToken())
    if (!sessionToken || revision !== sessionRevision) return

    unsavedPushToken = await pushGateway.register(sessionToken)
    await savePushToken()
  }

  async function savePushToken () {
    const pushToken = unsavedPushToken
    unsavedPushToken = null
    try {
      await store.dispatch(callApi('PUT', '/me/push-token', { body: { push_token: pushToken } }))
    } catch {
      // The next message shows that the server is reachable, and tries again.
      unsavedPushToken ??= pushToken
    }
  }

  function handleMessage (message) {
    if (unsavedPushToken) savePushToken()
    store.dispatch(handlePushMessage(message))
  }

  const stopLogNotifications = startLogNotifications({ store })
  const unsubscribeFromMessages = pushGateway.onMessage(handleMessage)
  const unsubscribeFromStore = store.subscribe(handleStateChange)
  handleStateChange()

  return () => {
    sessionRevision = null
    stopLogNotifications()
    unsubscribeFromStore()
    unsubscribeFromMessages()
    pushGateway.unregister()
  }
}
