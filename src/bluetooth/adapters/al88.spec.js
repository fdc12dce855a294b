import { encodeAl88Frame } from '../../../dev/bluetooth/peripherals/al88'
import { collectEvents, collectOutcomes, parseHex } from '../../../test/support/detectorProtocol'
import { al88Adapter as adapter } from './al88'

const READY = encodeAl88Frame('T06')
const BLOW = [READY, encodeAl88Frame('T10')]

function collectResult (data) {
  return collectOutcomes(adapter, [...BLOW, encodeAl88Frame('T11', data)])
}

describe('captured frames', () => {
  it('ignores standby', () => {
    expect(collectEvents(adapter, ['02 54 31 32 32 39 36 23 23 23 23 23 23 23 23 23 23 34 16 03'])).toEqual([])
  })

  it('reports no calibration date when none is set', () => {
    expect(collectEvents(adapter, ['02 42 30 34 30 30 30 30 2c 30 30 2c 30 30 23 23 23 34 e5 03'])).toEqual([{ type: 'device_status' }])
  })
})

describe('derived frames', () => {
  it('starts a measurement with A20', () => {
    expect(adapter.createProtocol().startMeasurement().writes).toEqual([parseHex('02 41 32 30 54 45 53 54 2c 53 54 41 52 54 23 23 23 23 d7 03')])
  })

  it('reads a result of 0.200 mg/L', () => {
    expect(collectOutcomes(adapter, [...BLOW, '02 54 31 31 30 2c 33 2c 30 2e 32 30 30 2c 30 23 23 34 c9 03']))
      .toEqual([{ type: 'reading', value: '0.200', unit: 'mg_l_breath' }])
  })

  it.each([
    ['0,0,0.40,0', '0.040', 'percent_bac'],
    ['0,1,0.405,0', '0.0405', 'percent_bac'],
    ['0,2,0.040,0', '0.040', 'percent_bac'],
    ['1,3,0.07,0', '0.07', 'mg_l_breath'],
    ['0,4,0.040,0', '0.040', 'percent_bac'],
    ['0,5,40,0', '0.040', 'percent_bac'],
    ['0,6,029,0', '0.29', 'mg_l_breath'],
    ['0,7,200,0', '0.200', 'mg_l_breath']
  ])('converts result %s to %s %s', (data, value, unit) => {
    expect(collectResult(data)).toEqual([{ type: 'reading', value, unit }])
  })

  it.each([['0,7,0.4,0', '0.001'], ['0,5,0.01,0', '0.0001']])('keeps the positive result %s positive', (data, value) => {
    expect(collectResult(data)).toMatchObject([{ value }])
  })

  it.each([
    '0,3,PASS,0', '0,8,0.000,0', '0,,0.000,0', '0,3,,0', '0,3,-0.10,0', '0,3,1e2,0', '0,3,0.0.0,0', '0,3,0.000', ''
  ])('reports the unusable result "%s" as a sensor error', (data) => {
    expect(collectResult(data)).toEqual([{ type: 'error', errorCode: 'sensor_error' }])
  })

  it('reports FAIL as over range, so that the driver is told not to drive', () => {
    expect(collectResult('0,3,FAIL,0')).toEqual([{ type: 'error', errorCode: 'over_range' }])
  })

  it('gives no reading when the calibration flag is set', () => {
    expect(collectResult('0,3,0.000,1')).toEqual([{ type: 'error', errorCode: 'calibration_needed' }])
  })

  it.each([['T03', 'warming_up'], ['T06', 'ready'], ['T07', 'blowing'], ['T10', 'analyzing']])('reads %s as phase %s', (command, phase) => {
    expect(collectEvents(adapter, [READY, encodeAl88Frame(command)]).slice(1)).toEqual([{ type: 'phase', phase }])
  })

  it.each([
    ['T02', 'calibration_needed'], ['T04', 'connection_lost'], ['T05', 'low_battery'],
    ['T08', 'weak_blow'], ['T09', 'sensor_error'], ['T20', 'connection_lost']
  ])('reads %s as error %s', (command, errorCode) => {
    expect(collectEvents(adapter, [encodeAl88Frame(command)])).toEqual([{ type: 'error', errorCode }])
  })

  it('ignores the date request T16', () => {
    expect(collectEvents(adapter, [encodeAl88Frame('T16')])).toEqual([])
  })
})

describe('recognition', () => {
  it.each([['AL88-2296', true], ['IBLOW10', true], ['iBlow10', true], ['LED strip', false], [null, false]])('matches name %s: %s', (name, isMatch) => {
    expect(adapter.matchesAdvertisement({ name, serviceUuids: [adapter.serviceUuid] })).toBe(isMatch)
  })
})
