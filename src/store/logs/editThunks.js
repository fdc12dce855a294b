import { ApiError } from '../../api'
import { buildLogUpdate, getLogValues } from '../../domain/drivingLog'
import { callApi, refreshProfile } from '../auth'
import { refreshReservations } from '../reservations'
import { refreshLog } from './loadThunks'
import { hasDraftErrors } from './hasDraftErrors'
import { selectLog, selectLogEdit, selectPendingLogIds } from './selectors'
import { markEditRefused, markEditSent, receiveLog, receiveSubmittedLog } from './slice'

/** Sends every pending edit. Never rejects: an edit that fails stays pending, or records the server's refusal. */
export function sendLogEdits () {
  return async (dispatch, getState) => {
    for (const logId of selectPendingLogIds(getState())) {
      await dispatch(enqueueWrite(logId, async () => {
        if (selectPendingLogIds(getState()).includes(logId)) await dispatch(sendEdit(logId))
      })).catch(() => {})
    }
  }
}

/** Saves the log's edit and submits it for approval. Rejects with a NetworkError or ApiError and keeps the edit. */
export function submitLog (logId) {
  return enqueueWrite(logId, async (dispatch, getState) => {
    if (selectLogEdit(getState(), logId)) await dispatch(sendEdit(logId))

    const log = await dispatch(callApi('POST', '/logs/{log_id}/submit', { params: { path: { log_id: logId } } }))
    dispatch(receiveSubmittedLog(log))
  })
}

// Writes run one at a time, so that an older edit cannot overwrite a newer one or arrive after the submission.
function enqueueWrite (logId, writeThunk) {
  return (dispatch, getState, { logWrites }) => {
    const write = logWrites.lastWrite.then(() => dispatch(writeThunk)).catch(async error => {
      await dispatch(refreshAfterRefusal(logId, error))
      throw error
    })
    logWrites.lastWrite = write.catch(() => {})
    return write
  }
}

function refreshAfterRefusal (logId, error) {
  return async dispatch => {
    if (error.code === 'log_plan_off') await dispatch(refreshProfile())
    else if (error.code === 'log_status_changed' || error.status === 404) await dispatch(refreshLog(logId))
  }
}

function sendEdit (logId) {
  return async (dispatch, getState) => {
    const log = selectLog(getState(), logId)
    const { values } = selectLogEdit(getState(), logId)
    // The driver may keep typing during the request. Those changes stay pending.
    const isEditUnchanged = () => selectLogEdit(getState(), logId)?.values === values

    try {
      const body = buildLogUpdate(log, getLogValues(log, values))
      const savedLog = await dispatch(callApi('PUT', '/logs/{log_id}', { params: { path: { log_id: logId } }, body }))
      dispatch(receiveLog(savedLog))
      if (isEditUnchanged()) dispatch(markEditSent({ logId, hasWithheldValues: hasDraftErrors(log, values) }))
      if (savedLog.take_home_return_at !== log.take_home_return_at) dispatch(refreshReservations())
    } catch (error) {
      if (error instanceof ApiError && error.status === 422 && isEditUnchanged()) {
        dispatch(markEditRefused({ logId, refusal: { message: error.message, fields: error.fields } }))
      }
      throw error
    }
  }
}
