const CONTENT = { id: 'reminder', title: 'Check due', body: 'Hiace 2' }
const HOUR_MS = 60 * 60 * 1000

// Notifee reads Platform.OS when it loads.
function loadNotifications (platform) {
  jest.resetModules()
  const { NativeModules, Platform } = require('react-native')
  Platform.OS = platform
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)
  require('../../test/fakes/nativeModules')

  return {
    ...require('./notifications').createNotifications(),
    AlarmType: require('@notifee/react-native').AlarmType,
    nativeModule: NativeModules.NotifeeApiModule
  }
}

describe.each(['android', 'ios'])('on %s', platform => {
  it('displays a notification', async () => {
    const { displayNotification, nativeModule } = loadNotifications(platform)

    await displayNotification(CONTENT)

    expect(nativeModule.displayNotification).toHaveBeenCalledWith(expect.objectContaining(CONTENT))
  })

  it('cancels the earlier schedule when given an empty list', async () => {
    const { replaceScheduledNotifications, nativeModule } = loadNotifications(platform)

    await replaceScheduledNotifications([])

    expect(nativeModule.cancelTriggerNotifications).toHaveBeenCalled()
  })

  it('schedules the future notifications when one timestamp has passed', async () => {
    const { replaceScheduledNotifications, nativeModule } = loadNotifications(platform)
    const timestamp = Date.now() + HOUR_MS

    await replaceScheduledNotifications([{ ...CONTENT, id: 'past', timestamp: Date.now() }, { ...CONTENT, timestamp }])

    expect(nativeModule.createTriggerNotification.mock.calls).toEqual([[expect.objectContaining(CONTENT), expect.objectContaining({ timestamp })]])
  })
})

describe('Android specifics', () => {
  it('displays in a channel that it has created', async () => {
    const { displayNotification, nativeModule } = loadNotifications('android')

    await displayNotification(CONTENT)

    const [{ android }] = nativeModule.displayNotification.mock.lastCall
    expect(nativeModule.createChannel).toHaveBeenCalledWith(expect.objectContaining({ id: android.channelId }))
  })

  it.each([
    ['SET_EXACT_AND_ALLOW_WHILE_IDLE', 1],
    ['SET_AND_ALLOW_WHILE_IDLE', 0]
  ])('schedules with %s when the exact-alarm setting is %i', async (expectedType, alarm) => {
    const { replaceScheduledNotifications, nativeModule, AlarmType } = loadNotifications('android')
    nativeModule.getNotificationSettings.mockResolvedValue({ android: { alarm } })

    await replaceScheduledNotifications([{ ...CONTENT, timestamp: Date.now() + HOUR_MS }])

    const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall
    expect(trigger.alarmManager.type).toBe(AlarmType[expectedType])
  })
})

it('does not sound again on Android when a background launch replaces a displayed notification', async () => {
  const { displayNotification, nativeModule } = loadNotifications('android')

  await displayNotification(CONTENT)

  expect(nativeModule.displayNotification.mock.lastCall[0].android.onlyAlertOnce).toBe(true)
})
