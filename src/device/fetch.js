import { AppRegistry, NativeModules, Platform } from 'react-native'

// Longer than the longest request timeout, which is a photo upload's 60 s.
const TIMER_EXTENSION_MS = 70 * 1000

/**
 * Returns a `fetch` that also settles in the background.
 *
 * React Native's `fetch` settles from a timer, and Android stops timers in the background unless a headless task
 * is running. BackgroundTimersModule.kt therefore starts an idle task for each request, and ends it by timeout.
 */
export function createFetch () {
  if (Platform.OS !== 'android') return request => fetch(request)

  AppRegistry.registerHeadlessTask('BackgroundTimers', () => () => new Promise(() => {}))
  return request => {
    NativeModules.BackgroundTimers.extendTimers(TIMER_EXTENSION_MS)
    return fetch(request)
  }
}
