import { LOCATION_TIMEOUT_MS } from '../../domain/uploadSchedule'
import { entryLocated, flagsChanged, selectEntryFlags, sendDueUploads } from '../outbox'
import { flowLocated } from './slice'

const COORDINATE_DECIMAL_PLACES = 6

/** Prompts if the system still allows it. Resolves to whether location may be used. */
export async function requestLocationAccess (permissions) {
  try {
    const status = await permissions.checkPermission('location')
    return (status === 'denied' ? await permissions.requestPermission('location') : status) === 'granted'
  } catch {
    return false
  }
}

async function readLocation (locationService) {
  try {
    const { lat, lng } = await locationService.getCurrentPosition({ timeoutMs: LOCATION_TIMEOUT_MS })
    return { lat: lat.toFixed(COORDINATE_DECIMAL_PLACES), lng: lng.toFixed(COORDINATE_DECIMAL_PLACES) }
  } catch {
    return null
  }
}

/** Gives the position to the flow, or to its outbox entry if the reading came first. Without one the check has no location. */
export function locateCheck (checkId, hasLocationAccess) {
  return async (dispatch, getState, { services }) => {
    const location = hasLocationAccess ? await readLocation(services.location) : null
    dispatch(flowLocated({ checkId, location }))

    // Once the entry has stopped waiting, the server may hold its record, which never changes.
    if (!selectEntryFlags(getState(), checkId)?.locationDeadlineMs) return
    dispatch(entryLocated({ checkId, location }))
    dispatch(flagsChanged({ checkId, flags: { locationDeadlineMs: null } }))
    dispatch(sendDueUploads())
  }
}
