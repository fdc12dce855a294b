import { SegmentedControl, Text } from '@mantine/core'
import { mdiAccountMultipleOutline, mdiAccountOffOutline, mdiShieldAccountOutline, mdiSteering } from '@mdi/js'

import { useUrlFilters } from '../../hooks/useUrlFilters'
import { HistoryLinks } from '../../records/cells'
import { RecordListPage } from '../../records/RecordListPage'
import { useCurrentUser } from '../../session/session'
import { PersonName, StatusBadge } from '../../ui'
import { createUserResource } from './userResource'

const ROLE_BADGES = {
  driver: { label: 'Driver', icon: mdiSteering },
  admin: { label: 'Administrator', icon: mdiShieldAccountOutline, color: 'primary' }
}

const NO_USERS = { icon: mdiAccountMultipleOutline, title: 'No drivers yet', description: 'Add a driver, who can then sign in to the phone app.' }
const VIEWS = [
  { value: 'active', label: 'Everyone', listFilters: { active: true }, empty: NO_USERS },
  { value: 'drivers', label: 'Drivers', listFilters: { active: true, role: 'driver' }, empty: NO_USERS },
  { value: 'administrators', label: 'Administrators', listFilters: { active: true, role: 'admin' }, empty: NO_USERS },
  {
    value: 'deactivated',
    label: 'Deactivated',
    listFilters: { active: false },
    empty: { icon: mdiAccountOffOutline, title: 'Nobody is deactivated', description: 'People you deactivate are kept here, and can be restored.', action: null }
  }
]

const COLUMNS = [
  { header: 'Name', width: '30%', render: (user) => <PersonName name={user.display_name} /> },
  { header: 'E-mail address', width: '36%', render: (user) => <Text style={{ overflowWrap: 'anywhere' }}>{user.email}</Text> },
  { header: 'Role', render: (user) => <StatusBadge {...user.active ? ROLE_BADGES[user.role] : { label: 'Deactivated', icon: mdiAccountOffOutline }} /> },
  { header: 'History', isHeaderHidden: true, render: (user) => <HistoryLinks name={user.display_name} links={[{ label: 'Checks', to: `/checks?driver_id=${user.id}` }]} /> }
]

export function DriversPage () {
  const currentUser = useCurrentUser()
  const [filters, setFilters] = useUrlFilters({ view: VIEWS[0].value })
  const view = VIEWS.find(({ value }) => value === filters.view) ?? VIEWS[0]
  const resource = createUserResource({ currentUserId: currentUser.id, defaultRole: view.listFilters.role ?? 'driver' })

  return (
    <RecordListPage title='Drivers' resource={resource} searchLabel='Search name or e-mail' listFilters={view.listFilters} columns={COLUMNS} empty={view.empty}>
      <SegmentedControl aria-label='Show' w='fit-content' data={VIEWS} value={view.value} onChange={(value) => setFilters({ view: value })} />
    </RecordListPage>
  )
}
