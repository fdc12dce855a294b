import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { refreshDetectors, selectDetectorsLoadState } from '../../../store/detectors'
import { Button, EmptyState, Screen } from '../../../ui'
import { FirstLoadStatus } from '../../components/LoadStatus'

/** Check setup without a detector to choose: none is registered, or the list has never loaded. */
export function NoDetectors ({ header }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const loadState = useSelector(selectDetectorsLoadState)

  if (loadState.updatedAt === null) {
    return (
      <Screen header={header}>
        <FirstLoadStatus loadState={loadState} errorTitle={t('detectors.loadError')} onRetry={() => dispatch(refreshDetectors())} />
      </Screen>
    )
  }

  const footer = (
    <>
      <Button icon='plus' label={t('checkSetup.addDetector')} onPress={() => navigation.navigate('AddDetector')} />
      <Button variant='text' label={t('checkSetup.openDetectors')} onPress={() => navigation.popTo('Tabs', { screen: 'Detectors' })} />
    </>
  )
  return (
    <Screen header={header} footer={footer}>
      <EmptyState icon='gauge' title={t('checkSetup.noDetectors')} message={t('checkSetup.noDetectorsMessage')} />
    </Screen>
  )
}
