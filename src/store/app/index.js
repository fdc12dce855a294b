import { createSlice } from '@reduxjs/toolkit'

const appSlice = createSlice({
  name: 'app',
  initialState: { launchStatus: 'loading', isOnline: true, isActive: true },
  reducers: {
    launchStatusChanged (state, { payload: launchStatus }) {
      state.launchStatus = launchStatus
    },
    networkStateChanged (state, { payload: isOnline }) {
      state.isOnline = isOnline
    },
    appStateChanged (state, { payload: isActive }) {
      state.isActive = isActive
    }
  }
})

export const appReducer = appSlice.reducer
export const { launchStatusChanged, networkStateChanged, appStateChanged } = appSlice.actions

/** @returns {'loading'|'ready'|'storage_error'} */
export const selectLaunchStatus = state => state.app.launchStatus

/** NetInfo's opinion, for display. It can be wrong, so no request depends on it. */
export const selectIsOnline = state => state.app.isOnline

export const selectIsAppActive = state => state.app.isActive
