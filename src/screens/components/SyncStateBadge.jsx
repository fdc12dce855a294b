import { useTranslation } from 'react-i18next'

import { StatusBadge } from '../../ui'

const APPEARANCES = {
  queued: { icon: 'clock-outline', tone: 'warning' },
  uploading: { icon: 'cloud-upload-outline', tone: 'primary' },
  sent: { icon: 'cloud-check-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' }
}

export function SyncStateBadge ({ syncState, isPlain = false }) {
  const { t } = useTranslation()
  const { icon, tone } = APPEARANCES[syncState]
  // Nearly every row of a list is sent, so only the other states take a color there.
  const isMuted = isPlain && syncState === 'sent'
  return <StatusBadge icon={icon} tone={isMuted ? 'neutral' : tone} label={t(`common.syncState.${syncState}`)} isPlain={isPlain} />
}
