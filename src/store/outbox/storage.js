import { getPhotoFileName, getPhotoKindsInState, isEntrySent } from '../../domain/outboxEntry'
import { selectAllEntries, selectFlagsByCheckId } from './selectors'
import { entriesPruned, filesDeleted, photoCaptureEnded } from './slice'
import { flagsChanged } from './uploadsSlice'

const RETAINED_SENT_ENTRY_COUNT = 100

// Upload progress is written at most four times a second: if it is lost, an idempotent request is repeated.
// Anything that cannot be repeated is followed by saveOutbox().
export const OUTBOX_PERSIST_OPTIONS = { key: 'outbox', version: 1, throttle: 250 }

/** Writes the outbox now. Resolves to whether it is in storage. */
export function saveOutbox () {
  return async (dispatch, getState, { persistence }) => {
    const flagsByCheckId = selectFlagsByCheckId(getState())
    if (!await persistence.saveSlices([OUTBOX_PERSIST_OPTIONS.key])) return false

    for (const [checkId, { isUnsaved }] of Object.entries(flagsByCheckId)) {
      if (isUnsaved) dispatch(flagsChanged({ checkId, flags: { isUnsaved: false } }))
    }
    return true
  }
}

/** At launch, settles the photos of a check flow that the previous process did not finish. */
export function recoverInterruptedCaptures () {
  return async (dispatch, getState, { services: { photoFiles } }) => {
    for (const entry of selectAllEntries(getState())) {
      for (const kind of getPhotoKindsInState(entry, 'awaiting_capture')) {
        const checkId = entry.record.id
        // When in doubt the photo becomes pending, and its upload looks for the file again.
        const isSaved = await photoFiles.hasPhoto(getPhotoFileName(checkId, kind)).catch(() => true)
        dispatch(photoCaptureEnded({ checkId, kind, isSaved }))
      }
    }
  }
}

function deleteStoredPhotos (entries) {
  return async (dispatch, getState, { services: { photoFiles } }) => {
    const checkIds = []
    for (const entry of entries) {
      const fileNames = getPhotoKindsInState(entry, 'stored').map(kind => getPhotoFileName(entry.record.id, kind))
      const results = await Promise.allSettled(fileNames.map(fileName => photoFiles.deletePhoto(fileName)))
      if (results.every(({ status }) => status === 'fulfilled')) checkIds.push(entry.record.id)
    }
    if (checkIds.length > 0) dispatch(filesDeleted(checkIds))
  }
}

/** Saves the outbox, then deletes the photo files that the server has stored and the oldest sent entries. */
export function compactOutbox () {
  return async (dispatch, getState) => {
    const sentEntries = selectAllEntries(getState()).filter(isEntrySent)
    // Files go only after the write. Otherwise a restart would find a pending photo without its file.
    if (!await dispatch(saveOutbox())) return
    await dispatch(deleteStoredPhotos(sentEntries.filter(entry => !entry.areFilesDeleted)))

    const prunedEntries = selectAllEntries(getState()).filter(entry => entry.areFilesDeleted).slice(0, -RETAINED_SENT_ENTRY_COUNT)
    if (prunedEntries.length > 0) dispatch(entriesPruned(prunedEntries.map(entry => entry.record.id)))
  }
}
