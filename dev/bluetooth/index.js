import { DetectorError, DetectorErrorCode } from '../../src/bluetooth/errors'
import { releaseOnAbort, startTimer, waitForDelay } from '../../src/bluetooth/operation'
import { RadioState } from '../../src/bluetooth/transport'
import { PERIPHERALS } from './peripherals'
import { createSimulatedConnection } from './simulatedConnection'
import { createSimulatorControls } from './simulatorControls'

const ADVERTISING_INTERVAL_MS = 400
const CONNECTION_DELAY_MS = 500

/**
 * A radio with simulated detectors in range. They exchange real protocol bytes, so the real adapters run.
 *
 * @returns {{ transport: import('../../src/bluetooth/transport').BleTransport, controls: object }}
 */
export function createBluetoothSimulator () {
  const { controls, updateState, getPeripheralState, updatePeripheral } = createSimulatorControls()
  const { getState } = controls
  let wasLastConnectionRefused = false

  const scaleDelay = (delayMs) => delayMs / getState().speedFactor
  const isReachable = (deviceId) => getState().radioState === RadioState.ON && getPeripheralState(deviceId)?.isInRange

  function watchRadioState ({ signal, onState }) {
    let reportedState = null
    function reportChange ({ radioState }) {
      if (radioState === reportedState || signal.aborted) return
      reportedState = radioState
      onState(radioState)
    }
    releaseOnAbort(signal, controls.subscribe(reportChange))
    reportChange(getState())
  }

  function startScan ({ signal, onAdvertisement, onError }) {
    if (signal.aborted) return
    if (!getState().isLocationEnabled) return onError(new DetectorError(DetectorErrorCode.LOCATION_SERVICES_OFF))
    if (getState().isScanThrottled) return onError(new DetectorError(DetectorErrorCode.SCAN_FAILED))

    function advertise () {
      for (const { deviceId, name, advertisedServiceUuids, rssi } of PERIPHERALS) {
        const isAdvertising = isReachable(deviceId) && !getPeripheralState(deviceId).isConnected
        if (isAdvertising && !signal.aborted) onAdvertisement({ deviceId, name, serviceUuids: advertisedServiceUuids, rssi })
      }
    }

    const timer = setInterval(advertise, scaleDelay(ADVERTISING_INTERVAL_MS))
    updateState({ isScanning: true })
    releaseOnAbort(signal, () => {
      clearInterval(timer)
      updateState({ isScanning: false })
    })
  }

  function shouldRefuseConnection (deviceId) {
    if (!isReachable(deviceId)) return true
    const { faultId } = getPeripheralState(deviceId)
    return faultId === 'connection_failed' || (faultId === 'intermittent_connection' && !wasLastConnectionRefused)
  }

  async function connect ({ deviceId, signal, onDisconnect }) {
    await waitForDelay(signal, scaleDelay(CONNECTION_DELAY_MS))
    wasLastConnectionRefused = shouldRefuseConnection(deviceId)
    if (wasLastConnectionRefused) throw new DetectorError(DetectorErrorCode.CONNECTION_FAILED)

    const link = new AbortController()
    function disconnect () {
      if (link.signal.aborted) return
      link.abort()
      onDisconnect()
    }

    updatePeripheral(deviceId, { isConnected: true })
    releaseOnAbort(link.signal, controls.subscribe(() => isReachable(deviceId) || disconnect()))
    releaseOnAbort(link.signal, () => updatePeripheral(deviceId, { isConnected: false }))
    releaseOnAbort(signal, () => link.abort())

    return createSimulatedConnection({
      peripheral: PERIPHERALS.find((peripheral) => peripheral.deviceId === deviceId),
      getSettings: () => ({ faultId: getPeripheralState(deviceId).faultId, valueMgL: getState().valueMgL }),
      schedule: (delayMs, callback) => startTimer(link.signal, scaleDelay(delayMs), callback),
      disconnect
    })
  }

  return { transport: { watchRadioState, startScan, connect }, controls }
}
