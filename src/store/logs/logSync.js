import { shallowEqual } from 'react-redux'

import { getRetryDelayMs } from '../../domain/retry'
import { selectIsAppActive } from '../app'
import { sendLogEdits } from './editThunks'
import { selectLogEdits, selectPendingLogIds } from './selectors'

const DEBOUNCE_DELAY_MS = 1000

/**
 * Sends log edits when typing pauses and when the app leaves the foreground, and retries with the outbox's
 * back-off while any is pending. Returns a stop function.
 */
export function startLogSync ({ store }) {
  let timer
  let previousInputs = {}

  // On Android each request keeps background timers running for 70 s, so a shorter fixed delay would never let them stop.
  function sendEdits (attemptCount = 1) {
    timer = setTimeout(() => sendEdits(attemptCount + 1), getRetryDelayMs(attemptCount))
    store.dispatch(sendLogEdits())
  }

  function handleStateChange () {
    const state = store.getState()
    const inputs = {
      edits: selectLogEdits(state),
      isAppActive: selectIsAppActive(state),
      canSend: selectPendingLogIds(state).length > 0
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
