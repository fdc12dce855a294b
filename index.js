/* global __DEV__ */
// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values'

import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { name as appName } from './app.json'
import { App } from './src/App'
import { createDeviceServices } from './src/device'
import { createAppStore } from './src/store'

// The store is created here, not in a component, because Android runs the background task without a UI.
const services = createDeviceServices({ allowsCleartext: __DEV__ })
const appStore = createAppStore(services)

function Root () {
  return createElement(App, { services, appStore })
}

AppRegistry.registerComponent(appName, () => Root)
