import { describeClockSkew, describeCorrection, formatDisplayValue, getMarkerBadges } from './checkText'

describe('formatDisplayValue', () => {
  it.each([
    ['0.0000', 'mg_l_breath', '0.00 mg/L'],
    ['0.2000', 'mg_l_breath', '0.20 mg/L'],
    ['0.0250', 'percent_bac', '0.025 %BAC'],
    ['0.0007', 'percent_bac', '0.0007 %BAC']
  ])('writes %s in %s as "%s"', (value, unit, expected) => {
    expect(formatDisplayValue(value, unit)).toBe(expected)
  })
})

describe('describeCorrection', () => {
  it('names the value first read', () => {
    const check = { value_raw: '0.0000', ocr_recognized_value: '0.1500', unit: 'mg_l_breath' }

    expect(describeCorrection(check)).toBe('First read as 0.15 mg/L, changed to 0.00 mg/L')
  })

  it('says that the value was typed when nothing was read', () => {
    const check = { value_raw: '0.0500', ocr_recognized_value: null, unit: 'mg_l_breath' }

    expect(describeCorrection(check)).toBe('The display couldn’t be read, so the driver typed 0.05 mg/L')
  })
})

describe('getMarkerBadges', () => {
  const times = { measured_at: '2027-01-11T07:31:00+09:00', received_at: '2027-01-11T07:55:00+09:00' }

  it('says how late a check was received', () => {
    const [badge] = getMarkerBadges({ ...times, markers: ['received_late'] })

    expect(badge.label).toBe('Received 24 min later')
  })

  it('puts a correction before the other markers', () => {
    const badges = getMarkerBadges({ ...times, markers: ['no_location', 'corrected'] })

    expect(badges.map((badge) => badge.label)).toEqual(['Manually corrected', 'No location'])
  })
})

describe('describeClockSkew', () => {
  it.each([[86_400, '24 h ahead'], [-420, '7 min behind']])('writes %d seconds as "%s"', (skewSeconds, expected) => {
    expect(describeClockSkew(skewSeconds)).toBe(expected)
  })
})
