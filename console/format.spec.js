import { formatCount, formatDuration, formatPeriod } from './format'

const MINUTE_MS = 60_000

describe('formatCount', () => {
  it.each([[0, '0 alerts'], [1, '1 alert'], [1200, '1,200 alerts']])('writes %d as "%s"', (count, expected) => {
    expect(formatCount(count, 'alert')).toBe(expected)
  })
})

describe('formatDuration', () => {
  it.each([
    [0.1, '1 min'],
    [24, '24 min'],
    [59.6, '1 h'],
    [185, '3 h 5 min'],
    [-7, '7 min'],
    [3 * 24 * 60 + 5, '3 days']
  ])('writes %d minutes as "%s"', (minuteCount, expected) => {
    expect(formatDuration(minuteCount * MINUTE_MS)).toBe(expected)
  })
})

describe('formatPeriod', () => {
  it('names the date once for a period within one local day', () => {
    expect(formatPeriod('2027-01-10T20:00:00Z', '2027-01-11T02:00:00Z', 'Asia/Tokyo')).toBe('11 Jan 2027, 05:00–11:00')
  })

  it('names both dates for an overnight period', () => {
    expect(formatPeriod('2027-01-11T13:00:00Z', '2027-01-11T21:00:00Z', 'Asia/Tokyo')).toBe('11 Jan 2027, 22:00–12 Jan 2027, 06:00')
  })
})
