import BackgroundFetch from 'react-native-background-fetch'

const SCHEDULE = {
  // The shortest interval that either system allows, in minutes.
  minimumFetchInterval: 15,
  // The remaining options apply to Android only.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true
}

// iOS rejects the configuration when Background App Refresh is off. The other upload triggers remain.
function ignoreConfigurationError () {}

export const backgroundTask = {
  /** Must be called while the bundle loads: Android starts the headless task right afterward. */
  register (handler) {
    const finishTask = taskId => BackgroundFetch.finish(taskId)
    const runTask = taskId => handler().finally(() => finishTask(taskId))

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => timeout ? finishTask(taskId) : runTask(taskId))
    BackgroundFetch.configure(SCHEDULE, runTask, finishTask).catch(ignoreConfigurationError)
  }
}
