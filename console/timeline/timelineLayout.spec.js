import { formatTime, getDayBounds } from '../../src/domain/time'
import { getPeriodStyle, getReservationPeriods, getTicks, getVisibleRange } from './timelineLayout'

const day = getDayBounds('2027-01-11', 'Asia/Tokyo')

function buildPeriod (startHour, endHour) {
  return { startMs: day.startMs + startHour * 3_600_000, endMs: day.startMs + endHour * 3_600_000 }
}

describe('getVisibleRange', () => {
  it.each([
    ['rounds outward to whole hours', buildPeriod(6.5, 17.25), buildPeriod(6, 18)],
    ['widens a short period to 8 hours', buildPeriod(9, 10), buildPeriod(9, 17)],
    ['widens a late period backward', buildPeriod(22, 23), buildPeriod(16, 24)],
    ['cuts a period of several days at both midnights', buildPeriod(-30, 50), buildPeriod(0, 24)]
  ])('%s', (_, period, expected) => {
    expect(getVisibleRange([period], day)).toEqual(expected)
  })
})

describe('getTicks', () => {
  it('follows local time across a daylight-saving change', () => {
    const ticks = getTicks(getDayBounds('2027-03-28', 'Europe/Berlin'))

    expect(ticks.slice(0, 3).map((tickMs) => formatTime(tickMs, 'Europe/Berlin'))).toEqual(['00:00', '04:00', '07:00'])
  })
})

describe('getPeriodStyle', () => {
  it('cuts an overnight period at the start of the range', () => {
    expect(getPeriodStyle(buildPeriod(-2, 6), day)).toEqual({ left: '0%', width: '25%' })
  })

  it('returns null for a period outside the range', () => {
    expect(getPeriodStyle(buildPeriod(-8, -2), day)).toBeNull()
  })
})

describe('getReservationPeriods', () => {
  const reservation = { start_at: '2027-01-11T09:00:00+09:00', end_at: '2027-01-11T11:00:00+09:00', in_use_at: null, returned_at: null, take_home_return_at: null }
  const nowMs = buildPeriod(0, 10).endMs

  it('runs the operating period until now while the vehicle is out', () => {
    const periods = getReservationPeriods({ ...reservation, in_use_at: '2027-01-11T08:30:00+09:00' }, nowMs)

    expect(periods.operating).toEqual(buildPeriod(8.5, 10))
  })

  it('runs a take-home from the end of the booking to the return time', () => {
    const periods = getReservationPeriods({ ...reservation, take_home_return_at: '2027-01-12T08:00:00+09:00' }, nowMs)

    expect(periods.takeHome).toEqual(buildPeriod(11, 32))
  })
})
