import { createSlice, isAnyOf } from '@reduxjs/toolkit'

import { entriesPruned, entryAdded, photoUploadEnded, recordStored, uploadFailed } from './slice'

/**
 * @typedef {object} EntryFlags
 * @property {number|null} submitDeadlineMs Until then the entry waits for the driver to submit it.
 * @property {number|null} locationDeadlineMs Until then the entry waits for the location request.
 * @property {boolean} isUnsaved No successful write to storage has included the entry.
 * @property {boolean} [isSavingFacePhoto]
 */

const NO_HOLDS = { submitDeadlineMs: null, locationDeadlineMs: null }

// The part of the outbox's state that is not persisted: after a restart nothing is held or uploading.
const uploadsSlice = createSlice({
  name: 'uploads',
  /** @type {{ activeCheckId: string|null, flagsByCheckId: Record<string, EntryFlags> }} */
  initialState: { activeCheckId: null, flagsByCheckId: {} },
  reducers: {
    uploadStarted (state, { payload: checkId }) {
      state.activeCheckId = checkId
      if (state.flagsByCheckId[checkId]) Object.assign(state.flagsByCheckId[checkId], NO_HOLDS)
    },
    uploadInterrupted (state) {
      state.activeCheckId = null
    },
    flagsChanged (state, { payload: { checkId, flags } }) {
      if (state.flagsByCheckId[checkId]) Object.assign(state.flagsByCheckId[checkId], flags)
    },
    holdsReleased (state) {
      for (const flags of Object.values(state.flagsByCheckId)) Object.assign(flags, NO_HOLDS)
    }
  },
  extraReducers: builder => builder
    .addCase(entryAdded, (state, { payload: { entry, holds } }) => {
      state.flagsByCheckId[entry.record.id] = { ...holds, isUnsaved: true }
    })
    .addCase(entriesPruned, (state, { payload: checkIds }) => {
      for (const checkId of checkIds) delete state.flagsByCheckId[checkId]
    })
    .addMatcher(isAnyOf(recordStored, photoUploadEnded, uploadFailed), state => {
      state.activeCheckId = null
    })
})

export const uploadsReducer = uploadsSlice.reducer
export const { uploadStarted, uploadInterrupted, flagsChanged, holdsReleased } = uploadsSlice.actions
