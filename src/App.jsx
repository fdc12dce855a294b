import { NavigationContainer } from '@react-navigation/native'
import { useEffect } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StatusBar } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { AppProviders } from './AppProviders'
import { RootNavigator } from './navigation'
import { CrashScreen } from './screens/CrashScreen'
import { LaunchScreen } from './screens/LaunchScreen'
import { StorageErrorScreen } from './screens/StorageErrorScreen'
import { selectLaunchStatus } from './store/app'
import { leaveCheckFlow } from './store/checkFlow'
import { useTheme } from './styles'

/** The whole app. `appStore` is the result of `createAppStore(services)`. */
export function App ({ services, appStore }) {
  return (
    <AppProviders services={services} store={appStore.store}>
      <StatusBar barStyle='light-content' />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AppContent onRetryLaunch={() => appStore.launch()} />
      </ErrorBoundary>
    </AppProviders>
  )
}

function AppContent ({ onRetryLaunch }) {
  const theme = useTheme()
  const dispatch = useDispatch()
  const launchStatus = useSelector(selectLaunchStatus)
  // The store outlives the screens after a render error, or when Android destroys the activity.
  // A check left waiting for its face photo would never count as sent.
  useEffect(() => () => { dispatch(leaveCheckFlow()) }, [dispatch])

  if (launchStatus === 'loading') return <LaunchScreen />
  if (launchStatus === 'storage_error') return <StorageErrorScreen onRetry={onRetryLaunch} />

  return (
    <NavigationContainer theme={theme.navigation}>
      <RootNavigator />
    </NavigationContainer>
  )
}
