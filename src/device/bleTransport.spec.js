import { countEventListeners, createNativeError, installBlePlxNativeModule } from '../../test/fakes/blePlxNativeModule'
import fc from 'fast-check'
import { DeviceEventEmitter, Platform } from 'react-native'
import { BleErrorCode, BleManager } from 'react-native-ble-plx'
import { createBluetoothSimulator } from '../../dev/bluetooth'
import { PERIPHERALS } from '../../dev/bluetooth/peripherals'
import { createDetectorHarness } from '../../test/support/detectorHarness'
import { createBleTransport } from './bleTransport'

const [C8] = PERIPHERALS

// React Native's own polyfill, which lacks `reason`, `throwIfAborted` and the static methods.
global.AbortController = require('abort-controller/dist/abort-controller').AbortController

beforeEach(() => {
  jest.useFakeTimers()
  BleManager.sharedInstance = null
})

describe.each(['ios', 'android'])('on %s', (platform) => {
  let controls, nativeModule, controller
  const transport = createBleTransport()

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform)
    const simulator = createBluetoothSimulator()
    controls = simulator.controls
    nativeModule = installBlePlxNativeModule(simulator.transport)
    controller = new AbortController()
  })

  afterEach(async () => {
    controller.abort()
    await jest.advanceTimersByTimeAsync(0)
  })

  async function connectAndSubscribe () {
    const listeners = { onDisconnect: jest.fn(), onNotification: jest.fn() }
    const pendingConnection = transport.connect({ deviceId: C8.deviceId, signal: controller.signal, onDisconnect: listeners.onDisconnect })
    await jest.advanceTimersByTimeAsync(1000)
    const connection = await pendingConnection
    connection.subscribe(connection.characteristics[0], listeners.onNotification)
    return { connection, ...listeners }
  }

  function startScan () {
    const listeners = { onAdvertisement: jest.fn(), onError: jest.fn() }
    transport.startScan({ signal: controller.signal, ...listeners })
    return listeners
  }

  it('creates no native client before its first use', () => {
    createBleTransport()

    expect(nativeModule.createClient).not.toHaveBeenCalled()
  })

  it('reports the current radio state and each change', async () => {
    const onState = jest.fn()
    transport.watchRadioState({ signal: controller.signal, onState })
    await jest.advanceTimersByTimeAsync(0)

    controls.setRadioState('off')

    expect(onState.mock.calls).toEqual([['on'], ['off']])
  })

  it('drops a state reply that a change has superseded', async () => {
    const onState = jest.fn()
    transport.watchRadioState({ signal: controller.signal, onState })

    controls.setRadioState('off')
    await jest.advanceTimersByTimeAsync(0)

    expect(onState.mock.calls).toEqual([['off']])
  })

  it('scans at low latency with duplicates and no service filter', () => {
    startScan()

    expect(nativeModule.startDeviceScan).toHaveBeenCalledWith(null, { allowDuplicates: true, scanMode: 2 })
  })

  it('normalizes an advertisement with a short UUID, no local name and no RSSI', () => {
    const { onAdvertisement } = startScan()

    DeviceEventEmitter.emit('ScanEvent', [null, { id: 'A', name: 'AL88', localName: null, serviceUUIDs: ['FFF0'], rssi: 127 }])

    expect(onAdvertisement).toHaveBeenCalledWith({ deviceId: 'A', name: 'AL88', serviceUuids: ['0000fff0-0000-1000-8000-00805f9b34fb'], rssi: null })
  })

  it.each([
    [BleErrorCode.BluetoothUnsupported, 'bluetooth_unsupported'],
    [BleErrorCode.BluetoothUnauthorized, 'permission_blocked'],
    [BleErrorCode.BluetoothPoweredOff, 'bluetooth_off'],
    [BleErrorCode.ScanStartFailed, 'scan_failed'],
    [BleErrorCode.LocationServicesDisabled, 'location_services_off']
  ])('reports scan error %i as %s', (libraryCode, code) => {
    const { onError } = startScan()

    DeviceEventEmitter.emit('ScanEvent', [createNativeError(libraryCode).message, null])

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code }))
  })

  it('passes an options object with a timeout when it connects', async () => {
    await connectAndSubscribe()

    expect(nativeModule.connectToDevice).toHaveBeenCalledWith(C8.deviceId, { timeout: 8000 })
  })

  it('reports one disconnect for the three callbacks that the library makes', async () => {
    const { onDisconnect } = await connectAndSubscribe()

    controls.setInRange(C8.deviceId, false)
    await jest.advanceTimersByTimeAsync(0)

    expect(onDisconnect).toHaveBeenCalledTimes(1)
  })

  it('does not report its own release as a disconnect', async () => {
    const { onDisconnect } = await connectAndSubscribe()

    controller.abort()
    await jest.advanceTimersByTimeAsync(0)

    expect(onDisconnect).not.toHaveBeenCalled()
  })

  it('ignores a notification with a null value', async () => {
    const { onNotification } = await connectAndSubscribe()
    const transactionId = nativeModule.monitorCharacteristicForDevice.mock.calls[0][3]

    DeviceEventEmitter.emit('ReadEvent', [null, { value: null }, transactionId])

    expect(onNotification).not.toHaveBeenCalled()
  })

  it('reads a null value as no bytes', async () => {
    const { connection } = await connectAndSubscribe()
    nativeModule.readCharacteristicForDevice.mockResolvedValueOnce({ value: null })

    expect(await connection.read(connection.characteristics[1])).toHaveLength(0)
  })

  it('leaves no connection when aborted in the tick that starts it', async () => {
    transport.connect({ deviceId: C8.deviceId, signal: controller.signal, onDisconnect: jest.fn() }).catch(() => {})

    controller.abort()
    await jest.advanceTimersByTimeAsync(1000)

    expect(controls.getState().peripherals[0].isConnected).toBe(false)
  })

  describe('under the measurement session', () => {
    let harness

    beforeEach(() => {
      harness = createDetectorHarness({
        createTransport (simulatedTransport) {
          nativeModule = installBlePlxNativeModule(simulatedTransport)
          return transport
        }
      })
    })

    it.each(PERIPHERALS)('takes a reading from $label', async (peripheral) => {
      harness.controls.setReading('0.20')

      const { result } = await harness.runMeasurement(peripheral)

      expect(Number(result.value)).toBe(result.unit === 'percent_bac' ? 0.04 : 0.2)
    })

    it('retries when service discovery fails once', async () => {
      nativeModule.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValueOnce(createNativeError(BleErrorCode.ServicesDiscoveryFailed))

      expect(await harness.runMeasurement(C8)).toHaveProperty('result.value', '0.000')
    })

    it('leaves no scan, subscription, timer or connection after 100 sessions with mixed outcomes', async () => {
      const scenarios = fc.sample(fc.record({
        method: fc.constantFrom('startMeasurement', 'startMeasurement', 'startMeasurement', 'startPairing', 'startScan'),
        peripheral: fc.constantFrom(...harness.controls.getState().peripherals),
        faultIndex: fc.nat(20),
        interruption: fc.constantFrom('none', 'none', 'abort', 'radio_off', 'out_of_range'),
        interruptionDelayMs: fc.constantFrom(0, 200, 600, 1000, 1250, 3000, 7000, 11000)
      }), { seed: 3, numRuns: 100, unbiased: true })
      const outcomeKinds = new Set()

      for (const { method, peripheral, faultIndex, interruption, interruptionDelayMs } of scenarios) {
        harness.controls.setRadioState('on')
        harness.controls.setInRange(peripheral.deviceId, true)
        harness.controls.setFault(peripheral.deviceId, peripheral.faults[faultIndex]?.id ?? null)
        const operation = harness[method](peripheral)
        await jest.advanceTimersByTimeAsync(interruptionDelayMs)
        if (interruption === 'radio_off') harness.controls.setRadioState('off')
        if (interruption === 'out_of_range') harness.controls.setInRange(peripheral.deviceId, false)
        if (interruption === 'abort' || method === 'startScan') operation.abort()
        const { result, errorCode } = await harness.waitForOutcome(operation)
        outcomeKinds.add(result ? 'success' : errorCode)
      }

      expect([...outcomeKinds]).toEqual(expect.arrayContaining(['success', 'cancelled', 'bluetooth_off', 'connection_failed', 'connection_lost']))
      expect(outcomeKinds).not.toContain(undefined)
      expect(harness.listHeldResources()).toEqual([])
      expect(countEventListeners()).toBe(0)
    })
  })
})
