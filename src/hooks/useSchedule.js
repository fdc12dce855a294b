import { useSelector } from 'react-redux'

import { selectChecks } from '../store/checks'
import { selectReservations } from '../store/reservations'
import { useNow } from './useNow'
import { useTimeZone } from './useTimeZone'

/** @returns {import('../domain/nextAction').Schedule} */
export function useSchedule () {
  return {
    reservations: useSelector(selectReservations),
    checks: useSelector(selectChecks),
    nowMs: useNow(),
    timeZone: useTimeZone()
  }
}
