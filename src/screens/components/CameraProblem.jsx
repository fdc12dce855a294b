import { useTranslation } from 'react-i18next'

import { useServices } from '../../services'
import { Button, EmptyState } from '../../ui'

/** Explains a `problem` from `useCamera`. `photoKind` is 'meter' or 'face'. */
export function CameraProblem ({ problem, photoKind }) {
  const { t } = useTranslation()

  return (
    <EmptyState
      icon='camera-off-outline'
      tone='warning'
      title={t(`photo.camera.${problem}Title`)}
      message={t(`photo.camera.${problem}Message`, { context: photoKind })}
    />
  )
}

export function CameraRecoveryButton ({ problem, onRestart }) {
  const { t } = useTranslation()
  const { permissions } = useServices()

  return problem === 'denied'
    ? <Button label={t('common.openSettings')} onPress={() => permissions.openSettings()} />
    : <Button icon='refresh' label={t('common.retry')} onPress={onRestart} />
}
