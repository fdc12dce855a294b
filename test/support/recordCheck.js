import { attachFacePhoto, leaveCheckFlow, recordReading, startCheck, submitCheck } from '../../src/store/checkFlow'
import { selectDetectors } from '../../src/store/detectors'
import { waitUntilIdle } from './testApp'

/**
 * Runs the check flow with a reading in mg/L and returns the check's id.
 * With `isSubmitted: false` the flow stays open: on the result, or without `hasFacePhoto` on the face photo.
 */
export async function recordCheck ({ store }, options = {}) {
  const { valueRaw = '0.000', method = 'ble', type = 'pre', reservationId, vehicleId, hasFacePhoto = true, isSubmitted = true } = options
  const detectors = selectDetectors(store.getState())
  const detector = detectors.find(({ kind }) => (kind === 'ble') === (method === 'ble')) ?? detectors[0]
  const photoReading = method === 'ocr' ? { ocrRecognizedValue: valueRaw, meterPhotoUri: 'file:///tmp/meter.jpg' } : {}

  const checkId = await store.dispatch(startCheck({ type, reservationId, vehicleId, detectorId: detector.id }))
  await waitUntilIdle()
  await store.dispatch(recordReading({ valueRaw, unit: 'mg_l_breath', method, ...photoReading }))
  if (hasFacePhoto) await store.dispatch(attachFacePhoto('file:///tmp/face.jpg'))
  if (isSubmitted) {
    store.dispatch(submitCheck(checkId))
    store.dispatch(leaveCheckFlow())
  }
  await waitUntilIdle()
  return checkId
}
