import { buildCheckView, buildTokyoReservation, getTokyoTime } from '../../test/support/schedule'
import { getCoverage } from './badges'

function getStatus ({ time, type = 'pre', checks = [], ...reservationOverrides }) {
  const reservation = buildTokyoReservation('09:00', '11:00', reservationOverrides)
  return getCoverage(reservation, type, checks, Date.parse(getTokyoTime(time))).status
}

describe('getCoverage for a reservation from 09:00 to 11:00', () => {
  it.each([
    ['pre', '07:59:59.999', 'upcoming'],
    ['pre', '08:00', 'due'],
    ['pre', '09:15', 'due'],
    ['pre', '09:15:00.001', 'missing'],
    ['post', '10:44:59.999', 'upcoming'],
    ['post', '10:45', 'due'],
    ['post', '12:00', 'due'],
    ['post', '12:00:00.001', 'missing']
  ])('reports an untaken %s-check at %s as %s', (type, time, expectedStatus) => {
    expect(getStatus({ type, time })).toBe(expectedStatus)
  })

  it.each([
    ['07:59:59.999', 'missing'],
    ['08:00', 'done'],
    ['09:15', 'done'],
    ['09:15:00.001', 'missing']
  ])('reports a pre-check measured at %s as %s', (checkTime, expectedStatus) => {
    expect(getStatus({ time: '10:00', checks: [buildCheckView(checkTime)] })).toBe(expectedStatus)
  })

  it('counts the covering check that the server sent', () => {
    expect(getStatus({ time: '10:00', pre_check: buildCheckView('08:30') })).toBe('done')
  })

  it('counts a queued check', () => {
    const checks = [buildCheckView('08:30', { received_at: null, sync: { state: 'queued' } })]

    expect(getStatus({ time: '10:00', checks })).toBe('done')
  })

  it('does not count a refused check as done', () => {
    expect(getStatus({ time: '08:40', checks: [buildCheckView('08:30', { sync: { state: 'failed' } })] })).toBe('due')
  })

  it('shows a detection even if the server refused it', () => {
    const checks = [buildCheckView('08:30', { result: 'detected', sync: { state: 'failed' } })]

    expect(getStatus({ time: '08:40', checks })).toBe('detected')
  })

  it('ignores a check of the other type', () => {
    expect(getStatus({ time: '08:40', checks: [buildCheckView('08:30', { type: 'post' })] })).toBe('due')
  })

  it('prefers a later detection on the phone to the server’s earlier check', () => {
    const checks = [buildCheckView('08:35', { result: 'detected' })]

    expect(getStatus({ time: '08:40', checks, pre_check: buildCheckView('08:30') })).toBe('detected')
  })

  it('uses received_at when the phone’s clock was ahead', () => {
    const checks = [buildCheckView('20:00', { received_at: getTokyoTime('08:30') })]

    expect(getStatus({ time: '10:00', checks })).toBe('done')
  })
})
