import { useSelector } from 'react-redux'

import { selectChecks } from '../store/checks'
import { selectReservations } from '../store/reservations'
import { useNow } from './useNow'
import { useTimeZone } from './useTimeZone'

// Callers evaluate the schedule on every clock tick, and History may have loaded thousands of older checks.
const RECENT_CHECK_COUNT = 100

/** @returns {import('../domain/nextAction').Schedule} */
export function useSchedule () {
  return {
    reservations: useSelector(selectReservations),
    checks: useSelector(selectChecks).slice(0, RECENT_CHECK_COUNT),
    nowMs: useNow(),
    timeZone: useTimeZone()
  }
}
