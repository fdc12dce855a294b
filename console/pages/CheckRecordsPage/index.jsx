import { Button, Text } from '@mantine/core'
import { mdiClipboardTextOutline, mdiFilterOffOutline, mdiTrayArrowDown } from '@mdi/js'

import { formatDateTime } from '../../../src/domain/time'
import { omitEmptyValues } from '../../api/client'
import { useCursorQuery } from '../../api/queries'
import { checkColumns } from '../../checks/checkColumns'
import { useOpenRecord } from '../../hooks/useOpenRecord'
import { useUrlFilters } from '../../hooks/useUrlFilters'
import { useTimeZone } from '../../session/session'
import { DataTable, DateTimeText, Icon, PageHeader, SearchInput } from '../../ui'
import { CheckFilters } from './components/CheckFilters'

const NO_FILTERS = { search: '', date_from: '', date_to: '', driver_id: '', vehicle_id: '', result: '', marker: '' }

const { driver, vehicle, type, value, result, notes } = checkColumns
const measured = { header: 'Measured', render: (check) => <DateTimeText instant={check.measured_at} /> }
const confirmed = { header: 'Confirmed', visibleFrom: 'lg', render: (check) => <Text c={check.is_confirmed ? undefined : 'dimmed'}>{check.is_confirmed ? 'Yes' : 'Not yet'}</Text> }
const COLUMNS = [measured, driver, vehicle, type, value, result, confirmed, notes]

export function CheckRecordsPage () {
  const timeZone = useTimeZone()
  const openCheck = useOpenRecord('check').open
  const [filters, setFilters] = useUrlFilters(NO_FILTERS)
  const { query, paging } = useCursorQuery('/admin/checks', filters)

  const activeFilters = new URLSearchParams(omitEmptyValues(filters))
  const isFiltered = activeFilters.size > 0
  const clearFilters = () => setFilters(NO_FILTERS)
  const empty = isFiltered
    ? { icon: mdiFilterOffOutline, title: 'No checks match these filters', action: <Button variant='default' onClick={clearFilters}>Show all checks</Button> }
    : { icon: mdiClipboardTextOutline, title: 'No checks yet', description: 'Every check that a driver sends from the phone app is kept here.' }

  return (
    <>
      <PageHeader title='Check records'>
        {isFiltered && <Button variant='subtle' onClick={clearFilters}>Clear filters</Button>}
        <SearchInput label='Search driver or vehicle' w={230} value={filters.search} onChange={(search) => setFilters({ search })} />
        <Button component='a' href={`/admin/checks/export?${activeFilters}`} download leftSection={<Icon path={mdiTrayArrowDown} size={18} />}>
          Export CSV
        </Button>
      </PageHeader>
      <CheckFilters filters={filters} onChange={setFilters} />
      <DataTable
        name='Check records'
        query={query}
        paging={paging}
        columns={COLUMNS}
        empty={empty}
        getOpenLabel={(check) => `Open ${check.driver.display_name}’s check of ${formatDateTime(check.measured_at, timeZone)}`}
        onOpen={(check) => openCheck(check.id)}
      />
    </>
  )
}
