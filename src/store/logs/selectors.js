import { createSelector } from '@reduxjs/toolkit'

import { isLogEditable } from '../../domain/drivingLog'
import { getTakeHomes } from '../../domain/takeHome'
import { selectAuthStatus, selectOrganization } from '../auth'
import { createLoadStateSelector } from '../loads'
import { selectReservations } from '../reservations'
import { hasDraftErrors } from './hasDraftErrors'

export const selectIsLogPlanOn = state => selectOrganization(state)?.log_plan ?? false
export const selectLogsById = state => state.logs.current.logsById
export const selectLogEdits = state => state.logs.current.editsByLogId
export const selectNextLogCursors = state => state.logs.current.nextCursorsByStatus
export const selectLog = (state, logId) => selectLogsById(state)[logId]
export const selectLogEdit = (state, logId) => selectLogEdits(state)[logId]

const selectUpdatedAt = state => state.logs.current.updatedAt

export const selectLogsLoadState = createLoadStateSelector('logs', selectUpdatedAt)
export const selectMoreLogsLoadState = createLoadStateSelector('moreLogs', selectUpdatedAt)

/** Selects the cached logs, latest trip first. */
export const selectLogs = createSelector([selectLogsById], logsById => Object.values(logsById)
  .sort((first, second) => Date.parse(second.reservation.start_at) - Date.parse(first.reservation.start_at)))

export const selectReturnedLogCount = createSelector(
  [selectLogs],
  logs => logs.filter(log => log.status === 'returned').length
)

// A withheld return time becomes valid when an administrator moves the reservation's end.
function isEditPending (edit, log) {
  if (edit.syncState === 'sent') return edit.hasWithheldValues && !hasDraftErrors(log, edit.values)
  return edit.syncState === 'pending'
}

/** Selects the logs whose edits can be sent now. The edit of a read-only log waits, in case the log is returned. */
export const selectPendingLogIds = createSelector(
  [selectIsLogPlanOn, selectAuthStatus, selectLogsById, selectLogEdits],
  (isLogPlanOn, authStatus, logsById, edits) => {
    if (!isLogPlanOn || authStatus !== 'signed_in') return []
    return Object.keys(edits).filter(logId => isLogEditable(logsById[logId]) && isEditPending(edits[logId], logsById[logId]))
  }
)

export const selectTakeHomes = createSelector(
  [selectIsLogPlanOn, selectReservations, selectLogs, selectLogEdits],
  (isLogPlanOn, reservations, logs, edits) => isLogPlanOn ? getTakeHomes({ reservations, logs, edits }) : []
)
