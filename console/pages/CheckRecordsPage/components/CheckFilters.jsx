import { Group, Select } from '@mantine/core'

import { CHECK_MARKERS } from '../../../checks/checkText'
import { DateRangeFilter, DriverPicker, VehiclePicker } from '../../../ui'

const RESULT_OPTIONS = [{ value: 'detected', label: 'Detected' }, { value: 'not_detected', label: 'Not detected' }]
const MARKER_OPTIONS = [
  ...Object.entries(CHECK_MARKERS).map(([value, { label }]) => ({ value, label })),
  { value: 'unconfirmed', label: 'Not confirmed yet' }
]

export function CheckFilters ({ filters, onChange }) {
  function getFilterProps (name, label) {
    return {
      'aria-label': label,
      flex: '1 1 170px',
      clearable: true,
      clearButtonProps: { 'aria-label': `Clear ${label.toLowerCase()}` },
      value: filters[name] || null,
      onChange: (value) => onChange({ [name]: value })
    }
  }

  return (
    <Group role='search' aria-label='Filters' gap='xs'>
      <DateRangeFilter filters={filters} onChange={onChange} />
      <DriverPicker includesInactive placeholder='All drivers' {...getFilterProps('driver_id', 'Driver')} />
      <VehiclePicker placeholder='All vehicles' {...getFilterProps('vehicle_id', 'Vehicle')} />
      <Select placeholder='All results' data={RESULT_OPTIONS} {...getFilterProps('result', 'Result')} />
      <Select placeholder='Any notes' data={MARKER_OPTIONS} {...getFilterProps('marker', 'Notes')} />
    </Group>
  )
}
