import { v4 as generateUuid } from 'uuid'

import { createOutboxEntry, isEntryDetected } from '../../domain/outboxEntry'
import { isReadingInRange } from '../../domain/readings'
import { LOCATION_TIMEOUT_MS, SUBMIT_TIMEOUT_MS } from '../../domain/uploadSchedule'
import { selectUser } from '../auth'
import { selectDetector } from '../detectors'
import { entryAdded, flagsChanged, retryCheck, saveOutbox, sendDueUploads } from '../outbox'
import { selectReservation } from '../reservations'
import { selectVehicles } from '../vehicles'
import { locateCheck, requestLocationAccess } from './location'
import { attachMeterPhoto, skipFacePhoto } from './photos'
import { flowEnded, flowStarted, selectCheckFlow } from './slice'

// The flow copies what it displays, because a refresh may remove the detector or vehicle before the reading.
function selectFlowSubjects (state, { reservationId, vehicleId, detectorId }) {
  const { id, maker, model, serial, kind, unit } = selectDetector(state, detectorId)
  const vehicle = selectReservation(state, reservationId)?.vehicle ?? selectVehicles(state).find(item => item.id === vehicleId)
  return {
    detectorId,
    detector: { id, maker, model, serial, kind },
    unit,
    reservationId: reservationId ?? null,
    vehicleId: vehicle?.id ?? null,
    vehicle: vehicle ? { id: vehicle.id, name: vehicle.name, plate: vehicle.plate } : null
  }
}

/**
 * Starts a check and resolves to its id. It waits for the location prompt, since Android dismisses
 * a Bluetooth or camera prompt that overlaps it, but not for the position.
 */
export function startCheck ({ type, ...subjectIds }) {
  return async (dispatch, getState, { services }) => {
    dispatch(leaveCheckFlow())
    const checkId = generateUuid()
    dispatch(flowStarted({ checkId, type, ...selectFlowSubjects(getState(), subjectIds) }))

    dispatch(locateCheck(checkId, await requestLocationAccess(services.permissions)))
    return checkId
  }
}

function buildRecord (flow, { valueRaw, unit, method, ocrCorrected = false, ocrRecognizedValue = null, measuredAtMs = Date.now() }) {
  return {
    id: flow.checkId,
    detector_id: flow.detectorId,
    reservation_id: flow.reservationId,
    vehicle_id: flow.vehicleId,
    type: flow.type,
    value_raw: valueRaw,
    unit,
    method,
    ocr_corrected: ocrCorrected,
    ocr_recognized_value: ocrRecognizedValue,
    lat: flow.location?.lat ?? null,
    lng: flow.location?.lng ?? null,
    measured_at: new Date(measuredAtMs).toISOString()
  }
}

/**
 * Puts the flow's reading in the outbox, where nothing can discard it, and resolves to the check's id after trying
 * to write it to storage. If that write fails, the check is still uploaded from memory and its `sync.isSaved` is false.
 * @param {{ valueRaw: string, unit: string, method: 'ble'|'ocr', ocrCorrected?: boolean, ocrRecognizedValue?: string, meterPhotoUri?: string,
 *   measuredAtMs?: number }} reading `measuredAtMs` is when the display was photographed, and defaults to now.
 */
export function recordReading (reading) {
  return async (dispatch, getState) => {
    const flow = selectCheckFlow(getState())
    if (flow.hasReading) return flow.checkId
    if (!isReadingInRange(reading.valueRaw, reading.unit)) {
      throw new RangeError(`valueRaw ${reading.valueRaw} ${reading.unit} is outside 0.000-2.000 mg/L`)
    }

    const nowMs = Date.now()
    const user = selectUser(getState())
    const entry = createOutboxEntry({
      driverId: user.id,
      record: buildRecord(flow, reading),
      thresholdMgL: user.organization.threshold_mg_l,
      detector: flow.detector,
      vehicle: flow.vehicle
    })
    const holds = {
      submitDeadlineMs: isEntryDetected(entry) ? null : nowMs + SUBMIT_TIMEOUT_MS,
      locationDeadlineMs: flow.isLocating ? nowMs + LOCATION_TIMEOUT_MS : null
    }
    dispatch(entryAdded({ entry, holds }))
    dispatch(sendDueUploads())

    // The photo is only a temporary file so far, so it must not wait for a slow write.
    await Promise.all([dispatch(saveOutbox()), reading.method === 'ocr' && dispatch(attachMeterPhoto(flow.checkId, reading.meterPhotoUri))])
    return flow.checkId
  }
}

function releaseSubmitHold (checkId) {
  return flagsChanged({ checkId, flags: { submitDeadlineMs: null } })
}

/** Makes a check due now. Resolves when the upload run ends, and never throws. */
export function submitCheck (checkId) {
  return dispatch => {
    dispatch(releaseSubmitHold(checkId))
    return dispatch(retryCheck(checkId))
  }
}

/** Ends the flow, if any. A check that has its reading is sent, without a face photo if none was taken. */
export function leaveCheckFlow () {
  return (dispatch, getState) => {
    const flow = selectCheckFlow(getState())
    if (!flow) return

    dispatch(skipFacePhoto())
    dispatch(releaseSubmitHold(flow.checkId))
    dispatch(flowEnded())
    dispatch(sendDueUploads())
  }
}
