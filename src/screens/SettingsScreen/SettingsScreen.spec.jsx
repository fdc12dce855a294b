import { act, screen, within } from '@testing-library/react-native'

import { createTestApp, recordCheck, setAirplaneMode, waitUntilIdle } from '../../../test/support'
import { renderApp } from '../../../test/support/renderApp'
import { installTokyoClock } from '../../../test/support/schedule'

installTokyoClock('08:42')

async function pressButton ({ user }, name, container = screen) {
  await user.press(container.getByRole('button', { name }))
  await act(waitUntilIdle)
}

async function renderWithNotificationStatus (status) {
  const testApp = await createTestApp()
  testApp.services.permissions.statuses.notifications = status
  return renderApp({ testApp, route: 'Settings' })
}

async function renderWithQueuedCheck () {
  const testApp = await createTestApp()
  await setAirplaneMode(testApp, true)
  await recordCheck(testApp)
  return renderApp({ testApp, route: 'Settings' })
}

describe('SettingsScreen', () => {
  it('shows the profile and the app version', async () => {
    await renderApp({ route: 'Settings' })

    for (const text of ['Aiko Mori', 'aiko@example.com', 'Minato Logistics', 'Clearstart 1.0.0']) {
      expect(screen.getByText(text)).toBeOnTheScreen()
    }
  })

  it('requests the notification permission', async () => {
    const app = await renderWithNotificationStatus('denied')
    app.services.permissions.requestResults.notifications = 'granted'

    await pressButton(app, 'Turn on notifications')

    expect(screen.getByText('On')).toBeOnTheScreen()
  })

  it('links to the system settings when notifications are blocked', async () => {
    const app = await renderWithNotificationStatus('blocked')

    await pressButton(app, 'Open settings')

    expect(app.services.permissions.openSettings).toHaveBeenCalled()
  })

  it('shows a permission that was granted in the system settings', async () => {
    const { services } = await renderWithNotificationStatus('blocked')
    services.permissions.statuses.notifications = 'granted'

    await act(async () => services.appState.setActive(true))

    expect(screen.getByText('On')).toBeOnTheScreen()
  })

  it('returns to Sign-in after a confirmed sign-out', async () => {
    const app = await renderApp({ route: 'Settings' })

    await pressButton(app, 'Sign out')
    await pressButton(app, 'Sign out', within(screen.getByLabelText('Sign out?')))

    expect(app.navigation.getRootState().routes.map(({ name }) => name)).toEqual(['SignIn'])
  })

  it('blocks sign-out while a check is queued', async () => {
    await pressButton(await renderWithQueuedCheck(), 'Sign out')

    const dialog = within(screen.getByLabelText('You can’t sign out yet'))
    expect(dialog.getByText(/1 check hasn’t been sent/)).toBeOnTheScreen()
    expect(dialog.queryByRole('button', { name: 'Sign out' })).toBeNull()
  })

  it('allows sign-out once "Send now" has sent the queued check', async () => {
    const app = await renderWithQueuedCheck()
    await pressButton(app, 'Sign out')
    app.server.isReachable = true

    await pressButton(app, 'Send now')

    expect(screen.getByRole('heading', { name: 'Sign out?' })).toBeOnTheScreen()
  })

  it('warns before sign-out when a refused check remains', async () => {
    const testApp = await createTestApp()
    testApp.server.failNextRequest('createCheck', 422)
    await recordCheck(testApp)

    await pressButton(await renderApp({ testApp, route: 'Settings' }), 'Sign out')

    expect(screen.getByText(/1 check was refused and hasn’t reached your administrator/)).toBeOnTheScreen()
  })
})
