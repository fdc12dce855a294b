import notifee, { AlarmType, AndroidImportance, AndroidNotificationSetting, AndroidStyle, TriggerType } from '@notifee/react-native'

import { i18n } from '../i18n'
import { lightPalette } from '../styles/palette'

async function buildNotification ({ id, title, body }) {
  // Creating a channel is idempotent, and does nothing on iOS.
  await notifee.createChannel({
    id: 'checks',
    name: i18n.t('settings.notifications.purpose'),
    importance: AndroidImportance.HIGH,
    sound: 'default'
  })

  return {
    id,
    title,
    body,
    android: {
      channelId: 'checks',
      smallIcon: 'ic_notification',
      color: lightPalette.primary,
      // Each background launch displays the unsent notification again.
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body }
    },
    ios: { sound: 'default' }
  }
}

// Android drops an exact alarm without the "Alarms & reminders" permission, which is off by default from Android 14.
async function getAlarmType () {
  const { android } = await notifee.getNotificationSettings()
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE
}

async function replaceScheduledNotifications (scheduledNotifications) {
  const alarmManager = { type: await getAlarmType() }
  await notifee.cancelTriggerNotifications()

  for (const { timestamp, ...content } of scheduledNotifications) {
    const notification = await buildNotification(content)
    // Notifee throws for a timestamp that has passed meanwhile.
    if (timestamp <= Date.now()) continue
    await notifee.createTriggerNotification(notification, { type: TriggerType.TIMESTAMP, timestamp, alarmManager })
  }
}

export function createNotifications () {
  // Notifee requires a handler. A press only opens the app.
  notifee.onBackgroundEvent(async () => {})

  return {
    replaceScheduledNotifications,
    displayNotification: async content => notifee.displayNotification(await buildNotification(content)),
    cancelNotification: id => notifee.cancelNotification(id)
  }
}
