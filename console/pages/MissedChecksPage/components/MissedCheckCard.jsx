import { Anchor, Button, Group, Stack, Text } from '@mantine/core'
import { mdiAccountCheckOutline, mdiCarClock, mdiCheck } from '@mdi/js'
import { Link } from 'react-router'

import { formatDateTime, formatTimeRange } from '../../../../src/domain/time'
import { ALERT_KINDS } from '../../../alerts/alertText'
import { ResultBadge } from '../../../checks/ResultBadge'
import { formatPeriod, formatRelativeTime } from '../../../format'
import { useOpenRecord } from '../../../hooks/useOpenRecord'
import { useTimeZone } from '../../../session/session'
import { PersonName, StatusBadge } from '../../../ui'
import classes from '../MissedChecksPage.module.css'
import { describeNearbyCheck } from '../nearbyCheckText'

function NearbyChecks ({ miss }) {
  const timeZone = useTimeZone()
  const openCheck = useOpenRecord('check').open

  if (miss.nearby_checks.length === 0) return <Text c='dimmed'>No check near this time</Text>

  return miss.nearby_checks.map((check) => (
    <div key={check.id}>
      <Group gap={8}>
        <Anchor component='button' fw={500} underline='always' onClick={() => openCheck(check.id)}>
          Check at {formatRelativeTime(check.measured_at, miss.window.closes_at, timeZone)}
        </Anchor>
        <ResultBadge result={check.result} />
      </Group>
      <Text size='xs' c='dimmed' mt={4}>{describeNearbyCheck(check, miss.window)}</Text>
    </div>
  ))
}

function Outcome ({ miss, onAcknowledge }) {
  const timeZone = useTimeZone()
  const closedAt = miss.resolved_at ?? miss.acknowledged_at

  if (!closedAt) return <Button variant='default' onClick={onAcknowledge}>Acknowledge</Button>

  return (
    <>
      {miss.resolved_at ? <StatusBadge color='success' icon={mdiCheck} label='Resolved' /> : <StatusBadge icon={mdiAccountCheckOutline} label='Acknowledged' />}
      <Text size='xs' c='dimmed'>{formatDateTime(closedAt, timeZone)}</Text>
    </>
  )
}

export function MissedCheckCard ({ miss, onAcknowledge }) {
  const timeZone = useTimeZone()
  const { reservation, window: checkWindow } = miss
  const { label, icon } = ALERT_KINDS[miss.kind]
  const isOutWithoutCheck = reservation.is_driving_without_check && reservation.status === 'in_use'

  return (
    <article className={classes.miss} aria-label={`${label}: ${reservation.driver.display_name}`}>
      <div className={classes.reservation}>
        <PersonName
          name={reservation.driver.display_name}
          description={
            <Anchor component={Link} to={`/reservations?reservation=${reservation.id}`} inherit c='dimmed'>
              {formatPeriod(reservation.start_at, reservation.end_at, timeZone)} · {reservation.vehicle.name}
            </Anchor>
          }
        />
      </div>
      <Stack className={classes.window} gap={4} align='flex-start'>
        <StatusBadge color={miss.resolved_at ? 'neutral' : 'danger'} icon={icon} label={label} />
        <Text size='xs' c='dimmed'>Was due {formatTimeRange(checkWindow.opens_at, checkWindow.closes_at, timeZone)}</Text>
      </Stack>
      <Stack className={classes.nearbyChecks} gap={8} align='flex-start'>
        {isOutWithoutCheck && <StatusBadge color='warning' icon={mdiCarClock} label='Out without a check now' />}
        <NearbyChecks miss={miss} />
      </Stack>
      <Stack className={classes.outcome} gap={4} align='flex-end'>
        <Outcome miss={miss} onAcknowledge={onAcknowledge} />
      </Stack>
      {miss.acknowledged_by && (
        <Text className={classes.notes} size='xs'>
          <Text span inherit c='dimmed'>Acknowledged by {miss.acknowledged_by.display_name}{miss.notes && ': '}</Text>{miss.notes}
        </Text>
      )}
    </article>
  )
}
