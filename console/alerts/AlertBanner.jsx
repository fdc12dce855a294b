import { Box, Button, Group, Text } from '@mantine/core'
import { mdiSync } from '@mdi/js'
import { Link } from 'react-router'

import { useCurrentTime } from '../hooks/useCurrentTime'
import { useTimeZone } from '../session/session'
import { Icon } from '../ui'
import { ALERT_KINDS, describeAlert } from './alertText'
import { useOpenAlerts } from './useOpenAlerts'

const BAR_PROPS = { gap: 'xs', wrap: 'nowrap', px: 'clamp(12px, 2.25vw, 32px)', py: 7 }

/** Keeps unacknowledged readings, and a lost connection, in view on the pages other than the dashboard. */
export function AlertBanner ({ connectionStatus }) {
  const timeZone = useTimeZone()
  const nowMs = useCurrentTime()
  const [newestAlert, ...otherAlerts] = useOpenAlerts('readings').data?.items ?? []

  return (
    <Box pos='sticky' top={0} style={{ zIndex: 100 }}>
      {newestAlert && (
        <Group role='alert' bg='danger' c='white' {...BAR_PROPS}>
          <Icon path={ALERT_KINDS[newestAlert.kind].icon} />
          <Text fw={500} flex={1} truncate>
            {describeAlert(newestAlert, nowMs, timeZone).title}
            {otherAlerts.length > 0 && `, and ${otherAlerts.length} more to acknowledge`}
          </Text>
          <Button component={Link} to='/' variant='white' color='danger' size='xs'>Review</Button>
        </Group>
      )}
      {connectionStatus === 'reconnecting' && (
        <Group role='status' bg='warning.1' c='warning' {...BAR_PROPS}>
          <Icon path={mdiSync} />
          <Text>Reconnecting. New checks and alerts will appear once the connection is back.</Text>
        </Group>
      )}
    </Box>
  )
}
