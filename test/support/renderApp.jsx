import { setTimeout as sleep } from 'node:timers/promises'

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { act, render, userEvent } from '@testing-library/react-native'

import { AppProviders } from '../../src/AppProviders'
import { RootNavigator } from '../../src/navigation'
import { createTestApp, waitUntilIdle } from '.'

const TAB_ROUTES = ['Home', 'History', 'Logs', 'Detectors']
// The mocked native animation ends after 16 ms, and the tab view sets its state 32 ms after that.
const TAB_TRANSITION_DELAYS_MS = [16, 32]

/** Lets the mounted screens finish their loads and the tab transition inside `act`. */
export function settleScreens () {
  return act(async () => {
    await waitUntilIdle()
    for (const delayMs of TAB_TRANSITION_DELAYS_MS) await sleep(delayMs + 1)
  })
}

/**
 * Renders every route over `testApp`, or over a new app built from `testAppOptions`, and opens `route`.
 * Returns the test app with the container's `navigation` ref and a `user` for events.
 */
export async function renderApp ({ route, params, testApp, ...testAppOptions } = {}) {
  const app = testApp ?? await createTestApp(testAppOptions)
  const navigation = createNavigationContainerRef()

  render(
    <AppProviders services={app.services} store={app.store}>
      <NavigationContainer ref={navigation}>
        <RootNavigator />
      </NavigationContainer>
    </AppProviders>
  )
  await act(async () => {
    if (TAB_ROUTES.includes(route)) navigation.navigate('Tabs', { screen: route, params })
    else if (route) navigation.navigate(route, params)
  })
  await settleScreens()

  return { ...app, navigation, user: userEvent.setup() }
}
