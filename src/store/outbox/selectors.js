import { createSelector } from '@reduxjs/toolkit'

import { isEntryFailed, isEntrySent } from '../../domain/outboxEntry'
import { findNextUpload, isEntryPaused } from '../../domain/uploadSchedule'
import { selectDriverId, selectIsSessionExpired } from '../auth'

const selectEntriesById = state => state.outbox.entries

export const selectEntry = (state, checkId) => selectEntriesById(state)[checkId]
export const selectActiveCheckId = state => state.uploads.activeCheckId
export const selectFlagsByCheckId = state => state.uploads.flagsByCheckId
export const selectEntryFlags = (state, checkId) => selectFlagsByCheckId(state)[checkId]

/** The entries of every driver who has used this phone, oldest first. */
export const selectAllEntries = createSelector([selectEntriesById], entriesById => Object.values(entriesById))

export const selectDriverEntries = createSelector(
  [selectAllEntries, selectDriverId],
  (entries, driverId) => entries.filter(entry => entry.driverId === driverId)
)

export const selectUnsentEntries = createSelector([selectDriverEntries], entries => entries.filter(entry => !isEntrySent(entry)))

function selectNextUploadAmong (state, entries, nowMs) {
  return findNextUpload({
    entries,
    flagsByCheckId: selectFlagsByCheckId(state),
    isSessionExpired: selectIsSessionExpired(state),
    nowMs
  })
}

export function selectNextUpload (state, nowMs) {
  return selectNextUploadAmong(state, selectUnsentEntries(state), nowMs)
}

export function selectNextRecordUpload (state, nowMs) {
  return selectNextUploadAmong(state, selectUnsentEntries(state).filter(entry => !entry.serverRecord), nowMs)
}

/** Counts the current driver's unsent checks. `unsavedCount` of them exist only in memory. */
export const selectOutboxSummary = createSelector(
  [selectUnsentEntries, selectFlagsByCheckId, state => selectActiveCheckId(state) !== null, selectIsSessionExpired],
  (entries, flagsByCheckId, isUploading, isSessionExpired) => {
    const failedCount = entries.filter(isEntryFailed).length
    const attemptTimes = entries
      .filter(entry => entry.nextAttemptAtMs && !isEntryPaused(entry, isSessionExpired))
      .map(entry => entry.nextAttemptAtMs)

    return {
      unsentCount: entries.length,
      queuedCount: entries.length - failedCount,
      failedCount,
      unsavedCount: entries.filter(entry => flagsByCheckId[entry.record.id]?.isUnsaved).length,
      isUploading,
      isPaused: entries.some(entry => isEntryPaused(entry, isSessionExpired)),
      nextAttemptAt: attemptTimes.length > 0 ? Math.min(...attemptTimes) : null
    }
  }
)
