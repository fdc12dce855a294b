/**
 * The radio, as `BleDetector` needs it. Whatever a call acquires is released when its `signal`
 * aborts, and no listener is called afterward. UUIDs are 128-bit and lowercase. Failures are
 * `DetectorError`s.
 *
 * @typedef {object} BleTransport
 * @property {(options: { signal: AbortSignal, onState: (state: string) => void }) => void} watchRadioState
 *   Reports the current `RadioState`, then each change.
 * @property {(options: { signal: AbortSignal, onAdvertisement: (advertisement: Advertisement) => void, onError: (error: Error) => void }) => void} startScan
 *   Reports every advertisement, repeats included. One scan runs at a time.
 * @property {(options: { deviceId: string, signal: AbortSignal, onDisconnect: () => void }) => Promise<Connection>} connect
 *   Makes one attempt and discovers services. `onDisconnect` is called at most once.
 *
 * @typedef {object} Advertisement
 * @property {string} deviceId
 * @property {string|null} name
 * @property {string[]} serviceUuids
 * @property {number|null} rssi
 *
 * @typedef {object} Characteristic
 * @property {string} serviceUuid
 * @property {string} uuid
 * @property {boolean} isWritableWithResponse
 * @property {boolean} isWritableWithoutResponse
 *
 * @typedef {object} Connection
 * @property {string|null} name
 * @property {Characteristic[]} characteristics
 * @property {(characteristic: Characteristic) => Promise<Uint8Array>} read
 * @property {(characteristic: Characteristic, bytes: Uint8Array, options: { withResponse: boolean }) => Promise<void>} write
 * @property {(characteristic: Characteristic, onNotification: (bytes: Uint8Array) => void) => void} subscribe
 */

export const RadioState = Object.freeze({
  ON: 'on',
  OFF: 'off',
  UNSUPPORTED: 'unsupported',
  UNAUTHORIZED: 'unauthorized',
  /** Transient: the system is starting or resetting its Bluetooth stack. */
  UNKNOWN: 'unknown'
})
