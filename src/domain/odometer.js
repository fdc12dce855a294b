import fieldLimits from '../api/fieldLimits.json'
import { normalizeTypedText } from './text'

export const MAX_ODOMETER_KM = fieldLimits.LogUpdate.odo_end.maximum

const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}([, ]\d{3})+)$/
const NEGATIVE_NUMBER_PATTERN = /^[-−][\d., ]+$/

/**
 * Parses a typed odometer reading such as `48210`, `48,210 km` or `４８２１０`. Empty text is `null` kilometers.
 *
 * @returns {{ km: number | null } | { errorCode: string }}
 */
export function parseOdometer (text) {
  const numberText = normalizeTypedText(text).replace(/km$/i, '').trim()
  if (numberText === '') return { km: null }
  if (!WHOLE_NUMBER_PATTERN.test(numberText)) return { errorCode: getSyntaxErrorCode(numberText) }

  const km = Number(numberText.replace(/\D/g, ''))
  return km > MAX_ODOMETER_KM ? { errorCode: 'odometer_too_large' } : { km }
}

function getSyntaxErrorCode (numberText) {
  if (NEGATIVE_NUMBER_PATTERN.test(numberText)) return 'odometer_negative'
  if (/[^\d., ]/.test(numberText)) return 'odometer_not_number'
  // `48.210` may be 48 km or 48,210 km, so a point is never taken for a separator.
  return /\.|^\d+,\d$/.test(numberText) ? 'odometer_not_whole' : 'odometer_misplaced_separator'
}

/** Returns text such as "48,210", or empty text for `null`. */
export function formatKm (km) {
  return km === null ? '' : km.toLocaleString('en-US')
}
