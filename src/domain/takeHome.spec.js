import { buildLog, LOG_ID } from '../../test/support/buildLog'
import { getTakeHomes } from './takeHome'

const RETURN_AT = '2027-01-10T23:30:00Z'
const TAKE_HOME = { take_home: true, take_home_return_at: RETURN_AT }

function getSingleTakeHome ({ log, editValues, reservationReturnAt = null, isReservationListed = true }) {
  const { reservation, vehicle } = buildLog()
  return getTakeHomes({
    reservations: isReservationListed ? [{ ...reservation, vehicle, take_home_return_at: reservationReturnAt }] : [],
    logs: log ? [log] : [],
    edits: editValues ? { [LOG_ID]: { values: editValues } } : {}
  })[0]
}

describe('getTakeHomes', () => {
  it('finds none for an ordinary trip', () => {
    expect(getSingleTakeHome({ log: buildLog() })).toBeUndefined()
  })

  it('reads a take-home from its log', () => {
    expect(getSingleTakeHome({ log: buildLog(TAKE_HOME) }))
      .toEqual({ reservationId: 'reservation-1', logId: LOG_ID, vehicleName: 'Hiace 2', returnAt: RETURN_AT, isSent: true })
  })

  it('reads it from the reservation when the log is not cached', () => {
    expect(getSingleTakeHome({ reservationReturnAt: RETURN_AT })).toMatchObject({ logId: null, returnAt: RETURN_AT })
  })

  it('marks a take-home that only the phone knows as not sent', () => {
    expect(getSingleTakeHome({ log: buildLog(), editValues: TAKE_HOME }).isSent).toBe(false)
  })

  it('counts the same instant in another format as sent', () => {
    const editValues = { take_home_return_at: '2027-01-11T08:30:00+09:00' }

    expect(getSingleTakeHome({ log: buildLog(TAKE_HOME), editValues }).isSent).toBe(true)
  })

  it('drops a take-home that the driver turned off', () => {
    expect(getSingleTakeHome({ log: buildLog(TAKE_HOME), editValues: { take_home: false }, reservationReturnAt: RETURN_AT })).toBeUndefined()
  })

  it('drops the take-home of a cancelled reservation', () => {
    expect(getSingleTakeHome({ log: buildLog(TAKE_HOME), isReservationListed: false })).toBeUndefined()
  })

  it('ignores a return time that the server would refuse', () => {
    const editValues = { take_home: true, take_home_return_at: '2027-01-08T05:00:00Z' }

    expect(getSingleTakeHome({ log: buildLog(), editValues })).toBeUndefined()
  })
})
