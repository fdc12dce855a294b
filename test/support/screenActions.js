import { act, screen } from '@testing-library/react-native'

import { startCheck } from '../../src/store/checkFlow'
import { selectChecks } from '../../src/store/checks'
import { savePairing } from '../../src/store/detectors'
import { buildPairing } from '../fakes/bleDetector'
import { createTestApp, waitUntilIdle } from '.'
import { renderApp } from './renderApp'

/** Creates a test app whose first detector, the Bluetooth one, is paired. */
export async function createPairedTestApp (testAppOptions) {
  const app = await createTestApp(testAppOptions)
  app.store.dispatch(savePairing({ detectorId: app.server.detectors[0].id, pairing: buildPairing() }))
  return app
}

/** Starts a pre-drive check with the server's first detector of `kind`, and opens `route`. */
export async function renderCheckStep (testApp, { route, params, kind }) {
  const detector = testApp.server.detectors.find(candidate => candidate.kind === kind)
  await testApp.store.dispatch(startCheck({ type: 'pre', detectorId: detector.id }))
  return renderApp({ route, params, testApp })
}

/** Runs `action` inside `act`, and lets the work that it starts finish. */
export function runAndSettle (action = () => {}) {
  return act(async () => {
    await action()
    await waitUntilIdle()
  })
}

export async function pressButton ({ user }, name) {
  await user.press(screen.getByRole('button', { name }))
  await runAndSettle()
}

export function getRouteNames ({ navigation }) {
  return navigation.getRootState().routes.map(route => route.name)
}

export function getChecks ({ store }) {
  return selectChecks(store.getState())
}
