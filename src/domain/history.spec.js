import { buildCheck } from '../../test/support/builders'
import { getTokyoTime } from '../../test/support/schedule'
import { buildHistoryItems } from './history'

const checks = [
  buildCheck({ id: 'morning', measured_at: getTokyoTime('05:00') }),
  buildCheck({ id: 'midnight', measured_at: getTokyoTime('00:00') }),
  buildCheck({ id: 'evening', measured_at: getTokyoTime('23:59', '2027-01-10') })
]

describe('buildHistoryItems', () => {
  it('starts a day at midnight in the organization’s time zone', () => {
    expect(buildHistoryItems(checks, 'Asia/Tokyo').map(({ key }) => key)).toEqual(['2027-01-11', 'morning', 'midnight', '2027-01-10', 'evening'])
  })

  it('marks the first and last check of each day', () => {
    const checkItems = buildHistoryItems(checks, 'Asia/Tokyo').filter(({ kind }) => kind === 'check')

    expect(checkItems.map(({ isFirst, isLast }) => [isFirst, isLast])).toEqual([[true, false], [false, true], [true, true]])
  })

  it('lists a check from a clock that was ahead on the day it was received', () => {
    const check = buildCheck({ measured_at: getTokyoTime('08:00', '2027-01-12'), received_at: getTokyoTime('08:00') })

    expect(buildHistoryItems([check], 'Asia/Tokyo')[0].key).toBe('2027-01-11')
  })
})
