import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsSessionExpired } from '../../../store/auth'
import { selectOutboxSummary, sendNow } from '../../../store/outbox'
import { signOut } from '../../../store/signOut'
import { Button, ConfirmDialog } from '../../../ui'

/** Queued checks block sign-out, and refused ones add a warning. The dialog follows the outbox while it is open. */
export function SignOutButton ({ onSignIn }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { queuedCount, failedCount, isUploading } = useSelector(selectOutboxSummary)
  const isExpired = useSelector(selectIsSessionExpired)
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const closeDialog = () => setIsDialogOpen(false)

  function openSignIn () {
    closeDialog()
    onSignIn()
  }

  return (
    <>
      <Button variant='outlined' icon='logout' label={t('settings.signOut.action')} onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        isVisible={isDialogOpen && queuedCount > 0}
        icon='cloud-off-outline'
        tone='warning'
        title={t('settings.signOut.blockedTitle')}
        message={t('settings.signOut.blockedMessage', { count: queuedCount })}
        confirmLabel={t(isExpired ? 'common.signInAgain' : 'common.sendNow')}
        cancelLabel={t('settings.signOut.stay')}
        isLoading={isUploading}
        onConfirm={isExpired ? openSignIn : () => dispatch(sendNow())}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={isDialogOpen && queuedCount === 0}
        icon={failedCount > 0 ? 'alert-circle-outline' : 'logout'}
        isDestructive={failedCount > 0}
        title={t('settings.signOut.title')}
        message={failedCount > 0 ? t('settings.signOut.failedMessage', { count: failedCount }) : t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        cancelLabel={t('settings.signOut.stay')}
        onConfirm={() => dispatch(signOut())}
        onCancel={closeDialog}
      />
    </>
  )
}
