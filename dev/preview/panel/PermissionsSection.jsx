import { NativeSelect, SimpleGrid } from '@mantine/core'

import { simulatedPhone, usePhoneSettings } from '../simulatedPhone'
import { Section } from './Section'

const PERMISSION_LABELS = { bluetooth: 'Bluetooth', camera: 'Camera', location: 'Location', notifications: 'Notifications' }
const STATUS_OPTIONS = [
  { value: 'undetermined', label: 'Not asked yet' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'blocked', label: 'Blocked' }
]

export function PermissionsSection () {
  const { permissions } = usePhoneSettings()

  return (
    <Section title='Permissions'>
      <SimpleGrid cols={2} spacing='xs'>
        {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
          <NativeSelect
            key={name}
            label={label}
            data={STATUS_OPTIONS}
            value={permissions[name]}
            onChange={event => simulatedPhone.setPermission(name, event.currentTarget.value)}
          />
        ))}
      </SimpleGrid>
    </Section>
  )
}
