import { useTranslation } from 'react-i18next'

import { addDays, formatDate, formatDateTime, formatTime, formatTimeRange, getDateKey } from '../domain/time'
import { useNow } from './useNow'
import { useTimeZone } from './useTimeZone'

const DAY_OFFSETS = { yesterday: -1, today: 0, tomorrow: 1 }

/** Returns formatters that name days relative to today in the organization's time zone. */
export function useDayFormat () {
  const { t } = useTranslation()
  const timeZone = useTimeZone()
  const todayKey = getDateKey(useNow(), timeZone)

  function findDayName (instant) {
    const dateKey = getDateKey(instant, timeZone)
    return Object.keys(DAY_OFFSETS).find(dayName => addDays(todayKey, DAY_OFFSETS[dayName]) === dateKey)
  }

  /** Returns "Today" or "Friday 8 January". */
  function formatDay (instant) {
    const dayName = findDayName(instant)
    return dayName ? t(`common.${dayName}`) : formatDate(instant, timeZone)
  }

  /** Returns "today 08:42" or "8 Jan 2027, 08:42". */
  function formatDayTime (instant) {
    const dayName = findDayName(instant)
    return dayName ? t(`common.relativeTime.${dayName}`, { time: formatTime(instant, timeZone) }) : formatDateTime(instant, timeZone)
  }

  /** Returns "08:42" for today, and names any other day. */
  function formatShortTime (instant) {
    return findDayName(instant) === 'today' ? formatTime(instant, timeZone) : formatDayTime(instant)
  }

  /** Returns "Today 09:00–11:00" or "Today 22:00 – tomorrow 06:00". */
  function formatDayRange (startAt, endAt) {
    if (getDateKey(startAt, timeZone) === getDateKey(endAt, timeZone)) return `${formatDay(startAt)} ${formatTimeRange(startAt, endAt, timeZone)}`
    return `${formatDay(startAt)} ${formatTime(startAt, timeZone)} – ${formatDayTime(endAt)}`
  }

  return { formatDay, formatDayTime, formatShortTime, formatDayRange }
}
