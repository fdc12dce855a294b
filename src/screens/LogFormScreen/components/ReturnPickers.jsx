import moment from 'moment-timezone'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { DatePickerModal, enGB, registerTranslation, TimePickerModal } from 'react-native-paper-dates'

import { getDefaultReturnAt, getReturnTimeBounds } from '../../../domain/drivingLog'
import { getDateKey } from '../../../domain/time'
import { useIsCompactHeight, useTimeZone } from '../../../hooks'

const LOCALE = 'en-GB'
registerTranslation(LOCALE, enGB)

// The calendar works in the phone's time zone, so it gets local midnight of the organization's calendar date.
function convertToCalendarDate (instant, timeZone) {
  return moment(getDateKey(instant, timeZone)).toDate()
}

/** Changes the date of `returnAt` and keeps its time of day. */
export function ReturnDatePicker ({ log, returnAt, onConfirm, onDismiss }) {
  const { t } = useTranslation()
  const timeZone = useTimeZone()
  const initialReturnAt = returnAt ?? getDefaultReturnAt(log, timeZone)
  const { afterMs, latestMs } = getReturnTimeBounds(log)
  // The modal discards the selection whenever `date` is a new object.
  const initialDate = useMemo(() => convertToCalendarDate(initialReturnAt, timeZone), [initialReturnAt, timeZone])

  function handleConfirm ({ date }) {
    const calendarDate = { year: date.getFullYear(), month: date.getMonth(), date: date.getDate() }
    onConfirm(moment.tz(initialReturnAt, timeZone).set(calendarDate).toISOString())
  }

  return (
    <DatePickerModal
      visible
      mode='single'
      locale={LOCALE}
      label={t('logs.takeHome.returnDate')}
      saveLabel={t('logs.takeHome.confirm')}
      allowEditing={false}
      date={initialDate}
      validRange={{ startDate: convertToCalendarDate(afterMs, timeZone), endDate: convertToCalendarDate(latestMs, timeZone) }}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  )
}

/** Changes the time of day of `returnAt` and keeps its date. */
export function ReturnTimePicker ({ log, returnAt, onConfirm, onDismiss }) {
  const { t } = useTranslation()
  const timeZone = useTimeZone()
  // The clock face has a fixed size, which fits neither a small screen nor large text.
  const inputType = useIsCompactHeight() ? 'keyboard' : 'picker'
  const initialTime = moment.tz(returnAt ?? getDefaultReturnAt(log, timeZone), timeZone)

  return (
    <TimePickerModal
      visible
      use24HourClock
      defaultInputType={inputType}
      locale={LOCALE}
      label={t('logs.takeHome.returnTime')}
      cancelLabel={t('common.cancel')}
      confirmLabel={t('logs.takeHome.confirm')}
      hours={initialTime.hours()}
      minutes={initialTime.minutes()}
      onConfirm={({ hours, minutes }) => onConfirm(initialTime.clone().set({ hours, minutes }).toISOString())}
      onDismiss={onDismiss}
    />
  )
}
