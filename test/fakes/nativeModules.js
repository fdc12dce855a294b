// Native modules for the device libraries, so that their real JavaScript runs in tests.
// Import this file first: the libraries read NativeModules when they load.
import { NativeModules } from 'react-native'

function createEventEmitterModule (methods) {
  return { addListener () {}, removeListeners () {}, ...methods }
}

const createAsyncMock = result => jest.fn(async () => result)

/** File contents by path. `cp` and `mv` refuse to overwrite, as on iOS. `unlink` refuses a missing file, as on Android. */
export const files = new Map()
/** Keychain items by service. */
export const keychainItems = new Map()
const storedValues = new Map()

function copyFile (sourcePath, destinationPath, callback) {
  if (!files.has(sourcePath) || files.has(destinationPath)) return callback(`Cannot copy ${sourcePath} to ${destinationPath}`)
  files.set(destinationPath, files.get(sourcePath))
  callback()
}

Object.assign(NativeModules, {
  BackgroundTimers: { extendTimers: jest.fn() },
  NotifeeApiModule: createEventEmitterModule({
    cancelNotification: createAsyncMock(),
    cancelTriggerNotifications: createAsyncMock(),
    createChannel: createAsyncMock(),
    createTriggerNotification: createAsyncMock(),
    displayNotification: createAsyncMock(),
    getNotificationSettings: createAsyncMock({ android: { alarm: 1 } })
  }),
  ReactNativeBlobUtil: createEventEmitterModule({
    // The library checks for these two when it loads.
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    getConstants: () => ({ DocumentDir: '/documents' }),
    exists: (path, callback) => callback(files.has(path)),
    cp: jest.fn(copyFile),
    mv: (sourcePath, destinationPath, callback) => copyFile(sourcePath, destinationPath, error => {
      if (!error) files.delete(sourcePath)
      callback(error)
    }),
    unlink: (path, callback) => callback(files.delete(path) ? null : `Failed to delete ${path}`)
  }),
  RNAsyncStorage: {
    getValues: async (database, keys) => keys.map(key => ({ key, value: storedValues.get(`${database}/${key}`) })),
    setValues: jest.fn(async (database, entries) => entries.forEach(({ key, value }) => storedValues.set(`${database}/${key}`, value))),
    removeValues: async (database, keys) => keys.forEach(key => storedValues.delete(`${database}/${key}`))
  },
  RNBackgroundFetch: createEventEmitterModule({ configure: createAsyncMock(), finish: jest.fn() }),
  RNCConfigModule: { getConfig: () => ({ config: { API_URL: 'https://clearstart.example.com' } }) },
  RNCGeolocation: createEventEmitterModule({ setConfiguration: jest.fn(), getCurrentPosition: jest.fn() }),
  RNCNetInfo: createEventEmitterModule({ configure () {}, getCurrentState: createAsyncMock({ type: 'wifi', isConnected: true }) }),
  RNKeychainManager: {
    setGenericPasswordForOptions: async (options, username, password) => keychainItems.set(options.service, { ...options, username, password }),
    getGenericPasswordForOptions: async ({ service }) => keychainItems.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => keychainItems.delete(service)
  },
  TextRecognition: { recognize: jest.fn() }
})
