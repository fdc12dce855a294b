import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { refreshLogs } from '../../../store/logs'
import { EmptyState } from '../../../ui'
import { FirstLoadStatus } from '../../components/LoadStatus'

const EMPTY_ICONS = { open: 'notebook-check-outline', submitted: 'clock-outline', approved: 'check-decagram-outline' }

/** Stands in for the list while `filter` has no log to show. */
export function LogsPlaceholder ({ filter, loadState }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const refreshList = () => dispatch(refreshLogs())
  if (loadState.updatedAt === null) return <FirstLoadStatus loadState={loadState} errorTitle={t('logs.loadFailed')} onRetry={refreshList} />

  return (
    <EmptyState
      icon={EMPTY_ICONS[filter]}
      title={t(`logs.empty.${filter}.title`)}
      message={t(`logs.empty.${filter}.message`)}
      action={{ label: t('logs.refresh'), icon: 'refresh', isLoading: loadState.isLoading, onPress: refreshList }}
    />
  )
}
