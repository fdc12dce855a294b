import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { searchDetectors } from '../../domain/detectors'
import { usePullToRefresh } from '../../hooks'
import { refreshDetectors, selectDetectors, selectDetectorsLoadState } from '../../store/detectors'
import { Button, EmptyState, Hint, LargeHeader, RowGroupItem, Screen, SectionTitle, Skeleton, TextField } from '../../ui'
import { StaleDataHint } from '../components/StaleDataHint'
import { DetectorListRow } from './components/DetectorListRow'

const MIN_SEARCHABLE_COUNT = 9

function buildSectionItems (section, detectors) {
  if (detectors.length === 0) return []
  return [
    { key: section, section },
    ...detectors.map((detector, index) => ({ key: detector.id, detector, isFirst: index === 0, isLast: index === detectors.length - 1 }))
  ]
}

function buildListItems (detectors) {
  return [
    ...buildSectionItems('own', detectors.filter(detector => detector.owner)),
    ...buildSectionItems('company', detectors.filter(detector => !detector.owner))
  ]
}

export function DetectorsScreen ({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const detectors = useSelector(selectDetectors)
  const loadState = useSelector(selectDetectorsLoadState)
  const { isLoading, error, updatedAt } = loadState
  const [searchText, setSearchText] = useState('')
  const refreshList = () => dispatch(refreshDetectors())
  const refresh = usePullToRefresh(refreshList)

  const header = <LargeHeader title={t('detectors.title')} />
  const addAction = { icon: 'plus', label: t('detectors.add'), onPress: () => navigation.navigate('AddDetector') }
  const retryAction = { label: t('common.retry'), isLoading, onPress: refreshList }

  if (detectors.length === 0 && updatedAt === null) {
    return (
      <Screen header={header}>
        {error
          ? <EmptyState icon='cloud-off-outline' tone='warning' title={t('detectors.loadError')} message={error} action={retryAction} />
          : <Skeleton />}
      </Screen>
    )
  }

  if (detectors.length === 0) {
    return (
      <Screen header={header} refresh={refresh}>
        <StaleDataHint loadState={loadState} />
        <EmptyState
          icon='gauge'
          title={t('detectors.empty.title')}
          message={t('detectors.empty.message')}
          action={{ ...addAction, variant: 'primary' }}
        />
      </Screen>
    )
  }

  const isSearchable = detectors.length >= MIN_SEARCHABLE_COUNT || searchText !== ''
  const listHeader = (
    <View>
      {error && <View style={styles.headerItem}><StaleDataHint loadState={loadState} /></View>}
      {isSearchable && (
        <TextField
          label={t('detectors.search')}
          placeholder={t('detectors.searchPlaceholder')}
          value={searchText}
          inputMode='search'
          autoCorrect={false}
          style={styles.headerItem}
          onChangeText={setSearchText}
        />
      )}
    </View>
  )

  function renderItem ({ item: { section, detector, isFirst, isLast } }) {
    if (section) return <SectionTitle title={t(`detectors.${section}`)} style={styles.sectionTitle} />
    return (
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <DetectorListRow detector={detector} onPress={() => navigation.navigate('DetectorForm', { detectorId: detector.id })} />
      </RowGroupItem>
    )
  }

  return (
    <Screen header={header} footer={<Button {...addAction} />} isScrollable={false}>
      <FlashList
        data={buildListItems(searchDetectors(detectors, searchText))}
        keyExtractor={item => item.key}
        getItemType={item => item.section ? 'section' : 'detector'}
        renderItem={renderItem}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<View style={styles.headerItem}><Hint icon='magnify' text={t('detectors.noMatches')} /></View>}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
        contentContainerStyle={styles.list}
        {...refresh}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingBottom: 16 },
  headerItem: { marginTop: 16 },
  sectionTitle: { marginTop: 22, marginBottom: 12 }
})
