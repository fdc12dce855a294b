import { Button, Text } from '@mantine/core'
import { mdiMagnify, mdiWeatherWindy } from '@mdi/js'

import { formatTime } from '../../../../src/domain/time'
import { useCursorQuery } from '../../../api/queries'
import { checkColumns } from '../../../checks/checkColumns'
import { useOpenRecord } from '../../../hooks/useOpenRecord'
import { useTimeZone } from '../../../session/session'
import { DataTable } from '../../../ui'
import classes from '../DashboardPage.module.css'

const NEW_CHECK_AGE_MS = 10_000

export function TodaysChecks ({ today, search, onClearSearch }) {
  const timeZone = useTimeZone()
  const openCheck = useOpenRecord('check').open
  const { query, paging } = useCursorQuery('/admin/checks', { date_from: today, date_to: today, search })

  const { driver, vehicle, type, value, result, method, notes } = checkColumns
  const time = { header: 'Time', render: (check) => <Text span fw={500}>{formatTime(check.measured_at, timeZone)}</Text> }
  const empty = search
    ? { icon: mdiMagnify, title: 'No checks today match your search', action: <Button variant='default' onClick={onClearSearch}>Show all checks</Button> }
    : { icon: mdiWeatherWindy, title: 'No checks yet today', description: 'Checks appear here the moment drivers send them.' }

  return (
    <DataTable
      name='Today’s checks'
      query={query}
      paging={paging}
      columns={[time, driver, vehicle, type, value, result, method, notes]}
      empty={empty}
      getOpenLabel={(check) => `Open ${check.driver.display_name}’s check at ${formatTime(check.measured_at, timeZone)}`}
      getRowClassName={(check) => query.dataUpdatedAt - Date.parse(check.received_at) < NEW_CHECK_AGE_MS ? classes.newRow : undefined}
      onOpen={(check) => openCheck(check.id)}
    />
  )
}
