import { useTranslation } from 'react-i18next'

import { getErrorMessage, NetworkError } from '../../../api'
import { Banner } from '../../../ui'

/** Sits above the submit button, because the field that blocks submission may be scrolled out of view. */
export function SubmitErrorBanner ({ form }) {
  const { t } = useTranslation()
  const { errorCodes, hasAttemptedSubmit, submitError } = form

  if (submitError instanceof NetworkError) {
    return <Banner icon='cloud-off-outline' title={t('logs.form.offline')} message={t('logs.form.draftKept')} />
  }

  function getMessage () {
    if (submitError) return getErrorMessage(submitError)
    if (errorCodes.odo_start || errorCodes.odo_end) return t('logs.form.checkOdometer')
    if (errorCodes.take_home_return_at) return t('logs.form.checkReturnTime')
    return null
  }

  const message = hasAttemptedSubmit && getMessage()
  return message ? <Banner tone='danger' icon='alert-circle-outline' title={t('logs.form.notSubmitted')} message={message} /> : null
}
