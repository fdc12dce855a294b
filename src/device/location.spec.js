import '../../test/fakes/nativeModules'
import { NativeModules } from 'react-native'

import { createLocation } from './location'

const { getCurrentPosition, setConfiguration } = NativeModules.RNCGeolocation

it('stops the library from prompting for permission', () => {
  createLocation()

  expect(setConfiguration).toHaveBeenCalledWith(expect.objectContaining({ skipPermissionRequests: true }))
})

it('resolves to the coordinates', async () => {
  getCurrentPosition.mockImplementation((options, onPosition) => onPosition({ coords: { latitude: 35.6, longitude: 139.7 } }))

  expect(await createLocation().getCurrentPosition({ timeoutMs: 10000 })).toEqual({ lat: 35.6, lng: 139.7 })
})

it('rejects when the native request reaches the given timeout', async () => {
  getCurrentPosition.mockImplementation(({ timeout }, onPosition, onError) => onError({ code: 3, message: `No fix in ${timeout} ms` }))

  await expect(createLocation().getCurrentPosition({ timeoutMs: 10000 })).rejects.toThrow('No fix in 10000 ms')
})
