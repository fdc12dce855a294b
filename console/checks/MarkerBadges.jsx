import { Group } from '@mantine/core'

import { StatusBadge } from '../ui'
import { getMarkerBadges } from './checkText'

export function MarkerBadges ({ check }) {
  return (
    <Group gap={4}>
      {getMarkerBadges(check).map((badge) => <StatusBadge key={badge.label} {...badge} />)}
    </Group>
  )
}
