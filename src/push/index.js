/**
 * An event about one of the driver's records. `resync` has no id: events may have been missed.
 *
 * @typedef {object} PushMessage
 * @property {string} type Such as `log.returned` or `alert.created`.
 * @property {string} [id]
 * @property {string} [alert_kind] Present on alert events.
 */

/**
 * The channel that delivers the server's events to the phone.
 *
 * @typedef {object} PushGateway
 * @property {(sessionToken: string) => Promise<string>} register Starts delivery for a session, replacing any
 *   earlier registration. Resolves with the push token that the server stores for the driver.
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage Returns an unsubscribe function.
 * @property {() => void} unregister Stops delivery.
 */

export { createWebSocketPushGateway } from './webSocketPushGateway'
