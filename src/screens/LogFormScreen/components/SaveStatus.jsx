import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { saveState } from '../../../store/persistence'
import { Banner, Hint } from '../../../ui'

/** Says where the driver's changes are: on the server, on the phone only, or nowhere safe. */
export function SaveStatus ({ edit, hasInvalidField }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [hasStorageFailed, setHasStorageFailed] = useState(false)

  useEffect(() => {
    dispatch(saveState()).then((isSaved) => setHasStorageFailed(!isSaved))
  }, [dispatch, edit])

  if (edit.syncState === 'sent' && !hasInvalidField) return <Hint icon='cloud-check-outline' text={t('logs.form.savedOnServer')} />

  const errorMessage = hasStorageFailed ? t('logs.form.storageFull') : edit.refusal?.message
  if (errorMessage) return <Banner tone='danger' icon='alert-circle-outline' title={t('logs.form.notSaved')} message={errorMessage} />
  return <Hint icon='cellphone-check' text={t('logs.form.savedOnPhone')} />
}
