import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectPairing } from '../../../store/detectors'
import { Banner, Button, ErrorBanner, Header, Screen } from '../../../ui'
import { LeaveConfirmation } from '../../components/LeaveConfirmation'
import { useDetectorForm } from '../useDetectorForm'
import { ConnectionSection } from './ConnectionSection'
import { DeleteDetectorButton } from './DeleteDetectorButton'
import { DetectorFields } from './DetectorFields'

export function DetectorEditor ({ detector, kind, newPairing }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const pairing = useSelector(state => newPairing ?? selectPairing(state, detector?.id))
  const { form, failure, hasUnsavedInput, submitForm, removeDetector } = useDetectorForm({ detector, kind, newPairing })

  const header = (
    <Header title={t(detector ? 'detectors.form.editTitle' : 'detectors.add')} subtitle={t(`detectors.kind.${kind}`)} onBack={navigation.goBack} />
  )
  const footer = (
    <>
      {failure && <ErrorBanner {...failure} />}
      <Button label={t('detectors.form.save')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
    </>
  )

  return (
    <Screen header={header} footer={footer}>
      {newPairing && (
        <Banner tone='success' icon='bluetooth-connect' title={t('detectors.form.pairedTitle')} message={t('detectors.form.pairedMessage')} />
      )}
      {detector?.kind === 'ble' && <ConnectionSection detectorId={detector.id} />}
      <DetectorFields form={form} isSerialReported={Boolean(pairing?.serial)} />
      {detector && <DeleteDetectorButton detector={detector} onDelete={removeDetector} />}
      <LeaveConfirmation isEnabled={hasUnsavedInput} textKey='detectors.form.discard' />
    </Screen>
  )
}
