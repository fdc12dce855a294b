import { FlashList } from '@shopify/flash-list'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { RowGroupItem, SectionTitle } from '../../ui'
import { StaleDataHint } from './StaleDataHint'

function flattenSections (sections) {
  return sections.filter(({ records }) => records.length > 0).flatMap(({ key, title, records }) => [
    { type: 'title', key, title },
    ...records.map((record, index) => ({ type: 'row', key: record.id, record, isFirst: index === 0, isLast: index === records.length - 1 }))
  ])
}

/**
 * A virtualized list of titled cards, below the age of its cached data. Other props go to FlashList.
 * `sections` are `{ key, title, records }`. `formatTitle` runs only for the titles that are visible.
 */
export function SectionedList ({ sections, formatTitle = String, renderRow, loadState, header, footer, ...listProps }) {
  const items = useMemo(() => flattenSections(sections), [sections])

  function renderItem ({ item }) {
    if (item.type === 'title') return <SectionTitle title={formatTitle(item.title)} style={styles.title} />
    return <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>{renderRow(item.record)}</RowGroupItem>
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      // The default would keep the list in place and leave a new row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      ListHeaderComponent={<View style={(loadState.error || header) && styles.header}><StaleDataHint loadState={loadState} />{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      contentContainerStyle={styles.list}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16 },
  header: { paddingTop: 16, gap: 12 },
  title: { marginTop: 0, paddingTop: 20, paddingBottom: 10 },
  footer: { paddingVertical: 16 }
})
