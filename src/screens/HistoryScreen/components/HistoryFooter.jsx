import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { loadMoreHistory, refreshHistory, selectHistoryLoadState, selectMoreHistoryLoadState } from '../../../store/checks'
import { NextPageStatus } from '../../components/LoadStatus'

/** Shows the state of the next page. While only unsent checks are listed, that is the first page. */
export function HistoryFooter () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const firstPageLoadState = useSelector(selectHistoryLoadState)
  const nextPageLoadState = useSelector(selectMoreHistoryLoadState)
  const hasFirstPage = firstPageLoadState.updatedAt !== null

  return (
    <NextPageStatus
      loadState={hasFirstPage ? nextPageLoadState : firstPageLoadState}
      errorTitle={t('history.moreUnavailable')}
      onRetry={() => dispatch(hasFirstPage ? loadMoreHistory() : refreshHistory())}
    />
  )
}
