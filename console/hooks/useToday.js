import { getDateKey } from '../../src/domain/time'
import { useApiQuery } from '../api/queries'
import { useTimeZone } from '../session/session'
import { useCurrentTime } from './useCurrentTime'

/** Returns the organization's current date key. The server's date wins, so that a wrong computer clock cannot hide today's checks. */
export function useToday () {
  const browserDate = getDateKey(useCurrentTime(), useTimeZone())
  return useApiQuery('/admin/dashboard').data?.date ?? browserDate
}
