import { buildReservation } from '../../test/support/builders'
import { buildCheckView, buildSchedule, buildTokyoReservation, getTokyoTime } from '../../test/support/schedule'
import { getNextAction, sortFinishedLast } from './nextAction'

const reservation = buildTokyoReservation('09:00', '11:00')
const preCheck = buildCheckView('08:30')

function getAction (time, checks = [], reservations = [reservation]) {
  return getNextAction(buildSchedule(time, { reservations, checks }))
}

function buildTomorrowReservation (startTime) {
  return buildReservation({ start_at: getTokyoTime(startTime, '2027-01-12') })
}

describe('getNextAction', () => {
  it.each([
    ['07:00', 'upcoming', 'pre'],
    ['08:30', 'due', 'pre'],
    ['09:30', 'missing', 'pre'],
    ['10:50', 'due', 'post'],
    ['12:30', 'missing', 'post']
  ])('with no check by %s returns the %s %s-check', (time, status, type) => {
    expect(getAction(time)).toMatchObject({ status, type })
  })

  it('moves on to the post-check after the pre-check', () => {
    expect(getAction('08:40', [preCheck])).toMatchObject({ status: 'upcoming', type: 'post' })
  })

  it('stops asking for a missed pre-check after a late one', () => {
    expect(getAction('09:40', [buildCheckView('09:30')])).toMatchObject({ status: 'upcoming', type: 'post' })
  })

  it('keeps asking for a missed pre-check after a late one that was refused', () => {
    expect(getAction('09:40', [buildCheckView('09:30', { sync: { state: 'failed' } })])).toMatchObject({ status: 'missing', type: 'pre' })
  })

  it('stops asking for a missed post-check hours after the drive', () => {
    expect(getAction('14:01', [preCheck])).toEqual({ status: 'none' })
  })

  it('returns none after both checks', () => {
    expect(getAction('11:10', [preCheck, buildCheckView('11:05', { type: 'post' })])).toEqual({ status: 'none' })
  })

  it('ends the current drive before starting the next when both checks are due', () => {
    const reservations = [reservation, buildTokyoReservation('11:30', '13:00')]

    expect(getAction('10:50', [preCheck], reservations)).toMatchObject({ status: 'due', type: 'post', reservation })
  })

  it('ignores a window that opens tomorrow', () => {
    expect(getAction('20:00', [], [buildTomorrowReservation('09:00')])).toEqual({ status: 'none' })
  })

  it('returns the pre-check of a reservation that starts just after midnight', () => {
    expect(getAction('23:45', [], [buildTomorrowReservation('00:30')])).toMatchObject({ status: 'due', type: 'pre' })
  })

  it('returns tomorrow’s post-check during an overnight drive', () => {
    const overnightReservation = buildTokyoReservation('22:00', '23:00', { end_at: getTokyoTime('06:00', '2027-01-12') })

    expect(getAction('23:00', [buildCheckView('21:50')], [overnightReservation])).toMatchObject({ status: 'upcoming', type: 'post' })
  })

  it('puts a detection before a check that is due', () => {
    const check = buildCheckView('07:30', { result: 'detected' })

    expect(getAction('08:30', [check])).toEqual({ status: 'detected', check })
  })

  it('clears a detection after a check that is not detected', () => {
    expect(getAction('08:40', [preCheck, buildCheckView('08:10', { result: 'detected' })]).status).toBe('upcoming')
  })

  it('ignores a detection from an earlier shift', () => {
    const check = buildCheckView('08:00', { result: 'detected', measured_at: getTokyoTime('08:00', '2027-01-10') })

    expect(getAction('08:30', [check]).status).toBe('due')
  })
})

describe('sortFinishedLast', () => {
  it('puts a reservation that is over after one that still needs a check', () => {
    const earlyReservation = buildTokyoReservation('06:00', '07:30')

    expect(sortFinishedLast(buildSchedule('08:42', { reservations: [earlyReservation, reservation] }))).toEqual([reservation, earlyReservation])
  })
})
