import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { act, render, userEvent } from '@testing-library/react-native'

import { AppProviders } from '../../src/AppProviders'
import { RootNavigator } from '../../src/navigation'
import { createTestApp } from '.'

const TAB_ROUTES = ['Home', 'History', 'Logs', 'Detectors']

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

  return { ...app, navigation, user: userEvent.setup() }
}
