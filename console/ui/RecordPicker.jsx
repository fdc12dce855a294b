import { Select, Text } from '@mantine/core'
import { useDebouncedValue } from '@mantine/hooks'
import { keepPreviousData } from '@tanstack/react-query'
import { useState } from 'react'

import { useApiQuery, useRecordQuery } from '../api/queries'
import { MAX_SEARCH_LENGTH, SEARCH_DELAY_MS } from './search'

const OPTION_LIMIT = 30

function renderOption ({ option }) {
  return (
    <div>
      <Text fw={500}>{option.label}</Text>
      <Text size='xs' c='dimmed'>{option.description}</Text>
    </div>
  )
}

function getEmptyListMessage (listQuery) {
  if (listQuery.isError) return listQuery.error.message
  return listQuery.isFetching ? 'Searching…' : 'Nothing matches'
}

// A placeholder such as "All drivers" would be false while there is a selection.
function describeUnloadedSelection ({ error }) {
  if (!error) return 'Loading…'
  return error.status === 404 ? 'Deleted' : 'Couldn’t be loaded'
}

// The server does the searching, so the picker holds at most OPTION_LIMIT options at any fleet size.
function RecordPicker ({ listRoute, listFilters, recordRoute, toOption, value, placeholder, ...selectProps }) {
  const [text, setText] = useState('')
  const [isOpen, setIsOpen] = useState(false)
  const selectedQuery = useRecordQuery(recordRoute, value)
  const selectedOption = selectedQuery.data && toOption(selectedQuery.data)

  const [search] = useDebouncedValue(text === selectedOption?.label ? '' : text, SEARCH_DELAY_MS)
  const listQuery = useApiQuery(listRoute, { query: { ...listFilters, search, page_size: OPTION_LIMIT } }, { enabled: isOpen, placeholderData: keepPreviousData })
  const matchingOptions = listQuery.data?.items.map(toOption) ?? []
  const isSelectedOptionMissing = selectedOption && !matchingOptions.some((option) => option.value === value)

  return (
    <Select
      searchable
      allowDeselect={false}
      maxLength={MAX_SEARCH_LENGTH}
      clearButtonProps={{ 'aria-label': 'Clear selection' }}
      comboboxProps={{ width: 300, position: 'bottom-start' }}
      data={isSelectedOptionMissing ? [selectedOption, ...matchingOptions] : matchingOptions}
      filter={() => matchingOptions}
      renderOption={renderOption}
      nothingFoundMessage={getEmptyListMessage(listQuery)}
      placeholder={value && !selectedOption ? describeUnloadedSelection(selectedQuery) : placeholder}
      value={value || null}
      searchValue={text}
      onSearchChange={setText}
      onDropdownOpen={() => setIsOpen(true)}
      onDropdownClose={() => setIsOpen(false)}
      {...selectProps}
    />
  )
}

/** A Mantine Select whose value is a user's id. It offers deactivated users only with `includesInactive`. */
export function DriverPicker ({ includesInactive = false, ...props }) {
  return (
    <RecordPicker
      listRoute='/admin/users'
      listFilters={includesInactive ? {} : { active: true }}
      recordRoute='/admin/users/{user_id}'
      toOption={(user) => ({ value: user.id, label: user.display_name, description: user.email })}
      placeholder='Search by name'
      {...props}
    />
  )
}

/** A Mantine Select whose value is a vehicle's id. */
export function VehiclePicker (props) {
  return (
    <RecordPicker
      listRoute='/admin/vehicles'
      recordRoute='/admin/vehicles/{vehicle_id}'
      toOption={(vehicle) => ({ value: vehicle.id, label: vehicle.name, description: vehicle.plate })}
      placeholder='Search by name or plate'
      {...props}
    />
  )
}
