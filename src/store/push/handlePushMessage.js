import { i18n } from '../../i18n'
import { refreshProfile } from '../auth'
import { refreshHistory } from '../checks'
import { refreshDetectors } from '../detectors'
import { refreshLog } from '../logs'
import { displayNotification } from '../notifications'
import { refreshAll } from '../refresh'
import { refreshReservations } from '../reservations'
import { synchronize } from '../syncTriggers'
import { refreshVehicles } from '../vehicles'

const NOTIFIED_ALERT_KINDS = ['detected', 'missed_pre', 'missed_post']

// Messages carry only identifiers, so each one reloads the data that it may have changed.
const THUNK_CREATORS_BY_MESSAGE_TYPE = {
  resync: [synchronize],
  'settings.updated': [refreshAll],
  'user.updated': [refreshProfile],
  'vehicle.updated': [refreshVehicles, refreshReservations],
  'detector.updated': [refreshDetectors],
  'reservation.updated': [refreshReservations],
  'check.created': [refreshHistory, refreshReservations],
  'check.updated': [refreshHistory],
  'alert.created': [notifyAlert, refreshReservations],
  'log.updated': [refreshMessageLog],
  'log.submitted': [refreshMessageLog],
  'log.approved': [refreshMessageLog],
  'log.returned': [refreshMessageLog]
}

/**
 * Ignores message types that a newer server may add.
 *
 * @param {import('../../push').PushMessage} message
 */
export function handlePushMessage (message) {
  return dispatch => {
    const thunkCreators = THUNK_CREATORS_BY_MESSAGE_TYPE[message.type] ?? []
    return Promise.all(thunkCreators.map(createThunk => dispatch(createThunk(message))))
  }
}

function refreshMessageLog (message) {
  return refreshLog(message.id)
}

function notifyAlert ({ id, alert_kind: alertKind }) {
  return async dispatch => {
    if (!NOTIFIED_ALERT_KINDS.includes(alertKind)) return

    await dispatch(displayNotification({
      id: `alert-${id}`,
      title: i18n.t(`push.alert.${alertKind}.title`),
      body: i18n.t(`push.alert.${alertKind}.body`)
    }))
  }
}
