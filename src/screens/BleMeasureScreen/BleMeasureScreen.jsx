import { useTranslation } from 'react-i18next'

import { DetectorErrorCode, MeasurementPhase } from '../../bluetooth'
import { Button, CallAdministratorButton, Screen, StatusBadge } from '../../ui'
import { DetectorFailure, isPermanentFailure, RecoveryButton } from '../components/DetectorFailure'
import { LeaveConfirmation } from '../components/LeaveConfirmation'
import { MeasureHeader } from '../components/MeasureHeader'
import { useCheckInProgress } from '../components/useCheckInProgress'
import { MeasurementProgress } from './components/MeasurementProgress'
import { OverRangeNotice } from './components/OverRangeNotice'
import { useBleMeasurement } from './useBleMeasurement'

// Either can mean that this phone's pairing points at another device, for example after a detector was replaced.
const STALE_PAIRING_ERROR_CODES = [DetectorErrorCode.DETECTOR_NOT_FOUND, DetectorErrorCode.WRONG_SERIAL]
// A photo of the same detector would not get around these.
const DETECTOR_FAULT_ERROR_CODES = [
  DetectorErrorCode.LOW_BATTERY,
  DetectorErrorCode.TEMPERATURE_OUT_OF_RANGE,
  DetectorErrorCode.CALIBRATION_NEEDED,
  DetectorErrorCode.SENSOR_ERROR
]

export function BleMeasureScreen ({ navigation }) {
  const { t } = useTranslation()
  const { type, detectorId, detector, pairing } = useCheckInProgress()
  const { errorCode, progress, deadlineMs, isSaving, requestPermission, retry } = useBleMeasurement(detectorId, pairing)
  const isPermanent = isPermanentFailure(errorCode)

  const header = <MeasureHeader checkType={type} />
  const photoButton = (
    <Button
      variant={isPermanent ? 'primary' : 'text'}
      icon='camera-outline'
      label={t('bluetooth.usePhoto')}
      disabled={isSaving}
      onPress={() => navigation.replace('PhotoMeasure')}
    />
  )

  if (!errorCode) {
    return (
      <Screen header={header} footer={photoButton}>
        <MeasurementProgress detector={detector} progress={progress} deadlineMs={deadlineMs} />
        <LeaveConfirmation isEnabled={progress.phase === MeasurementPhase.ANALYZING && !isSaving} textKey='bluetooth.leave' />
      </Screen>
    )
  }

  if (errorCode === DetectorErrorCode.OVER_RANGE) {
    return (
      <Screen header={header} footer={<><CallAdministratorButton />{photoButton}</>}>
        <OverRangeNotice onRetry={retry} />
      </Screen>
    )
  }

  const recoveryButton = !isPermanent && <RecoveryButton errorCode={errorCode} onRequestPermission={requestPermission} onRetry={retry} />

  return (
    <Screen header={header} footer={<>{recoveryButton}{photoButton}</>}>
      <DetectorFailure errorCode={errorCode}>
        {STALE_PAIRING_ERROR_CODES.includes(errorCode) && (
          <Button
            variant='tonal'
            label={t('bluetooth.pairAgain')}
            onPress={() => navigation.replace('PairDetector', { detectorId, isForCheck: true })}
          />
        )}
        {DETECTOR_FAULT_ERROR_CODES.includes(errorCode) && (
          <Button variant='tonal' label={t('bluetooth.chooseAnother')} onPress={() => navigation.goBack()} />
        )}
        {errorCode !== DetectorErrorCode.PERMISSION_DENIED && (
          <StatusBadge icon='information-outline' label={t('bluetooth.nothingRecorded')} isPlain />
        )}
      </DetectorFailure>
    </Screen>
  )
}
