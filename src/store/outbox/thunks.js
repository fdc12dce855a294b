import { retryRequested } from './slice'

/** Uploads whatever is due. Like the other thunks here, it resolves when the run ends and never throws. */
export function sendDueUploads () {
  return (dispatch, getState, { uploadLoop }) => uploadLoop.run()
}

/** Uploads every queued check without waiting for its back-off. */
export function sendNow () {
  return (dispatch, getState, { uploadLoop }) => uploadLoop.run({ skipBackoff: true })
}

/** Tries one check again at once, even if the server refused it, and restarts its back-off. */
export function retryCheck (checkId) {
  return dispatch => {
    dispatch(retryRequested(checkId))
    return dispatch(sendDueUploads())
  }
}
