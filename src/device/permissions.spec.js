import { Linking, Platform } from 'react-native'
import { checkMultiple, checkNotifications, requestMultiple, requestNotifications } from 'react-native-permissions'

import { createPermissions } from './permissions'

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION'
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION'
const BLUETOOTH_SCAN = 'android.permission.BLUETOOTH_SCAN'
const BLUETOOTH_CONNECT = 'android.permission.BLUETOOTH_CONNECT'

function createPermissionsOn (platform, version = 34) {
  jest.replaceProperty(Platform, 'OS', platform)
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
  return createPermissions()
}

beforeEach(() => jest.clearAllMocks())

it.each([
  ['bluetooth', 'android', 30, [FINE_LOCATION]],
  ['bluetooth', 'android', 31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
  ['bluetooth', 'ios', '17.0', ['ios.permission.BLUETOOTH']],
  ['location', 'android', 31, [FINE_LOCATION, COARSE_LOCATION]],
  ['location', 'ios', '17.0', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['camera', 'android', 31, ['android.permission.CAMERA']],
  ['camera', 'ios', '17.0', ['ios.permission.CAMERA']]
])('requests %s on %s %s as %j', async (name, platform, version, expectedPermissions) => {
  await createPermissionsOn(platform, version).requestPermission(name)

  expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions)
})

it.each([
  ['android', 30, true],
  ['android', 31, false],
  ['ios', '17.0', false]
])('on %s %s requires location for Bluetooth: %j', (platform, version, isRequired) => {
  expect(createPermissionsOn(platform, version).isLocationRequiredForBluetooth).toBe(isRequired)
})

it('counts an approximate location as granted', async () => {
  checkMultiple.mockResolvedValueOnce({ [FINE_LOCATION]: 'denied', [COARSE_LOCATION]: 'granted' })

  expect(await createPermissionsOn('android').checkPermission('location')).toBe('granted')
})

it('counts Bluetooth as denied when one of its permissions is', async () => {
  checkMultiple.mockResolvedValueOnce({ [BLUETOOTH_SCAN]: 'granted', [BLUETOOTH_CONNECT]: 'denied' })

  expect(await createPermissionsOn('android').checkPermission('bluetooth')).toBe('denied')
})

it('reports Bluetooth as granted on iOS when the radio is off during the request', async () => {
  requestMultiple.mockResolvedValueOnce({ 'ios.permission.BLUETOOTH': 'unavailable' })
  checkMultiple.mockResolvedValueOnce({ 'ios.permission.BLUETOOTH': 'granted' })

  expect(await createPermissionsOn('ios').requestPermission('bluetooth')).toBe('granted')
})

it.each([
  ['openLocationSettings', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ['openBluetoothSettings', 'android.settings.BLUETOOTH_SETTINGS']
])('%s sends the Android intent %s', async (methodName, expectedAction) => {
  await createPermissionsOn('android')[methodName]()

  expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction)
})

describe('after Android has blocked a request', () => {
  let permissions

  beforeEach(async () => {
    permissions = createPermissionsOn('android')
    requestNotifications.mockResolvedValue({ status: 'blocked' })
    checkNotifications.mockResolvedValue({ status: 'denied' })
    await permissions.requestPermission('notifications')
  })

  it('reports blocked from later checks', async () => {
    expect(await permissions.checkPermission('notifications')).toBe('blocked')
  })

  it('reports granted once the system does', async () => {
    checkNotifications.mockResolvedValue({ status: 'granted' })

    expect(await permissions.checkPermission('notifications')).toBe('granted')
  })

  it('allows a new request after a visit to the settings', async () => {
    await permissions.openSettings()

    expect(await permissions.checkPermission('notifications')).toBe('denied')
  })
})
