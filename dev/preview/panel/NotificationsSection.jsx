import { Notification, Text } from '@mantine/core'

import { simulatedPhone, usePhoneSettings } from '../simulatedPhone'
import { Section } from './Section'

export function NotificationsSection () {
  const { notifications, scheduledNotifications } = usePhoneSettings()

  return (
    <Section title='Notifications'>
      {notifications.length === 0 && <Text size='sm'>None shown.</Text>}
      {notifications.map(({ id, title, body }) => (
        <Notification key={id} title={title} withBorder onClose={() => simulatedPhone.removeNotification(id)}>{body}</Notification>
      ))}
      {scheduledNotifications.map(({ id, title, timestamp }) => (
        <Text key={id} size='xs'>Scheduled for {new Date(timestamp).toLocaleString()}: {title}</Text>
      ))}
    </Section>
  )
}
