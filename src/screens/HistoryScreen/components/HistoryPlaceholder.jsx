import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { refreshHistory } from '../../../store/checks'
import { EmptyState, Skeleton } from '../../../ui'

/** Stands in for the list while there is no check to show. */
export function HistoryPlaceholder ({ loadState }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()

  if (loadState.updatedAt !== null) {
    return (
      <EmptyState
        icon='history'
        title={t('history.empty')}
        message={t('history.emptyMessage')}
        action={{ label: t('home.startCheck'), icon: 'weather-windy', onPress: () => navigation.navigate('CheckSetup') }}
      />
    )
  }
  if (loadState.isLoading) return <Skeleton rowCount={5} />

  return (
    <EmptyState
      icon='cloud-off-outline'
      tone='warning'
      title={t('history.unavailable')}
      message={loadState.error}
      action={{ label: t('common.retry'), onPress: () => dispatch(refreshHistory()) }}
    />
  )
}
