import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { getErrorMessage } from '../../api'
import { CHECK_TYPES } from '../../domain/badges'
import { isPairingRequired } from '../../domain/checkSetup'
import { useAsyncAction } from '../../hooks'
import { startCheck } from '../../store/checkFlow'
import { Button, ErrorBanner, Header, Hint, OptionTiles, Screen } from '../../ui'
import { DetectorOptions } from './components/DetectorOptions'
import { DriveFields } from './components/DriveFields'
import { NoDetectors } from './components/NoDetectors'
import { useCheckSetup } from './useCheckSetup'

const CHECK_TYPE_ICONS = { pre: 'key-variant', post: 'parking' }

function getMeasureRoute (detector, pairings) {
  if (isPairingRequired(detector, pairings)) return { name: 'PairDetector', params: { detectorId: detector.id, isForCheck: true } }
  return { name: detector.kind === 'ble' ? 'BleMeasure' : 'PhotoMeasure' }
}

export function CheckSetupScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const setup = useCheckSetup(route.params)
  const { type, reservation, vehicleId, detector, pairings } = setup
  const measureRoute = detector && getMeasureRoute(detector, pairings)
  const start = useAsyncAction(async () => {
    await dispatch(startCheck({ type, reservationId: reservation?.id, vehicleId, detectorId: detector.id }))
    if (navigation.isFocused()) navigation.navigate(measureRoute.name, measureRoute.params)
  })
  const header = <Header title={t('checkSetup.title')} step={1} onClose={() => navigation.goBack()} />

  if (!detector) return <NoDetectors header={header} />

  const footer = (
    <>
      {start.error && <ErrorBanner message={getErrorMessage(start.error)} />}
      <Button label={t(`checkSetup.start.${measureRoute.name}`)} isLoading={start.isPending} onPress={() => start.run()} />
    </>
  )

  return (
    <Screen header={header} footer={footer}>
      <OptionTiles
        label={t('checkSetup.checkType')}
        options={CHECK_TYPES.map(id => ({ id, icon: CHECK_TYPE_ICONS[id], title: t(`common.checkType.${id}`) }))}
        selectedId={type}
        onSelect={setup.selectType}
      />
      <DriveFields setup={setup} />
      <DetectorOptions setup={setup} />
      <Hint text={t('checkSetup.hint')} />
    </Screen>
  )
}
