import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDetectorName } from '../../../domain/detectors'
import { Button, ConfirmDialog } from '../../../ui'

/** Asks first. `onDelete` is async and reports its own failure. */
export function DeleteDetectorButton ({ detector, onDelete }) {
  const { t } = useTranslation()
  const [status, setStatus] = useState('idle')

  async function confirmDeletion () {
    setStatus('deleting')
    await onDelete()
    setStatus('idle')
  }

  return (
    <>
      <Button variant='dangerText' icon='trash-can-outline' label={t('detectors.form.delete')} onPress={() => setStatus('confirming')} />
      <ConfirmDialog
        isVisible={status !== 'idle'}
        isLoading={status === 'deleting'}
        isDestructive
        icon='trash-can-outline'
        title={t('detectors.form.deleteTitle', { name: formatDetectorName(detector) })}
        message={t('detectors.form.deleteMessage')}
        confirmLabel={t('detectors.form.deleteConfirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setStatus('idle')}
      />
    </>
  )
}
