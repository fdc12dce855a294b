import { DatePickerInput } from '@mantine/dates'
import { mdiCalendarBlankOutline } from '@mdi/js'

import { Icon } from './Icon'

const CALENDAR_LABELS = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  previousDecade: 'Previous decade',
  nextDecade: 'Next decade'
}

/** A Mantine DatePickerInput with the console's look and labels. Its values are date keys. */
export function CalendarInput (props) {
  return (
    <DatePickerInput
      hideOutsideDates
      ariaLabels={CALENDAR_LABELS}
      weekendDays={[]}
      valueFormat='D MMM YYYY'
      leftSection={<Icon path={mdiCalendarBlankOutline} size={18} />}
      leftSectionPointerEvents='none'
      {...props}
    />
  )
}
