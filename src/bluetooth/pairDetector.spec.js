import { PERIPHERALS } from '../../dev/bluetooth/peripherals'
import { createDetectorHarness } from '../../test/support/detectorHarness'
import { encodeAscii } from './bytes'

const [C8, SECOND_C8, MOBILE, TITAN, AL88] = PERIPHERALS

beforeEach(() => jest.useFakeTimers())

function createHarnessWithConnection (overrideConnection) {
  return createDetectorHarness({
    createTransport: (transport) => ({
      ...transport,
      async connect (options) {
        const connection = await transport.connect(options)
        return { ...connection, ...overrideConnection(connection) }
      }
    })
  })
}

it.each([
  [C8, { maker: 'BACtrack', model: 'C8', serial: '1240417', unit: 'percent_bac', status: { batteryPercent: 100, useCount: 42 } }],
  [MOBILE, { maker: 'BACtrack', model: 'Mobile', serial: 'M2019-5531', unit: 'percent_bac', status: { batteryPercent: 76 } }],
  [TITAN, { maker: 'Generic', model: 'Titan', serial: '303030300350', unit: 'mg_l_breath', status: { batteryPercent: 54, useCount: 311, calibrationDate: '2026-09-14' } }],
  [AL88, { maker: 'Generic', model: 'AL88', serial: null, unit: 'mg_l_breath', status: { useCount: 296, calibrationDate: '2026-11-02' } }]
].map(([peripheral, expected]) => ({ ...peripheral, expected })))('reads the identity and status of $label', async ({ adapterId, deviceId, expected }) => {
  const { result } = await createDetectorHarness().runPairing({ adapterId, deviceId })

  expect(result).toEqual({ adapterId, deviceId, ...expected })
})

it('releases the connection after pairing', async () => {
  const harness = createDetectorHarness()

  await harness.runPairing(C8)

  expect(harness.listHeldResources()).toEqual([])
})

it('refuses an identical detector with another serial', async () => {
  expect(await createDetectorHarness().runPairing(SECOND_C8, { expectedSerial: C8.serial })).toEqual({ errorCode: 'wrong_serial' })
})

it.each([' m2019-5531 ', 'M2019 5531', 'Ｍ２０１９－５５３１', ''])('accepts the typed serial "%s"', async (expectedSerial) => {
  expect(await createDetectorHarness().runPairing(MOBILE, { expectedSerial })).toHaveProperty('result.serial', 'M2019-5531')
})

it('accepts any expected serial for a protocol that reports none', async () => {
  expect(await createDetectorHarness().runPairing(AL88, { expectedSerial: 'A-100' })).toHaveProperty('result.serial', null)
})

it('strips NUL padding from a serial', async () => {
  const harness = createHarnessWithConnection(() => ({ read: async () => encodeAscii('1240417\0\0') }))

  expect(await harness.runPairing(C8)).toHaveProperty('result.serial', '1240417')
})

it('pairs a detector that answers no status request', async () => {
  const harness = createHarnessWithConnection(() => ({ write: async () => {} }))

  expect((await harness.runPairing(C8)).result.status).toEqual({})
})

it('does not pair a detector whose protocol has a serial that it never sends', async () => {
  const harness = createHarnessWithConnection(() => ({ write: async () => {} }))

  expect(await harness.runPairing(TITAN)).toEqual({ errorCode: 'connection_failed' })
})

it('writes with response when the characteristic declares only that type', async () => {
  const write = jest.fn()
  const harness = createHarnessWithConnection(({ characteristics }) => ({
    write,
    characteristics: characteristics.map((characteristic) => ({ ...characteristic, isWritableWithResponse: true, isWritableWithoutResponse: false }))
  }))

  await harness.runPairing(AL88)

  expect(write).toHaveBeenCalledWith(expect.anything(), expect.anything(), { withResponse: true })
})

it('refuses a peripheral that has the characteristics of another protocol', async () => {
  expect(await createDetectorHarness().runPairing(AL88, { adapterId: 'titan' })).toEqual({ errorCode: 'unsupported_detector' })
})

it('refuses an unknown adapter id', async () => {
  expect(await createDetectorHarness().runPairing(C8, { adapterId: 'unknown' })).toEqual({ errorCode: 'unsupported_detector' })
})

it('fails when the connection attempt never settles', async () => {
  const harness = createDetectorHarness({ createTransport: (transport) => ({ ...transport, connect: () => new Promise(() => {}) }) })

  expect(await harness.runPairing(C8)).toEqual({ errorCode: 'connection_failed' })
})
