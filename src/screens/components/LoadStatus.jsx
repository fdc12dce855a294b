import { useTranslation } from 'react-i18next'

import { Banner, EmptyState, Skeleton } from '../../ui'

/** Stands in for a list that has never loaded: a skeleton, or the error with a retry. */
export function FirstLoadStatus ({ loadState: { error }, errorTitle, onRetry }) {
  const { t } = useTranslation()
  if (!error) return <Skeleton rowCount={4} />

  return <EmptyState icon='cloud-off-outline' tone='warning' title={errorTitle} message={error} action={{ label: t('common.retry'), onPress: onRetry }} />
}

/** Shows a list's next page as loading or failed. Renders `children` otherwise. */
export function NextPageStatus ({ loadState: { isLoading, error }, errorTitle, onRetry, children }) {
  const { t } = useTranslation()
  if (isLoading) return <Skeleton rowCount={2} />
  if (!error) return children

  return <Banner icon='cloud-off-outline' title={errorTitle} message={error} action={{ label: t('common.retry'), onPress: onRetry }} />
}
