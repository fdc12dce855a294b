import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { advanceTime, createTestApp, recordCheck, SIGN_IN_CODE, waitUntilIdle } from '../../../test/support'
import { renderApp } from '../../../test/support/renderApp'
import { installTokyoClock } from '../../../test/support/schedule'

installTokyoClock('08:42')

async function requestCode ({ user }, email = 'aiko@example.com') {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email)
  await user.press(screen.getByRole('button', { name: 'Send code' }))
}

async function enterCode (code) {
  fireEvent.changeText(screen.getByLabelText('Code'), code)
  await act(waitUntilIdle)
}

async function renderCodeStep () {
  const app = await renderApp({ isSignedIn: false })
  await requestCode(app)
  return app
}

describe('SignInScreen', () => {
  it('opens Home after the sixth digit of the right code', async () => {
    await renderCodeStep()

    await enterCode(SIGN_IN_CODE)

    expect(screen.getByRole('button', { name: 'Start check' })).toBeOnTheScreen()
  })

  it('asks for the notification permission after signing in', async () => {
    const { services } = await renderCodeStep()
    const requestSpy = jest.spyOn(services.permissions, 'requestPermission')

    await enterCode(SIGN_IN_CODE)

    expect(requestSpy).toHaveBeenCalledWith('notifications')
  })

  it('announces an incorrect code to screen readers', async () => {
    await renderCodeStep()

    await enterCode('000000')

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Code incorrect')
  })

  it('reports a malformed address at the field without a request', async () => {
    const app = await renderApp({ isSignedIn: false })

    await requestCode(app, 'aiko')

    expect(screen.getByText('Enter an e-mail address, like name@example.com.')).toBeOnTheScreen()
    expect(app.server.requests).toEqual([])
  })

  it('shows "Code incorrect" for a wrong code', async () => {
    await renderCodeStep()

    await enterCode('000000')

    expect(screen.getByText('Code incorrect')).toBeOnTheScreen()
  })

  it('shows "Connect to sign in" offline and keeps the address', async () => {
    const app = await renderApp({ isSignedIn: false })
    app.server.isReachable = false

    await requestCode(app)

    expect(screen.getByText('Connect to sign in')).toBeOnTheScreen()
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('aiko@example.com')
  })

  it('shows "Connect to sign in" after the 15 s timeout', async () => {
    const { server } = await renderCodeStep()
    server.holdNextRequest('verifyCode')
    await enterCode(SIGN_IN_CODE)

    await act(() => advanceTime(15000))

    expect(screen.getByText('Connect to sign in')).toBeOnTheScreen()
  })

  it('retries the entered code after a network error', async () => {
    const { server, user } = await renderCodeStep()
    server.failNextRequest('verifyCode', new TypeError('Network request failed'))
    await enterCode(SIGN_IN_CODE)

    await user.press(screen.getByRole('button', { name: 'Try again' }))

    expect(await screen.findByRole('button', { name: 'Start check' })).toBeOnTheScreen()
  })

  it('sends a new code only after the countdown', async () => {
    const { server, user } = await renderCodeStep()
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull()

    await act(() => advanceTime(46000))
    await user.press(screen.getByRole('button', { name: 'Send a new code' }))

    expect(server.getRequests('requestCode')).toHaveLength(2)
  })

  it('returns to the address step with the address kept', async () => {
    const { user } = await renderCodeStep()

    await user.press(screen.getByRole('button', { name: 'Use another e-mail address' }))

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('aiko@example.com')
  })

  it('sends queued checks after signing in over an expired session', async () => {
    const testApp = await createTestApp()
    testApp.server.expireTokens()
    await recordCheck(testApp)
    const { user } = await renderApp({ testApp })

    await user.press(screen.getByRole('button', { name: 'Sign in' }))
    await user.press(screen.getByRole('button', { name: 'Send code' }))
    await enterCode(SIGN_IN_CODE)

    expect(await screen.findByText('All checks sent')).toBeOnTheScreen()
  })
})
