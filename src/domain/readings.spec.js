import fc from 'fast-check'

import conversionVectors from '../../server/tests/fixtures/conversion_vectors.json'
import { convertToMgL, evaluateResult, isReadingInRange, parseTypedValue } from './readings'

it.each(conversionVectors)('converts $value_raw $unit to $value_mg_l mg/L, as the server does', vector => {
  expect(convertToMgL(vector.value_raw, vector.unit)).toBe(vector.value_mg_l)
})

it.each([
  ['0.000', '0.000', 'not_detected'],
  ['0.001', '0.000', 'detected'],
  ['0.150', '0.15', 'not_detected'],
  ['0.151', '0.15', 'detected']
])('judges %s mg/L against a threshold of %s as %s', (valueMgL, thresholdMgL, expectedResult) => {
  expect(evaluateResult(valueMgL, thresholdMgL)).toBe(expectedResult)
})

describe('isReadingInRange', () => {
  it.each([['0', 'mg_l_breath'], ['2.000', 'mg_l_breath'], ['0.400', 'percent_bac']])('accepts %s %s', (valueRaw, unit) => {
    expect(isReadingInRange(valueRaw, unit)).toBe(true)
  })

  it.each([
    ['2.001', 'mg_l_breath'], ['0.401', 'percent_bac'], ['-0.01', 'mg_l_breath'], ['', 'mg_l_breath'], [null, 'mg_l_breath'], ['Err', 'mg_l_breath']
  ])('rejects %p %s', (valueRaw, unit) => {
    expect(isReadingInRange(valueRaw, unit)).toBe(false)
  })
})

describe('parseTypedValue', () => {
  it.each([
    ['0.05', '0.05'], ['0,05', '0.05'], ['.05', '0.05'], [' ０．０５ ', '0.05'], ['０。０５', '0.05'], ['00.10', '0.10'], ['0', '0']
  ])('reads %p as %s', (text, expectedValue) => {
    expect(parseTypedValue(text)).toBe(expectedValue)
  })

  it.each(['', '.', '0.', '0.0.5', '0,0,5', '-0.05', '0 05', '1e-2', '0.00001', 'abc'])('reads nothing from %p', text => {
    expect(parseTypedValue(text)).toBeNull()
  })

  it.each(['00', '005', '000'])('reads nothing from %p, which has lost its decimal point', text => {
    expect(parseTypedValue(text)).toBeNull()
  })

  it('returns null or a plain decimal for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0159.,。 -e５'), maxLength: 8 })

    fc.assert(fc.property(text, typedText => /^\d+(\.\d+)?$/.test(parseTypedValue(typedText) ?? '0')), { seed: 1, numRuns: 500 })
  })
})
