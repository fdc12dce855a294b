import '../../test/fakes/nativeModules'
import { AppRegistry, NativeModules, Platform } from 'react-native'

import { PHOTO_TIMEOUT_MS } from '../store/outbox/uploadPart'
import { createFetch } from './fetch'

const { extendTimers } = NativeModules.BackgroundTimers
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation()
const request = new Request('https://clearstart.example.com/me')
const response = new Response('{}')

beforeEach(() => {
  jest.clearAllMocks()
  jest.spyOn(global, 'fetch').mockResolvedValue(response)
})

it.each(['android', 'ios'])('resolves to the response on %s', async platform => {
  jest.replaceProperty(Platform, 'OS', platform)

  expect(await createFetch()(request)).toBe(response)
})

it('keeps Android timers running past the longest request timeout', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')

  await createFetch()(request)

  expect(extendTimers.mock.lastCall[0]).toBeGreaterThan(PHOTO_TIMEOUT_MS)
})

it('registers the idle task under the name of the Android module', () => {
  jest.replaceProperty(Platform, 'OS', 'android')

  createFetch()

  expect(registerHeadlessTask).toHaveBeenCalledWith('BackgroundTimers', expect.any(Function))
})

it('does not call the Android module on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios')

  await createFetch()(request)

  expect(extendTimers).not.toHaveBeenCalled()
})
