import { useTranslation } from 'react-i18next'

import { Button, EmptyState, Header, Screen } from '../../ui'

export function CrashScreen ({ resetErrorBoundary }) {
  const { t } = useTranslation()
  return (
    <Screen
      header={<Header title={t('common.appName')} />}
      footer={<Button label={t('common.crash.restart')} onPress={() => resetErrorBoundary()} />}
    >
      <EmptyState icon='alert-circle-outline' tone='danger' title={t('common.crash.title')} message={t('common.crash.message')} />
    </Screen>
  )
}
