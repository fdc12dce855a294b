import { useTranslation } from 'react-i18next'

import { Banner, ErrorBanner, Hint } from '../../ui'

const RETRIED_ERROR_CODES = ['network', 'server', 'device']

/** Says that the administrator was notified only once the server has stored the record. */
export function DetectionBanner ({ check }) {
  const { t } = useTranslation()
  const { isRecordStored, isSaved, errorCode } = check.sync
  const administratorStatus = isRecordStored ? 'notified' : errorCode ?? 'sending'
  const willRetry = isSaved && RETRIED_ERROR_CODES.includes(administratorStatus)
  const sentences = [t(`result.administrator.${administratorStatus}`), willRetry && t('result.willSend')]

  return <Banner tone='danger' isProminent title={t('common.doNotDrive')} message={sentences.filter(Boolean).join(' ')} />
}

/** Reports a failed write to the phone's storage, a refusal by the server, and a result that the server changed. */
export function SyncNotices ({ check }) {
  const { t } = useTranslation()
  const { state, isSaved, isResultChanged, errorMessage } = check.sync
  return (
    <>
      {!isSaved && <Banner tone='danger' icon='content-save-alert-outline' title={t('result.unsavedTitle')} message={t('result.unsavedMessage')} />}
      {state === 'failed' && <ErrorBanner title={t('result.refusedTitle')} message={errorMessage} />}
      {isResultChanged && <Hint text={t('result.resultChanged')} />}
    </>
  )
}
