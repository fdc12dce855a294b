import { getLogValues, validateDraft } from '../../domain/drivingLog'

/** Returns whether `changedValues` hold a value that the server would not store in `log`. */
export function hasDraftErrors (log, changedValues) {
  return Object.keys(validateDraft(log, getLogValues(log, changedValues))).length > 0
}
