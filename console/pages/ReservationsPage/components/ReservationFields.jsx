import { Text } from '@mantine/core'

import { useTimeZone } from '../../../session/session'
import { DriverPicker, VehiclePicker } from '../../../ui'
import { DateTimeField } from './DateTimeField'

// A list that opened on focus would cover the error of a field that is focused because of that error.
const PICKER_PROPS = { required: true, openOnFocus: false, comboboxProps: { width: 'target' } }

export function ReservationFields ({ form, record }) {
  const timeZone = useTimeZone()

  function changeStart (start) {
    const { start_at: previousStart, end_at: end } = form.getValues()
    form.setFieldValue('start_at', start)
    const isEndOnSameDay = end.date === previousStart.date
    if (isEndOnSameDay || end.date < start.date) form.setFieldValue('end_at', { ...end, date: start.date })
  }

  return (
    <>
      <VehiclePicker label='Vehicle' {...PICKER_PROPS} data-autofocus={record ? undefined : true} {...form.getInputProps('vehicle_id')} />
      <DriverPicker label='Driver' {...PICKER_PROPS} {...form.getInputProps('driver_id')} />
      <DateTimeField label='Start' {...form.getInputProps('start_at')} onChange={changeStart} />
      <DateTimeField label='End' {...form.getInputProps('end_at')} />
      <Text size='xs' c='dimmed' mt={-6}>24-hour times, in your organization’s time zone ({timeZone}).</Text>
    </>
  )
}
