import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { usePullToRefresh, useTimeZone } from '../../hooks'
import { loadMoreLogs, refreshLogs, selectLogs, selectLogsLoadState, selectMoreLogsLoadState, selectNextLogCursors } from '../../store/logs'
import { Button, LargeHeader, Screen } from '../../ui'
import { NextPageStatus } from '../components/LoadStatus'
import { SectionedList } from '../components/SectionedList'
import { StaleDataHint } from '../components/StaleDataHint'
import { FilterTabs } from './components/FilterTabs'
import { LogRow } from './components/LogRow'
import { LogsPlaceholder } from './components/LogsPlaceholder'
import { buildLogSections, STATUSES_BY_FILTER } from './logSections'

export function LogsScreen () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const timeZone = useTimeZone()
  const logs = useSelector(selectLogs)
  const nextCursors = useSelector(selectNextLogCursors)
  const loadState = useSelector(selectLogsLoadState)
  const nextPageLoadState = useSelector(selectMoreLogsLoadState)
  const refresh = usePullToRefresh(() => dispatch(refreshLogs()))
  const [filter, setFilter] = useState('open')
  const sections = useMemo(() => buildLogSections(logs, filter, timeZone), [logs, filter, timeZone])

  const incompleteStatus = STATUSES_BY_FILTER[filter].find(status => nextCursors[status])
  const loadNextPage = incompleteStatus && (() => dispatch(loadMoreLogs(incompleteStatus)))

  const header = (
    <>
      <LargeHeader title={t('logs.title')} />
      <FilterTabs selectedFilter={filter} onSelect={setFilter} />
    </>
  )

  if (sections.length === 0) {
    return (
      <Screen header={header} refresh={refresh}>
        <StaleDataHint loadState={loadState} />
        <LogsPlaceholder filter={filter} loadState={loadState} />
      </Screen>
    )
  }

  const footer = loadNextPage && (
    <NextPageStatus loadState={nextPageLoadState} errorTitle={t('logs.moreFailed')} onRetry={loadNextPage}>
      <Button variant='text' label={t('logs.loadMore')} onPress={loadNextPage} />
    </NextPageStatus>
  )

  return (
    <Screen header={header} isScrollable={false}>
      <SectionedList
        key={filter}
        testID='log-list'
        sections={sections}
        renderRow={log => <LogRow log={log} />}
        loadState={loadState}
        footer={footer}
        onEndReached={loadNextPage}
        {...refresh}
      />
    </Screen>
  )
}
