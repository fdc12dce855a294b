import { I18nextProvider } from 'react-i18next'
import { useColorScheme } from 'react-native'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

import { i18n } from './i18n'
import { ServicesProvider } from './services'
import { darkTheme, lightTheme } from './styles'
import { Icon } from './ui'

const paperSettings = { icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} /> }

// PaperProvider is innermost because it hosts the portals, whose content needs every other context.
export function AppProviders ({ services, store, children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme
  return (
    <ServicesProvider value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PaperProvider theme={theme} settings={paperSettings}>{children}</PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </ServicesProvider>
  )
}
