import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { usePullToRefresh, useTimeZone } from '../../hooks'
import { loadMoreLogs, refreshLogs, selectLogs, selectLogsLoadState, selectNextLogCursors } from '../../store/logs'
import { LargeHeader, RowGroupItem, Screen, SectionTitle } from '../../ui'
import { StaleDataHint } from '../components/StaleDataHint'
import { FilterTabs } from './components/FilterTabs'
import { LogRow } from './components/LogRow'
import { LogsFooter } from './components/LogsFooter'
import { LogsPlaceholder } from './components/LogsPlaceholder'
import { buildLogListItems, STATUSES_BY_FILTER } from './logListItems'

export function LogsScreen () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const timeZone = useTimeZone()
  const logs = useSelector(selectLogs)
  const nextCursors = useSelector(selectNextLogCursors)
  const loadState = useSelector(selectLogsLoadState)
  const refresh = usePullToRefresh(() => dispatch(refreshLogs()))
  const [filter, setFilter] = useState('open')
  const items = useMemo(() => buildLogListItems(logs, filter, timeZone), [logs, filter, timeZone])

  const incompleteStatus = STATUSES_BY_FILTER[filter].find((status) => nextCursors[status])
  const loadNextPage = incompleteStatus && (() => dispatch(loadMoreLogs(incompleteStatus)))

  const header = (
    <>
      <LargeHeader title={t('logs.title')} />
      <FilterTabs selectedFilter={filter} onSelect={setFilter} />
    </>
  )

  if (items.length === 0) {
    return (
      <Screen header={header} refresh={refresh}>
        <StaleDataHint loadState={loadState} />
        <LogsPlaceholder filter={filter} loadState={loadState} />
      </Screen>
    )
  }

  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        key={filter}
        testID='log-list'
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        ListHeaderComponent={<StaleDataHint loadState={loadState} />}
        ListHeaderComponentStyle={loadState.error && styles.listHeader}
        ListFooterComponent={loadNextPage && <LogsFooter onLoadMore={loadNextPage} />}
        contentContainerStyle={styles.list}
        {...refresh}
      />
    </Screen>
  )
}

function renderItem ({ item }) {
  if (item.type === 'title') return <SectionTitle title={item.title} style={styles.sectionTitle} />
  return <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}><LogRow log={item.log} /></RowGroupItem>
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingBottom: 16 },
  listHeader: { paddingTop: 12 },
  sectionTitle: { marginTop: 0, paddingTop: 20, paddingBottom: 10 }
})
