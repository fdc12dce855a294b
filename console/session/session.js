import { createContext, useContext } from 'react'

export const SessionContext = createContext(null)

/** Returns the signed-in administrator (GET /me), with `organization`. */
export function useCurrentUser () {
  return useContext(SessionContext)
}

/** Returns the organization's IANA time zone, in which every time is shown. */
export function useTimeZone () {
  return useCurrentUser().organization.time_zone
}
