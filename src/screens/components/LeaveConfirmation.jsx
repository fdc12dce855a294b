import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '../../ui'
import { useBackHandler } from './useBackHandler'

/** While `isEnabled`, asks before the screen is left. `textKey` names a group of `title`, `message`, `confirm` and `cancel` texts. */
export function LeaveConfirmation ({ isEnabled, textKey }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [pendingAction, setPendingAction] = useState(null)
  useBackHandler(isEnabled, setPendingAction)

  function leaveScreen () {
    setPendingAction(null)
    navigation.dispatch(pendingAction)
  }

  return (
    <ConfirmDialog
      isVisible={pendingAction !== null}
      isDestructive
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.confirm`)}
      cancelLabel={t(`${textKey}.cancel`)}
      onConfirm={leaveScreen}
      onCancel={() => setPendingAction(null)}
    />
  )
}
