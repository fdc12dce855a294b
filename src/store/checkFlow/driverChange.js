import { selectDriverId } from '../auth'
import { leaveCheckFlow } from './thunks'

/**
 * A slow sign-in can complete during a check. The same driver keeps the flow, and another driver must not inherit it.
 * @returns {() => void} Stops watching the store.
 */
export function endCheckFlowAtDriverChange ({ store }) {
  let driverId = selectDriverId(store.getState())

  return store.subscribe(() => {
    const previousDriverId = driverId
    driverId = selectDriverId(store.getState())
    if (driverId !== previousDriverId) store.dispatch(leaveCheckFlow())
  })
}
