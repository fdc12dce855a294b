import { Group, Paper, Text, Title } from '@mantine/core'
import { mdiCalendarBlankOutline } from '@mdi/js'

import { formatTime, getDayBounds } from '../../src/domain/time'
import { usePageQuery } from '../api/queries'
import { useCurrentTime } from '../hooks/useCurrentTime'
import { useTimeZone } from '../session/session'
import { EmptyState, Paging, QueryState } from '../ui'
import { ReservationBar } from './ReservationBar'
import { getOffsetPercent, getReservationPeriods, getTicks, getVisibleRange } from './timelineLayout'
import classes from './VehicleTimeline.module.css'

function TimelineChart ({ rows, date, onOpenReservation }) {
  const timeZone = useTimeZone()
  const nowMs = useCurrentTime()
  const day = getDayBounds(date, timeZone)
  const isToday = nowMs >= day.startMs && nowMs < day.endMs

  const periods = rows.flatMap((row) => row.reservations).flatMap((reservation) => Object.values(getReservationPeriods(reservation, nowMs))).filter(Boolean)
  const range = getVisibleRange(isToday ? [...periods, { startMs: nowMs, endMs: nowMs }] : periods, day)

  return (
    <div className={classes.chart}>
      <div className={classes.row}>
        <Title order={2} fz='md'>Vehicles</Title>
        <div className={classes.axis} aria-hidden>
          {getTicks(range).map((tickMs) => {
            const offset = `${getOffsetPercent(tickMs, range)}%`
            return <span key={tickMs} className={classes.tick} data-offset={offset} style={{ left: offset }}>{tickMs === day.endMs ? '24:00' : formatTime(tickMs, timeZone)}</span>
          })}
        </div>
      </div>
      {rows.map(({ vehicle, reservations }) => (
        <div key={vehicle.id} className={classes.row} role='group' aria-label={vehicle.name}>
          <Text fw={500} truncate title={`${vehicle.name} · ${vehicle.plate}`}>{vehicle.name}</Text>
          <div className={classes.track}>
            {reservations.map((reservation) => <ReservationBar key={reservation.id} reservation={reservation} range={range} nowMs={nowMs} onOpen={onOpenReservation} />)}
            {isToday && <div className={classes.nowLine} style={{ left: `${getOffsetPercent(nowMs, range)}%` }} />}
          </div>
        </div>
      ))}
    </div>
  )
}

/** A card with each vehicle's reservations and operating times on `date`, those that need attention first. */
export function VehicleTimeline ({ date, search, page, pageSize, emptyAction, onPageChange, onOpenReservation }) {
  const { query, paging } = usePageQuery('/admin/timeline', { date, search, page }, { onPageChange, pageSize })

  return (
    <Paper component='section' aria-label='Vehicle timeline' withBorder className={classes.card}>
      <QueryState query={query} errorTitle='The vehicle timeline couldn’t be loaded' skeletonRowCount={3}>
        {({ items }) => items.length > 0
          ? <TimelineChart rows={items} date={date} onOpenReservation={onOpenReservation} />
          : (
            <EmptyState
              icon={mdiCalendarBlankOutline}
              py='lg'
              title={search ? 'No reservations match your search' : 'No reservations on this day'}
              action={!search && emptyAction}
            />
            )}
      </QueryState>
      <Group className={classes.footer} justify='flex-end'>
        {query.data?.items.length > 0 && (
          <Group className={classes.legend} aria-hidden>
            <span data-key='booked'>Reserved</span>
            <span data-key='operating'>In use</span>
            <span data-key='takeHome'>Taken home</span>
          </Group>
        )}
        <Paging name='vehicles' {...paging} />
      </Group>
    </Paper>
  )
}
