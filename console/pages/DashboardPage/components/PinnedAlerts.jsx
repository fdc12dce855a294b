import { Button, Paper, Stack, Text } from '@mantine/core'
import { useState } from 'react'

import { AcknowledgeDialog } from '../../../alerts/AcknowledgeDialog'
import { useOpenAlerts } from '../../../alerts/useOpenAlerts'
import { formatCount } from '../../../format'
import { ErrorState } from '../../../ui'
import { PinnedAlert } from './PinnedAlert'

const COLLAPSED_ALERT_COUNT = 5

export function PinnedAlerts () {
  const readingsQuery = useOpenAlerts('readings')
  const conflictsQuery = useOpenAlerts('conflicts')
  const [isExpanded, setIsExpanded] = useState(false)
  const [selectedAlert, setSelectedAlert] = useState(null)

  const alerts = [readingsQuery, conflictsQuery].flatMap((query) => query.data?.items ?? [])
  const hasOlderAlerts = [readingsQuery, conflictsQuery].some((query) => query.data?.next_cursor)
  const hiddenCount = alerts.length - COLLAPSED_ALERT_COUNT

  return (
    <>
      {readingsQuery.isLoadingError && <Paper withBorder><ErrorState title='Alerts couldn’t be loaded' query={readingsQuery} /></Paper>}
      {alerts.length > 0 && (
        <Stack component='section' aria-label='Pinned alerts' gap={8}>
          {alerts.slice(0, isExpanded ? undefined : COLLAPSED_ALERT_COUNT).map((alert) => (
            <PinnedAlert key={alert.id} alert={alert} onAcknowledge={() => setSelectedAlert(alert)} />
          ))}
          {hiddenCount > 0 && (
            <Button variant='light' color='danger' aria-expanded={isExpanded} onClick={() => setIsExpanded(!isExpanded)}>
              {isExpanded ? 'Show fewer alerts' : `Show ${formatCount(hiddenCount, 'more alert')}`}
            </Button>
          )}
          {hasOlderAlerts && <Text c='danger' ta='center'>Older alerts are open too. They appear here as these are acknowledged.</Text>}
        </Stack>
      )}
      <AcknowledgeDialog alert={selectedAlert} onClose={() => setSelectedAlert(null)} />
    </>
  )
}
