import { foldText, matchesSearch } from './text'

const LOW_BATTERY_MAX_PERCENT = 20
const MEDIUM_BATTERY_MAX_PERCENT = 50
const STRONG_SIGNAL_MIN_DBM = -60
const MEDIUM_SIGNAL_MIN_DBM = -72
const DEVICE_ID_SUFFIX_LENGTH = 4

export function formatDetectorName ({ maker, model }) {
  return `${maker} ${model}`
}

/** Some detectors report only a coarse level, so the app shows a level and never a percentage. */
export function getBatteryLevel (batteryPercent) {
  if (batteryPercent <= LOW_BATTERY_MAX_PERCENT) return 'low'
  return batteryPercent <= MEDIUM_BATTERY_MAX_PERCENT ? 'medium' : 'good'
}

export function getSignalLevel (rssi) {
  if (rssi >= STRONG_SIGNAL_MIN_DBM) return 'strong'
  return rssi >= MEDIUM_SIGNAL_MIN_DBM ? 'medium' : 'weak'
}

/** Returns the last characters of a MAC address or UUID, which tell identical detectors apart in a list. */
export function getDeviceIdSuffix (deviceId) {
  return deviceId.replace(/[:-]/g, '').slice(-DEVICE_ID_SUFFIX_LENGTH).toUpperCase()
}

/** Returns the detectors whose maker, model and serial together contain every word of `searchText`. */
export function searchDetectors (detectors, searchText) {
  return detectors.filter(detector => matchesSearch(`${formatDetectorName(detector)} ${detector.serial}`, searchText))
}

/** Returns the Bluetooth detector record that a new pairing identifies by its serial, if there is one. */
export function findDetectorForPairing (detectors, { adapterId, serial }) {
  if (!serial) return undefined
  return detectors.find(detector =>
    detector.kind === 'ble' && supportsAdapter(detector, adapterId) && foldText(detector.serial) === foldText(serial)
  )
}

/** A record that an administrator entered may name no adapter, and then fits any. */
export function supportsAdapter (detector, adapterId) {
  return (detector.ble_adapter_id ?? adapterId) === adapterId
}
