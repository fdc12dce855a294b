import { Group, Text } from '@mantine/core'

import { formatShortDate, formatTimeRange, getDateKey } from '../../../src/domain/time'
import { PersonName } from '../../ui'
import { CoverageBadge, ReservationStatusBadge } from './components/ReservationBadges'
import { describeOperatingTime } from './operatingTime'

function renderPeriod ({ start_at: startAt, end_at: endAt }, timeZone) {
  const isOvernight = getDateKey(startAt, timeZone) !== getDateKey(endAt, timeZone)
  return (
    <>
      <Text span display='block' fw={500} lh={1.2} style={{ whiteSpace: 'nowrap' }}>{formatTimeRange(startAt, endAt, timeZone)}</Text>
      <Text span display='block' size='xs' c='dimmed'>{formatShortDate(startAt, timeZone)}{isOvernight && ` – ${formatShortDate(endAt, timeZone)}`}</Text>
    </>
  )
}

function renderVehicle ({ vehicle }) {
  return (
    <>
      <Text lh={1.2} lineClamp={2} style={{ overflowWrap: 'anywhere' }}>{vehicle.name}</Text>
      <Text size='xs' c='dimmed'>{vehicle.plate}</Text>
    </>
  )
}

function renderStatus (reservation) {
  return <Group gap={6}><ReservationStatusBadge reservation={reservation} /><CoverageBadge reservation={reservation} /></Group>
}

export function getReservationColumns (timeZone) {
  return [
    { header: 'Reserved', width: '14%', render: (reservation) => renderPeriod(reservation, timeZone) },
    { header: 'Vehicle', width: '20%', render: renderVehicle },
    { header: 'Driver', render: ({ driver }) => <PersonName name={driver.display_name} /> },
    { header: 'Operating time', width: '14%', visibleFrom: 'md', render: (reservation) => describeOperatingTime(reservation, timeZone) },
    { header: 'Status', width: '30%', render: renderStatus }
  ]
}
