import { getPhotoFileName } from '../../domain/outboxEntry'
import { flagsChanged, photoCaptureEnded, saveOutbox, selectEntry, selectEntryFlags, sendDueUploads } from '../outbox'
import { selectCheckFlow } from './slice'

function endPhotoCapture (checkId, kind, isSaved) {
  return async dispatch => {
    dispatch(photoCaptureEnded({ checkId, kind, isSaved }))
    dispatch(sendDueUploads())
    await dispatch(saveOutbox())
  }
}

/** A file that cannot be saved makes the photo unavailable and leaves the reading intact. */
export function attachMeterPhoto (checkId, photoUri) {
  return async (dispatch, getState, { services: { photoFiles } }) => {
    const isSaved = await photoFiles.savePhoto(photoUri, getPhotoFileName(checkId, 'meter')).then(() => true, () => false)
    await dispatch(endPhotoCapture(checkId, 'meter', isSaved))
  }
}

/** Returns the id of the flow's check if it can still take a face photo. */
function selectCheckIdAwaitingFacePhoto (state) {
  const checkId = selectCheckFlow(state)?.checkId
  const isAwaiting = selectEntry(state, checkId)?.photos.face === 'awaiting_capture'
  return isAwaiting && !selectEntryFlags(state, checkId).isSavingFacePhoto ? checkId : null
}

/** Throws if the file cannot be saved. The driver can then retake or skip the photo. */
export function attachFacePhoto (photoUri) {
  return async (dispatch, getState, { services: { photoFiles } }) => {
    const checkId = selectCheckIdAwaitingFacePhoto(getState())
    if (!checkId) return

    dispatch(flagsChanged({ checkId, flags: { isSavingFacePhoto: true } }))
    try {
      await photoFiles.savePhoto(photoUri, getPhotoFileName(checkId, 'face'))
    } catch (error) {
      dispatch(flagsChanged({ checkId, flags: { isSavingFacePhoto: false } }))
      // A driver who left during the save cannot retake the photo.
      if (selectCheckFlow(getState())?.checkId !== checkId) await dispatch(endPhotoCapture(checkId, 'face', false))
      throw error
    }
    await dispatch(endPhotoCapture(checkId, 'face', true))
  }
}

/** Does nothing once a face photo is attached or being saved. */
export function skipFacePhoto () {
  return async (dispatch, getState) => {
    const checkId = selectCheckIdAwaitingFacePhoto(getState())
    if (checkId) await dispatch(endPhotoCapture(checkId, 'face', false))
  }
}
