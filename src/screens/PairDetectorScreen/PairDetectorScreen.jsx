import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { findDetectorForPairing, formatDetectorName } from '../../domain/detectors'
import { useAnnouncement } from '../../hooks'
import { selectCheckFlow } from '../../store/checkFlow'
import { saveDetectorStatus, savePairing, selectDetector, selectDetectors } from '../../store/detectors'
import { Button, EmptyState, Header, Screen } from '../../ui'
import { closeDetectorFlow } from '../components/closeDetectorFlow'
import { PairingStep } from './components/PairingStep'

/** Pairs a new detector, or with `detectorId` an existing one. With `isForCheck`, the measurement follows. */
export function PairDetectorScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const store = useStore()
  const { detectorId, isForCheck = false } = route.params ?? {}
  // A snapshot, so that a check in progress keeps its detector if an administrator deletes it.
  const [detector] = useState(() => {
    const state = store.getState()
    return selectDetector(state, detectorId) ?? (isForCheck ? selectCheckFlow(state).detector : undefined)
  })
  const [pairedDetector, setPairedDetector] = useState(null)
  useAnnouncement(pairedDetector && t('detectors.pairing.paired'))

  const handlePaired = useCallback(pairing => {
    // A detector that is already on record, such as the company's, is paired instead of added a second time.
    const knownDetector = detector ?? findDetectorForPairing(selectDetectors(store.getState()), pairing)
    if (!knownDetector) return navigation.replace('DetectorForm', { kind: 'ble', pairing })

    store.dispatch(savePairing({ detectorId: knownDetector.id, pairing }))
    store.dispatch(saveDetectorStatus({ detectorId: knownDetector.id, status: pairing.status }))
    if (isForCheck) navigation.replace('BleMeasure')
    else setPairedDetector(knownDetector)
  }, [detector, isForCheck, navigation, store])

  const header = (
    <Header
      title={t(detectorId ? 'detectors.pairing.title' : 'detectors.add')}
      subtitle={detector ? formatDetectorName(detector) : t('detectors.kind.ble')}
      onBack={navigation.goBack}
    />
  )

  if (pairedDetector) {
    return (
      <Screen header={header} footer={<Button label={t('common.done')} onPress={() => closeDetectorFlow(navigation)} />}>
        <EmptyState
          icon='check-bold'
          tone='success'
          title={t('detectors.pairing.paired')}
          message={t('detectors.pairing.pairedMessage', { name: formatDetectorName(pairedDetector) })}
        />
      </Screen>
    )
  }

  const photoAction = { icon: 'camera-outline', label: t('bluetooth.usePhoto'), onPress: () => navigation.replace('PhotoMeasure') }
  const standaloneAction = { label: t('detectors.pairing.addStandalone'), onPress: () => navigation.replace('DetectorForm', { kind: 'standalone' }) }

  return (
    <PairingStep
      header={header}
      detector={detector}
      scanAlternative={isForCheck ? photoAction : { ...standaloneAction, label: t('detectors.pairing.notListed') }}
      failureAlternative={isForCheck ? photoAction : standaloneAction}
      onPaired={handlePaired}
    />
  )
}
