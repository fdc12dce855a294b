import { driverChanged } from '../auth/slice'

/**
 * Mounts `reducer` at `current`, which always holds the state of the driver who is signed in.
 * At a change of driver that state is discarded, or with `isRetained` set aside until that driver returns.
 */
export function scopeToDriver (reducer, { isRetained }) {
  function switchDriver (state, driverId) {
    const { [driverId]: current, ...retainedByDriverId } = state.retainedByDriverId
    if (isRetained && state.driverId) retainedByDriverId[state.driverId] = state.current
    return { driverId, current, retainedByDriverId }
  }

  return function reduceDriverState (state = { driverId: null, retainedByDriverId: {} }, action) {
    const driverId = driverChanged.match(action) ? action.payload?.id ?? null : state.driverId
    const driverState = driverId === state.driverId ? state : switchDriver(state, driverId)
    const current = reducer(driverState.current, action)
    return current === driverState.current ? driverState : { ...driverState, current }
  }
}
