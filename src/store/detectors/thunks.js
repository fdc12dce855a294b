import { callApi, fetchAllItems } from '../auth'
import { trackLoad } from '../loads'
import { savePairing } from './pairingsSlice'
import { detectorDeleted, detectorSaved, detectorsLoaded, selectDetectorsLoadState } from './slice'

const DETECTOR_PATH = '/detectors/{detector_id}'

export function refreshDetectors () {
  return trackLoad('detectors', async dispatch => {
    const items = await dispatch(fetchAllItems('/detectors'))
    dispatch(detectorsLoaded({ items, updatedAt: Date.now() }))
  })
}

function applyChange (action) {
  return (dispatch, getState) => {
    dispatch(action)
    // A running refresh may return the list as it was before this change.
    if (selectDetectorsLoadState(getState()).isLoading) dispatch(refreshDetectors())
  }
}

/** Registers a detector and returns it. `pairing` is this phone's pairing, for a Bluetooth detector. */
export function createDetector (input, pairing) {
  return async dispatch => {
    const detector = await dispatch(callApi('POST', '/detectors', { body: input }))
    if (pairing) dispatch(savePairing({ detectorId: detector.id, pairing }))
    dispatch(applyChange(detectorSaved(detector)))
    return detector
  }
}

export function updateDetector (detectorId, input) {
  return async dispatch => {
    const detector = await dispatch(callApi('PUT', DETECTOR_PATH, { params: { path: { detector_id: detectorId } }, body: input }))
    dispatch(applyChange(detectorSaved(detector)))
    return detector
  }
}

export function deleteDetector (detectorId) {
  return async dispatch => {
    await dispatch(callApi('DELETE', DETECTOR_PATH, { params: { path: { detector_id: detectorId } } }))
    dispatch(applyChange(detectorDeleted(detectorId)))
  }
}
