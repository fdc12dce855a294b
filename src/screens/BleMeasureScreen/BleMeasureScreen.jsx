import { useTranslation } from 'react-i18next'

import { DetectorErrorCode } from '../../bluetooth'
import { Banner, Button, CallAdministratorButton, Screen, StatusBadge } from '../../ui'
import { DetectorFailure, isPermanentFailure, RecoveryButton } from '../components/DetectorFailure'
import { MeasureHeader } from '../components/MeasureHeader'
import { useCheckInProgress } from '../components/useCheckInProgress'
import { MeasurementProgress } from './components/MeasurementProgress'
import { useBleMeasurement } from './useBleMeasurement'

// Either can mean that this phone's pairing points at another device, for example after a detector was replaced.
const STALE_PAIRING_ERROR_CODES = [DetectorErrorCode.DETECTOR_NOT_FOUND, DetectorErrorCode.WRONG_SERIAL]

export function BleMeasureScreen ({ navigation }) {
  const { t } = useTranslation()
  const { type, detectorId, detector, pairing } = useCheckInProgress()
  const { errorCode, progress, deadlineMs, isSaving, requestPermission, retry } = useBleMeasurement(detectorId, pairing)
  const isPhotoOnlyOption = isPermanentFailure(errorCode)
  const isOverRange = errorCode === DetectorErrorCode.OVER_RANGE

  const footer = (
    <>
      {errorCode && !isPhotoOnlyOption && <RecoveryButton errorCode={errorCode} onRequestPermission={requestPermission} onRetry={retry} />}
      <Button
        variant={isPhotoOnlyOption ? 'primary' : 'text'}
        icon='camera-outline'
        label={t('bluetooth.usePhoto')}
        disabled={isSaving}
        onPress={() => navigation.replace('PhotoMeasure')}
      />
    </>
  )

  return (
    <Screen header={<MeasureHeader checkType={type} />} footer={footer}>
      {!errorCode && <MeasurementProgress detector={detector} progress={progress} deadlineMs={deadlineMs} />}
      {isOverRange && (
        <>
          <Banner tone='danger' isProminent title={t('common.doNotDrive')} message={t('bluetooth.failure.over_range.warning')} />
          <CallAdministratorButton />
        </>
      )}
      {errorCode && (
        <DetectorFailure errorCode={errorCode}>
          {STALE_PAIRING_ERROR_CODES.includes(errorCode) && (
            <Button
              variant='tonal'
              label={t('bluetooth.pairAgain')}
              onPress={() => navigation.replace('PairDetector', { detectorId, isForCheck: true })}
            />
          )}
          {errorCode !== DetectorErrorCode.PERMISSION_DENIED && (
            <StatusBadge icon='information-outline' label={t('bluetooth.nothingRecorded')} isPlain />
          )}
        </DetectorFailure>
      )}
    </Screen>
  )
}
