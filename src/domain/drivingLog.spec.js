import fc from 'fast-check'

import { buildLog } from '../../test/support/buildLog'
import {
  buildLogUpdate, getDefaultReturnAt, getDistanceKm, getLogValues, isLogEditable, validateDraft, validateSubmission
} from './drivingLog'

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 }
const RETURN_AT = '2027-01-10T23:30:00Z'
const log = buildLog({ odo_start: 5000, odo_end: 5086 })

function buildValues (changedValues) {
  return getLogValues(log, changedValues)
}

describe('isLogEditable', () => {
  it.each([['draft', true], ['returned', true], ['submitted', false], ['approved', false]])('for a %s log is %s', (status, expected) => {
    expect(isLogEditable(buildLog({ status }))).toBe(expected)
  })
})

describe('getLogValues', () => {
  it('puts changed values over the log', () => {
    expect(buildValues({ odo_end: '5,1' })).toMatchObject({ odo_start: '5000', odo_end: '5,1' })
  })

  it('ignores changed values for a read-only log', () => {
    expect(getLogValues({ ...log, status: 'submitted' }, { odo_end: '9999' }).odo_end).toBe('5086')
  })
})

describe('getDistanceKm', () => {
  it.each([['5,086', 86], ['5000', 0], ['4990', null], ['', null], ['50x', null]])('for the end "%s" is %s', (text, expected) => {
    expect(getDistanceKm(buildValues({ odo_end: text }))).toBe(expected)
  })
})

describe('getDefaultReturnAt', () => {
  it('is the next day at the time the trip started', () => {
    expect(getDefaultReturnAt(log, 'Asia/Tokyo')).toBe('2027-01-09T04:00:00.000Z')
  })

  it('keeps the local time across a daylight-saving change', () => {
    const reservation = { start_at: '2027-03-13T09:00:00-05:00', end_at: '2027-03-13T17:00:00-05:00' }

    expect(getDefaultReturnAt(buildLog({ reservation }), 'America/New_York')).toBe('2027-03-14T13:00:00.000Z')
  })
})

describe('validateDraft', () => {
  it('accepts an incomplete draft', () => {
    expect(validateDraft(log, buildValues({ odo_end: '', take_home: true }))).toEqual({})
  })
})

describe('validateSubmission', () => {
  it.each([
    [{ odo_start: '' }, { odo_start: 'odometer_start_required' }],
    [{ odo_end: '' }, { odo_end: 'odometer_end_required' }],
    [{ odo_end: '4990' }, { odo_end: 'odometer_end_below_start' }],
    [{ odo_start: '5000.5' }, { odo_start: 'odometer_not_whole' }],
    [{ take_home: true }, { take_home_return_at: 'return_time_required' }],
    [{ take_home: true, take_home_return_at: '2027-01-08T18:00:00+09:00' }, { take_home_return_at: 'return_time_too_early' }],
    [{ take_home: true, take_home_return_at: '2027-02-08T18:01:00+09:00' }, { take_home_return_at: 'return_time_too_late' }]
  ])('refuses %j with %j', (changedValues, expected) => {
    expect(validateSubmission(log, buildValues(changedValues))).toEqual(expected)
  })

  it.each([
    { odo_start: '0', odo_end: '0' },
    { take_home: true, take_home_return_at: '2027-01-08T18:01:00+09:00' },
    { take_home: true, take_home_return_at: '2027-02-08T18:00:00+09:00' },
    { take_home: false, take_home_return_at: '2020-01-01T00:00:00Z' }
  ])('accepts %j', changedValues => {
    expect(validateSubmission(log, buildValues(changedValues))).toEqual({})
  })

  it('accepts odometers exactly when the end is not below the start', () => {
    fc.assert(fc.property(fc.nat(2000), fc.nat(2000), (startKm, endKm) => {
      const errorCodes = validateSubmission(log, buildValues({ odo_start: String(startKm), odo_end: String(endKm) }))
      expect(errorCodes.odo_end === undefined).toBe(endKm >= startKm)
    }), PROPERTY_OPTIONS)
  })
})

describe('buildLogUpdate', () => {
  it('converts typed odometers to numbers', () => {
    expect(buildLogUpdate(log, buildValues({ odo_start: '４８，２１０', odo_end: '' }))).toMatchObject({ odo_start: 48210, odo_end: null })
  })

  it('sends a take-home although an odometer is mistyped', () => {
    const values = buildValues({ odo_end: '51x', take_home: true, take_home_return_at: RETURN_AT })

    expect(buildLogUpdate(log, values)).toMatchObject({ odo_end: 5086, take_home: true, take_home_return_at: RETURN_AT })
  })

  it('drops the return time when take-home is off', () => {
    expect(buildLogUpdate(log, buildValues({ take_home_return_at: RETURN_AT })).take_home_return_at).toBeNull()
  })

  it('builds a valid draft from any input', () => {
    const valuesArbitrary = fc.record({
      odo_start: fc.string(),
      odo_end: fc.stringMatching(/^[0-9,.]{0,9}$/),
      take_home: fc.boolean(),
      take_home_return_at: fc.date({ min: new Date('2027-01-01'), max: new Date('2027-03-01'), noInvalidDate: true }).map(date => date.toISOString())
    })

    fc.assert(fc.property(valuesArbitrary, changedValues => {
      const savedLog = { ...log, ...buildLogUpdate(log, buildValues(changedValues)) }
      expect(validateDraft(savedLog, getLogValues(savedLog))).toEqual({})
    }), PROPERTY_OPTIONS)
  })
})
