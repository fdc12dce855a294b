import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'

/** Keeps the screen on during `measureBreath`: a measurement can outlast the auto-lock, and locking cancels it. */
export function withKeepAwake (bleDetector) {
  let measurementCount = 0

  function measureBreath (options) {
    // A retry can start before the aborted measurement has settled.
    measurementCount += 1
    activateKeepAwake()
    return bleDetector.measureBreath(options).finally(() => {
      measurementCount -= 1
      if (measurementCount === 0) deactivateKeepAwake()
    })
  }

  return { ...bleDetector, measureBreath }
}
