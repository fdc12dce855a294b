import { DetectorError, DetectorErrorCode } from '../../src/bluetooth/errors'
import { MeasurementPhase } from '../../src/bluetooth/phases'

/** @returns {import('../../src/bluetooth').DiscoveredDetector} */
export function buildDiscoveredDetector (overrides) {
  return {
    deviceId: 'C4:7F:51:00:00:01',
    adapterId: 'bactrack-c-series',
    name: 'BACtrack',
    maker: 'BACtrack',
    model: 'C6 / C8',
    rssi: -52,
    ...overrides
  }
}

/** @returns {import('../../src/bluetooth').Pairing} */
export function buildPairing (overrides) {
  return {
    adapterId: 'bactrack-c-series',
    deviceId: 'C4:7F:51:00:00:01',
    maker: 'BACtrack',
    model: 'C8',
    serial: '1240417',
    unit: 'percent_bac',
    status: { batteryPercent: 100, useCount: 42 },
    ...overrides
  }
}

/**
 * A scripted `BleDetector`. An operation takes the next scripted outcome of its kind. With none
 * scripted it stays pending, and the test drives it with the `emit…`, `finish…` and `fail…` methods.
 */
export function createFakeBleDetector () {
  const calls = { scan: [], pairing: [], measurement: [] }
  const scripts = { scan: [], pairing: [], measurement: [] }
  const activeOperations = new Map()

  function startOperation (kind, options) {
    calls[kind].push(options)
    return new Promise((resolve, reject) => {
      const operation = {
        options,
        finish: result => settle(resolve, result),
        fail: code => settle(reject, new DetectorError(code))
      }
      function settle (settlePromise, outcome) {
        if (activeOperations.get(kind) === operation) activeOperations.delete(kind)
        settlePromise(outcome)
      }

      activeOperations.set(kind, operation)
      if (options.signal.aborted) return operation.fail(DetectorErrorCode.CANCELLED)
      options.signal.addEventListener('abort', () => operation.fail(DetectorErrorCode.CANCELLED))
      scripts[kind].shift()?.()
    })
  }

  function getOperation (kind) {
    if (!activeOperations.has(kind)) throw new Error(`No ${kind} operation is active`)
    return activeOperations.get(kind)
  }

  const detector = {
    scanDetectors: options => startOperation('scan', options),
    pairDetector: options => startOperation('pairing', options),
    measureBreath: options => startOperation('measurement', options),

    /** The options of every call so far, by kind: `scan`, `pairing` and `measurement`. */
    calls,
    isActive: kind => activeOperations.has(kind),

    emitDetectors: detectors => getOperation('scan').options.onDetectors(detectors),
    failScan: code => getOperation('scan').fail(code),
    finishPairing (overrides) {
      const { options: { adapterId, deviceId }, finish } = getOperation('pairing')
      finish(buildPairing({ adapterId, deviceId, ...overrides }))
    },
    failPairing: code => getOperation('pairing').fail(code),
    emitProgress (progress) {
      const defaults = { phase: MeasurementPhase.CONNECTING, countdownSeconds: null, blowProgress: null, status: {} }
      getOperation('measurement').options.onProgress({ ...defaults, ...progress })
    },
    finishMeasurement (reading) {
      getOperation('measurement').finish({ value: '0.00', unit: 'mg_l_breath', status: {}, ...reading })
    },
    failMeasurement: code => getOperation('measurement').fail(code),

    scriptDetectors: detectors => scripts.scan.push(() => detector.emitDetectors(detectors)),
    scriptScanError: code => scripts.scan.push(() => detector.failScan(code)),
    scriptPairing: overrides => scripts.pairing.push(() => detector.finishPairing(overrides)),
    scriptPairingError: code => scripts.pairing.push(() => detector.failPairing(code)),
    scriptReading: reading => scripts.measurement.push(() => detector.finishMeasurement(reading)),
    scriptMeasurementError: code => scripts.measurement.push(() => detector.failMeasurement(code))
  }
  return detector
}
