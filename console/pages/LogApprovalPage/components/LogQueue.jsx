import { Paper, Stack } from '@mantine/core'
import { notifications } from '@mantine/notifications'
import { mdiCheckAll } from '@mdi/js'

import { useCursorQuery } from '../../../api/queries'
import { useApiMutation } from '../../../api/useApiMutation'
import { useOpenRecord } from '../../../hooks/useOpenRecord'
import { EmptyState, Paging, QueryState } from '../../../ui'
import { describeReviewResult, reviewLog } from '../reviewLog'
import { LogCard } from './LogCard'

const ERROR_DISPLAY_MS = 15_000

function QueuedLog ({ log, onApprovalError }) {
  const openLog = useOpenRecord('log').open
  const mutation = useApiMutation({
    mutationFn: () => reviewLog(log.id, { decision: 'approve' }),
    successMessage: describeReviewResult,
    onError: (error) => onApprovalError(log, error)
  })
  return <LogCard log={log} isApproving={mutation.isPending} onApprove={() => mutation.mutate()} onOpen={() => openLog(log.id)} />
}

/** The submitted logs, newest trip first. */
export function LogQueue () {
  const { query, paging } = useCursorQuery('/admin/logs', { status: 'submitted' })
  const hasLogs = query.data?.items.length > 0

  // A notification, because a log that somebody else has reviewed leaves the queue with its card.
  function showApprovalError (log, error) {
    notifications.show({ color: 'danger', autoClose: ERROR_DISPLAY_MS, title: `Your approval of ${log.driver.display_name}’s log wasn’t saved`, message: error.message })
    query.refetch()
  }

  return (
    <>
      <Paper withBorder={!hasLogs} bg={hasLogs ? 'transparent' : undefined}>
        <QueryState query={query} errorTitle='The logs couldn’t be loaded'>
          {({ items }) => hasLogs
            ? <Stack gap='sm'>{items.map((log) => <QueuedLog key={log.id} log={log} onApprovalError={showApprovalError} />)}</Stack>
            : <EmptyState icon={mdiCheckAll} color='success' title={paging.onPrevious ? 'No more logs on this page' : 'No logs to approve'} description='A log appears here as soon as its driver submits it.' />}
        </QueryState>
      </Paper>
      <Paging name='logs' {...paging} />
    </>
  )
}
