import { act, screen } from '@testing-library/react-native'

import { advanceTime, createFakeServer, createTestApp, recordCheck, setAirplaneMode, waitUntilIdle } from '../../../test/support'
import { renderApp } from '../../../test/support/renderApp'
import { buildTokyoReservation, installTokyoClock } from '../../../test/support/schedule'

const MINUTE_MS = 60000

installTokyoClock('09:14')

function createServerWithReservation () {
  return createFakeServer({ reservations: [buildTokyoReservation('09:00', '11:00')] })
}

async function renderWithQueuedCheck (checkOptions) {
  const testApp = await createTestApp({ server: createServerWithReservation() })
  await setAirplaneMode(testApp, true)
  await recordCheck(testApp, checkOptions)
  return renderApp({ testApp })
}

describe('HomeScreen', () => {
  it('states the next check and its deadline', async () => {
    await renderApp({ server: createServerWithReservation() })

    expect(screen.getByRole('heading', { name: 'Pre-drive check due by 09:15' })).toBeOnTheScreen()
  })

  it('lists a reservation with its times and both badges', async () => {
    await renderApp({ server: createServerWithReservation() })

    expect(screen.getByRole('button', { name: /Hiace 2/ })).toHaveTextContent(/09:00–11:00.*Pre-check due.*Post-check from 10:45/)
  })

  it('changes a due badge to missing when the window closes', async () => {
    await renderApp({ server: createServerWithReservation() })

    await act(() => advanceTime(1.5 * MINUTE_MS))

    expect(screen.getByText('Pre-check missing')).toBeOnTheScreen()
  })

  it('counts an unsent check for the badge', async () => {
    await renderWithQueuedCheck()

    expect(screen.getByText('Pre-check done')).toBeOnTheScreen()
  })

  it('shows a detected pre-check as detected, with "Do not drive."', async () => {
    await renderWithQueuedCheck({ valueRaw: '0.200' })

    expect(screen.getByText('Pre-check detected')).toBeOnTheScreen()
    expect(screen.getByText('Do not drive.')).toBeOnTheScreen()
  })

  it('shows the empty state without reservations', async () => {
    await renderApp()

    expect(screen.getByText('No reservations today. You can still run a check.')).toBeOnTheScreen()
  })

  it('does not claim an empty day when reservations failed to load', async () => {
    const server = createFakeServer()
    server.failNextRequest('listReservations', 503)

    await renderApp({ server })

    expect(screen.getByText(/reservations aren’t on this phone yet/)).toBeOnTheScreen()
  })

  it('shows a skeleton while reservations load for the first time', async () => {
    const server = createFakeServer()
    server.holdNextRequest('listReservations')

    await renderApp({ server })

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  })

  it('states the age of cached reservations offline', async () => {
    const app = await createTestApp({ server: createServerWithReservation() })
    app.server.isReachable = false

    await renderApp({ testApp: await app.restart() })

    expect(screen.getByText('You’re offline. Last updated today 09:14.')).toBeOnTheScreen()
  })

  it('counts unsent checks and states the next attempt', async () => {
    await renderWithQueuedCheck()

    expect(screen.getByText('1 check not sent')).toBeOnTheScreen()
    expect(screen.getByText('Saved here. Next try 09:14.')).toBeOnTheScreen()
  })

  it('sends queued checks on "Send now"', async () => {
    const { server, user } = await renderWithQueuedCheck()
    server.isReachable = true

    await user.press(screen.getByRole('button', { name: 'Send now' }))
    await act(waitUntilIdle)

    expect(screen.getByText('All checks sent')).toBeOnTheScreen()
  })

  it('does not call a check saved when storage is full', async () => {
    const testApp = await createTestApp()
    await setAirplaneMode(testApp, true)
    testApp.services.keyValueStorage.isFull = true
    await recordCheck(testApp)

    await renderApp({ testApp })

    expect(screen.getByText(/Phone storage is full/)).toBeOnTheScreen()
    expect(screen.queryByText(/Saved here/)).toBeNull()
  })

  it('opens a refused check on "Review"', async () => {
    const testApp = await createTestApp()
    testApp.server.failNextRequest('createCheck', 422)
    const checkId = await recordCheck(testApp)
    const { user, navigation } = await renderApp({ testApp })

    await user.press(screen.getByRole('button', { name: 'Review' }))

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'CheckDetails', params: { checkId } })
  })
})

describe('a deactivated driver', () => {
  it('is told to contact the administrator instead of signing in again', async () => {
    const testApp = await createTestApp()
    await setAirplaneMode(testApp, true)
    testApp.server.deactivateDriver()
    await setAirplaneMode(testApp, false)

    await renderApp({ testApp })

    expect(screen.getByText('New checks won’t be sent. Contact your administrator.')).toBeOnTheScreen()
  })

  it('sees the count of checks that the server no longer accepts', async () => {
    const testApp = await createTestApp()
    testApp.server.deactivateDriver()
    await advanceTime(MINUTE_MS)
    await recordCheck(testApp)

    await renderApp({ testApp })

    expect(screen.getByText('1 check is not sent. Contact your administrator.')).toBeOnTheScreen()
  })
})
