import { Button } from '@mantine/core'
import { Link, useNavigate } from 'react-router'

import { formatDate } from '../../../src/domain/time'
import { useToday } from '../../hooks/useToday'
import { useUrlFilters } from '../../hooks/useUrlFilters'
import { useTimeZone } from '../../session/session'
import { VehicleTimeline } from '../../timeline/VehicleTimeline'
import { PageHeader, SearchInput } from '../../ui'
import { AlertPreferences } from './components/AlertPreferences'
import { ConnectionBadge } from './components/ConnectionBadge'
import { PinnedAlerts } from './components/PinnedAlerts'
import { TodaysChecks } from './components/TodaysChecks'
import { Totals } from './components/Totals'

const TIMELINE_PAGE_SIZE = 5

export function DashboardPage () {
  const navigate = useNavigate()
  const timeZone = useTimeZone()
  const today = useToday()
  const [{ search, page }, setFilters] = useUrlFilters({ search: '', page: '1' })

  return (
    <>
      <PageHeader title='Today' subtitle={formatDate(today, timeZone)} status={<ConnectionBadge />}>
        <AlertPreferences />
        <SearchInput label='Search driver or vehicle' w='clamp(230px, 20vw, 280px)' value={search} onChange={(text) => setFilters({ search: text })} />
      </PageHeader>
      <PinnedAlerts />
      <Totals />
      <VehicleTimeline
        date={today}
        search={search}
        page={page}
        pageSize={TIMELINE_PAGE_SIZE}
        emptyAction={<Button component={Link} to='/reservations' variant='default'>Go to reservations</Button>}
        onPageChange={(pageNumber) => setFilters({ page: pageNumber })}
        onOpenReservation={(reservation) => navigate(`/reservations?reservation=${reservation.id}`)}
      />
      <TodaysChecks today={today} search={search} onClearSearch={() => setFilters({ search: '' })} />
    </>
  )
}
