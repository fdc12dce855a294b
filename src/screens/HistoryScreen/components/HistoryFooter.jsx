import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { loadMoreHistory, refreshHistory, selectHistoryLoadState, selectMoreHistoryLoadState } from '../../../store/checks'
import { Banner, Skeleton } from '../../../ui'

/** Shows the state of the next page. While only unsent checks are listed, that is the first page. */
export function HistoryFooter () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const firstPageLoadState = useSelector(selectHistoryLoadState)
  const nextPageLoadState = useSelector(selectMoreHistoryLoadState)
  const hasFirstPage = firstPageLoadState.updatedAt !== null
  const { isLoading, error } = hasFirstPage ? nextPageLoadState : firstPageLoadState

  if (isLoading) return <Skeleton rowCount={2} />
  if (!error) return null
  return (
    <Banner
      icon='cloud-off-outline'
      title={t('history.moreUnavailable')}
      message={error}
      action={{ label: t('common.retry'), onPress: () => dispatch(hasFirstPage ? loadMoreHistory() : refreshHistory()) }}
    />
  )
}
