// Loads the real index.js. Only the native layers and `fetch` are replaced.
import './fakes/nativeModules'
import './support/phoneNetworking'
import { render, screen, userEvent } from '@testing-library/react-native'
import { AbortController } from 'abort-controller/dist/abort-controller'
import { AppRegistry, NativeModules } from 'react-native'
import { URL, URLSearchParams } from 'react-native/Libraries/Blob/URL'
import WebSocket from 'react-native/Libraries/WebSocket/WebSocket'

import { name as appName } from '../app.json'

jest.mock('@sayem314/react-native-keep-awake', () => ({}))
jest.mock('react-native-nitro-modules', () => require('./fakes/nitroCamera'))
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation()
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation()
const fetchSpy = jest.spyOn(global, 'fetch').mockImplementation(async () => (
  new Response(JSON.stringify({ expires_in_seconds: 600 }), { status: 202, headers: { 'Content-Type': 'application/json' } })
))

// Hermes lacks these, and React Native provides its own versions of the rest.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale']) delete Intl[name]
for (const name of ['structuredClone', 'TextDecoder']) delete global[name]
Object.assign(global, { AbortController, URL, URLSearchParams, WebSocket })

require('../index')

function getRegisteredValue (registerSpy, key) {
  const [, getValue] = registerSpy.mock.calls.find(([registeredKey]) => registeredKey === key)
  return getValue()
}

function renderRoot () {
  const Root = getRegisteredValue(registerComponent, appName)
  render(<Root />)
}

it('runs the headless task before any UI exists', async () => {
  await getRegisteredValue(registerHeadlessTask, 'BackgroundFetch')({ taskId: 'task', timeout: false })

  expect(NativeModules.RNBackgroundFetch.finish).toHaveBeenCalledWith('task')
})

it('starts on the sign-in screen', async () => {
  renderRoot()

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen()
})

it('requests a sign-in code from API_URL', async () => {
  renderRoot()

  await userEvent.type(await screen.findByLabelText('E-mail address'), 'aiko@example.com')
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }))

  expect(await screen.findByLabelText('Code')).toBeOnTheScreen()
  expect(fetchSpy.mock.calls.map(([request]) => request.url)).toEqual(['https://clearstart.example.com/auth/code'])
})

it('selects plural forms without Intl.PluralRules', () => {
  const { i18n } = require('../src/i18n')

  const messages = [1, 2].map(count => i18n.t('settings.signOut.blockedMessage', { count }))

  expect(messages).toEqual([expect.stringMatching(/^1 check /), expect.stringMatching(/^2 checks /)])
})
