import { Group } from '@mantine/core'
import { mdiAccessPoint, mdiSync } from '@mdi/js'
import { useOutletContext } from 'react-router'

import { StatusBadge } from '../../../ui'

const BADGES_BY_STATUS = {
  connecting: { label: 'Connecting', color: 'neutral', icon: mdiSync },
  live: { label: 'Live', color: 'success', icon: mdiAccessPoint },
  reconnecting: { label: 'Reconnecting', color: 'warning', icon: mdiSync }
}

export function ConnectionBadge () {
  const { connectionStatus } = useOutletContext()
  return <Group role='status' aria-label='Connection'><StatusBadge {...BADGES_BY_STATUS[connectionStatus]} /></Group>
}
