import { collectEvents, collectOutcomes, parseHex } from '../../../test/support/detectorProtocol'
import { bactrackCSeriesAdapter as adapter } from './bactrackCSeries'

const READY = '80 02 00 00 15 e7'
const BLOW = [READY, '80 05 00 00 15 e7']

describe('captured frames', () => {
  it('reads a warm-up countdown and not the previous result that the frame repeats', () => {
    expect(collectEvents(adapter, ['80 01 05 00 15 e7'])).toEqual([{ type: 'phase', phase: 'warming_up', countdownSeconds: 5 }])
  })

  it('ignores the 17-byte frame that follows a blow', () => {
    expect(collectOutcomes(adapter, [...BLOW, '81 dc 07 00 00 cf 01 0b 00 9f 05 64 09 b8 05 00 00'])).toEqual([])
  })
})

describe('derived frames', () => {
  it.each([
    ['80 06 00 00 00 e7', '0.000'],
    ['80 06 00 00 28 e7', '0.040'],
    ['80 06 00 01 2c e7', '0.300']
  ])('reads %s as %s percent BAC', (frame, value) => {
    expect(collectOutcomes(adapter, [...BLOW, frame])).toEqual([{ type: 'reading', value, unit: 'percent_bac' }])
  })

  it.each([
    ['02', 'ready'], ['03', 'blowing'], ['04', 'analyzing'], ['05', 'analyzing']
  ])('reads state %s as phase %s', (state, phase) => {
    expect(collectEvents(adapter, [READY, `80 ${state} 04 00 15 e7`]).slice(1)).toMatchObject([{ type: 'phase', phase }])
  })

  it.each([
    ['07', 'no_blow'], ['08', 'weak_blow'], ['09', 'sensor_error'], ['0a', 'low_battery'],
    ['0b', 'temperature_out_of_range'], ['0c', 'temperature_out_of_range'], ['0d', 'no_blow'],
    ['0e', 'calibration_needed'], ['0f', 'over_range']
  ])('reads state %s as error %s', (state, errorCode) => {
    expect(collectOutcomes(adapter, [...BLOW, `80 ${state} 00 00 00 e7`])).toEqual([{ type: 'error', errorCode }])
  })

  it.each(['80 06 00 00', '80 06 00 00 00', '80 06 00 00 00 e7 00'])('ignores the wrong-length result %s', (frame) => {
    expect(collectOutcomes(adapter, [...BLOW, frame])).toEqual([])
  })

  it.each([
    ['88 19 04', 5], ['88 1a 04', 20], ['88 7e 04', 60], ['88 14 05', 100]
  ])('reads battery reply %s as %i percent', (frame, batteryPercent) => {
    expect(collectEvents(adapter, [frame])).toEqual([{ type: 'device_status', batteryPercent }])
  })

  it('reads the use count as little-endian', () => {
    expect(collectEvents(adapter, ['85 0a 2c 01'])).toEqual([{ type: 'device_status', useCount: 300 }])
  })

  it('starts a measurement with 00 01', () => {
    expect(adapter.createProtocol().startMeasurement().writes).toEqual([parseHex('00 01')])
  })
})

describe('recognition', () => {
  it('matches the advertised UUID', () => {
    expect(adapter.matchesAdvertisement({ name: null, serviceUuids: ['d12efff0-1243-47a9-952c-f962382d49bb'] })).toBe(true)
  })

  it('does not match the standard FFF0 service', () => {
    expect(adapter.matchesAdvertisement({ name: null, serviceUuids: ['0000fff0-0000-1000-8000-00805f9b34fb'] })).toBe(false)
  })

  it.each([['0123', 'C6'], ['1123', 'C8'], ['9123', undefined], [null, undefined]])('identifies serial %s as model %s', (serial, model) => {
    expect(adapter.identifyModel({ name: null, serial })).toBe(model)
  })
})
