import { useTranslation } from 'react-i18next'

import { formatDetectorName, supportsAdapter } from '../../../domain/detectors'
import { Button, Screen } from '../../../ui'
import { DetectorFailure, isPermanentFailure, RecoveryButton } from '../../components/DetectorFailure'
import { Instruction } from '../../components/Instruction'
import { usePairing } from '../usePairing'
import { NearbyDevices } from './NearbyDevices'
import { ScanPulse } from './ScanPulse'

/** `scanAlternative` and `failureAlternative` hold the Button props of the way forward without Bluetooth. */
export function PairingStep ({ header, detector, scanAlternative, failureAlternative, onPaired }) {
  const { t } = useTranslation()
  const serial = detector?.serial
  const { errorCode, devices, selectedDevice, selectDevice, requestPermission, retry } = usePairing({ expectedSerial: serial, onPaired })

  if (errorCode) {
    const isPermanent = isPermanentFailure(errorCode)
    const footer = (
      <>
        {!isPermanent && <RecoveryButton errorCode={errorCode} onRequestPermission={requestPermission} onRetry={retry} />}
        <Button variant={isPermanent ? 'primary' : 'text'} {...failureAlternative} />
      </>
    )
    return <Screen header={header} footer={footer}><DetectorFailure errorCode={errorCode} /></Screen>
  }

  if (selectedDevice) {
    return (
      <Screen header={header} footer={<Button variant='text' label={t('common.cancel')} onPress={() => selectDevice(null)} />}>
        <ScanPulse icon='bluetooth-connect' />
        <Instruction
          title={t('detectors.pairing.connecting', { name: formatDetectorName(selectedDevice) })}
          message={t('detectors.pairing.connectingHint')}
        />
      </Screen>
    )
  }

  return (
    <Screen header={header} footer={<Button variant='text' {...scanAlternative} />}>
      <ScanPulse icon='bluetooth' />
      <Instruction
        title={t('detectors.pairing.searching')}
        message={t('detectors.pairing.searchingHint', { serial, context: serial ? 'serial' : undefined })}
      />
      <NearbyDevices
        devices={devices.filter(device => !detector || supportsAdapter(detector, device.adapterId))}
        detectorId={detector?.id}
        onSelect={selectDevice}
      />
    </Screen>
  )
}
