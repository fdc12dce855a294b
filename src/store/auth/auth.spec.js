import {
  buildCheck, buildReservation, createFakeServer, createTestApp, SIGN_IN_CODE, signInAs, waitUntilIdle
} from '../../../test/support'
import { NetworkError } from '../../api'
import { selectChecks } from '../checks'
import { selectDetectors } from '../detectors'
import { refreshAll } from '../refresh'
import { refreshReservations, selectReservations } from '../reservations'
import { callApi, getSessionToken, refreshProfile, requestSignInCode, selectAuthStatus, selectUser, signIn } from '.'

const DAY_MS = 24 * 60 * 60 * 1000

beforeEach(() => jest.useFakeTimers())

describe('signing in', () => {
  it('accepts an address and a code as people type them', async () => {
    const { store } = await createTestApp({ isSignedIn: false })

    await store.dispatch(signIn({ email: ' Aiko@Example.com ', code: '１２３ ４５６' }))

    expect(selectUser(store.getState()).display_name).toBe('Aiko Mori')
  })

  it('rejects a wrong code', async () => {
    const { store } = await createTestApp({ isSignedIn: false })

    await expect(store.dispatch(signIn({ email: 'aiko@example.com', code: '000000' }))).rejects.toMatchObject({ code: 'code_incorrect' })
    expect(selectAuthStatus(store.getState())).toBe('signed_out')
  })

  it('throws a NetworkError offline', async () => {
    const { store, server } = await createTestApp({ isSignedIn: false })
    server.isReachable = false

    await expect(store.dispatch(requestSignInCode('aiko@example.com'))).rejects.toThrow(NetworkError)
  })

  it('lasts for the process when the keychain refuses the token', async () => {
    const { store, services } = await createTestApp({ isSignedIn: false })
    jest.spyOn(services.keychain, 'writeSession').mockRejectedValue(new Error('Keystore error'))

    await store.dispatch(signIn({ email: 'aiko@example.com', code: SIGN_IN_CODE }))

    expect(await store.dispatch(callApi('GET', '/me'))).toMatchObject({ email: 'aiko@example.com' })
  })
})

describe('the token', () => {
  it('is in the keychain and in neither the store nor its storage', async () => {
    const { store, services } = await createTestApp()

    const token = await store.dispatch(getSessionToken())

    expect(services.keychain.session).toContain(token)
    expect(JSON.stringify([store.getState(), ...services.keyValueStorage.values])).not.toContain(token)
  })

  it.each([['a day later', DAY_MS, 1], ['after the clock moves back a day', -DAY_MS, 1], ['not within a day', DAY_MS - 1, 0]])(
    'is renewed %s',
    async (_, elapsedMs, expectedRenewalCount) => {
      const { store, server, services } = await createTestApp()
      jest.setSystemTime(Date.now() + elapsedMs)

      await store.dispatch(refreshProfile())
      await waitUntilIdle()

      expect(server.getRequests('refreshToken')).toHaveLength(expectedRenewalCount)
      expect(services.keychain.session).toContain(server.requests.at(-1).token)
    }
  )

  it('stays valid when a late 401 for the previous token arrives', async () => {
    const app = await createTestApp()
    app.server.expireTokens()
    const hold = app.server.holdNextRequest('getProfile')
    app.store.dispatch(refreshProfile())
    await signInAs(app, app.server.driver)

    hold.release()
    await waitUntilIdle()

    expect(selectAuthStatus(app.store.getState())).toBe('signed_in')
  })
})

describe('a switch of driver', () => {
  function createAppWithData () {
    return createTestApp({ server: createFakeServer({ reservations: [buildReservation()], checks: [buildCheck()] }) })
  }

  function getCachedItems ({ store }) {
    return [selectReservations, selectDetectors, selectChecks].flatMap(selectItems => selectItems(store.getState()))
  }

  it('shows nothing of the previous driver, even when the first refresh fails', async () => {
    const app = await createAppWithData()
    for (const name of ['listReservations', 'listDetectors', 'listChecks']) app.server.failNextRequest(name, 503)

    await signInAs(app, app.server.otherDriver)

    expect(getCachedItems(app)).toEqual([])
  })

  it('discards a response to the previous driver that arrives afterward', async () => {
    const app = await createAppWithData()
    const hold = app.server.holdNextRequest('listReservations')
    app.store.dispatch(refreshReservations())
    await waitUntilIdle()
    await signInAs(app, app.server.otherDriver)

    hold.release()
    await waitUntilIdle()

    expect(getCachedItems(app)).toEqual([])
  })

  it('discards the previous caches at launch when a crash left them in storage', async () => {
    const app = await createAppWithData()
    const { values } = app.services.keyValueStorage
    const previousCache = values.get('persist:cache')
    await signInAs(app, app.server.otherDriver)
    await app.store.dispatch(refreshAll())
    values.set('persist:cache', previousCache)
    app.server.isReachable = false

    expect(getCachedItems(await app.crashAndRestart())).toEqual([])
  })
})
