import { version } from '../../package.json'
import { createBleDetector } from '../../src/bluetooth'
import { createWebSocketPushGateway } from '../../src/push'
import { createBluetoothSimulator } from '../bluetooth'
import { createCameraAndRecognizer } from './camera'
import { createNetwork } from './network'
import { createPermissions } from './permissions'
import { createStorage } from './storage'
import { watchSetting } from './watchSetting'

const DEPOT_POSITION = { lat: 35.6284, lng: 139.7387 }

/** Builds the app's `services` object for the browser, driven by the control panel's simulated phone. */
export function createPreviewServices (simulatedPhone) {
  const apiBaseUrl = `${window.location.origin}/api`
  const { fetch, WebSocket, networkState } = createNetwork(simulatedPhone)
  const permissions = createPermissions(simulatedPhone)
  const bluetooth = createBluetoothSimulator()
  simulatedPhone.updateSettings({ bluetoothControls: bluetooth.controls })

  return {
    apiBaseUrl,
    appVersion: version,
    fetch,
    networkState,
    permissions,
    ...createStorage(simulatedPhone),
    ...createCameraAndRecognizer(simulatedPhone),
    bleDetector: createBleDetector({ transport: bluetooth.transport, permissions }),
    pushGateway: createWebSocketPushGateway({ apiBaseUrl, WebSocket }),
    location: {
      async getCurrentPosition () {
        if (await permissions.checkPermission('location') !== 'granted') throw new Error('Location permission is not granted')
        return DEPOT_POSITION
      }
    },
    appState: {
      subscribe: listener => watchSetting(simulatedPhone, 'isInBackground', isInBackground => listener(!isInBackground))
    },
    notifications: {
      displayNotification: async notification => simulatedPhone.showNotification(notification),
      cancelNotification: async id => simulatedPhone.removeNotification(id),
      replaceScheduledNotifications: async scheduledNotifications => simulatedPhone.updateSettings({ scheduledNotifications })
    },
    backgroundTask: {
      register: handler => watchSetting(simulatedPhone, 'backgroundTaskRunCount', () => handler())
    }
  }
}
