import { getNextUploadPart } from '../../domain/outboxEntry'
import { formatTime } from '../../domain/time'
import { i18n } from '../../i18n'
import { selectIsAppActive } from '../app'
import { selectTimeZone } from '../auth'
import { cancelNotification, displayNotification } from '../notifications'
import { selectUnsentEntries } from './selectors'

const UNSENT_NOTIFICATION_ID = 'unsent-checks'

/** Warns the driver when the server detects alcohol in a check that the phone showed as not detected. */
export function notifyResultChange (entry, serverRecord) {
  return (dispatch, getState) => {
    if (serverRecord.result !== 'detected' || entry.evaluation.result === 'detected') return

    const time = formatTime(entry.record.measured_at, selectTimeZone(getState()))
    dispatch(displayNotification({
      id: `detected-${serverRecord.id}`,
      title: i18n.t('sync.detectedNotification.title'),
      body: i18n.t('sync.detectedNotification.body', { time, value: serverRecord.value_mg_l })
    }))
  }
}

/**
 * Shows one notification from the first failed upload until nothing is left to upload. It also appears when the
 * app leaves the foreground with uploads outstanding, because the system may suspend it before they fail.
 * @returns {() => void} Stops watching the store.
 */
export function startUnsentNotification ({ store }) {
  // Unknown at launch: an earlier process may have left the notification on display.
  let isDisplayed = null

  function updateNotification () {
    const state = store.getState()
    const entries = selectUnsentEntries(state)

    if (!entries.some(getNextUploadPart)) {
      if (isDisplayed !== false) store.dispatch(cancelNotification(UNSENT_NOTIFICATION_ID))
      isDisplayed = false
    } else if (!isDisplayed && (!selectIsAppActive(state) || entries.some(entry => entry.error))) {
      isDisplayed = true
      store.dispatch(displayNotification({
        id: UNSENT_NOTIFICATION_ID,
        title: i18n.t('sync.unsentNotification.title'),
        body: i18n.t('sync.unsentNotification.body')
      }))
    }
  }

  updateNotification()
  return store.subscribe(updateNotification)
}
