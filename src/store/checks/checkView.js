import { getSyncState, isEntrySent } from '../../domain/outboxEntry'
import { isEntryPaused } from '../../domain/uploadSchedule'

/**
 * @typedef {object} CheckSync
 * @property {'queued'|'uploading'|'sent'|'failed'} state
 * @property {boolean} isRecordStored The server has the record, and so the administrator knows of it.
 * @property {boolean} isSaved False while closing the app would lose the record or a photo.
 * @property {boolean} isHeld The check waits for the driver to submit it.
 * @property {boolean} isLocating
 * @property {boolean} isResultChanged The server's result, which the view shows, differs from the phone's.
 * @property {number|null} nextAttemptAt
 * @property {string|null} errorCode
 * @property {string|null} errorMessage
 *
 * @typedef {import('../../api/schema').components['schemas']['DriverCheck'] & {
 *   photos: import('../../domain/outboxEntry').OutboxEntry['photos'], measuredAtMs: number, sync: CheckSync }} CheckView
 */

/** @type {CheckSync} */
const SENT_SYNC = {
  state: 'sent',
  isRecordStored: true,
  isSaved: true,
  isHeld: false,
  isLocating: false,
  isResultChanged: false,
  nextAttemptAt: null,
  errorCode: null,
  errorMessage: null
}

/** @returns {CheckView} */
export function buildServerCheckView (check) {
  const getPhotoState = key => key ? 'stored' : 'unavailable'
  const meter = check.method === 'ocr' ? getPhotoState(check.meter_photo_key) : null
  return {
    ...check,
    measuredAtMs: Date.parse(check.measured_at),
    photos: { meter, face: getPhotoState(check.face_photo_key) },
    sync: SENT_SYNC
  }
}

function buildEntryView (entry, flags, isUploading, isPaused) {
  return {
    ...entry.record,
    ...entry.evaluation,
    received_at: null,
    ...entry.serverRecord,
    detector: entry.detector,
    vehicle: entry.vehicle,
    measuredAtMs: Date.parse(entry.record.measured_at),
    photos: entry.photos,
    sync: {
      state: getSyncState(entry, isUploading),
      isRecordStored: Boolean(entry.serverRecord),
      isSaved: isEntrySent(entry) || !flags?.isUnsaved,
      isHeld: Boolean(flags?.submitDeadlineMs),
      isLocating: Boolean(flags?.locationDeadlineMs),
      isResultChanged: Boolean(entry.serverRecord) && entry.serverRecord.result !== entry.evaluation.result,
      nextAttemptAt: isPaused ? null : entry.nextAttemptAtMs,
      errorCode: entry.error?.code ?? null,
      errorMessage: entry.error?.message ?? null
    }
  }
}

// This lookup runs for every entry after every upload. weakMapMemoize is too slow for that in a long drain.
const cachedViewsByEntry = new WeakMap()

/**
 * Returns the same view until an argument changes, so that a list renders again only the rows that changed.
 * @returns {CheckView}
 */
export function getEntryView (entry, flags, isUploading, isSessionExpired) {
  const isPaused = isEntryPaused(entry, isSessionExpired)
  const cached = cachedViewsByEntry.get(entry)
  if (cached && cached.flags === flags && cached.isUploading === isUploading && cached.isPaused === isPaused) return cached.view

  const view = buildEntryView(entry, flags, isUploading, isPaused)
  cachedViewsByEntry.set(entry, { flags, isUploading, isPaused, view })
  return view
}
