import { useTranslation } from 'react-i18next'

import { usePermission } from '../../../hooks'
import { useServices } from '../../../services'
import { Button, ListRow, RowGroup, StatusBadge } from '../../../ui'

export function NotificationSetting () {
  const { t } = useTranslation()
  const { permissions } = useServices()
  const { status, requestPermission } = usePermission('notifications')
  const isGranted = status === 'granted'
  const badge = isGranted
    ? <StatusBadge icon='check' tone='success' label={t('settings.notifications.on')} />
    : <StatusBadge icon='bell-off-outline' tone='warning' label={t('settings.notifications.off')} />

  return (
    <RowGroup>
      <ListRow icon='bell-outline' title={t('settings.notifications.purpose')} subtitle={t('settings.notifications.detail')} trailing={status && badge}>
        {status === 'denied' && <Button variant='tonal' isCompact label={t('settings.notifications.turnOn')} onPress={requestPermission} />}
        {status === 'blocked' && <Button variant='tonal' isCompact label={t('common.openSettings')} onPress={() => permissions.openSettings()} />}
      </ListRow>
    </RowGroup>
  )
}
