import fc from 'fast-check'

import { formatKm, MAX_ODOMETER_KM, parseOdometer } from './odometer'

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 }
const kmArbitrary = fc.integer({ min: 0, max: MAX_ODOMETER_KM })

function convertToFullWidth (text) {
  return text.replace(/[!-~]/g, character => String.fromCharCode(character.charCodeAt(0) + 0xFEE0))
}

describe('parseOdometer', () => {
  it.each(['48210', '48,210', '48 210', ' 48210 ', '４８２１０', '４８，２１０', '048210', '48,210 km', '48210KM', '48210㎞'])(
    'reads "%s" as 48210 km',
    text => expect(parseOdometer(text)).toEqual({ km: 48210 })
  )

  it.each(['', '  '])('reads "%s" as no value', text => {
    expect(parseOdometer(text)).toEqual({ km: null })
  })

  it.each([
    ['48210.5', 'odometer_not_whole'],
    ['48210,5', 'odometer_not_whole'],
    ['48.210', 'odometer_not_whole'],
    ['48,21', 'odometer_misplaced_separator'],
    ['4,8210', 'odometer_misplaced_separator'],
    ['-5', 'odometer_negative'],
    ['48O10', 'odometer_not_number'],
    ['1e5', 'odometer_not_number'],
    [String(MAX_ODOMETER_KM + 1), 'odometer_too_large']
  ])('refuses "%s" with %s', (text, errorCode) => {
    expect(parseOdometer(text)).toEqual({ errorCode })
  })

  it('reads back every formatted value', () => {
    fc.assert(fc.property(kmArbitrary, km => {
      expect(parseOdometer(formatKm(km))).toEqual({ km })
    }), PROPERTY_OPTIONS)
  })

  it('reads full-width text like ASCII text', () => {
    fc.assert(fc.property(fc.stringMatching(/^[0-9,. km-]{0,10}$/), text => {
      expect(parseOdometer(convertToFullWidth(text))).toEqual(parseOdometer(text))
    }), PROPERTY_OPTIONS)
  })

  it('returns an error code or a value in range for any text', () => {
    fc.assert(fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9, ]{0,12}$/)), text => {
      const { km, errorCode } = parseOdometer(text)
      return errorCode !== undefined || km === null || (Number.isInteger(km) && km >= 0 && km <= MAX_ODOMETER_KM)
    }), PROPERTY_OPTIONS)
  })
})
