import { useSyncExternalStore } from 'react'

let settings = {
  screen: { width: 390, height: 844 },
  isDarkMode: false,
  isAirplaneMode: false,
  isInBackground: false,
  isStorageFull: false,
  isCameraBroken: false,
  isOldAndroid: false,
  permissions: { bluetooth: 'undetermined', camera: 'undetermined', location: 'undetermined', notifications: 'undetermined' },
  displayText: '0.00',
  bluetoothControls: null,
  launchCount: 1,
  backgroundTaskRunCount: 0,
  notifications: [],
  scheduledNotifications: []
}

const listeners = new Set()

function updateSettings (changes) {
  settings = { ...settings, ...changes }
  for (const listener of [...listeners]) listener()
}

function subscribe (listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

const getOtherNotifications = id => settings.notifications.filter(notification => notification.id !== id)

/** The hardware and system state around the app. The control panel edits it and the stand-ins obey it. */
export const simulatedPhone = {
  getSettings: () => settings,
  subscribe,
  updateSettings,
  setPermission: (name, status) => updateSettings({ permissions: { ...settings.permissions, [name]: status } }),
  showNotification: notification => updateSettings({ notifications: [notification, ...getOtherNotifications(notification.id)] }),
  removeNotification: id => updateSettings({ notifications: getOtherNotifications(id) })
}

export function usePhoneSettings () {
  return useSyncExternalStore(simulatedPhone.subscribe, simulatedPhone.getSettings)
}
