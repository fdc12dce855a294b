import { createSlice } from '@reduxjs/toolkit'

import { entryAdded } from '../outbox'

// Not persisted: a flow has nothing to lose before its reading, and from then on the outbox holds the check.
const checkFlowSlice = createSlice({
  name: 'checkFlow',
  initialState: null,
  reducers: {
    flowStarted: (state, { payload: flow }) => ({ ...flow, hasReading: false, isLocating: true, location: null }),
    flowLocated (state, { payload: { checkId, location } }) {
      if (state?.checkId === checkId) Object.assign(state, { isLocating: false, location })
    },
    flowEnded: () => null
  },
  extraReducers: builder => builder.addCase(entryAdded, state => {
    state.hasReading = true
  })
})

export const checkFlowReducer = checkFlowSlice.reducer
export const { flowStarted, flowLocated, flowEnded } = checkFlowSlice.actions

/** The check in progress, `{ checkId, type, reservationId, vehicleId, detectorId, hasReading }`, or null. */
export const selectCheckFlow = state => state.checkFlow
