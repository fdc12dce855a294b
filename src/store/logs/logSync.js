import { shallowEqual } from 'react-redux'

import { selectIsAppActive, selectIsOnline } from '../app'
import { selectAuthStatus } from '../auth'
import { sendLogEdits } from './editThunks'
import { selectIsLogPlanOn, selectLogEdits, selectPendingLogIds } from './selectors'

const DEBOUNCE_DELAY_MS = 1000
const RETRY_DELAY_MS = 30_000

/**
 * Sends log edits when typing pauses, when the network returns and when the app enters or leaves the foreground,
 * and retries while any is pending. Returns a stop function.
 */
export function startLogSync ({ store }) {
  let timer
  let previousInputs = {}

  function sendEdits () {
    timer = setTimeout(sendEdits, RETRY_DELAY_MS)
    store.dispatch(sendLogEdits())
  }

  function handleStateChange () {
    const state = store.getState()
    const inputs = {
      edits: selectLogEdits(state),
      isOnline: selectIsOnline(state),
      isAppActive: selectIsAppActive(state),
      canSend: selectAuthStatus(state) === 'signed_in' && selectIsLogPlanOn(state) && selectPendingLogIds(state).length > 0
    }
    if (shallowEqual(inputs, previousInputs)) return
    previousInputs = inputs

    clearTimeout(timer)
    if (!inputs.canSend) return
    // Timers stop in the background.
    if (inputs.isAppActive) timer = setTimeout(sendEdits, DEBOUNCE_DELAY_MS)
    else sendEdits()
  }

  const unsubscribe = store.subscribe(handleStateChange)
  handleStateChange()

  return () => {
    unsubscribe()
    clearTimeout(timer)
  }
}
