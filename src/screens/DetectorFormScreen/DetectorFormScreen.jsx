import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { selectDetector } from '../../store/detectors'
import { Header, Hint, KeyValueRow, RowGroup, Screen } from '../../ui'
import { DetectorRow } from '../components/DetectorRow'
import { ConnectionSection } from './components/ConnectionSection'
import { DetectorEditor } from './components/DetectorEditor'

/** Adds a detector of `kind` (with its `pairing`), edits the driver's own, or shows the company's read-only. */
export function DetectorFormScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const store = useStore()
  const { detectorId, kind, pairing } = route.params
  // A snapshot, so that neither a refresh nor deleting the detector changes the form while it is open.
  const [detector] = useState(() => selectDetector(store.getState(), detectorId))

  if (!detector || detector.owner) return <DetectorEditor detector={detector} kind={detector?.kind ?? kind} newPairing={pairing} />

  return (
    <Screen header={<Header title={t('detectors.form.companyTitle')} onBack={navigation.goBack} />}>
      <RowGroup>
        <DetectorRow detector={detector} />
        <KeyValueRow icon='gauge' label={t('detectors.form.unit')} value={t(`common.unit.${detector.unit}`)} />
      </RowGroup>
      <Hint text={t('detectors.form.companyHint')} />
      {detector.kind === 'ble' && <ConnectionSection detectorId={detector.id} />}
    </Screen>
  )
}
