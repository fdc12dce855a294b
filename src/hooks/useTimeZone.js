import { useSelector } from 'react-redux'

import { selectTimeZone } from '../store/auth'

/** Returns the organization's IANA time zone, which defines "today" and every displayed time. */
export function useTimeZone () {
  return useSelector(selectTimeZone)
}
