import { ActionIcon, Button, Group } from '@mantine/core'
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js'

import { addDays } from '../../../../src/domain/time'
import { CalendarInput, Icon } from '../../../ui'

/** `date` and `today` are date keys. */
export function DayNavigation ({ date, today, onChange }) {
  return (
    <Group gap={6} role='group' aria-label='Day'>
      <ActionIcon variant='default' size='input-sm' aria-label='Previous day' onClick={() => onChange(addDays(date, -1))}>
        <Icon path={mdiChevronLeft} />
      </ActionIcon>
      <CalendarInput aria-label='Date' w={184} valueFormat='ddd D MMM YYYY' value={date} defaultDate={date} onChange={onChange} />
      <ActionIcon variant='default' size='input-sm' aria-label='Next day' onClick={() => onChange(addDays(date, 1))}>
        <Icon path={mdiChevronRight} />
      </ActionIcon>
      <Button variant='default' onClick={() => onChange(today)}>Today</Button>
    </Group>
  )
}
