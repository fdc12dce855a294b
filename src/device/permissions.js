import { Linking, Platform } from 'react-native'
import { checkMultiple, checkNotifications, PERMISSIONS, requestMultiple, requestNotifications } from 'react-native-permissions'

const { ANDROID, IOS } = PERMISSIONS
const ANDROID_12_API_LEVEL = 31
const STATUSES_BEST_FIRST = ['granted', 'denied', 'blocked', 'unavailable']

function getSystemPermissions (isLocationRequiredForBluetooth) {
  if (Platform.OS === 'ios') return { bluetooth: [IOS.BLUETOOTH], camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE] }

  return {
    bluetooth: isLocationRequiredForBluetooth ? [ANDROID.ACCESS_FINE_LOCATION] : [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT],
    camera: [ANDROID.CAMERA],
    // Android 12 ignores a request for the precise location alone.
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]
  }
}

// An approximate location is enough. Bluetooth needs each of its permissions.
function combineStatuses (name, statusByPermission) {
  const statuses = STATUSES_BEST_FIRST.filter(status => Object.values(statusByPermission).includes(status))
  return name === 'location' ? statuses.at(0) : statuses.at(-1)
}

// iOS lets an app open only its own settings page.
function openSystemSettings (androidAction) {
  return Platform.OS === 'android' ? Linking.sendIntent(androidAction) : Linking.openSettings()
}

export function createPermissions () {
  const isLocationRequiredForBluetooth = Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL
  const systemPermissions = getSystemPermissions(isLocationRequiredForBluetooth)
  // On Android only a request reports 'blocked'. A check reports 'denied', which would offer a prompt that never appears.
  const blockedNames = new Set()

  async function checkPermission (name) {
    const status = name === 'notifications'
      ? (await checkNotifications()).status
      : combineStatuses(name, await checkMultiple(systemPermissions[name]))
    return status === 'denied' && blockedNames.has(name) ? 'blocked' : status
  }

  async function requestPermission (name) {
    const status = name === 'notifications'
      ? (await requestNotifications(['alert', 'sound'])).status
      : combineStatuses(name, await requestMultiple(systemPermissions[name]))
    if (status === 'blocked') blockedNames.add(name)

    // On iOS a Bluetooth request reports 'unavailable' while the radio is off, even if the driver allowed it.
    return checkPermission(name)
  }

  function openSettings () {
    // The driver may choose "Ask every time" there.
    blockedNames.clear()
    return Linking.openSettings()
  }

  return {
    isLocationRequiredForBluetooth,
    checkPermission,
    requestPermission,
    openSettings,
    openLocationSettings: () => openSystemSettings('android.settings.LOCATION_SOURCE_SETTINGS'),
    openBluetoothSettings: () => openSystemSettings('android.settings.BLUETOOTH_SETTINGS')
  }
}
