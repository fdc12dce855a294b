import { measureBreath } from './measureBreath'
import { pairDetector } from './pairDetector'
import { scanDetectors } from './scanDetectors'

export { DetectorError, DetectorErrorCode } from './errors'
export { MEASUREMENT_TIMEOUT_MS } from './measureBreath'
export { MeasurementPhase } from './phases'

/**
 * @typedef {object} DiscoveredDetector
 * @property {string} deviceId A MAC address on Android, a per-phone UUID on iOS.
 * @property {string} adapterId
 * @property {string|null} name The advertised name.
 * @property {string} maker
 * @property {string} model The model, or the model family where the advertisement does not tell.
 * @property {number} rssi Smoothed signal strength in dBm.
 *
 * @typedef {object} DeviceStatus Holds only the members that the detector has reported.
 * @property {number} [batteryPercent] 0 to 100.
 * @property {number} [useCount]
 * @property {string} [calibrationDate] YYYY-MM-DD.
 *
 * @typedef {object} Pairing
 * @property {string} adapterId
 * @property {string} deviceId
 * @property {string} maker
 * @property {string} model
 * @property {string|null} serial Null where the detector reports none.
 * @property {'mg_l_breath'|'percent_bac'} unit The usual unit. Each reading carries its own.
 * @property {DeviceStatus} status
 *
 * @typedef {object} MeasurementProgress A complete snapshot, which replaces the previous one.
 * @property {string} phase A `MeasurementPhase` value.
 * @property {number|null} countdownSeconds Seconds left in the phase, where the detector counts.
 * @property {number|null} blowProgress 0 to 1 while blowing, where the detector counts.
 * @property {DeviceStatus} status
 *
 * @typedef {object} Reading
 * @property {string} value A decimal string.
 * @property {'mg_l_breath'|'percent_bac'} unit
 * @property {DeviceStatus} status
 */

/**
 * Each method settles exactly once, calls no listener afterward, and releases its scan and
 * connection. A failure rejects with a `DetectorError`; aborting `signal` gives code `cancelled`.
 * The Bluetooth permission is checked but never requested, so a screen can explain it first.
 *
 * @typedef {object} BleDetector
 * @property {(options: { signal: AbortSignal, onDetectors: (detectors: DiscoveredDetector[]) => void }) => Promise<never>} scanDetectors
 *   Reports the supported detectors in range, strongest signal first, until aborted.
 * @property {(options: { adapterId: string, deviceId: string, expectedSerial?: string|null, signal: AbortSignal }) => Promise<Pairing>} pairDetector
 *   Connects to a discovered detector, verifies it and reads its identity.
 * @property {(options: { adapterId: string, deviceId: string, expectedSerial?: string|null, signal: AbortSignal, onProgress: (progress: MeasurementProgress) => void }) => Promise<Reading>} measureBreath
 *   Takes one reading from the paired detector, within 60 s.
 */

/**
 * @param {{ transport: import('./transport').BleTransport, permissions: object }} services
 * @returns {BleDetector}
 */
export function createBleDetector (services) {
  return {
    scanDetectors: (options) => scanDetectors(services, options),
    pairDetector: (options) => pairDetector(services, options),
    measureBreath: (options) => measureBreath(services, options)
  }
}
