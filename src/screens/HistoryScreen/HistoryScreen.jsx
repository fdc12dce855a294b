import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { groupChecksByDay } from '../../domain/history'
import { useDayFormat, usePullToRefresh, useTimeZone } from '../../hooks'
import { loadMoreHistory, refreshHistory, selectChecks, selectHasMoreHistory, selectHistoryLoadState } from '../../store/checks'
import { LargeHeader, Screen } from '../../ui'
import { SectionedList } from '../components/SectionedList'
import { StaleDataHint } from '../components/StaleDataHint'
import { CheckRow } from './components/CheckRow'
import { HistoryFooter } from './components/HistoryFooter'
import { HistoryPlaceholder } from './components/HistoryPlaceholder'

export function HistoryScreen () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const timeZone = useTimeZone()
  const { formatDay } = useDayFormat()
  const checks = useSelector(selectChecks)
  const loadState = useSelector(selectHistoryLoadState)
  const hasMoreHistory = useSelector(selectHasMoreHistory)
  const refresh = usePullToRefresh(() => dispatch(refreshHistory()))
  const sections = useMemo(() => groupChecksByDay(checks, timeZone).map(buildSection), [checks, timeZone])
  const header = <LargeHeader title={t('history.title')} />

  if (checks.length === 0) {
    return (
      <Screen header={header} refresh={refresh}>
        <StaleDataHint loadState={loadState} />
        <HistoryPlaceholder loadState={loadState} />
      </Screen>
    )
  }

  return (
    <Screen header={header} isScrollable={false}>
      <SectionedList
        testID='history-list'
        sections={sections}
        formatTitle={formatDay}
        renderRow={check => <CheckRow check={check} />}
        loadState={loadState}
        footer={<HistoryFooter />}
        onEndReached={() => hasMoreHistory && dispatch(loadMoreHistory())}
        onEndReachedThreshold={1}
        {...refresh}
      />
    </Screen>
  )
}

function buildSection ({ dateKey, startMs, checks }) {
  return { key: dateKey, title: startMs, records: checks }
}
