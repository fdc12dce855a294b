// Import this file before react-native-ble-plx, which reads NativeModules.BlePlx when it loads.
import { fromByteArray, toByteArray } from 'base64-js'
import { DeviceEventEmitter, NativeModules } from 'react-native'

const EVENT_NAMES = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent']
const LIBRARY_STATE_BY_RADIO_STATE = { on: 'PoweredOn', off: 'PoweredOff', unsupported: 'Unsupported', unauthorized: 'Unauthorized', unknown: 'Unknown' }
const SCAN_ERROR_CODES = { location_services_off: 601, scan_failed: 600 }
const NativeErrorCode = { CANCELLED: 2, DISCONNECTED: 201, NOT_CONNECTED: 205 }

NativeModules.BlePlx = {
  ...Object.fromEntries(EVENT_NAMES.map(name => [name, name])),
  addListener () {},
  removeListeners () {}
}

export function createNativeError (errorCode) {
  return new Error(JSON.stringify({ errorCode }))
}

export function countEventListeners () {
  return EVENT_NAMES.reduce((count, name) => count + DeviceEventEmitter.listenerCount(name), 0)
}

/**
 * Implements the library's native module on a simulated transport, with the native side's habits:
 * a disconnect event after every failed, lost or cancelled connection, and a rejected monitor
 * promise on cancel and on disconnect. Every method is a Jest mock function.
 */
export function installBlePlxNativeModule (transport) {
  const emitEvent = (name, payload) => DeviceEventEmitter.emit(name, payload)
  const links = new Map()
  const monitors = new Map()
  let scanController = null
  let libraryState

  transport.watchRadioState({
    signal: new AbortController().signal,
    onState (radioState) {
      libraryState = LIBRARY_STATE_BY_RADIO_STATE[radioState]
      emitEvent('StateChangeEvent', libraryState)
    }
  })

  function getConnection (deviceId) {
    const connection = links.get(deviceId)?.connection
    if (!connection) throw createNativeError(NativeErrorCode.NOT_CONNECTED)
    return connection
  }

  function endMonitor (transactionId, errorCode) {
    monitors.get(transactionId)?.reject(createNativeError(errorCode))
    monitors.delete(transactionId)
  }

  function closeLink (deviceId) {
    links.get(deviceId).controller.abort()
    links.delete(deviceId)
    for (const [transactionId, monitor] of [...monitors]) {
      if (monitor.deviceId !== deviceId) continue
      endMonitor(transactionId, NativeErrorCode.DISCONNECTED)
      emitEvent('ReadEvent', [createNativeError(NativeErrorCode.DISCONNECTED).message, null, transactionId])
    }
    emitEvent('DisconnectionEvent', [null, { id: deviceId }])
  }

  const methods = {
    createClient () {},
    state: async () => libraryState,

    async startDeviceScan () {
      scanController = new AbortController()
      transport.startScan({
        signal: scanController.signal,
        onAdvertisement ({ deviceId, name, serviceUuids, rssi }) {
          emitEvent('ScanEvent', [null, { id: deviceId, name: null, localName: name, serviceUUIDs: serviceUuids.length ? serviceUuids : null, rssi }])
        },
        onError: ({ code }) => emitEvent('ScanEvent', [createNativeError(SCAN_ERROR_CODES[code]).message, null])
      })
    },
    stopDeviceScan: async () => scanController?.abort(),

    isDeviceConnected: async deviceId => Boolean(links.get(deviceId)?.connection),
    async connectToDevice (deviceId) {
      const link = { controller: new AbortController() }
      links.set(deviceId, link)
      try {
        link.connection = await transport.connect({ deviceId, signal: link.controller.signal, onDisconnect: () => closeLink(deviceId) })
      } catch {
        if (link.controller.signal.aborted) throw createNativeError(NativeErrorCode.CANCELLED)
        closeLink(deviceId)
        throw createNativeError(NativeErrorCode.DISCONNECTED)
      }
      return { id: deviceId, name: link.connection.name }
    },
    async cancelDeviceConnection (deviceId) {
      if (!links.has(deviceId)) throw createNativeError(NativeErrorCode.NOT_CONNECTED)
      closeLink(deviceId)
      return { id: deviceId }
    },

    discoverAllServicesAndCharacteristicsForDevice: async deviceId => ({ id: deviceId }),
    async servicesForDevice (deviceId) {
      const serviceUuids = new Set(getConnection(deviceId).characteristics.map(({ serviceUuid }) => serviceUuid))
      return Array.from(serviceUuids, uuid => ({ uuid }))
    },
    async characteristicsForDevice (deviceId, serviceUUID) {
      return getConnection(deviceId).characteristics
        .filter(({ serviceUuid }) => serviceUuid === serviceUUID)
        .map(({ serviceUuid, ...properties }) => ({ ...properties, serviceUUID }))
    },

    async readCharacteristicForDevice (deviceId, serviceUuid, uuid) {
      return { value: fromByteArray(await getConnection(deviceId).read({ serviceUuid, uuid })) }
    },
    async writeCharacteristicForDevice (deviceId, serviceUuid, uuid, value, withResponse) {
      await getConnection(deviceId).write({ serviceUuid, uuid }, toByteArray(value), { withResponse })
      return { uuid }
    },
    monitorCharacteristicForDevice: (deviceId, serviceUuid, uuid, transactionId) => new Promise((resolve, reject) => {
      getConnection(deviceId).subscribe({ serviceUuid, uuid }, bytes => {
        emitEvent('ReadEvent', [null, { value: fromByteArray(bytes) }, transactionId])
      })
      monitors.set(transactionId, { deviceId, reject })
    }),
    cancelTransaction: async transactionId => endMonitor(transactionId, NativeErrorCode.CANCELLED)
  }

  for (const [name, method] of Object.entries(methods)) NativeModules.BlePlx[name] = jest.fn(method)
  return NativeModules.BlePlx
}
