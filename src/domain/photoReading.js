import Big from 'big.js'

import { convertToMgL, evaluateResult, isReadingInRange } from './readings'

/**
 * Returns whether the confirmed `value` counts as a correction, and the recognized value to record beside it.
 * A retake that turns a detected value into a not-detected one counts, so that the administrator is alerted.
 *
 * @param {object} reading
 * @param {string} reading.value
 * @param {string} reading.unit
 * @param {(string | null)[]} reading.recognizedValues One per photo, oldest first; null where nothing was read.
 * @param {string} reading.thresholdMgL
 * @returns {{ ocrCorrected: boolean, ocrRecognizedValue: string | null }}
 */
export function getCorrection ({ value, unit, recognizedValues, thresholdMgL }) {
  function isDetected (valueRaw) {
    return valueRaw !== null && isReadingInRange(valueRaw, unit) && evaluateResult(convertToMgL(valueRaw, unit), thresholdMgL) === 'detected'
  }

  const replacedDetection = isDetected(value) ? undefined : recognizedValues.find(isDetected)
  const ocrRecognizedValue = replacedDetection ?? recognizedValues[recognizedValues.length - 1]
  return { ocrCorrected: !isSameValue(value, ocrRecognizedValue), ocrRecognizedValue }
}

export function isSameValue (value, recognizedValue) {
  return recognizedValue !== null && Big(value).eq(recognizedValue)
}
