import { useState } from 'react'

import { addDays } from '../../src/domain/time'
import { useToday } from '../hooks/useToday'
import { CalendarInput } from './CalendarInput'

/** Edits the `date_from` and `date_to` of `filters`: inclusive date keys, or '' for no limit. */
export function DateRangeFilter ({ filters, onChange }) {
  const today = useToday()
  // The first click of a range is held here, so that the list does not reload until the second.
  const [pendingStartDate, setPendingStartDate] = useState(null)

  function changeRange ([startDate, endDate]) {
    const isIncomplete = startDate && !endDate
    setPendingStartDate(isIncomplete ? startDate : null)
    if (!isIncomplete) onChange({ date_from: startDate, date_to: endDate })
  }

  return (
    <CalendarInput
      type='range'
      aria-label='Dates'
      placeholder='All dates'
      miw={180}
      allowSingleDateInRange
      clearable
      clearButtonProps={{ 'aria-label': 'Clear dates' }}
      presets={[
        { label: 'Today', value: [today, today] },
        { label: 'Yesterday', value: [addDays(today, -1), addDays(today, -1)] },
        { label: 'Last 7 days', value: [addDays(today, -6), today] },
        { label: 'Last 30 days', value: [addDays(today, -29), today] },
        { label: 'Last 365 days', value: [addDays(today, -364), today] }
      ]}
      value={pendingStartDate ? [pendingStartDate, null] : [filters.date_from || null, filters.date_to || null]}
      onChange={changeRange}
    />
  )
}
