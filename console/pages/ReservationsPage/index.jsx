import { Group, SegmentedControl } from '@mantine/core'
import { mdiCalendarBlankOutline } from '@mdi/js'

import { getDateKey, isDateKey } from '../../../src/domain/time'
import { useOpenRecord } from '../../hooks/useOpenRecord'
import { useToday } from '../../hooks/useToday'
import { useUrlFilters } from '../../hooks/useUrlFilters'
import { AddRecordButton } from '../../records/AddRecordButton'
import { RecordEditor } from '../../records/RecordEditor'
import { RecordTable } from '../../records/RecordTable'
import { useTimeZone } from '../../session/session'
import { VehicleTimeline } from '../../timeline/VehicleTimeline'
import { PageHeader, SearchInput } from '../../ui'
import { DayNavigation } from './components/DayNavigation'
import { getReservationColumns } from './reservationColumns'
import { createReservationResource } from './reservationResource'

const VIEW_OPTIONS = [{ value: 'timeline', label: 'Timeline' }, { value: 'list', label: 'List' }, { value: 'upcoming', label: 'Upcoming' }]
const TIMELINE_PAGE_SIZE = 20

export function ReservationsPage () {
  const timeZone = useTimeZone()
  const today = useToday()
  const openRecord = useOpenRecord('reservation')
  const [{ view, search, page, date: requestedDate }, setFilters] = useUrlFilters({ view: 'timeline', search: '', page: '1', date: today })
  const date = isDateKey(requestedDate) ? requestedDate : today
  const isDayView = view !== 'upcoming'
  const resource = createReservationResource({ timeZone, defaultDate: isDayView ? date : today })

  function showSavedReservation (reservation) {
    const startDate = getDateKey(reservation.start_at, timeZone)
    const isOnOtherDay = date < startDate || date > getDateKey(reservation.end_at, timeZone)
    if (isDayView && isOnOtherDay) setFilters({ date: startDate, reservation: null })
    else openRecord.close()
  }

  return (
    <>
      <PageHeader title='Reservations'>
        <SearchInput label='Search driver or vehicle' value={search} onChange={(text) => setFilters({ search: text })} />
        <AddRecordButton resource={resource} />
      </PageHeader>
      <Group justify='space-between' gap='xs'>
        <SegmentedControl aria-label='Show' data={VIEW_OPTIONS} value={view} onChange={(value) => setFilters({ view: value })} />
        {isDayView && <DayNavigation date={date} today={today} onChange={(value) => setFilters({ date: value })} />}
      </Group>
      {view === 'timeline'
        ? (
          <VehicleTimeline
            date={date}
            search={search}
            page={page}
            pageSize={TIMELINE_PAGE_SIZE}
            emptyAction={<AddRecordButton resource={resource} variant='light' />}
            onPageChange={(pageNumber) => setFilters({ page: pageNumber })}
            onOpenReservation={(reservation) => openRecord.open(reservation.id)}
          />
          )
        : (
          <RecordTable
            name='Reservations'
            resource={resource}
            columns={getReservationColumns(timeZone)}
            empty={{ icon: mdiCalendarBlankOutline, title: isDayView ? 'No reservations on this day' : 'No upcoming reservations' }}
            filters={{ search, page, date: isDayView ? date : null }}
            onFiltersChange={setFilters}
          />
          )}
      <RecordEditor resource={resource} onSaved={showSavedReservation} />
    </>
  )
}
