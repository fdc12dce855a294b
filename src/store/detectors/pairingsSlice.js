import { createSlice } from '@reduxjs/toolkit'

import { detectorDeleted } from './slice'

// A Bluetooth device id is valid only on the phone that paired, so pairings belong to the phone and not to a driver.
const pairingsSlice = createSlice({
  name: 'pairings',
  initialState: { pairingsByDetectorId: {}, statusesByDetectorId: {} },
  reducers: {
    savePairing (state, { payload: { detectorId, pairing } }) {
      state.pairingsByDetectorId[detectorId] = pairing
    },
    saveDetectorStatus: {
      prepare: ({ detectorId, status }) => ({ payload: { detectorId, status: { ...status, updatedAt: Date.now() } } }),
      reducer (state, { payload: { detectorId, status } }) {
        state.statusesByDetectorId[detectorId] = { ...state.statusesByDetectorId[detectorId], ...status }
      }
    }
  },
  extraReducers: builder => builder.addCase(detectorDeleted, (state, { payload: detectorId }) => {
    delete state.pairingsByDetectorId[detectorId]
    delete state.statusesByDetectorId[detectorId]
  })
})

export const pairingsReducer = pairingsSlice.reducer
export const { savePairing, saveDetectorStatus } = pairingsSlice.actions

export const selectPairings = state => state.pairings.pairingsByDetectorId
export const selectPairing = (state, detectorId) => selectPairings(state)[detectorId]

/** What the detector last reported about itself, such as its battery level, with `updatedAt`. */
export const selectDetectorStatus = (state, detectorId) => state.pairings.statusesByDetectorId[detectorId]
