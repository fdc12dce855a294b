export { startUnsentNotification } from './notifications'
export {
  selectActiveCheckId,
  selectDriverEntries,
  selectEntry,
  selectEntryFlags,
  selectFlagsByCheckId,
  selectOutboxSummary
} from './selectors'
export { entryAdded, entryLocated, outboxReducer, photoCaptureEnded } from './slice'
export { OUTBOX_PERSIST_OPTIONS, recoverInterruptedCaptures, saveOutbox } from './storage'
export { retryCheck, sendDueUploads, sendNow } from './thunks'
export { createUploadLoop } from './uploadLoop'
export { PHOTO_PATH, PHOTO_TIMEOUT_MS } from './uploadPart'
export { flagsChanged, holdsReleased, uploadsReducer } from './uploadsSlice'
