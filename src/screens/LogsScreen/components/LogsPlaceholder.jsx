import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { refreshLogs } from '../../../store/logs'
import { EmptyState, Skeleton } from '../../../ui'

const EMPTY_ICONS = { open: 'notebook-check-outline', submitted: 'clock-outline', approved: 'check-decagram-outline' }

/** Stands in for the list while `filter` has no log to show. */
export function LogsPlaceholder ({ filter, loadState }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const onPress = () => dispatch(refreshLogs())

  if (loadState.updatedAt !== null) {
    return (
      <EmptyState
        icon={EMPTY_ICONS[filter]}
        title={t(`logs.empty.${filter}.title`)}
        message={t(`logs.empty.${filter}.message`)}
        action={{ label: t('logs.refresh'), icon: 'refresh', isLoading: loadState.isLoading, onPress }}
      />
    )
  }
  if (!loadState.error) return <Skeleton rowCount={4} />

  return (
    <EmptyState
      icon='cloud-off-outline'
      tone='warning'
      title={t('logs.loadFailed')}
      message={loadState.error}
      action={{ label: t('common.retry'), onPress }}
    />
  )
}
