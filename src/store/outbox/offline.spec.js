import {
  advanceTime, buildReservation, createFakeServer, createTestApp, getCheck, getServerCheck, getSyncState, recordCheck, setAirplaneMode
} from '../../../test/support'
import { selectAuthStatus } from '../auth'
import { selectReservationsForDate, selectReservationsLoadState } from '../reservations'
import { selectOutboxSummary } from '.'

const HOUR_MS = 60 * 60 * 1000
const NOW = '2027-01-11T00:00:00.000Z'

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }))

describe.each([['Bluetooth', 'ble'], ['photo', 'ocr']])('a %s check in airplane mode', (_, method) => {
  it('shows as queued', async () => {
    const app = await createTestApp()
    await setAirplaneMode(app, true)

    const checkId = await recordCheck(app, { method })

    expect(getCheck(app, checkId).sync).toMatchObject({ state: 'queued', isSaved: true, isRecordStored: false, errorCode: 'network' })
  })

  it('is sent with its original measured_at after reconnecting', async () => {
    const app = await createTestApp()
    await setAirplaneMode(app, true)
    const checkId = await recordCheck(app, { method })
    await advanceTime(HOUR_MS)

    await setAirplaneMode(app, false)

    expect(getSyncState(app, checkId)).toBe('sent')
    expect(getServerCheck(app, checkId).measured_at).toBe(NOW)
  })
})

it('counts unsent checks and gives the next attempt time', async () => {
  const app = await createTestApp()
  await setAirplaneMode(app, true)

  await recordCheck(app)
  await advanceTime(5000)
  await recordCheck(app)

  expect(selectOutboxSummary(app.store.getState())).toMatchObject({ unsentCount: 2, queuedCount: 2, nextAttemptAt: Date.parse(NOW) + 30000 })
})

describe('a cold start with no network', () => {
  async function restartOfflineNextDay (reservation) {
    const app = await createTestApp({ server: createFakeServer({ reservations: [reservation] }) })
    await setAirplaneMode(app, true)
    jest.setSystemTime(Date.parse(NOW) + 24 * HOUR_MS)
    return app.crashAndRestart()
  }

  it('shows the reservations cached the day before, with their age', async () => {
    const reservation = buildReservation({ start_at: '2027-01-12T00:30:00.000Z' })

    const { store } = await restartOfflineNextDay(reservation)

    expect(selectAuthStatus(store.getState())).toBe('signed_in')
    expect(selectReservationsForDate(store.getState(), '2027-01-12')).toEqual([reservation])
    expect(selectReservationsLoadState(store.getState())).toMatchObject({ isOffline: true, updatedAt: Date.parse(NOW) })
  })

  it('can run a whole check', async () => {
    const reservation = buildReservation({ start_at: '2027-01-12T00:30:00.000Z' })
    const app = await restartOfflineNextDay(reservation)

    const checkId = await recordCheck(app, { valueRaw: '0.20', reservationId: reservation.id })

    expect(getCheck(app, checkId)).toMatchObject({ result: 'detected', vehicle: reservation.vehicle, sync: { state: 'queued', isSaved: true } })
  })
})
