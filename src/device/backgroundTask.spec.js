import '../../test/fakes/nativeModules'
import { waitFor } from '@testing-library/react-native'
import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native'

import { backgroundTask } from './backgroundTask'

const { configure, finish } = NativeModules.RNBackgroundFetch
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation()

function runHeadlessTask (event) {
  const [, getTask] = registerHeadlessTask.mock.lastCall
  return getTask()(event)
}

beforeEach(() => jest.clearAllMocks())

it('schedules the task to survive termination and a reboot', () => {
  backgroundTask.register(async () => {})

  expect(configure).toHaveBeenCalledWith(expect.objectContaining({ stopOnTerminate: false, startOnBoot: true, enableHeadless: true }))
})

it('finishes the task only after the handler has resolved', async () => {
  let resolveHandler
  backgroundTask.register(() => new Promise(resolve => { resolveHandler = resolve }))

  DeviceEventEmitter.emit('fetch', { taskId: 'task', timeout: false })
  expect(finish).not.toHaveBeenCalled()
  resolveHandler()

  await waitFor(() => expect(finish).toHaveBeenCalledWith('task'))
})

it('finishes the task at once when the system reports a timeout', () => {
  backgroundTask.register(() => new Promise(() => {}))

  DeviceEventEmitter.emit('fetch', { taskId: 'task', timeout: true })

  expect(finish).toHaveBeenCalledWith('task')
})

it('finishes a headless task whose handler rejects', async () => {
  backgroundTask.register(() => Promise.reject(new Error('Handler failed')))

  await expect(runHeadlessTask({ taskId: 'task', timeout: false })).rejects.toThrow('Handler failed')

  expect(finish).toHaveBeenCalledWith('task')
})

it('finishes a timed-out headless task without running the handler', async () => {
  const handler = jest.fn()
  backgroundTask.register(handler)

  await runHeadlessTask({ taskId: 'task', timeout: true })

  expect(handler).not.toHaveBeenCalled()
  expect(finish).toHaveBeenCalledWith('task')
})
