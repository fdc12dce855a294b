/**
 * What a simulated peripheral can be told to do wrong. Each id except `intermittent_connection`
 * is the `DetectorErrorCode` that the app should report. A fault with a `stage` replaces that stage
 * of the measurement.
 */
export const FAULTS = [
  { id: 'connection_failed', label: 'Refuses every connection' },
  { id: 'intermittent_connection', label: 'Refuses every other connection' },
  { id: 'unsupported_detector', label: 'Lacks the expected service' },
  { id: 'wrong_serial', label: 'Reports another serial' },
  { id: 'connection_lost', label: 'Disconnects before the result', stage: 'analyzing' },
  { id: 'timeout', label: 'Never finishes (60 s timeout)', stage: 'blowing' },
  { id: 'no_blow', label: 'No blow', stage: 'blowing' },
  { id: 'weak_blow', label: 'Weak blow', stage: 'analyzing' },
  { id: 'low_battery', label: 'Low battery', stage: 'warming_up' },
  { id: 'temperature_out_of_range', label: 'Too hot or cold', stage: 'warming_up' },
  { id: 'calibration_needed', label: 'Calibration needed', stage: 'warming_up' },
  { id: 'sensor_error', label: 'Sensor error', stage: 'result' },
  { id: 'over_range', label: 'Over range', stage: 'result' }
]

const LINK_FAULT_IDS = ['connection_failed', 'intermittent_connection', 'unsupported_detector', 'connection_lost', 'timeout']

/** Returns the faults that the peripheral's protocol can express. */
export function listFaults ({ serial, createFirmware }) {
  const { faultFrames } = createFirmware({ serial })
  return FAULTS
    .filter(({ id }) => LINK_FAULT_IDS.includes(id) || id in faultFrames || (id === 'wrong_serial' && serial))
    .map(({ id, label }) => ({ id, label }))
}
