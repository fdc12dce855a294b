import { Group, Input, TextInput } from '@mantine/core'
import { mdiClockOutline } from '@mdi/js'
import { useId } from 'react'

import { CalendarInput, Icon } from '../../../ui'
import { parseTypedTime } from '../localDateTime'

/** Edits a local date-time, `{ date, time }`. The remaining props go to the time input. */
export function DateTimeField ({ label, value, error, onChange, ...timeProps }) {
  const errorId = useId()

  function normalizeTime () {
    const time = parseTypedTime(value.time)
    if (time && time !== value.time) onChange({ ...value, time })
  }

  return (
    <div>
      <Group gap='sm' grow>
        <CalendarInput label={`${label} date`} withAsterisk valueFormat='ddd D MMM YYYY' value={value.date} defaultDate={value.date} onChange={(date) => onChange({ ...value, date })} />
        <TextInput
          {...timeProps}
          label={`${label} time`}
          required
          placeholder='hh:mm'
          inputMode='numeric'
          autoComplete='off'
          leftSection={<Icon path={mdiClockOutline} size={18} />}
          leftSectionPointerEvents='none'
          error={Boolean(error)}
          attributes={{ input: { 'aria-errormessage': error && errorId } }}
          value={value.time}
          onChange={(event) => onChange({ ...value, time: event.currentTarget.value })}
          onBlur={normalizeTime}
        />
      </Group>
      {error && <Input.Error id={errorId} role='alert' mt={5} fz='xs'>{error}</Input.Error>}
    </div>
  )
}
