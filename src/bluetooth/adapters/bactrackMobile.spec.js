import { encodeMobileFrame } from '../../../dev/bluetooth/peripherals/bactrackMobile'
import { collectEvents, collectOutcomes, parseHex } from '../../../test/support/detectorProtocol'
import { bactrackMobileAdapter as adapter } from './bactrackMobile'

const READY = '02 81 02 00 00 00 00 2a 00 00 00 28 e0'
const ANALYZING = '02 81 04 00 00 00 00 2a 00 00 00 2e e0'
const RESULT = '02 81 05 01 90 00 00 2a 00 00 00 be e0'
const READING = { type: 'reading', value: '0.0400', unit: 'percent_bac' }

// No capture of this protocol is published.
describe('derived frames', () => {
  it('starts a measurement with 02 72 03 e0', () => {
    expect(adapter.createProtocol().startMeasurement().writes).toEqual([parseHex('02 72 03 e0')])
  })

  it('reads the use count and countdown of a warm-up frame', () => {
    expect(collectEvents(adapter, ['02 81 01 00 00 0a 00 2a 00 00 00 21 e0'])).toEqual([
      { type: 'device_status', useCount: 42 },
      { type: 'phase', phase: 'warming_up', countdownSeconds: 10 }
    ])
  })

  it('reads a result of 0.0400 percent BAC', () => {
    expect(collectOutcomes(adapter, [READY, ANALYZING, RESULT])).toEqual([READING])
  })

  it('keeps the smallest positive result positive', () => {
    expect(collectOutcomes(adapter, [READY, ANALYZING, encodeMobileFrame(0x81, [5, 0, 1, 0, 0, 42, 0, 0, 0])])).toMatchObject([{ value: '0.0001' }])
  })

  it('reads a result whose data contains the start and end bytes', () => {
    expect(collectOutcomes(adapter, [READY, ANALYZING, encodeMobileFrame(0x81, [5, 0x02, 0xe0, 0, 0, 42, 0, 0, 0])])).toMatchObject([{ value: '0.0736' }])
  })

  it('reads a blow error', () => {
    expect(collectOutcomes(adapter, ['02 82 02 00 02 e0'])).toEqual([{ type: 'error', errorCode: 'weak_blow' }])
  })

  it.each([
    [0x01, 'no_blow'], [0x03, 'temperature_out_of_range'], [0x04, 'low_battery'], [0x05, 'calibration_needed'],
    [0x06, 'calibration_needed'], [0x07, 'sensor_error'], [0x08, 'weak_blow'], [0x09, 'sensor_error'],
    [0x0a, 'sensor_error'], [0x0b, 'over_range'], [0x7f, 'sensor_error']
  ])('reads error number %i as %s', (errorNumber, errorCode) => {
    expect(collectOutcomes(adapter, [encodeMobileFrame(0x82, [errorNumber, 0])])).toEqual([{ type: 'error', errorCode }])
  })

  it('ignores trailing padding', () => {
    expect(collectOutcomes(adapter, [READY, `${ANALYZING} 00 00 00 00 00 00 00`, `${RESULT} 00 00 00 00 00 00 00`])).toEqual([READING])
  })

  it('ignores ACK and NACK frames', () => {
    expect(collectEvents(adapter, ['02 a0 72 e0', '02 b0 72 e0'])).toEqual([])
  })
})
