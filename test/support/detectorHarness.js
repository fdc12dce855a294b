import { createBluetoothSimulator } from '../../dev/bluetooth'
import { createBleDetector } from '../../src/bluetooth'

/** Records a promise's outcome as `{ result }` or `{ errorCode }`, which stays empty while it is pending. */
function trackOutcome (promise) {
  const outcome = {}
  promise.then((result) => { outcome.result = result }, (error) => { outcome.errorCode = error.code })
  return outcome
}

/**
 * The real `BleDetector` on simulated peripherals. Requires Jest's fake timers.
 *
 * @param {object} [options]
 * @param {(simulatedTransport: object) => object} [options.createTransport] Wraps or replaces the simulator's transport.
 */
export function createDetectorHarness ({ permissionStatus = 'granted', createTransport = (transport) => transport } = {}) {
  const { transport, controls } = createBluetoothSimulator()
  const detector = createBleDetector({
    transport: createTransport(transport),
    permissions: { checkPermission: async () => permissionStatus }
  })

  function startOperation (method, { adapterId, deviceId, serial } = {}, options) {
    const controller = new AbortController()
    const updates = []
    const recordUpdate = (update) => updates.push(update)
    const outcome = trackOutcome(detector[method]({
      adapterId,
      deviceId,
      expectedSerial: serial,
      signal: controller.signal,
      onProgress: recordUpdate,
      onDetectors: recordUpdate,
      ...options
    }))
    return { outcome, updates, abort: () => controller.abort() }
  }

  // The clock stops at the outcome, so that a leaked timer is still pending afterward.
  async function waitForOutcome ({ outcome }) {
    await jest.advanceTimersByTimeAsync(0)
    while (Object.keys(outcome).length === 0) {
      if (jest.getTimerCount() === 0) throw new Error('The operation is pending and no timer can settle it')
      await jest.advanceTimersToNextTimerAsync()
    }
    return outcome
  }

  return {
    controls,
    waitForOutcome,
    startScan: () => startOperation('scanDetectors'),
    startPairing: (peripheral) => startOperation('pairDetector', peripheral),
    startMeasurement: (peripheral) => startOperation('measureBreath', peripheral),
    runPairing: (peripheral, options) => waitForOutcome(startOperation('pairDetector', peripheral, options)),
    runMeasurement: (peripheral, options) => waitForOutcome(startOperation('measureBreath', peripheral, options)),

    /** Names every scan, connection and timer that is still held. */
    listHeldResources () {
      const { isScanning, peripherals } = controls.getState()
      return [
        ...(isScanning ? ['scan'] : []),
        ...peripherals.filter(({ isConnected }) => isConnected).map(({ deviceId }) => `connection ${deviceId}`),
        ...Array(jest.getTimerCount()).fill('timer')
      ]
    }
  }
}
