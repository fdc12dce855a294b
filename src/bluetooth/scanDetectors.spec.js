import { PERIPHERALS } from '../../dev/bluetooth/peripherals'
import { createDetectorHarness } from '../../test/support/detectorHarness'

const [C8, SECOND_C8, MOBILE, TITAN, AL88] = PERIPHERALS

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

function listDeviceIds (scan) {
  return scan.updates.at(-1).map(({ deviceId }) => deviceId)
}

async function startScriptedScan () {
  const startScan = jest.fn()
  const scan = createDetectorHarness({ createTransport: (transport) => ({ ...transport, startScan }) }).startScan()
  await jest.advanceTimersByTimeAsync(0)
  const [{ onAdvertisement }] = startScan.mock.calls[0]
  return { scan, advertise: (fields) => onAdvertisement({ deviceId: 'A', name: 'AL88', serviceUuids: [], rssi: -60, ...fields }) }
}

it('lists each supported detector once, strongest signal first', async () => {
  const scan = createDetectorHarness().startScan()

  await jest.advanceTimersByTimeAsync(3000)

  expect(listDeviceIds(scan)).toEqual([C8, MOBILE, TITAN, AL88, SECOND_C8].map(({ deviceId }) => deviceId))
})

it('names the model family when the advertisement does not tell the model', async () => {
  const scan = createDetectorHarness().startScan()

  await jest.advanceTimersByTimeAsync(1000)

  expect(scan.updates.at(-1)[0]).toEqual({ deviceId: C8.deviceId, adapterId: 'bactrack-c-series', name: 'BACtrack', maker: 'BACtrack', model: 'C6 / C8', rssi: -48 })
})

it('drops a detector that stopped advertising', async () => {
  const harness = createDetectorHarness()
  const scan = harness.startScan()
  await jest.advanceTimersByTimeAsync(1000)

  harness.controls.setInRange(C8.deviceId, false)
  await jest.advanceTimersByTimeAsync(10000)

  expect(listDeviceIds(scan)).toEqual([MOBILE, TITAN, AL88, SECOND_C8].map(({ deviceId }) => deviceId))
})

it('omits an unrelated product that uses the same service', async () => {
  const { scan, advertise } = await startScriptedScan()

  advertise({ name: 'LED strip', serviceUuids: ['0000fff0-0000-1000-8000-00805f9b34fb'] })
  await jest.advanceTimersByTimeAsync(1000)

  expect(scan.updates).toEqual([])
})

it('keeps the name and signal when a later packet has neither', async () => {
  const { scan, advertise } = await startScriptedScan()

  advertise()
  advertise({ name: null, rssi: null })
  await jest.advanceTimersByTimeAsync(1000)

  expect(scan.updates).toMatchObject([[{ name: 'AL88', rssi: -60 }]])
})

it('keeps the order after one outlying signal sample', async () => {
  const { scan, advertise } = await startScriptedScan()
  advertise({ deviceId: 'A', rssi: -50 })
  advertise({ deviceId: 'B', rssi: -60 })

  advertise({ deviceId: 'A', rssi: -75 })
  await jest.advanceTimersByTimeAsync(1000)

  expect(listDeviceIds(scan)).toEqual(['A', 'B'])
})

it('releases the scan when cancelled', async () => {
  const harness = createDetectorHarness()
  const scan = harness.startScan()
  await jest.advanceTimersByTimeAsync(1000)

  scan.abort()
  await jest.advanceTimersByTimeAsync(0)

  expect(scan.outcome).toEqual({ errorCode: 'cancelled' })
  expect(harness.listHeldResources()).toEqual([])
})

it('fails when the system refuses the scan', async () => {
  const harness = createDetectorHarness()
  harness.controls.setScanThrottled(true)

  expect(await harness.waitForOutcome(harness.startScan())).toEqual({ errorCode: 'scan_failed' })
})
