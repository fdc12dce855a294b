import { createSelector, createSlice } from '@reduxjs/toolkit'

import { addDays, getDateKey, getDayBounds } from '../../domain/time'
import { callApi, selectTimeZone } from '../auth'
import { createLoadStateSelector, trackLoad } from '../loads'

const reservationsSlice = createSlice({
  name: 'reservations',
  initialState: { items: [], dateKeys: [], updatedAt: null },
  reducers: {
    reservationsLoaded: (state, { payload }) => payload
  }
})

export const reservationsReducer = reservationsSlice.reducer
const { reservationsLoaded } = reservationsSlice.actions

const selectCache = state => state.cache.current.reservations

/** The reservations of the day of the last refresh and the day after, by start time. */
export const selectReservations = state => selectCache(state).items
export const selectReservation = (state, id) => selectReservations(state).find(reservation => reservation.id === id)
export const selectReservationsLoadState = createLoadStateSelector('reservations', state => selectCache(state).updatedAt)

/** False when that day was never fetched, which is different from having no reservations. */
export const selectHasReservationsForDate = (state, dateKey) => selectCache(state).dateKeys.includes(dateKey)

/** The reservations that overlap a day, time taken home included. */
export const selectReservationsForDate = createSelector(
  [selectReservations, selectTimeZone, (state, dateKey) => dateKey],
  (reservations, timeZone, dateKey) => {
    const { startMs, endMs } = getDayBounds(dateKey, timeZone)
    return reservations.filter(reservation => (
      Date.parse(reservation.start_at) < endMs && Date.parse(reservation.take_home_return_at ?? reservation.end_at) > startMs
    ))
  }
)

/** Also caches tomorrow, for a driver who starts the next shift without a network. */
export function refreshReservations () {
  return trackLoad('reservations', async (dispatch, getState) => {
    const today = getDateKey(Date.now(), selectTimeZone(getState()))
    const dateKeys = [today, addDays(today, 1)]
    const pages = await Promise.all(dateKeys.map(date => dispatch(callApi('GET', '/reservations', { params: { query: { date } } }))))

    // An overnight reservation is in both responses.
    const reservationsById = new Map(pages.flatMap(page => page.items).map(reservation => [reservation.id, reservation]))
    const items = [...reservationsById.values()].sort((first, second) => Date.parse(first.start_at) - Date.parse(second.start_at))
    dispatch(reservationsLoaded({ items, dateKeys, updatedAt: Date.now() }))
  })
}
