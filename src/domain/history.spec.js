import { buildCheck } from '../../test/support/builders'
import { getTokyoTime } from '../../test/support/schedule'
import { groupChecksByDay } from './history'

const checks = [
  buildCheck({ id: 'morning', measured_at: getTokyoTime('05:00') }),
  buildCheck({ id: 'midnight', measured_at: getTokyoTime('00:00') }),
  buildCheck({ id: 'evening', measured_at: getTokyoTime('23:59', '2027-01-10') })
]

describe('groupChecksByDay', () => {
  it('starts a day at midnight in the organization’s time zone', () => {
    expect(groupChecksByDay(checks, 'Asia/Tokyo')).toMatchObject([
      { dateKey: '2027-01-11', checks: [{ id: 'morning' }, { id: 'midnight' }] },
      { dateKey: '2027-01-10', checks: [{ id: 'evening' }] }
    ])
  })

  it('lists a check from a clock that was ahead on the day it was received', () => {
    const check = buildCheck({ measured_at: getTokyoTime('08:00', '2027-01-12'), received_at: getTokyoTime('08:00') })

    expect(groupChecksByDay([check], 'Asia/Tokyo')[0].dateKey).toBe('2027-01-11')
  })
})
