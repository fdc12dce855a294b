import { createSelector } from '@reduxjs/toolkit'

import { getReminders } from '../../domain/reminders'
import { formatTime } from '../../domain/time'
import { i18n } from '../../i18n'
import { selectAuthStatus, selectTimeZone } from '../auth'
import { selectChecks } from '../checks'
import { selectTakeHomes } from '../logs'
import { selectReservations } from '../reservations'

const selectReminderInputs = createSelector(
  [selectAuthStatus, selectTimeZone, selectReservations, selectChecks, selectTakeHomes],
  (authStatus, timeZone, reservations, checks, takeHomes) => (
    authStatus === 'signed_out' ? null : { timeZone, reservations, checks, takeHomes }
  )
)

/**
 * Keeps the system's scheduled notifications in step with the cached reservations, checks and take-homes.
 * Returns a stop function, which leaves them scheduled: they are meant to fire with the app closed.
 */
export function startReminders ({ store, services }) {
  let previousInputs
  let scheduledJson
  let lastReplacement = Promise.resolve()

  function handleStateChange () {
    const inputs = selectReminderInputs(store.getState())
    if (inputs === previousInputs) return
    previousInputs = inputs
    // Overlapping replacements could leave the older list scheduled.
    lastReplacement = lastReplacement.then(() => scheduleNotifications(inputs))
  }

  async function scheduleNotifications (inputs) {
    const notifications = inputs ? buildNotifications(inputs) : []
    const json = JSON.stringify(notifications)
    if (json === scheduledJson) return

    try {
      await services.notifications.replaceScheduledNotifications(notifications)
      scheduledJson = json
    } catch {
      // The next change of the inputs, such as the next refresh, tries again.
      scheduledJson = undefined
    }
  }

  handleStateChange()
  return store.subscribe(handleStateChange)
}

function buildNotifications ({ timeZone, ...records }) {
  return getReminders({ ...records, nowMs: Date.now() }).map(({ id, kind, vehicleName, dueAt, timestamp }) => {
    const textValues = { vehicle: vehicleName, time: formatTime(dueAt, timeZone) }
    return {
      id,
      title: i18n.t(`push.reminder.${kind}.title`, textValues),
      body: i18n.t(`push.reminder.${kind}.body`, textValues),
      timestamp
    }
  })
}
