import fc from 'fast-check'

import { getReminders } from './reminders'

const MINUTE_MS = 60_000
const START_MS = Date.parse('2027-01-11T09:00:00Z')

function formatInstant (offsetMinutes) {
  return new Date(START_MS + offsetMinutes * MINUTE_MS).toISOString()
}

function buildReservation ({ durationMinutes = 120, preWindowMinutes = 60, postWindowMinutes = 60, ...overrides } = {}) {
  return {
    id: 'reservation-1',
    vehicle: { name: 'Hiace 2' },
    start_at: formatInstant(0),
    end_at: formatInstant(durationMinutes),
    pre_window: { opens_at: formatInstant(-preWindowMinutes), closes_at: formatInstant(15) },
    post_window: { opens_at: formatInstant(durationMinutes - 15), closes_at: formatInstant(durationMinutes + postWindowMinutes) },
    ...overrides
  }
}

function getSchedule (inputs) {
  return getReminders({ reservations: [buildReservation()], checks: [], takeHomes: [], nowMs: 0, ...inputs })
    .map(({ kind, timestamp }) => `${kind} ${new Date(timestamp).toISOString().slice(11, 16)}`)
}

describe('getReminders', () => {
  it('reminds twice of each check of a 09:00–11:00 trip', () => {
    expect(getSchedule()).toEqual(['pre 08:45', 'pre 09:05', 'post 11:00', 'post 11:50'])
  })

  it('omits a reminder whose time has come', () => {
    expect(getSchedule({ nowMs: START_MS + 5 * MINUTE_MS })).toEqual(['post 11:00', 'post 11:50'])
  })

  it('omits the reminders of a check that the server has', () => {
    const reservation = buildReservation({ pre_check: { result: 'not_detected', measured_at: formatInstant(-30) } })

    expect(getSchedule({ reservations: [reservation] })).toEqual(['post 11:00', 'post 11:50'])
  })

  it('omits the reminders of a check that is still queued', () => {
    const check = { type: 'pre', result: 'not_detected', measured_at: formatInstant(-30), sync: { state: 'queued' } }

    expect(getSchedule({ checks: [check] })).toEqual(['post 11:00', 'post 11:50'])
  })

  it('fits reminders into short windows', () => {
    const reservation = buildReservation({ preWindowMinutes: 5, postWindowMinutes: 0 })

    expect(getSchedule({ reservations: [reservation] })).toEqual(['pre 08:55', 'pre 09:05', 'post 10:50'])
  })

  it('reminds of a take-home an hour before its return time', () => {
    const takeHome = { reservationId: 'reservation-1', vehicleName: 'Hiace 2', returnAt: '2027-01-12T08:30:00Z' }

    expect(getSchedule({ reservations: [], takeHomes: [takeHome] })).toEqual(['takeHome 07:30'])
  })

  it('schedules every check reminder in the future and inside its window, under a unique id', () => {
    const optionsArbitrary = fc.record({
      durationMinutes: fc.integer({ min: 1, max: 1440 }), preWindowMinutes: fc.nat(240), postWindowMinutes: fc.nat(240)
    })

    fc.assert(fc.property(optionsArbitrary, fc.integer({ min: -300, max: 300 }), (options, nowOffsetMinutes) => {
      const reservation = buildReservation(options)
      const nowMs = START_MS + nowOffsetMinutes * MINUTE_MS
      const reminders = getReminders({ reservations: [reservation], checks: [], takeHomes: [], nowMs })

      expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length)
      for (const { kind, timestamp } of reminders) {
        const window = reservation[`${kind}_window`]
        expect(timestamp).toBeGreaterThanOrEqual(Math.max(nowMs + 1, Date.parse(window.opens_at)))
        expect(timestamp).toBeLessThan(Date.parse(window.closes_at))
      }
    }), { seed: 20270111, numRuns: 200 })
  })
})
