import { refreshProfile } from '../auth'
import { refreshHistory } from '../checks'
import { refreshDetectors } from '../detectors'
import { refreshLogs, selectIsLogPlanOn } from '../logs'
import { refreshReservations } from '../reservations'
import { refreshVehicles } from '../vehicles'

function refreshLogsIfEnabled () {
  return async (dispatch, getState) => {
    if (selectIsLogPlanOn(getState())) await dispatch(refreshLogs())
  }
}

/** Reloads what the server derives from an uploaded check. */
export function refreshAfterUpload () {
  return dispatch => Promise.all([dispatch(refreshReservations()), dispatch(refreshHistory()), dispatch(refreshLogsIfEnabled())])
}

/** Reloads every cache. It never throws: each cache has its own load state. */
export function refreshAll () {
  return async dispatch => {
    await Promise.all([
      // The profile says whether the organization has driving logs.
      dispatch(refreshProfile()).then(() => dispatch(refreshLogsIfEnabled())),
      dispatch(refreshDetectors()),
      dispatch(refreshVehicles()),
      dispatch(refreshReservations()),
      dispatch(refreshHistory())
    ])
  }
}
