import { addDays, formatDate, formatTimeRange, getDateKey, getDayBounds, parseLocalDateTime } from './time'

const HOUR_MS = 3600000

it('puts 05:00 in Tokyo on the Tokyo date, not the UTC date', () => {
  expect(getDateKey('2027-01-10T20:00:00Z', 'Asia/Tokyo')).toBe('2027-01-11')
})

it('names the weekday in the given time zone', () => {
  expect(formatDate('2027-01-10T20:00:00Z', 'Asia/Tokyo')).toBe('Monday 11 January')
})

it('formats a range with 24-hour times', () => {
  expect(formatTimeRange('2027-01-11T00:00:00Z', '2027-01-11T09:30:00Z', 'Asia/Tokyo')).toBe('09:00–18:30')
})

it('adds days across a year boundary', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01')
})

it('gives the first day of daylight saving time 23 hours', () => {
  const { startMs, endMs } = getDayBounds('2027-03-28', 'Europe/Berlin')

  expect(endMs - startMs).toBe(23 * HOUR_MS)
})

it('reads a local time in the given time zone', () => {
  expect(parseLocalDateTime('2027-01-11 09:00', 'Asia/Tokyo')).toBe('2027-01-11T00:00:00.000Z')
})
