import { Button, Group, Paper, SegmentedControl, Stack } from '@mantine/core'
import { mdiCheckAll, mdiFilterOffOutline, mdiHistory } from '@mdi/js'
import { useState } from 'react'

import { AcknowledgeDialog } from '../../alerts/AcknowledgeDialog'
import { useCursorQuery } from '../../api/queries'
import { useUrlFilters } from '../../hooks/useUrlFilters'
import { DateRangeFilter, EmptyState, PageHeader, Paging, QueryState } from '../../ui'
import { MissedCheckCard } from './components/MissedCheckCard'

const STATE_OPTIONS = [{ value: 'open', label: 'To review' }, { value: 'closed', label: 'History' }]

function NoMissedChecks ({ filters, onClearDates }) {
  if (filters.date_from || filters.date_to) {
    return <EmptyState icon={mdiFilterOffOutline} title='No missed checks on these dates' action={<Button variant='default' onClick={onClearDates}>Show all dates</Button>} />
  }
  if (filters.state === 'open') {
    return <EmptyState icon={mdiCheckAll} color='success' title='Nothing to review' description='A reservation appears here when its check window closes without a check.' />
  }
  return <EmptyState icon={mdiHistory} title='No history yet' description='Missed checks are kept here once they are acknowledged or resolved.' />
}

export function MissedChecksPage () {
  const [filters, setFilters] = useUrlFilters({ state: 'open', date_from: '', date_to: '' })
  const { query, paging } = useCursorQuery('/admin/missed-checks', filters)
  const [selectedMiss, setSelectedMiss] = useState(null)

  return (
    <>
      <PageHeader title='Missed checks' />
      <Group gap='xs'>
        <SegmentedControl aria-label='Show' data={STATE_OPTIONS} value={filters.state} onChange={(state) => setFilters({ state })} />
        <DateRangeFilter filters={filters} onChange={setFilters} />
      </Group>
      <Paper withBorder style={{ overflow: 'hidden' }}>
        <QueryState query={query}>
          {({ items }) => items.length === 0
            ? <NoMissedChecks filters={filters} onClearDates={() => setFilters({ date_from: '', date_to: '' })} />
            : <Stack gap={0}>{items.map((miss) => <MissedCheckCard key={miss.id} miss={miss} onAcknowledge={() => setSelectedMiss(miss)} />)}</Stack>}
        </QueryState>
      </Paper>
      <Paging name='missed checks' {...paging} />
      <AcknowledgeDialog alert={selectedMiss} onClose={() => setSelectedMiss(null)} />
    </>
  )
}
