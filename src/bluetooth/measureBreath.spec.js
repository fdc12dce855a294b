import { createBluetoothSimulator } from '../../dev/bluetooth'
import { PERIPHERALS } from '../../dev/bluetooth/peripherals'
import { createDetectorHarness } from '../../test/support/detectorHarness'

const [C8, SECOND_C8, MOBILE, TITAN, AL88] = PERIPHERALS
const BLOWING_AT_MS = 7000

let harness, connect

beforeEach(() => {
  jest.useFakeTimers()
  harness = createDetectorHarness({
    createTransport (transport) {
      connect = jest.fn(transport.connect)
      return { ...transport, connect }
    }
  })
})

describe('readings', () => {
  it.each([
    { ...C8, value: '0.040', unit: 'percent_bac' },
    { ...MOBILE, value: '0.0400', unit: 'percent_bac' },
    { ...TITAN, value: '0.20', unit: 'mg_l_breath' },
    { ...AL88, value: '0.200', unit: 'mg_l_breath' }
  ])('reads 0.20 mg/L from $label as $value $unit', async ({ value, unit, ...peripheral }) => {
    harness.controls.setReading('0.20')

    expect((await harness.runMeasurement(peripheral)).result).toMatchObject({ value, unit })
  })

  it('returns the status read before and during the measurement', async () => {
    expect((await harness.runMeasurement(MOBILE)).result.status).toEqual({ batteryPercent: 76, useCount: 118 })
  })

  it('accepts exactly 2.000 mg/L', async () => {
    harness.controls.setReading('2.000')

    expect(await harness.runMeasurement(AL88)).toHaveProperty('result.value', '2.000')
  })

  it.each([C8, AL88])('reports a reading above 2.000 mg/L from $label as over range', async (peripheral) => {
    harness.controls.setReading('2.005')

    expect(await harness.runMeasurement(peripheral)).toEqual({ errorCode: 'over_range' })
  })

  it('keeps a reading when the detector disconnects in the same tick', async () => {
    const simulatedConnect = connect.getMockImplementation()
    connect.mockImplementation(async (options) => {
      const connection = await simulatedConnect(options)
      const subscribe = (characteristic, onNotification) => connection.subscribe(characteristic, (bytes) => {
        onNotification(bytes)
        if (bytes[0] === 0x80 && bytes[1] === 0x06) options.onDisconnect()
      })
      return { ...connection, subscribe }
    })

    expect(await harness.runMeasurement(C8)).toHaveProperty('result.value', '0.000')
  })
})

describe('progress', () => {
  it('reports each phase with its countdown and blow progress', async () => {
    const measurement = harness.startMeasurement(C8)

    await harness.waitForOutcome(measurement)

    expect(measurement.updates.map(({ phase, countdownSeconds, blowProgress }) => [phase, countdownSeconds, blowProgress])).toEqual([
      ['connecting', null, null], ['connecting', null, null],
      ['warming_up', 3, null], ['warming_up', 2, null], ['warming_up', 1, null],
      ['ready', null, null],
      ['blowing', 4, 0], ['blowing', 3, 0.25], ['blowing', 2, 0.5], ['blowing', 1, 0.75],
      ['analyzing', null, null]
    ])
  })

  it('reports no blow progress for a detector that does not count', async () => {
    const measurement = harness.startMeasurement(AL88)

    await jest.advanceTimersByTimeAsync(BLOWING_AT_MS)
    measurement.abort()

    expect(measurement.updates.at(-1)).toMatchObject({ phase: 'blowing', blowProgress: null })
  })

  it('reports the status before a measurement fails', async () => {
    harness.controls.setFault(C8.deviceId, 'low_battery')
    const measurement = harness.startMeasurement(C8)

    await harness.waitForOutcome(measurement)

    expect(measurement.updates.at(-1).status).toEqual({ batteryPercent: 100, useCount: 42 })
  })
})

describe.each(createBluetoothSimulator().controls.getState().peripherals)('faults of $label', (peripheral) => {
  it.each(peripheral.faults.filter(({ id }) => id !== 'intermittent_connection'))('fails with $id and holds nothing', async ({ id }) => {
    harness.controls.setFault(peripheral.deviceId, id)

    expect(await harness.runMeasurement(peripheral)).toEqual({ errorCode: id })
    expect(harness.listHeldResources()).toEqual([])
  })

  it('retries a refused connection', async () => {
    harness.controls.setFault(peripheral.deviceId, 'intermittent_connection')

    expect(await harness.runMeasurement(peripheral)).toHaveProperty('result')
  })
})

describe('connection', () => {
  it('connects only to the paired detector when an identical one is closer', async () => {
    await harness.runMeasurement(SECOND_C8)

    expect(connect.mock.calls.map(([{ deviceId }]) => deviceId)).toEqual([SECOND_C8.deviceId])
  })

  it('does not substitute an identical detector when the paired one is absent', async () => {
    harness.controls.setInRange(C8.deviceId, false)

    expect(await harness.runMeasurement(C8)).toEqual({ errorCode: 'detector_not_found' })
  })

  it('makes three connection attempts', async () => {
    harness.controls.setFault(C8.deviceId, 'connection_failed')

    await harness.runMeasurement(C8)

    expect(connect).toHaveBeenCalledTimes(3)
  })

  it('does not reconnect after the measurement started', async () => {
    harness.controls.setFault(C8.deviceId, 'connection_lost')

    await harness.runMeasurement(C8)

    expect(connect).toHaveBeenCalledTimes(1)
  })

  it('stops scanning before it connects', async () => {
    const measurement = harness.startMeasurement(C8)

    await jest.advanceTimersByTimeAsync(500)

    expect(connect).toHaveBeenCalled()
    expect(harness.controls.getState().isScanning).toBe(false)
    measurement.abort()
  })

  it('connects by address when scans are throttled', async () => {
    harness.controls.setScanThrottled(true)

    expect(await harness.runMeasurement(C8)).toHaveProperty('result')
  })

  it('times out 60 s after it started', async () => {
    harness.controls.setFault(C8.deviceId, 'timeout')
    const { outcome } = harness.startMeasurement(C8)

    await jest.advanceTimersByTimeAsync(59999)
    expect(outcome).toEqual({})
    await jest.advanceTimersByTimeAsync(1)
    expect(outcome).toEqual({ errorCode: 'timeout' })
  })
})

describe('cancellation', () => {
  it.each([0, 200, 600, 1000, 1220, 3000, BLOWING_AT_MS, 11000])('releases everything at once when cancelled after %i ms', async (delayMs) => {
    const measurement = harness.startMeasurement(C8)
    await jest.advanceTimersByTimeAsync(delayMs)

    measurement.abort()

    expect(harness.listHeldResources()).toEqual([])
    expect(await harness.waitForOutcome(measurement)).toEqual({ errorCode: 'cancelled' })
  })

  it('reports no progress after it is cancelled', async () => {
    const measurement = harness.startMeasurement(C8)
    await jest.advanceTimersByTimeAsync(BLOWING_AT_MS)
    const updateCount = measurement.updates.length

    measurement.abort()
    await jest.advanceTimersByTimeAsync(10000)

    expect(measurement.updates).toHaveLength(updateCount)
  })

  it('does not connect with a signal that is already aborted', async () => {
    const controller = new AbortController()
    controller.abort()

    expect(await harness.runMeasurement(C8, { signal: controller.signal })).toEqual({ errorCode: 'cancelled' })
    expect(connect).not.toHaveBeenCalled()
  })
})
