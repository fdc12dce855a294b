/** Every way that a scan, a pairing or a measurement can fail. None of them yields a reading. */
export const DetectorErrorCode = Object.freeze({
  BLUETOOTH_OFF: 'bluetooth_off',
  BLUETOOTH_UNSUPPORTED: 'bluetooth_unsupported',
  /** The permission is not granted and may still be requested. */
  PERMISSION_DENIED: 'permission_denied',
  /** The permission can only be granted in the system settings. */
  PERMISSION_BLOCKED: 'permission_blocked',
  /** Android 11 and older deliver no scan results while location services are off. */
  LOCATION_SERVICES_OFF: 'location_services_off',
  /** The system refused the scan. Android allows 5 scan starts per 30 s. */
  SCAN_FAILED: 'scan_failed',
  DETECTOR_NOT_FOUND: 'detector_not_found',
  CONNECTION_FAILED: 'connection_failed',
  CONNECTION_LOST: 'connection_lost',
  /** The peripheral lacks the adapter's characteristics, or no adapter has the requested id. */
  UNSUPPORTED_DETECTOR: 'unsupported_detector',
  /** The peripheral reports a serial other than the expected one. */
  WRONG_SERIAL: 'wrong_serial',
  TIMEOUT: 'timeout',
  NO_BLOW: 'no_blow',
  WEAK_BLOW: 'weak_blow',
  LOW_BATTERY: 'low_battery',
  TEMPERATURE_OUT_OF_RANGE: 'temperature_out_of_range',
  CALIBRATION_NEEDED: 'calibration_needed',
  SENSOR_ERROR: 'sensor_error',
  /** The detector reports over range, or its reading exceeds 2.000 mg/L. */
  OVER_RANGE: 'over_range',
  /** The caller aborted the operation's signal. */
  CANCELLED: 'cancelled'
})

export class DetectorError extends Error {
  /**
   * @param {string} code A `DetectorErrorCode` value.
   * @param {{ cause?: unknown }} [options]
   */
  constructor (code, options) {
    super(`Detector operation failed with code ${code}`, options)
    this.name = 'DetectorError'
    this.code = code
  }
}
