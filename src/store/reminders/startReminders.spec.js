import { buildReservation, recordCheck, setAirplaneMode, waitUntilIdle } from '../../../test/support'
import { LOG_ID } from '../../../test/support/buildLog'
import { createLogsTestApp } from '../../../test/support/createLogsTestApp'
import { editLog } from '../logs'
import { refreshReservations } from '../reservations'
import { signOut } from '../signOut'

function createAppWithReservation () {
  const reservation = buildReservation({ start_at: '2027-01-11T09:00:00+09:00', end_at: '2027-01-11T11:00:00+09:00' })
  return createLogsTestApp({ reservations: [reservation], logs: [{ reservation }] })
}

function getScheduledTitles ({ services }) {
  return [...new Set(services.notifications.scheduled.map(({ title }) => title))]
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-11T08:30:00+09:00') }))
afterEach(() => jest.useRealTimers())

describe('startReminders', () => {
  it('schedules a reminder that names the deadline in the organization\'s time zone', async () => {
    const { services } = await createAppWithReservation()

    expect(services.notifications.scheduled[0]).toMatchObject({
      title: 'Pre-drive check due',
      body: 'Run your check for Hiace 2 by 09:15.',
      timestamp: Date.parse('2027-01-11T08:45:00+09:00')
    })
  })

  it('cancels the reminders of a check recorded offline', async () => {
    const app = await createAppWithReservation()
    await setAirplaneMode(app, true)

    await recordCheck(app, { type: 'pre', valueRaw: '0.00' })
    await waitUntilIdle()

    expect(getScheduledTitles(app)).toEqual(['Post-drive check due'])
  })

  it('cancels the reminders of a cancelled reservation', async () => {
    const app = await createAppWithReservation()
    app.server.reservations.length = 0

    await app.store.dispatch(refreshReservations())
    await waitUntilIdle()

    expect(getScheduledTitles(app)).toEqual([])
  })

  it('schedules the return of a take-home declared offline', async () => {
    const app = await createAppWithReservation()
    await setAirplaneMode(app, true)

    app.store.dispatch(editLog({ logId: LOG_ID, values: { take_home: true, take_home_return_at: '2027-01-12T08:30:00+09:00' } }))
    await waitUntilIdle()

    expect(getScheduledTitles(app)).toContain('Return Hiace 2 by 08:30')
  })

  it('clears all reminders at sign-out', async () => {
    const app = await createAppWithReservation()

    await app.store.dispatch(signOut())
    await waitUntilIdle()

    expect(getScheduledTitles(app)).toEqual([])
  })

  it('leaves the schedule alone when a refresh changes nothing', async () => {
    const { store, services } = await createAppWithReservation()
    const replaceSpy = jest.spyOn(services.notifications, 'replaceScheduledNotifications')

    await store.dispatch(refreshReservations())
    await waitUntilIdle()

    expect(replaceSpy).not.toHaveBeenCalled()
  })

  it('schedules again at the next refresh after the system refused', async () => {
    const app = await createAppWithReservation()
    jest.spyOn(app.services.notifications, 'replaceScheduledNotifications').mockRejectedValueOnce(new Error('Scheduling failed'))
    app.server.reservations.length = 0
    await app.store.dispatch(refreshReservations())
    await waitUntilIdle()

    await app.store.dispatch(refreshReservations())
    await waitUntilIdle()

    expect(getScheduledTitles(app)).toEqual([])
  })
})
