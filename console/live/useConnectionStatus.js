import { useOpenAlerts } from '../alerts/useOpenAlerts'
import { useLiveUpdates } from './useLiveUpdates'

/** Returns 'connecting', 'live' or 'reconnecting'. Events carry only identifiers, so 'live' also needs the alerts to load. */
export function useConnectionStatus () {
  const socketStatus = useLiveUpdates()
  const { isSuccess, isFetched } = useOpenAlerts('readings')

  if (socketStatus !== 'live' || isSuccess) return socketStatus
  return isFetched ? 'reconnecting' : 'connecting'
}
