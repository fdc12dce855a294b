import { Button, Group, Paper, Stack, Text } from '@mantine/core'

import { formatPeriod } from '../../../format'
import { useTimeZone } from '../../../session/session'
import { PersonName } from '../../../ui'
import classes from '../LogApprovalPage.module.css'
import { formatDistance, formatOdometerRange } from '../logText'
import { LogCheck } from './LogCheck'
import { LogFlags } from './LogFlags'

export function LogCard ({ log, isApproving, onApprove, onOpen }) {
  const timeZone = useTimeZone()
  const { driver, vehicle, reservation } = log
  const tripText = [log.destination, log.purpose].filter(Boolean).join(' · ')

  function handleApproveClick (event) {
    // The second click of a double click could land on the next log, which moves up into this position.
    if (event.detail <= 1) onApprove()
  }

  return (
    <Paper component='article' withBorder className={classes.card} aria-label={`Driving log: ${driver.display_name}, ${vehicle.name}`}>
      <Stack className={classes.trip} gap={8}>
        <PersonName name={driver.display_name} description={vehicle.name} />
        <Stack gap={2} pl={44}>
          <Group gap='md' style={{ rowGap: 2 }}>
            <Text>{formatPeriod(reservation.start_at, reservation.end_at, timeZone)}</Text>
            <Text fw={500}>{formatDistance(log)} <Text span size='xs' fw={400} c='dimmed' ml={4}>{formatOdometerRange(log)}</Text></Text>
          </Group>
          {tripText && <Text lineClamp={2}>{tripText}</Text>}
          {log.notes && <Text size='xs' c='dimmed' lineClamp={2}>{log.notes}</Text>}
        </Stack>
      </Stack>
      <div className={classes.checks}>
        <LogCheck log={log} type='pre' />
        <LogCheck log={log} type='post' />
      </div>
      <Group className={classes.flags} gap={6}><LogFlags log={log} /></Group>
      <div className={classes.actions}>
        <Button loading={isApproving} onClick={handleApproveClick}>Approve</Button>
        <Button variant='default' onClick={onOpen}>View or return</Button>
      </div>
    </Paper>
  )
}
