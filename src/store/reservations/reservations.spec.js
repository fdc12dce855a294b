import { buildReservation, createFakeServer, createTestApp, recordCheck, waitUntilIdle } from '../../../test/support'
import {
  refreshReservations, selectHasReservationsForDate, selectReservations, selectReservationsForDate, selectReservationsLoadState
} from '.'

// 05:00 on 11 January in Tokyo, the organization's time zone.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T20:00:00Z') }))

function createAppWithReservation (overrides) {
  return createTestApp({ server: createFakeServer({ reservations: [buildReservation(overrides)] }) })
}

function countReservationsByDay ({ store }) {
  return ['2027-01-11', '2027-01-12'].map(dateKey => selectReservationsForDate(store.getState(), dateKey).length)
}

it('caches today and tomorrow in the time zone of the organization', async () => {
  const { store } = await createTestApp()

  const dateKeys = ['2027-01-10', '2027-01-11', '2027-01-12', '2027-01-13']

  expect(dateKeys.filter(dateKey => selectHasReservationsForDate(store.getState(), dateKey))).toEqual(['2027-01-11', '2027-01-12'])
})

it('lists an overnight reservation once on each of its days', async () => {
  const app = await createAppWithReservation({ start_at: '2027-01-11T23:00:00+09:00' })

  expect(countReservationsByDay(app)).toEqual([1, 1])
})

it('does not list a reservation that ends at midnight on the next day', async () => {
  const app = await createAppWithReservation({ start_at: '2027-01-11T22:00:00+09:00' })

  expect(countReservationsByDay(app)).toEqual([1, 0])
})

it('lists a vehicle taken home until its return', async () => {
  const app = await createAppWithReservation({ take_home_return_at: '2027-01-12T08:00:00+09:00' })

  expect(countReservationsByDay(app)).toEqual([1, 1])
})

it('keeps the cache and reports the cause when a refresh fails', async () => {
  const { store, server } = await createAppWithReservation()
  server.failNextRequest('listReservations', 503)

  await store.dispatch(refreshReservations())

  expect(selectReservations(store.getState())).toHaveLength(1)
  expect(selectReservationsLoadState(store.getState())).toMatchObject({ isLoading: false, error: 'The request failed.', isOffline: false })
})

it('refreshes once more for any number of calls made during a refresh', async () => {
  const { store, server } = await createTestApp()
  server.requests.length = 0
  const hold = server.holdNextRequest('listReservations')
  const refreshes = [store.dispatch(refreshReservations())]
  await waitUntilIdle()

  refreshes.push(store.dispatch(refreshReservations()), store.dispatch(refreshReservations()))
  hold.release()
  await Promise.all(refreshes)

  expect(server.getRequests('listReservations').filter(({ query }) => query.date === '2027-01-11')).toHaveLength(2)
})

it('refreshes after a check is uploaded', async () => {
  const app = await createAppWithReservation()
  app.server.reservations[0].status = 'in_use'

  await recordCheck(app)

  expect(selectReservations(app.store.getState())[0].status).toBe('in_use')
})
