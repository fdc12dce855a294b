import { createSlice } from '@reduxjs/toolkit'

import { createLoadStateSelector } from '../loads'
import { entryAdded } from '../outbox'

const detectorsSlice = createSlice({
  name: 'detectors',
  initialState: { items: [], lastUsedId: null, updatedAt: null },
  reducers: {
    detectorsLoaded (state, { payload: { items, updatedAt } }) {
      Object.assign(state, { items, updatedAt })
    },
    detectorSaved (state, { payload: detector }) {
      const index = state.items.findIndex(({ id }) => id === detector.id)
      state.items[index === -1 ? state.items.length : index] = detector
    },
    detectorDeleted (state, { payload: detectorId }) {
      state.items = state.items.filter(({ id }) => id !== detectorId)
    }
  },
  extraReducers: builder => builder.addCase(entryAdded, (state, { payload: { entry } }) => {
    state.lastUsedId = entry.record.detector_id
  })
})

export const detectorsReducer = detectorsSlice.reducer
export const { detectorsLoaded, detectorSaved, detectorDeleted } = detectorsSlice.actions

export const selectDetectors = state => state.cache.current.detectors.items
export const selectDetector = (state, detectorId) => selectDetectors(state).find(({ id }) => id === detectorId)
export const selectLastUsedDetectorId = state => state.cache.current.detectors.lastUsedId
export const selectDetectorsLoadState = createLoadStateSelector('detectors', state => state.cache.current.detectors.updatedAt)
