import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { getLogValues, MAX_TAKE_HOME_DAYS, validateDraft, validateSubmission } from '../../domain/drivingLog'
import { formatKm, MAX_ODOMETER_KM } from '../../domain/odometer'
import { formatDateTime } from '../../domain/time'
import { useAsyncAction, useTimeZone } from '../../hooks'
import { editLog, selectLogEdit, submitLog } from '../../store/logs'
import { saveState } from '../../store/persistence'

/** The form's state. Its values live in the persisted store, so every keystroke survives a restart. */
export function useLogForm (log) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const timeZone = useTimeZone()
  const edit = useSelector(state => selectLogEdit(state, log.id))
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false)
  const [hasStorageFailed, setHasStorageFailed] = useState(false)
  const { run: runSubmit, isPending: isSubmitting, error: submitError, clearError } = useAsyncAction(() => dispatch(submitLog(log.id)))

  useEffect(() => {
    if (edit) dispatch(saveState()).then(isSaved => setHasStorageFailed(!isSaved))
  }, [dispatch, edit])

  const values = getLogValues(log, edit?.values)
  const draftErrorCodes = validateDraft(log, values)
  const errorCodes = hasAttemptedSubmit ? validateSubmission(log, values) : draftErrorCodes

  /** @returns {'unchanged'|'savedOnServer'|'storageFull'|'refused'|'savedOnPhone'} */
  function getSaveStatus () {
    if (!edit) return 'unchanged'
    if (edit.syncState === 'sent' && Object.keys(draftErrorCodes).length === 0) return 'savedOnServer'
    if (hasStorageFailed) return 'storageFull'
    return edit.refusal ? 'refused' : 'savedOnPhone'
  }

  function getFieldError (field) {
    if (!errorCodes[field]) return submitError?.fields?.[field] ?? edit?.refusal?.fields[field]
    return t(`logs.error.${errorCodes[field]}`, {
      maxKm: formatKm(MAX_ODOMETER_KM),
      maxDays: MAX_TAKE_HOME_DAYS,
      endAt: formatDateTime(log.reservation.end_at, timeZone)
    })
  }

  function changeValues (changedValues) {
    clearError()
    dispatch(editLog({ logId: log.id, values: changedValues }))
  }

  function submitForm () {
    setHasAttemptedSubmit(true)
    if (Object.keys(validateSubmission(log, values)).length === 0) runSubmit()
  }

  return {
    saveStatus: getSaveStatus(),
    refusalMessage: edit?.refusal?.message,
    values,
    errorCodes,
    hasAttemptedSubmit,
    isSubmitting,
    submitError,
    getFieldError,
    changeValues,
    submitForm
  }
}
