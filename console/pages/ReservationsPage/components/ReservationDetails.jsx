import { Anchor, Divider, Group, Text } from '@mantine/core'

import { formatDateTime } from '../../../../src/domain/time'
import { ResultBadge } from '../../../checks/ResultBadge'
import { formatPeriod, formatRelativeTime } from '../../../format'
import { useCurrentTime } from '../../../hooks/useCurrentTime'
import { useOpenRecord } from '../../../hooks/useOpenRecord'
import { useTimeZone } from '../../../session/session'
import { DetailList } from '../../../ui'
import { describeOperatingTime } from '../operatingTime'
import { CoverageBadge, ReservationStatusBadge } from './ReservationBadges'

function WindowCheck ({ reservation, type }) {
  const timeZone = useTimeZone()
  const nowMs = useCurrentTime()
  const openCheck = useOpenRecord('check').open
  const check = reservation[`${type}_check`]
  const { opens_at: opensAt, closes_at: closesAt } = reservation[`${type}_window`]
  const formatInstant = (instant) => formatRelativeTime(instant, reservation.start_at, timeZone)

  if (check) {
    return (
      <Group gap='xs'>
        <Anchor component='button' type='button' fw={500} underline='always' onClick={() => openCheck(check.id)}>
          {check.value_mg_l} mg/L at {formatInstant(check.measured_at)}
        </Anchor>
        <ResultBadge result={check.result} />
      </Group>
    )
  }
  if (reservation.status === 'cancelled') return <Text c='dimmed'>None</Text>

  const period = `${formatInstant(opensAt)}–${formatRelativeTime(closesAt, opensAt, timeZone)}`
  return nowMs > Date.parse(closesAt) ? <Text c='danger' fw={500}>Missed, was due {period}</Text> : <Text>Due {period}</Text>
}

export function ReservationDetails ({ record: reservation }) {
  const timeZone = useTimeZone()
  const { vehicle, take_home_return_at: takeHomeReturnAt } = reservation
  const isCancelled = reservation.status === 'cancelled'

  return (
    <>
      <Group gap='xs'>
        <ReservationStatusBadge reservation={reservation} />
        <CoverageBadge reservation={reservation} />
      </Group>
      <DetailList
        rows={[
          { label: 'Vehicle', value: isCancelled && `${vehicle.name} · ${vehicle.plate}` },
          { label: 'Reserved', value: isCancelled && formatPeriod(reservation.start_at, reservation.end_at, timeZone) },
          { label: 'Pre-drive', value: <WindowCheck reservation={reservation} type='pre' /> },
          { label: 'Post-drive', value: <WindowCheck reservation={reservation} type='post' /> },
          { label: 'Operating time', value: describeOperatingTime(reservation, timeZone) },
          { label: 'Taken home', value: takeHomeReturnAt && `Until ${formatDateTime(takeHomeReturnAt, timeZone)}` }
        ]}
      />
      <Divider />
    </>
  )
}
