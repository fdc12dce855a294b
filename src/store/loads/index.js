import { createSelector, createSlice } from '@reduxjs/toolkit'

import { getErrorMessage, NetworkError } from '../../api'
import { driverChanged, selectDriverId } from '../auth/slice'

const IDLE_STATUS = { isLoading: false, error: null, isOffline: false }

const loadsSlice = createSlice({
  name: 'loads',
  initialState: {},
  reducers: {
    loadStatusChanged (state, { payload: { name, status } }) {
      state[name] = { ...IDLE_STATUS, ...status }
    }
  },
  extraReducers: builder => builder.addCase(driverChanged, () => ({}))
})

export const loadsReducer = loadsSlice.reducer
const { loadStatusChanged } = loadsSlice.actions

/**
 * Returns a selector of `{ isLoading, error, isOffline, updatedAt }` for the load `name`.
 * `error` is a sentence for the user. `updatedAt` is when the cached data was fetched, or null.
 */
export function createLoadStateSelector (name, selectUpdatedAt) {
  return createSelector(
    [state => state.loads[name] ?? IDLE_STATUS, selectUpdatedAt],
    (status, updatedAt) => ({ ...status, updatedAt })
  )
}

function runLoad (name, driverId, loadThunk) {
  return async (dispatch, getState) => {
    const isCurrentDriver = () => selectDriverId(getState()) === driverId
    if (!isCurrentDriver()) return

    dispatch(loadStatusChanged({ name, status: { isLoading: true } }))
    let status = {}
    try {
      await dispatch(loadThunk)
    } catch (error) {
      status = { error: getErrorMessage(error), isOffline: error instanceof NetworkError }
    }
    if (isCurrentDriver()) dispatch(loadStatusChanged({ name, status }))
  }
}

/**
 * Wraps `loadThunk` so that it records its progress and never throws. Calls made while it runs share
 * one more run afterward, because the running request may predate the change that prompted them.
 */
export function trackLoad (name, loadThunk) {
  return async (dispatch, getState, { runningLoads }) => {
    const driverId = selectDriverId(getState())
    if (!driverId) return

    const key = `${driverId}/${name}`
    await runningLoads.get(key)
    if (!runningLoads.has(key)) {
      runningLoads.set(key, dispatch(runLoad(name, driverId, loadThunk)).finally(() => runningLoads.delete(key)))
    }
    await runningLoads.get(key)
  }
}
