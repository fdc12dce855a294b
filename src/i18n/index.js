import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import bluetooth from './en/bluetooth.json'
import checkSetup from './en/checkSetup.json'
import common from './en/common.json'
import detectors from './en/detectors.json'
import history from './en/history.json'
import home from './en/home.json'
import logs from './en/logs.json'
import photo from './en/photo.json'
import push from './en/push.json'
import result from './en/result.json'
import settings from './en/settings.json'
import signIn from './en/signIn.json'
import sync from './en/sync.json'

export const i18n = createInstance()

i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  // React and the notification service render strings as text, so HTML escaping would be visible.
  interpolation: { escapeValue: false },
  resources: {
    en: {
      translation: {
        bluetooth,
        checkSetup,
        common,
        detectors,
        history,
        home,
        logs,
        photo,
        push,
        result,
        settings,
        signIn,
        sync
      }
    }
  }
})
