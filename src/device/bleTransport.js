import { fromByteArray, toByteArray } from 'base64-js'
import { BleErrorCode, BleManager, ScanMode, State, fullUUID } from 'react-native-ble-plx'
import { DetectorError, DetectorErrorCode } from '../bluetooth/errors'
import { releaseOnAbort } from '../bluetooth/operation'
import { RadioState } from '../bluetooth/transport'

const CONNECTION_TIMEOUT_MS = 8000
// CoreBluetooth reports this value when it has no measurement.
const UNAVAILABLE_RSSI = 127

const RADIO_STATE_BY_LIBRARY_STATE = {
  [State.PoweredOn]: RadioState.ON,
  [State.PoweredOff]: RadioState.OFF,
  [State.Unsupported]: RadioState.UNSUPPORTED,
  [State.Unauthorized]: RadioState.UNAUTHORIZED,
  [State.Unknown]: RadioState.UNKNOWN,
  [State.Resetting]: RadioState.UNKNOWN
}

const ERROR_CODE_BY_LIBRARY_CODE = {
  [BleErrorCode.BluetoothUnsupported]: DetectorErrorCode.BLUETOOTH_UNSUPPORTED,
  [BleErrorCode.BluetoothUnauthorized]: DetectorErrorCode.PERMISSION_BLOCKED,
  [BleErrorCode.BluetoothPoweredOff]: DetectorErrorCode.BLUETOOTH_OFF,
  [BleErrorCode.LocationServicesDisabled]: DetectorErrorCode.LOCATION_SERVICES_OFF
}

/**
 * The phone's radio, through react-native-ble-plx.
 *
 * @returns {import('../bluetooth/transport').BleTransport}
 */
export function createBleTransport () {
  return { watchRadioState, startScan, connect }
}

// The constructor returns a singleton. Creating it on first use keeps iOS from prompting at launch.
function getManager () {
  return new BleManager()
}

function convertError (cause, defaultCode) {
  return new DetectorError(ERROR_CODE_BY_LIBRARY_CODE[cause.errorCode] ?? defaultCode, { cause })
}

function throwConnectionError (cause) {
  throw convertError(cause, DetectorErrorCode.CONNECTION_FAILED)
}

// Releasing rejects when the resource is already gone, which is the intended state.
function ignoreReleaseError () {}

function watchRadioState ({ signal, onState }) {
  let hasChanged = false
  function reportState (state) {
    if (!signal.aborted) onState(RADIO_STATE_BY_LIBRARY_STATE[state])
  }

  const subscription = getManager().onStateChange((state) => {
    hasChanged = true
    reportState(state)
  })
  releaseOnAbort(signal, () => subscription.remove())

  // The library's `emitCurrentState` leaves a rejection unhandled, and may report a superseded state.
  getManager().state().catch(() => State.Unknown).then((state) => {
    if (!hasChanged) reportState(state)
  })
}

function startScan ({ signal, onAdvertisement, onError }) {
  if (signal.aborted) return
  function reportError (cause) {
    if (!signal.aborted) onError(convertError(cause, DetectorErrorCode.SCAN_FAILED))
  }

  // There is no service filter, because some detectors advertise only their name.
  getManager()
    .startDeviceScan(null, { allowDuplicates: true, scanMode: ScanMode.LowLatency }, (error, device) => {
      if (error) reportError(error)
      else onAdvertisement(convertAdvertisement(device))
    })
    .catch(reportError)
  releaseOnAbort(signal, () => getManager().stopDeviceScan().catch(ignoreReleaseError))
}

function convertAdvertisement ({ id, name, localName, serviceUUIDs, rssi }) {
  return {
    deviceId: id,
    name: localName ?? name ?? null,
    serviceUuids: (serviceUUIDs ?? []).map(fullUUID),
    rssi: rssi === UNAVAILABLE_RSSI ? null : rssi ?? null
  }
}

async function connect ({ deviceId, signal, onDisconnect }) {
  const manager = getManager()
  const disconnect = () => manager.cancelDeviceConnection(deviceId).catch(ignoreReleaseError)
  function throwIfAborted () {
    if (signal.aborted) throw new DetectorError(DetectorErrorCode.CANCELLED)
  }

  throwIfAborted()
  releaseOnAbort(signal, disconnect)
  const device = await manager.connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MS }).catch(throwConnectionError)
  // On Android the library awaits before it connects, so an early abort finds nothing to cancel.
  if (signal.aborted) disconnect()
  throwIfAborted()

  // One disconnect reaches this listener and the monitor's, the latter up to twice.
  let isConnected = true
  function reportDisconnect () {
    if (!isConnected || signal.aborted) return
    isConnected = false
    onDisconnect()
  }
  // Subscribing only now skips the disconnect events of earlier attempts.
  const disconnectSubscription = manager.onDeviceDisconnected(deviceId, reportDisconnect)
  releaseOnAbort(signal, () => disconnectSubscription.remove())

  const characteristics = await discoverCharacteristics(deviceId).catch(throwConnectionError)
  throwIfAborted()

  return {
    name: device.localName ?? device.name ?? null,
    characteristics,

    async read ({ serviceUuid, uuid }) {
      const { value } = await manager.readCharacteristicForDevice(deviceId, serviceUuid, uuid).catch(throwConnectionError)
      return toByteArray(value ?? '')
    },

    async write ({ serviceUuid, uuid }, bytes, { withResponse }) {
      const value = fromByteArray(bytes)
      const pendingWrite = withResponse
        ? manager.writeCharacteristicWithResponseForDevice(deviceId, serviceUuid, uuid, value)
        : manager.writeCharacteristicWithoutResponseForDevice(deviceId, serviceUuid, uuid, value)
      await pendingWrite.catch(throwConnectionError)
    },

    subscribe ({ serviceUuid, uuid }, onNotification) {
      const subscription = manager.monitorCharacteristicForDevice(deviceId, serviceUuid, uuid, (error, characteristic) => {
        if (error) reportDisconnect()
        else if (characteristic.value && isConnected && !signal.aborted) onNotification(toByteArray(characteristic.value))
      })
      releaseOnAbort(signal, () => subscription.remove())
    }
  }
}

async function discoverCharacteristics (deviceId) {
  const { serviceUUIDs } = await getManager().discoverAllServicesAndCharacteristicsForDevice(deviceId)
  const characteristicLists = await Promise.all(serviceUUIDs.map((uuid) => getManager().characteristicsForDevice(deviceId, uuid)))
  return characteristicLists.flat().map(({ serviceUUID, uuid, isWritableWithResponse, isWritableWithoutResponse }) => (
    { serviceUuid: fullUUID(serviceUUID), uuid: fullUUID(uuid), isWritableWithResponse, isWritableWithoutResponse }
  ))
}
