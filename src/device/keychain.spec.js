import { keychainItems } from '../../test/fakes/nativeModules'
import { keychain } from './keychain'

it('reads the session that it wrote', async () => {
  await keychain.writeSession('session')

  expect(await keychain.readSession()).toBe('session')
})

it('reads null after the session is deleted', async () => {
  await keychain.writeSession('session')

  await keychain.deleteSession()

  expect(await keychain.readSession()).toBeNull()
})

it('stores the session on this device only, readable while it is locked', async () => {
  await keychain.writeSession('session')

  expect([...keychainItems.values()]).toEqual([
    expect.objectContaining({ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' })
  ])
})
