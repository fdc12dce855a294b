import { isReadingInRange } from '../domain/readings'
import { getAdapter } from './adapters'
import { connectDetector } from './connectDetector'
import { DetectorError, DetectorErrorCode } from './errors'
import { runOperation, setOperationTimeout } from './operation'
import { createProgressTracker } from './progress'
import { requireRadio } from './radio'

export const MEASUREMENT_TIMEOUT_MS = 60000
const SEARCH_TIMEOUT_MS = 12000

/** Implements `BleDetector.measureBreath`. */
export function measureBreath (services, { adapterId, deviceId, expectedSerial, signal, onProgress }) {
  return runOperation(signal, async (operation) => {
    setOperationTimeout(operation, MEASUREMENT_TIMEOUT_MS, DetectorErrorCode.TIMEOUT)
    const adapter = getAdapter(adapterId)
    const tracker = createProgressTracker(onProgress)
    await requireRadio(services, operation)
    await waitForAdvertisement(services.transport, deviceId, operation.signal)

    await connectDetector(services.transport, {
      adapter,
      deviceId,
      expectedSerial,
      signal: operation.signal,
      onConnected ({ status, channel }) {
        tracker.mergeStatus(status)
        channel.startMeasurement((event) => handleEvent(event, tracker, operation))
      }
    })
  })
}

// The scan tells a detector that is off from one that refuses the connection.
function waitForAdvertisement (transport, deviceId, signal) {
  return runOperation(signal, (search) => {
    setOperationTimeout(search, SEARCH_TIMEOUT_MS, DetectorErrorCode.DETECTOR_NOT_FOUND)
    transport.startScan({
      signal: search.signal,
      onAdvertisement (advertisement) {
        if (advertisement.deviceId === deviceId) search.finish()
      },
      onError (error) {
        // Android throttles scans after several quick retries, but still connects by address.
        if (error.code === DetectorErrorCode.SCAN_FAILED) search.finish()
        else search.fail(error)
      }
    })
  })
}

function handleEvent ({ type, ...fields }, tracker, operation) {
  switch (type) {
    case 'phase':
      return tracker.setPhase(fields)
    case 'device_status':
      return tracker.mergeStatus(fields)
    case 'error':
      return operation.fail(new DetectorError(fields.errorCode))
    case 'reading':
      return isReadingInRange(fields.value, fields.unit)
        ? operation.finish({ ...fields, status: tracker.getStatus() })
        : operation.fail(new DetectorError(DetectorErrorCode.OVER_RANGE))
  }
}
