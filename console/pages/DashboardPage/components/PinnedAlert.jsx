import { Button, Group, Paper, Text, ThemeIcon, Title } from '@mantine/core'
import { Link } from 'react-router'

import { ALERT_KINDS, describeAlert, getAlertPath } from '../../../alerts/alertText'
import { CheckValue } from '../../../checks/CheckValue'
import { useCurrentTime } from '../../../hooks/useCurrentTime'
import { useOpenRecord } from '../../../hooks/useOpenRecord'
import { useTimeZone } from '../../../session/session'
import { Icon } from '../../../ui'

export function PinnedAlert ({ alert, onAcknowledge }) {
  const openCheck = useOpenRecord('check').open
  const { title, description } = describeAlert(alert, useCurrentTime(), useTimeZone())
  const { icon, color } = ALERT_KINDS[alert.kind]

  return (
    <Paper role='alert' aria-label={title} bg={`${color}.1`} bd={`1px solid ${color}`} px='md' py={14}>
      <Group style={{ rowGap: 8 }}>
        <Group wrap='nowrap' flex='1 1 400px' miw={0}>
          <ThemeIcon color={color} size={44} radius={12}><Icon path={icon} size={26} /></ThemeIcon>
          <div style={{ minWidth: 0 }}>
            <Title order={2} c={color}>{title}</Title>
            <Text>{description}</Text>
          </div>
        </Group>
        <Group ml='auto' wrap='nowrap'>
          {alert.check && <CheckValue check={alert.check} />}
          {alert.check
            ? <Button variant='default' ml='xs' onClick={() => openCheck(alert.check.id)}>View check</Button>
            : <Button variant='default' component={Link} to={getAlertPath(alert)}>View reservation</Button>}
          <Button color={color} onClick={onAcknowledge}>Acknowledge</Button>
        </Group>
      </Group>
    </Paper>
  )
}
