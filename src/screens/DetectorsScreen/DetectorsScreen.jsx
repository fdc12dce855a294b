import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { searchDetectors } from '../../domain/detectors'
import { usePullToRefresh } from '../../hooks'
import { refreshDetectors, selectDetectors, selectDetectorsLoadState } from '../../store/detectors'
import { Button, EmptyState, Hint, LargeHeader, Screen, TextField } from '../../ui'
import { FirstLoadStatus } from '../components/LoadStatus'
import { SectionedList } from '../components/SectionedList'
import { StaleDataHint } from '../components/StaleDataHint'
import { DetectorListRow } from './components/DetectorListRow'

const MIN_SEARCHABLE_COUNT = 9

export function DetectorsScreen ({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const detectors = useSelector(selectDetectors)
  const loadState = useSelector(selectDetectorsLoadState)
  const [searchText, setSearchText] = useState('')
  const refreshList = () => dispatch(refreshDetectors())
  const refresh = usePullToRefresh(refreshList)

  const header = <LargeHeader title={t('detectors.title')} />
  const addAction = { icon: 'plus', label: t('detectors.add'), onPress: () => navigation.navigate('AddDetector') }

  if (detectors.length === 0 && loadState.updatedAt === null) {
    return (
      <Screen header={header} refresh={refresh}>
        <FirstLoadStatus loadState={loadState} errorTitle={t('detectors.loadError')} onRetry={refreshList} />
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

  const matchingDetectors = searchDetectors(detectors, searchText)
  const sections = [
    { key: 'own', title: t('detectors.own'), records: matchingDetectors.filter(detector => detector.owner) },
    { key: 'company', title: t('detectors.company'), records: matchingDetectors.filter(detector => !detector.owner) }
  ]
  const searchField = (detectors.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
    <TextField
      label={t('detectors.search')}
      placeholder={t('detectors.searchPlaceholder')}
      value={searchText}
      inputMode='search'
      autoCorrect={false}
      onChangeText={setSearchText}
    />
  )

  return (
    <Screen header={header} footer={<Button {...addAction} />} isScrollable={false}>
      <SectionedList
        sections={sections}
        renderRow={detector => <DetectorListRow detector={detector} onPress={() => navigation.navigate('DetectorForm', { detectorId: detector.id })} />}
        loadState={loadState}
        header={searchField}
        footer={matchingDetectors.length === 0 && <Hint icon='magnify' text={t('detectors.noMatches')} />}
        {...refresh}
      />
    </Screen>
  )
}
