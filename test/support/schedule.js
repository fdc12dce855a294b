import { buildCheck, buildReservation } from './builders'

/** Returns the ISO 8601 instant of a time such as "08:42" in Tokyo, by default on Monday 11 January 2027. */
export function getTokyoTime (time, dateKey = '2027-01-11') {
  return new Date(`${dateKey}T${time}+09:00`).toISOString()
}

export function buildTokyoReservation (startTime, endTime, overrides) {
  return buildReservation({ start_at: getTokyoTime(startTime), end_at: getTokyoTime(endTime), ...overrides })
}

/** Builds the store's view of a check taken at `time` in Tokyo. */
export function buildCheckView (time, overrides) {
  return buildCheck({ measured_at: getTokyoTime(time), sync: { state: 'sent' }, ...overrides })
}

export function buildSchedule (time, { reservations = [], checks = [] } = {}) {
  return { reservations, checks, nowMs: Date.parse(getTokyoTime(time)), timeZone: 'Asia/Tokyo' }
}

/** Runs every test of the file on fake timers that start at `time` in Tokyo. */
export function installTokyoClock (time) {
  beforeEach(() => { jest.useFakeTimers({ now: new Date(getTokyoTime(time)) }) })
  afterAll(() => { jest.useRealTimers() })
}
