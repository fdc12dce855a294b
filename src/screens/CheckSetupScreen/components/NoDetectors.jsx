import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { refreshDetectors, selectDetectorsLoadState } from '../../../store/detectors'
import { Button, EmptyState, Screen, Skeleton } from '../../../ui'

/** Check setup without a detector to choose: none is registered, or the list has never loaded. */
export function NoDetectors ({ header }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { isLoading, error, updatedAt } = useSelector(selectDetectorsLoadState)

  if (updatedAt === null && isLoading) return <Screen header={header}><Skeleton /></Screen>
  if (updatedAt === null) {
    return (
      <Screen header={header} footer={<Button label={t('common.retry')} onPress={() => dispatch(refreshDetectors())} />}>
        <EmptyState icon='cloud-off-outline' tone='warning' title={t('checkSetup.detectorsUnavailable')} message={error} />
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
