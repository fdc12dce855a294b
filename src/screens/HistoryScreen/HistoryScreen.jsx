import { FlashList } from '@shopify/flash-list'
import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { buildHistoryItems } from '../../domain/history'
import { useDayFormat, usePullToRefresh, useTimeZone } from '../../hooks'
import { loadMoreHistory, refreshHistory, selectChecks, selectHasMoreHistory, selectHistoryLoadState } from '../../store/checks'
import { LargeHeader, Screen, SectionTitle } from '../../ui'
import { StaleDataHint } from '../components/StaleDataHint'
import { CheckRow } from './components/CheckRow'
import { HistoryFooter } from './components/HistoryFooter'
import { HistoryPlaceholder } from './components/HistoryPlaceholder'

export function HistoryScreen ({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const timeZone = useTimeZone()
  const checks = useSelector(selectChecks)
  const loadState = useSelector(selectHistoryLoadState)
  const hasMoreHistory = useSelector(selectHasMoreHistory)
  const refresh = usePullToRefresh(() => dispatch(refreshHistory()))
  const items = useMemo(() => buildHistoryItems(checks, timeZone), [checks, timeZone])
  const openCheck = useCallback(checkId => navigation.navigate('CheckDetails', { checkId }), [navigation])
  const header = <LargeHeader title={t('history.title')} />

  const renderItem = useCallback(({ item }) => (
    item.kind === 'day'
      ? <DayTitle timeMs={item.timeMs} />
      : <CheckRow check={item.check} isFirst={item.isFirst} isLast={item.isLast} onOpen={openCheck} />
  ), [openCheck])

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
      <FlashList
        testID='history-list'
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        // The default would keep the list in place and leave a new check above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => hasMoreHistory && dispatch(loadMoreHistory())}
        onEndReachedThreshold={1}
        ListHeaderComponent={<StaleDataHint loadState={loadState} />}
        ListHeaderComponentStyle={loadState.error && styles.listHeader}
        ListFooterComponent={HistoryFooter}
        ListFooterComponentStyle={styles.listFooter}
        contentContainerStyle={styles.list}
        {...refresh}
      />
    </Screen>
  )
}

function DayTitle ({ timeMs }) {
  const { formatDay } = useDayFormat()
  return <SectionTitle title={formatDay(timeMs)} style={styles.dayTitle} />
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16 },
  listHeader: { paddingTop: 12 },
  listFooter: { paddingVertical: 16 },
  dayTitle: { marginTop: 0, paddingTop: 20, paddingBottom: 10 }
})
