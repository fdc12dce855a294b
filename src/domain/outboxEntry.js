/**
 * @typedef {'awaiting_capture'|'pending'|'stored'|'unavailable'} PhotoState
 *
 * @typedef {object} OutboxEntry The stored form of one check. A change here needs a new outbox version.
 * @property {string} driverId
 * @property {import('../api/schema').components['schemas']['CheckCreate']} record
 * @property {{ value_mg_l: string, threshold_mg_l: string, result: string }} evaluation The phone's own result.
 * @property {object} detector Brief form, for display.
 * @property {object|null} vehicle Brief form, for display.
 * @property {import('../api/schema').components['schemas']['CheckRecord']|null} serverRecord
 * @property {{ meter: PhotoState|null, face: PhotoState }} photos `meter` is null for a Bluetooth check.
 * @property {boolean} areFilesDeleted
 * @property {number} attemptCount Consecutive failures.
 * @property {number|null} nextAttemptAtMs
 * @property {{ code: 'network'|'server'|'device'|'session_expired'|'refused', message: string }|null} error
 */

import { convertToMgL, evaluateResult } from './readings'

export const PHOTO_KINDS = ['meter', 'face']

/** @returns {OutboxEntry} */
export function createOutboxEntry ({ driverId, record, thresholdMgL, detector, vehicle }) {
  const valueMgL = convertToMgL(record.value_raw, record.unit)
  return {
    driverId,
    record,
    evaluation: { value_mg_l: valueMgL, threshold_mg_l: thresholdMgL, result: evaluateResult(valueMgL, thresholdMgL) },
    detector,
    vehicle,
    serverRecord: null,
    photos: { meter: record.method === 'ocr' ? 'awaiting_capture' : null, face: 'awaiting_capture' },
    areFilesDeleted: false,
    attemptCount: 0,
    nextAttemptAtMs: null,
    error: null
  }
}

/** Returns a name relative to the photo directory, whose absolute path changes when iOS updates the app. */
export function getPhotoFileName (checkId, kind) {
  return `${checkId}-${kind}.jpg`
}

export function getPhotoKindsInState (entry, photoState) {
  return PHOTO_KINDS.filter(kind => entry.photos[kind] === photoState)
}

export function isEntryDetected (entry) {
  return (entry.serverRecord ?? entry.evaluation).result === 'detected'
}

export function isEntryFailed (entry) {
  return entry.error?.code === 'refused'
}

/** Returns 'record', a photo kind, or null when the phone holds nothing that the server lacks. */
export function getNextUploadPart (entry) {
  if (!entry.serverRecord) return 'record'
  return PHOTO_KINDS.find(kind => entry.photos[kind] === 'pending') ?? null
}

export function isEntrySent (entry) {
  return getNextUploadPart(entry) === null && !PHOTO_KINDS.some(kind => entry.photos[kind] === 'awaiting_capture')
}

/** @returns {'queued'|'uploading'|'sent'|'failed'} */
export function getSyncState (entry, isUploading) {
  if (isEntrySent(entry)) return 'sent'
  if (isEntryFailed(entry)) return 'failed'
  return isUploading ? 'uploading' : 'queued'
}
