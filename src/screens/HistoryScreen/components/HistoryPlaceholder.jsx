import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { refreshHistory } from '../../../store/checks'
import { EmptyState } from '../../../ui'
import { FirstLoadStatus } from '../../components/LoadStatus'

/** Stands in for the list while there is no check to show. */
export function HistoryPlaceholder ({ loadState }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()

  if (loadState.updatedAt === null) {
    return <FirstLoadStatus loadState={loadState} errorTitle={t('history.unavailable')} onRetry={() => dispatch(refreshHistory())} />
  }

  return (
    <EmptyState
      icon='history'
      title={t('history.empty')}
      message={t('history.emptyMessage')}
      action={{ label: t('home.startCheck'), icon: 'weather-windy', onPress: () => navigation.navigate('CheckSetup') }}
    />
  )
}
