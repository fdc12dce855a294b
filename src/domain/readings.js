import Big from 'big.js'

import { normalizeTypedText } from './text'

// Values are decimal strings throughout, so that no binary rounding can change a result.

const MG_L_PER_UNIT = { mg_l_breath: 1, percent_bac: 5 }
const MG_L_DECIMAL_PLACES = 3
const MAX_VALUE_MG_L = 2
const DECIMAL_PATTERN = /^\d+(\.\d+)?$/
// Digits with a leading zero and no point, such as "001", have lost their point and are not a value.
const TYPED_VALUE_PATTERN = /^(0|[1-9]\d{0,2}|\d{0,3}\.\d{1,4})$/
const DECIMAL_SEPARATOR_PATTERN = /[,、。]/

/** Returns the reading in mg/L, rounded half up to three decimals. */
export function convertToMgL (valueRaw, unit) {
  return new Big(valueRaw).times(MG_L_PER_UNIT[unit]).toFixed(MG_L_DECIMAL_PLACES, Big.roundHalfUp)
}

/** @returns {'detected'|'not_detected'} */
export function evaluateResult (valueMgL, thresholdMgL) {
  return new Big(valueMgL).gt(thresholdMgL) ? 'detected' : 'not_detected'
}

/** Returns whether `valueRaw` is a decimal that converts to 0.000-2.000 mg/L. */
export function isReadingInRange (valueRaw, unit) {
  return DECIMAL_PATTERN.test(valueRaw) && new Big(convertToMgL(valueRaw, unit)).lte(MAX_VALUE_MG_L)
}

/** Returns typed text such as "0,05" or ".05" as a decimal string, or null unless it is one number of up to four decimals. */
export function parseTypedValue (text) {
  const value = normalizeTypedText(text).replace(DECIMAL_SEPARATOR_PATTERN, '.')
  if (!TYPED_VALUE_PATTERN.test(value)) return null

  const decimalPlaceCount = value.split('.')[1]?.length ?? 0
  return new Big(value).toFixed(decimalPlaceCount)
}
