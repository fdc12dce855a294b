import { Box, Button, Group, Text } from '@mantine/core'
import { useWindowScroll } from '@mantine/hooks'
import { mdiSync } from '@mdi/js'
import { Link, useMatch } from 'react-router'

import { useCurrentTime } from '../hooks/useCurrentTime'
import { useTimeZone } from '../session/session'
import { Icon } from '../ui'
import { ALERT_KINDS, describeAlert } from './alertText'
import { useOpenAlerts } from './useOpenAlerts'

const BAR_PROPS = { gap: 'xs', wrap: 'nowrap', px: 'clamp(12px, 2.25vw, 32px)', py: 7 }
// The scroll position at which the dashboard's connection badge and first pinned alert leave the window.
const DASHBOARD_HEADER_HEIGHT_PX = 100

/** Keeps unacknowledged readings, and a lost connection, in view on every page and at every scroll position. */
export function AlertBanner ({ connectionStatus }) {
  const timeZone = useTimeZone()
  const nowMs = useCurrentTime()
  const isDashboard = useMatch('/') !== null
  const [{ y: scrollY }] = useWindowScroll()
  const { items = [], next_cursor: nextCursor } = useOpenAlerts('readings').data ?? {}
  const [newestAlert, ...otherAlerts] = items

  if (isDashboard && scrollY < DASHBOARD_HEADER_HEIGHT_PX) return null

  // On the dashboard the banner takes no height, so that appearing does not move the page under the pointer.
  return (
    <Box pos='sticky' top={0} h={isDashboard ? 0 : undefined} style={{ zIndex: 100 }}>
      {newestAlert && (
        <Group role='alert' bg='danger' c='white' {...BAR_PROPS}>
          <Icon path={ALERT_KINDS[newestAlert.kind].icon} />
          <Text fw={500} truncate>{describeAlert(newestAlert, nowMs, timeZone).title}</Text>
          {otherAlerts.length > 0 && <Text flex='none'>and {otherAlerts.length}{nextCursor && '+'} more</Text>}
          <Button component={Link} to='/' variant='white' color='danger' size='xs' flex='none' ml='auto' onClick={() => window.scrollTo(0, 0)}>Review</Button>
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
