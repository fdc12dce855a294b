import { formatDate } from '../../domain/time'
import { i18n } from '../../i18n'
import { selectTimeZone } from '../auth'
import { selectLogsById } from '../logs'
import { cancelNotification, displayNotification } from '../notifications'

/**
 * Shows a notification when a cached log is approved or returned. It follows the cache and not the messages,
 * so a decision made while the phone was disconnected is shown too. Returns a stop function.
 */
export function startLogNotifications ({ store }) {
  let previousLogsById = selectLogsById(store.getState())

  function updateNotification (log, previousLog) {
    const id = `log-${log.id}`
    if (log.status === 'submitted') {
      if (previousLog.status === 'returned') store.dispatch(cancelNotification(id))
    } else if (log.reviewed_at !== previousLog.reviewed_at) {
      const date = formatDate(log.reservation.start_at, selectTimeZone(store.getState()))
      const lines = [i18n.t('logs.trip', { vehicle: log.vehicle.name, date }), log.review_comment]
      store.dispatch(displayNotification({ id, title: i18n.t(`push.log.${log.status}`), body: lines.filter(Boolean).join('\n') }))
    }
  }

  return store.subscribe(() => {
    const logsById = selectLogsById(store.getState())
    if (logsById === previousLogsById) return

    for (const log of Object.values(logsById)) {
      if (previousLogsById[log.id]) updateNotification(log, previousLogsById[log.id])
    }
    previousLogsById = logsById
  })
}
