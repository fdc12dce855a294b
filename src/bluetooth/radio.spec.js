import { PERIPHERALS } from '../../dev/bluetooth/peripherals'
import { createDetectorHarness } from '../../test/support/detectorHarness'

const [C8] = PERIPHERALS

beforeEach(() => jest.useFakeTimers())

describe.each(['startScan', 'startPairing', 'startMeasurement'])('%s', (method) => {
  it.each([
    ['denied', 'permission_denied'], ['blocked', 'permission_blocked'], ['unavailable', 'bluetooth_unsupported']
  ])('fails without touching the radio when the permission is %s', async (permissionStatus, errorCode) => {
    const watchRadioState = jest.fn()
    const harness = createDetectorHarness({ permissionStatus, createTransport: () => ({ watchRadioState }) })

    expect(await harness.waitForOutcome(harness[method](C8))).toEqual({ errorCode })
    expect(watchRadioState).not.toHaveBeenCalled()
  })

  it.each([
    ['off', 'bluetooth_off'], ['unsupported', 'bluetooth_unsupported'], ['unauthorized', 'permission_blocked'], ['unknown', 'bluetooth_off']
  ])('fails when the radio state stays %s', async (radioState, errorCode) => {
    const harness = createDetectorHarness()
    harness.controls.setRadioState(radioState)

    expect(await harness.waitForOutcome(harness[method](C8))).toEqual({ errorCode })
  })

  it('fails when Bluetooth is switched off after it started', async () => {
    const harness = createDetectorHarness()
    const operation = harness[method](C8)
    await jest.advanceTimersByTimeAsync(600)

    harness.controls.setRadioState('off')

    expect(await harness.waitForOutcome(operation)).toEqual({ errorCode: 'bluetooth_off' })
  })
})

it.each(['startScan', 'startMeasurement'])('%s fails when location services are off', async (method) => {
  const harness = createDetectorHarness()
  harness.controls.setLocationEnabled(false)

  expect(await harness.waitForOutcome(harness[method](C8))).toEqual({ errorCode: 'location_services_off' })
})

it('waits for a radio that is still starting', async () => {
  const harness = createDetectorHarness()
  harness.controls.setRadioState('unknown')
  const measurement = harness.startMeasurement(C8)
  await jest.advanceTimersByTimeAsync(2000)

  harness.controls.setRadioState('on')

  expect(await harness.waitForOutcome(measurement)).toHaveProperty('result')
})
