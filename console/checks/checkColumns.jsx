import { Group, Text } from '@mantine/core'

import { Icon, PersonName } from '../ui'
import { CHECK_METHODS, CHECK_TYPE_LABELS } from './checkText'
import { MarkerBadges } from './MarkerBadges'
import { ResultBadge } from './ResultBadge'

// A tablet has no room for the vehicle and type columns, so they become the driver's second line.
function renderDriver ({ driver, vehicle, type }) {
  const description = <Text span inherit hiddenFrom='md'>{CHECK_TYPE_LABELS[type]}{vehicle && ` · ${vehicle.name}`}</Text>
  return <PersonName name={driver.display_name} description={description} />
}

function renderMethod ({ method }) {
  return (
    <Group gap={6} c='dimmed' wrap='nowrap'>
      <Icon path={CHECK_METHODS[method].icon} size={18} />
      {CHECK_METHODS[method].label}
    </Group>
  )
}

/** The `DataTable` columns that the lists of checks share. */
export const checkColumns = {
  driver: { header: 'Driver', render: renderDriver },
  vehicle: { header: 'Vehicle', visibleFrom: 'md', render: (check) => check.vehicle?.name ?? <Text c='dimmed'>None</Text> },
  type: { header: 'Type', visibleFrom: 'md', render: (check) => <Text style={{ whiteSpace: 'nowrap' }}>{CHECK_TYPE_LABELS[check.type]}</Text> },
  value: { header: 'mg/L', render: (check) => <Text fw={500} c={check.result === 'detected' ? 'danger' : undefined}>{check.value_mg_l}</Text> },
  result: { header: 'Result', render: (check) => <ResultBadge result={check.result} /> },
  method: { header: 'Method', visibleFrom: 'lg', render: renderMethod },
  notes: { header: 'Notes', width: '21%', render: (check) => <MarkerBadges check={check} /> }
}
