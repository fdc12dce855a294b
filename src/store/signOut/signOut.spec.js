import { createTestApp, getSyncState, recordCheck, setAirplaneMode, signInAs, waitUntilIdle } from '../../../test/support'
import { selectAuthStatus } from '../auth'
import { signOut } from '.'

it('is blocked while a check is queued', async () => {
  const app = await createTestApp()
  await setAirplaneMode(app, true)
  await recordCheck(app)

  expect(await app.store.dispatch(signOut())).toBe(false)
  expect(selectAuthStatus(app.store.getState())).toBe('signed_in')
})

it('is blocked while only a photo is queued', async () => {
  const app = await createTestApp()
  app.server.failNextRequest('uploadPhoto', 503)
  await recordCheck(app)

  expect(await app.store.dispatch(signOut())).toBe(false)
})

it('keeps a failed check for the next sign-in of its driver', async () => {
  const app = await createTestApp()
  app.server.failNextRequest('createCheck', 422)
  const checkId = await recordCheck(app)

  expect(await app.store.dispatch(signOut())).toBe(true)
  const restartedApp = await app.crashAndRestart()
  await signInAs(restartedApp, app.server.driver)

  expect(getSyncState(restartedApp, checkId)).toBe('failed')
})

it('revokes the token and removes it from the keychain', async () => {
  const { store, server, services } = await createTestApp()
  const { token } = JSON.parse(services.keychain.session)

  await store.dispatch(signOut())
  await waitUntilIdle()

  expect(server.getRequests('signOut')).toEqual([expect.objectContaining({ token })])
  expect(services.keychain.session).toBeNull()
})

it('works offline and lasts through a restart', async () => {
  const app = await createTestApp()
  await setAirplaneMode(app, true)

  await app.store.dispatch(signOut())
  const { store } = await app.crashAndRestart()

  expect(selectAuthStatus(store.getState())).toBe('signed_out')
})

it('removes the profile and the caches from storage', async () => {
  const { store, services } = await createTestApp()

  await store.dispatch(signOut())

  expect([...services.keyValueStorage.values.values()].join()).not.toMatch(/Aiko|Hiace|BACtrack/)
})
