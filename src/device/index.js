import { version } from '../../package.json'
import { createBleDetector } from '../bluetooth'
import { createWebSocketPushGateway } from '../push'
import { readApiUrl } from './apiUrl'
import { appState } from './appState'
import { backgroundTask } from './backgroundTask'
import { createBleTransport } from './bleTransport'
import { camera } from './camera'
import { createFetch } from './fetch'
import { withKeepAwake } from './keepAwake'
import { keychain } from './keychain'
import { keyValueStorage } from './keyValueStorage'
import { createLocation } from './location'
import { createNetworkState } from './networkState'
import { createNotifications } from './notifications'
import { createPermissions } from './permissions'
import { photoFiles } from './photoFiles'
import { textRecognizer } from './textRecognizer'

/** Builds the app's `services` object from the phone's native libraries. */
export function createDeviceServices ({ allowsCleartext }) {
  const apiBaseUrl = readApiUrl({ allowsCleartext })
  const permissions = createPermissions()

  return {
    apiBaseUrl,
    appState,
    appVersion: version,
    backgroundTask,
    bleDetector: withKeepAwake(createBleDetector({ transport: createBleTransport(), permissions })),
    camera,
    fetch: createFetch(),
    keychain,
    keyValueStorage,
    location: createLocation(),
    networkState: createNetworkState(),
    notifications: createNotifications(),
    permissions,
    photoFiles,
    pushGateway: createWebSocketPushGateway({ apiBaseUrl, WebSocket }),
    textRecognizer
  }
}
