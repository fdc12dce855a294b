import { Button, Group, Text } from '@mantine/core'
import { mdiFilterOffOutline, mdiHistory } from '@mdi/js'

import { formatDateTime } from '../../../../src/domain/time'
import { useCursorQuery } from '../../../api/queries'
import { ResultBadge } from '../../../checks/ResultBadge'
import { useOpenRecord } from '../../../hooks/useOpenRecord'
import { useTimeZone } from '../../../session/session'
import { DataTable, DateTimeText, PersonName, StatusBadge } from '../../../ui'
import { formatDistance, formatOdometerRange, LOG_STATUS_BADGES } from '../logText'
import { LogFlags } from './LogFlags'

function renderDistance (log) {
  return (
    <>
      <Text fw={500} lh={1.2}>{formatDistance(log)}</Text>
      <Text size='xs' c='dimmed' visibleFrom='md' style={{ whiteSpace: 'nowrap' }}>{formatOdometerRange(log)}</Text>
    </>
  )
}

function renderStatus (log) {
  const isDetected = [log.pre_check, log.post_check].some((check) => check?.result === 'detected')
  return (
    <Group gap={6}>
      <StatusBadge {...LOG_STATUS_BADGES[log.status]} />
      {isDetected && <ResultBadge result='detected' />}
      <LogFlags log={log} />
    </Group>
  )
}

const COLUMNS = [
  { header: 'Trip', width: '11%', render: (log) => <DateTimeText instant={log.reservation.start_at} /> },
  { header: 'Driver and vehicle', render: (log) => <PersonName name={log.driver.display_name} description={log.vehicle.name} /> },
  { header: 'Destination', width: '18%', visibleFrom: 'lg', render: (log) => <Text lineClamp={2} lh={1.2}>{log.destination}</Text> },
  { header: 'Distance', width: '14%', render: renderDistance },
  { header: 'Status', width: '34%', render: renderStatus }
]

export function LogHistory ({ filters, onClearFilters }) {
  const timeZone = useTimeZone()
  const openLog = useOpenRecord('log').open
  const { query, paging } = useCursorQuery('/admin/logs', filters)
  const empty = Object.values(filters).some(Boolean)
    ? { icon: mdiFilterOffOutline, title: 'No logs match these filters', action: <Button variant='default' onClick={onClearFilters}>Show all logs</Button> }
    : { icon: mdiHistory, title: 'No logs yet', description: 'Every log that a driver submits is kept here.' }

  return (
    <DataTable
      name='Driving logs'
      query={query}
      paging={paging}
      columns={COLUMNS}
      empty={empty}
      getOpenLabel={(log) => `Open ${log.driver.display_name}’s log of ${formatDateTime(log.reservation.start_at, timeZone)}`}
      onOpen={(log) => openLog(log.id)}
    />
  )
}
