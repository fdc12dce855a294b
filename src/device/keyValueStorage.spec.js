import '../../test/fakes/nativeModules'
import { NativeModules } from 'react-native'

import { keyValueStorage } from './keyValueStorage'

it('writes to the database that installed apps already use', async () => {
  await keyValueStorage.setItem('outbox', 'entries')

  expect(NativeModules.RNAsyncStorage.setValues).toHaveBeenCalledWith('clearstart', [{ key: 'outbox', value: 'entries' }])
})

it('reads null for a removed key', async () => {
  await keyValueStorage.setItem('outbox', 'entries')

  await keyValueStorage.removeItem('outbox')

  expect(await keyValueStorage.getItem('outbox')).toBeNull()
})

it('rejects a write that the database refuses', async () => {
  NativeModules.RNAsyncStorage.setValues.mockRejectedValueOnce(new Error('database or disk is full'))

  await expect(keyValueStorage.setItem('outbox', 'entries')).rejects.toThrow('disk is full')
})
