import { ApiError, getErrorMessage, NetworkError } from '../../api'
import { getPhotoFileName } from '../../domain/outboxEntry'
import { callApiAsDriver } from '../auth'
import { notifyResultChange } from './notifications'
import { photoUploadEnded, recordFoundMissing, recordStored, uploadFailed } from './slice'
import { uploadInterrupted, uploadStarted } from './uploadsSlice'

export const PHOTO_PATH = '/checks/{check_id}/photos/{kind}'
export const PHOTO_TIMEOUT_MS = 60 * 1000

const REFUSAL_STATUSES = [400, 409, 413, 415, 422]

function getErrorCode (error) {
  if (error instanceof NetworkError) return 'network'
  if (!(error instanceof ApiError) || error.code === 'token_missing') return 'device'
  if (error.status === 401) return 'session_expired'
  return REFUSAL_STATUSES.includes(error.status) ? 'refused' : 'server'
}

function uploadRecord (entry) {
  return async dispatch => {
    const checkId = entry.record.id
    const body = { ...entry.record, device_time: new Date().toISOString() }
    const serverRecord = await dispatch(callApiAsDriver(entry.driverId, 'POST', '/checks', { body }))
    if (serverRecord?.id !== checkId) throw new NetworkError(`Response is not the record of check ${checkId}`)

    dispatch(notifyResultChange(entry, serverRecord))
    dispatch(recordStored({ checkId, serverRecord }))
  }
}

/** Resolves to whether the server stored the photo: false when the file is missing or the server refuses it. */
function sendPhoto (entry, kind, signal) {
  return async (dispatch, getState, { services: { photoFiles } }) => {
    const fileName = getPhotoFileName(entry.record.id, kind)
    if (!await photoFiles.hasPhoto(fileName)) return false

    const body = new FormData()
    body.append('file', await photoFiles.getUploadPart(fileName))
    const options = { params: { path: { check_id: entry.record.id, kind } }, body, signal, timeoutMs: PHOTO_TIMEOUT_MS }
    try {
      const response = await dispatch(callApiAsDriver(entry.driverId, 'POST', PHOTO_PATH, options))
      if (!response?.key) throw new NetworkError(`Response has no key for the ${kind} photo of check ${entry.record.id}`)
      return true
    } catch (error) {
      if (getErrorCode(error) === 'refused') return false
      // A database restored from a backup can lack a record that it acknowledged.
      if (error.code === 'not_found') dispatch(recordFoundMissing(entry.record.id))
      throw error
    }
  }
}

/**
 * Makes one attempt to upload the record or one photo of `entry`. Resolves to whether the entry advanced.
 * `signal` interrupts a photo, which does not count as a failure.
 */
export function uploadPart ({ entry, part }, signal) {
  return async dispatch => {
    const checkId = entry.record.id
    dispatch(uploadStarted(checkId))
    try {
      if (part === 'record') {
        await dispatch(uploadRecord(entry))
      } else {
        dispatch(photoUploadEnded({ checkId, kind: part, isStored: await dispatch(sendPhoto(entry, part, signal)) }))
      }
      return true
    } catch (error) {
      if (signal?.aborted) dispatch(uploadInterrupted())
      else dispatch(uploadFailed({ checkId, error: { code: getErrorCode(error), message: getErrorMessage(error) }, nowMs: Date.now() }))
      return false
    }
  }
}
