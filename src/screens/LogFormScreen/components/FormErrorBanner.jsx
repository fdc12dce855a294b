import { useTranslation } from 'react-i18next'

import { getErrorMessage, NetworkError } from '../../../api'
import { Banner, ErrorBanner } from '../../../ui'

/** Sits above the submit button, where a failed save or submission cannot scroll out of view. */
export function FormErrorBanner ({ form }) {
  const { t } = useTranslation()
  const { errorCodes, hasAttemptedSubmit, refusalMessage, saveStatus, submitError } = form

  if (saveStatus === 'storageFull') return <ErrorBanner title={t('logs.form.notSaved')} message={t('logs.form.storageFull')} />
  if (submitError instanceof NetworkError) {
    return <Banner icon='cloud-off-outline' title={t('logs.form.offline')} message={t('logs.form.draftKept')} />
  }

  function getSubmitMessage () {
    if (submitError) return getErrorMessage(submitError)
    if (errorCodes.odo_start || errorCodes.odo_end) return t('logs.form.checkOdometer')
    if (errorCodes.take_home_return_at) return t('logs.form.checkReturnTime')
    return null
  }

  const submitMessage = hasAttemptedSubmit && getSubmitMessage()
  if (submitMessage) return <ErrorBanner title={t('logs.form.notSubmitted')} message={submitMessage} />
  return saveStatus === 'refused' && <ErrorBanner title={t('logs.form.notSaved')} message={refusalMessage} />
}
