import { useTranslation } from 'react-i18next'

import { Button, EmptyState, Header, Screen } from '../../ui'

export function StorageErrorScreen ({ onRetry }) {
  const { t } = useTranslation()
  return (
    <Screen header={<Header title={t('common.appName')} />} footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <EmptyState
        icon='database-alert-outline'
        tone='danger'
        title={t('common.storageError.title')}
        message={t('common.storageError.message')}
      />
    </Screen>
  )
}
