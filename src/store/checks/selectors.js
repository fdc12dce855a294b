import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { selectIsSessionExpired } from '../auth'
import { createLoadStateSelector } from '../loads'
import { selectActiveCheckId, selectDriverEntries, selectFlagsByCheckId } from '../outbox'
import { buildServerCheckView, getEntryView } from './checkView'
import { selectFirstPage, selectNextCursor, selectOlderPages } from './slice'

const getServerCheckView = weakMapMemoize(buildServerCheckView)

const selectEntryViews = createSelector(
  [selectDriverEntries, selectFlagsByCheckId, selectActiveCheckId, selectIsSessionExpired],
  (entries, flagsByCheckId, activeCheckId, isSessionExpired) => entries.map(entry => (
    getEntryView(entry, flagsByCheckId[entry.record.id], entry.record.id === activeCheckId, isSessionExpired)
  ))
)

export const selectServerChecks = createSelector(
  [selectFirstPage, selectOlderPages],
  (firstPage, olderPages) => [...firstPage.items, ...olderPages?.items ?? []]
)

const selectServerViews = createSelector([selectServerChecks], checks => checks.map(check => getServerCheckView(check)))

/**
 * The driver's checks, newest first. An outbox entry takes the place of the server's copy, which may lack its photos.
 * @returns {import('./checkView').CheckView[]}
 */
export const selectChecks = createSelector([selectEntryViews, selectServerViews], (entryViews, serverViews) => {
  const entryIds = new Set(entryViews.map(({ id }) => id))
  return [...[...entryViews].reverse(), ...serverViews.filter(({ id }) => !entryIds.has(id))]
    .sort((first, second) => second.measuredAtMs - first.measuredAtMs)
})

/** @returns {import('./checkView').CheckView|undefined} */
export const selectCheck = (state, checkId) => selectChecks(state).find(({ id }) => id === checkId)

const selectUpdatedAt = state => selectFirstPage(state).updatedAt

export const selectHistoryLoadState = createLoadStateSelector('history', selectUpdatedAt)
export const selectMoreHistoryLoadState = createLoadStateSelector('moreHistory', selectUpdatedAt)
export const selectHasMoreHistory = state => selectNextCursor(state) !== null
