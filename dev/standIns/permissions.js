/**
 * Each permission setting is a status, or `undetermined`: not granted yet, and granted when the app asks.
 * The system settings screens are the control panel, so opening one shows a notice there.
 */
export function createPermissions (simulatedPhone) {
  const getSetting = name => simulatedPhone.getSettings().permissions[name]
  const checkPermission = async name => getSetting(name) === 'undetermined' ? 'denied' : getSetting(name)
  const showSettingsNotice = async title =>
    simulatedPhone.showNotification({ id: 'system-settings', title, body: 'Change it in this panel, then return to the app.' })

  return {
    checkPermission,
    async requestPermission (name) {
      if (getSetting(name) === 'undetermined') simulatedPhone.setPermission(name, 'granted')
      return checkPermission(name)
    },
    openSettings: () => showSettingsNotice('App settings opened'),
    openLocationSettings: () => showSettingsNotice('Location settings opened'),
    openBluetoothSettings: () => showSettingsNotice('Bluetooth settings opened'),
    get isLocationRequiredForBluetooth () {
      return simulatedPhone.getSettings().isOldAndroid
    }
  }
}
