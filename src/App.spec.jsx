import { render, screen, userEvent } from '@testing-library/react-native'

import { createTestApp, getSyncState, waitUntilIdle } from '../test/support'
import { settleScreens } from '../test/support/renderApp'
import { App } from './App'
import { recordReading, startCheck } from './store/checkFlow'

async function renderTestApp ({ services, appStore }) {
  render(<App services={services} appStore={appStore} />)
  await settleScreens()
}

describe('App', () => {
  it('opens on Sign-in without a session', async () => {
    await renderTestApp(await createTestApp({ isSignedIn: false }))

    expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen()
  })

  it('opens on Home from cached data without a network', async () => {
    const app = await createTestApp()
    app.server.isReachable = false

    await renderTestApp(await app.restart())

    expect(screen.getByRole('button', { name: 'Start check' })).toBeOnTheScreen()
  })

  it('shows the launch screen while storage is being read', async () => {
    const keyValueStorage = { getItem: () => new Promise(() => {}) }

    await renderTestApp(await createTestApp({ isSignedIn: false, services: { keyValueStorage } }))

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  })

  it('recovers from a storage error when the driver tries again', async () => {
    const app = await createTestApp()
    app.services.keyValueStorage.failingReadCount = Infinity
    const restartedApp = await app.restart()
    await restartedApp.appStore.launch()
    await renderTestApp(restartedApp)
    expect(screen.getByText('Can’t open your saved data')).toBeOnTheScreen()

    app.services.keyValueStorage.failingReadCount = 0
    await userEvent.press(screen.getByRole('button', { name: 'Try again' }))

    expect(await screen.findByRole('button', { name: 'Start check' })).toBeOnTheScreen()
  })

  it('recovers from a screen that throws when the driver restarts', async () => {
    const app = await createTestApp()
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {})
    const subscribeSpy = jest.spyOn(app.services.appState, 'subscribe').mockImplementation(() => { throw new Error('appState.subscribe failed') })
    await renderTestApp(app)
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen()

    subscribeSpy.mockRestore()
    consoleSpy.mockRestore()
    await userEvent.press(screen.getByRole('button', { name: 'Restart' }))

    expect(screen.getByRole('button', { name: 'Start check' })).toBeOnTheScreen()
  })

  it('sends a check that awaits its face photo when the screens are torn down', async () => {
    const app = await createTestApp()
    await app.store.dispatch(startCheck({ type: 'pre', detectorId: app.server.detectors[0].id }))
    const checkId = await app.store.dispatch(recordReading({ valueRaw: '0.000', unit: 'mg_l_breath', method: 'ble' }))
    await renderTestApp(app)

    screen.unmount()
    await waitUntilIdle()

    expect(getSyncState(app, checkId)).toBe('sent')
  })

  it('has no Logs tab without the driving-log plan', async () => {
    await renderTestApp(await createTestApp())

    expect(screen.getByLabelText('History')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Logs')).toBeNull()
  })
})
