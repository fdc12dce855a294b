import { Group, SegmentedControl } from '@mantine/core'

import { useApiQuery } from '../../api/queries'
import { useUrlFilters } from '../../hooks/useUrlFilters'
import { useCurrentUser } from '../../session/session'
import { DateRangeFilter, PageHeader, VehiclePicker } from '../../ui'
import { NotFoundPage } from '../NotFoundPage'
import { LogDrawer } from './components/LogDrawer'
import { LogHistory } from './components/LogHistory'
import { LogQueue } from './components/LogQueue'

const VIEW_OPTIONS = [{ value: 'queue', label: 'To approve' }, { value: 'history', label: 'History' }]
const NO_FILTERS = { vehicle_id: '', date_from: '', date_to: '' }

export function LogApprovalPage () {
  const { organization } = useCurrentUser()
  const [{ view, ...filters }, setFilters] = useUrlFilters({ view: 'queue', ...NO_FILTERS })
  const waitingCount = useApiQuery('/admin/dashboard').data?.submitted_log_count
  const isHistory = view === 'history'

  if (!organization.log_plan) return <NotFoundPage />

  return (
    <>
      <PageHeader title='Log approval' subtitle={waitingCount > 0 && `${waitingCount} waiting`} />
      <Group gap='xs'>
        <SegmentedControl aria-label='Show' data={VIEW_OPTIONS} value={view} onChange={(value) => setFilters({ view: value })} />
        {isHistory && (
          <>
            <DateRangeFilter filters={filters} onChange={setFilters} />
            <VehiclePicker
              aria-label='Vehicle'
              placeholder='All vehicles'
              clearable
              value={filters.vehicle_id}
              onChange={(vehicleId) => setFilters({ vehicle_id: vehicleId })}
            />
          </>
        )}
      </Group>
      {isHistory ? <LogHistory filters={filters} onClearFilters={() => setFilters(NO_FILTERS)} /> : <LogQueue />}
      <LogDrawer />
    </>
  )
}
