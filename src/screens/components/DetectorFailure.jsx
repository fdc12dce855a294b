import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { DetectorErrorCode } from '../../bluetooth'
import { useAnnouncement } from '../../hooks'
import { useServices } from '../../services'
import { Button, EmptyState } from '../../ui'

const APPEARANCES = {
  [DetectorErrorCode.BLUETOOTH_OFF]: { icon: 'bluetooth-off', tone: 'warning' },
  [DetectorErrorCode.BLUETOOTH_UNSUPPORTED]: { icon: 'cellphone-remove', tone: 'neutral' },
  [DetectorErrorCode.PERMISSION_DENIED]: { icon: 'bluetooth-connect', tone: 'primary' },
  [DetectorErrorCode.PERMISSION_BLOCKED]: { icon: 'lock-outline', tone: 'warning' },
  [DetectorErrorCode.LOCATION_SERVICES_OFF]: { icon: 'map-marker-off-outline', tone: 'warning' },
  [DetectorErrorCode.SCAN_FAILED]: { icon: 'timer-pause-outline', tone: 'warning' },
  [DetectorErrorCode.DETECTOR_NOT_FOUND]: { icon: 'magnify-close', tone: 'warning' },
  [DetectorErrorCode.CONNECTION_FAILED]: { icon: 'link-variant-off', tone: 'warning' },
  [DetectorErrorCode.CONNECTION_LOST]: { icon: 'link-variant-off', tone: 'warning' },
  [DetectorErrorCode.UNSUPPORTED_DETECTOR]: { icon: 'help-circle-outline', tone: 'neutral' },
  [DetectorErrorCode.WRONG_SERIAL]: { icon: 'swap-horizontal', tone: 'warning' },
  [DetectorErrorCode.TIMEOUT]: { icon: 'timer-sand-complete', tone: 'warning' },
  [DetectorErrorCode.NO_BLOW]: { icon: 'weather-windy', tone: 'warning' },
  [DetectorErrorCode.WEAK_BLOW]: { icon: 'weather-windy', tone: 'warning' },
  [DetectorErrorCode.LOW_BATTERY]: { icon: 'battery-alert-variant-outline', tone: 'warning' },
  [DetectorErrorCode.TEMPERATURE_OUT_OF_RANGE]: { icon: 'thermometer-alert', tone: 'warning' },
  [DetectorErrorCode.CALIBRATION_NEEDED]: { icon: 'wrench-outline', tone: 'danger' },
  [DetectorErrorCode.SENSOR_ERROR]: { icon: 'alert-outline', tone: 'danger' },
  [DetectorErrorCode.CANCELLED]: { icon: 'pause', tone: 'neutral' }
}

const PERMANENT_ERROR_CODES = [DetectorErrorCode.BLUETOOTH_UNSUPPORTED, DetectorErrorCode.UNSUPPORTED_DETECTOR]

/** Returns whether another attempt with the same phone and detector would fail in the same way. */
export function isPermanentFailure (errorCode) {
  return PERMANENT_ERROR_CODES.includes(errorCode)
}

/** Explains a `DetectorErrorCode` other than `OVER_RANGE`, and its next step. */
export function DetectorFailure ({ errorCode, children }) {
  const { t } = useTranslation()
  const { permissions } = useServices()
  const context = getPermissionTextContext(permissions)
  const title = t(`bluetooth.failure.${errorCode}.title`, { context })
  const message = t(`bluetooth.failure.${errorCode}.message`, { context })
  const action = errorCode === DetectorErrorCode.BLUETOOTH_OFF
    ? { label: t('bluetooth.openBluetoothSettings'), onPress: () => permissions.openBluetoothSettings() }
    : undefined
  useAnnouncement(`${title}. ${message}`)

  return <EmptyState {...APPEARANCES[errorCode]} title={title} message={message} action={action}>{children}</EmptyState>
}

/** The main action of a failure that is not permanent. */
export function RecoveryButton ({ errorCode, onRequestPermission, onRetry }) {
  const { t } = useTranslation()
  const { permissions } = useServices()

  switch (errorCode) {
    case DetectorErrorCode.PERMISSION_DENIED:
      return <Button label={t('bluetooth.allow')} onPress={onRequestPermission} />
    case DetectorErrorCode.PERMISSION_BLOCKED:
      return <Button label={t('common.openSettings')} onPress={() => permissions.openSettings()} />
    case DetectorErrorCode.LOCATION_SERVICES_OFF:
      return <Button label={t('bluetooth.openLocationSettings')} onPress={() => permissions.openLocationSettings()} />
    default:
      return <Button icon='refresh' label={t('common.retry')} onPress={onRetry} />
  }
}

// The system names the permission "Location" up to Android 11, "Nearby devices" from Android 12 and "Bluetooth" on iOS.
function getPermissionTextContext (permissions) {
  if (permissions.isLocationRequiredForBluetooth) return 'location'
  return Platform.OS === 'android' ? 'nearbyDevices' : undefined
}
