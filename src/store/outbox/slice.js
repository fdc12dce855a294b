import { createSlice, original } from '@reduxjs/toolkit'

import { getPhotoKindsInState } from '../../domain/outboxEntry'
import { getRetryDelayMs } from '../../domain/retry'

const NO_FAILURE = { attemptCount: 0, nextAttemptAtMs: null, error: null }

const outboxSlice = createSlice({
  name: 'outbox',
  /** @type {{ entries: Record<string, import('../../domain/outboxEntry').OutboxEntry> }} By check id, oldest first. */
  initialState: { entries: {} },
  reducers: {
    entryAdded (state, { payload: { entry } }) {
      state.entries[entry.record.id] = entry
    },
    entryLocated (state, { payload: { checkId, location } }) {
      Object.assign(state.entries[checkId].record, location)
    },
    photoCaptureEnded (state, { payload: { checkId, kind, isSaved } }) {
      state.entries[checkId].photos[kind] = isSaved ? 'pending' : 'unavailable'
    },
    recordStored (state, { payload: { checkId, serverRecord } }) {
      Object.assign(state.entries[checkId], NO_FAILURE, { serverRecord })
    },
    /** The photos go again too. Their files remain until the whole check is sent. */
    recordFoundMissing (state, { payload: checkId }) {
      const entry = state.entries[checkId]
      entry.serverRecord = null
      for (const kind of getPhotoKindsInState(entry, 'stored')) entry.photos[kind] = 'pending'
    },
    photoUploadEnded (state, { payload: { checkId, kind, isStored } }) {
      Object.assign(state.entries[checkId], NO_FAILURE)
      state.entries[checkId].photos[kind] = isStored ? 'stored' : 'unavailable'
    },
    uploadFailed (state, { payload: { checkId, error, nowMs } }) {
      const entry = state.entries[checkId]
      entry.error = error
      entry.attemptCount += 1
      entry.nextAttemptAtMs = error.code === 'refused' ? null : nowMs + getRetryDelayMs(entry.attemptCount)
    },
    /** Makes every entry due. Attempt counts stay, so another failure continues the back-off. */
    backoffSkipped (state) {
      for (const entry of Object.values(original(state.entries))) {
        if (entry.nextAttemptAtMs) state.entries[entry.record.id].nextAttemptAtMs = null
      }
    },
    retryRequested (state, { payload: checkId }) {
      const entry = state.entries[checkId]
      if (entry) Object.assign(entry, NO_FAILURE)
    },
    filesDeleted (state, { payload: checkIds }) {
      for (const checkId of checkIds) state.entries[checkId].areFilesDeleted = true
    },
    entriesPruned (state, { payload: checkIds }) {
      for (const checkId of checkIds) delete state.entries[checkId]
    }
  }
})

export const outboxReducer = outboxSlice.reducer
export const {
  entryAdded,
  entryLocated,
  photoCaptureEnded,
  recordStored,
  recordFoundMissing,
  photoUploadEnded,
  uploadFailed,
  backoffSkipped,
  retryRequested,
  filesDeleted,
  entriesPruned
} = outboxSlice.actions
