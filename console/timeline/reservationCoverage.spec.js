import { getReservationCoverage } from './reservationCoverage'

const clearCheck = { result: 'not_detected' }
const detectedCheck = { result: 'detected' }
const reservation = {
  status: 'booked',
  is_driving_without_check: false,
  pre_check: null,
  post_check: null,
  pre_window: { opens_at: '2027-01-11T08:00:00Z', closes_at: '2027-01-11T09:15:00Z' },
  post_window: { opens_at: '2027-01-11T10:45:00Z', closes_at: '2027-01-11T12:00:00Z' }
}

describe('getReservationCoverage', () => {
  it.each([
    ['Booked', '07:59', {}],
    ['Check due', '08:00', {}],
    ['Checked', '12:00', { pre_check: clearCheck }],
    ['No post-check', '12:01', { pre_check: clearCheck }],
    ['Checked', '12:01', { pre_check: clearCheck, post_check: clearCheck }],
    ['No pre-check', '09:30', { is_driving_without_check: true }],
    ['Detected', '09:30', { pre_check: detectedCheck, is_driving_without_check: true }],
    ['Detected', '11:00', { pre_check: clearCheck, post_check: detectedCheck }],
    ['Cancelled', '12:01', { status: 'cancelled' }]
  ])('is "%s" at %s with %j', (expected, time, changes) => {
    const coverage = getReservationCoverage({ ...reservation, ...changes }, Date.parse(`2027-01-11T${time}:00Z`))

    expect(coverage.label).toBe(expected)
  })
})
