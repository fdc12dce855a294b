import { Alert, SimpleGrid, Text } from '@mantine/core'
import { mdiAlertCircleOutline } from '@mdi/js'

import { formatDateTime } from '../../../../src/domain/time'
import { formatPeriod } from '../../../format'
import { useTimeZone } from '../../../session/session'
import { DetailList, Icon, StatusBadge } from '../../../ui'
import { describeOdometerGap, formatDistance, formatOdometerRange, LOG_STATUS_BADGES } from '../logText'
import { CheckSummary } from './CheckSummary'

function renderMultilineText (text) {
  return text ? <Text style={{ whiteSpace: 'pre-wrap' }}>{text}</Text> : null
}

export function LogFacts ({ log }) {
  const timeZone = useTimeZone()
  const { vehicle, reservation, reviewer, take_home_return_at: returnAt } = log
  // A resubmitted log keeps its earlier review.
  const isResubmitted = log.status === 'submitted'

  return (
    <>
      {log.odometer_gap_km > 0 && (
        <Alert color='warning' role='note' title='Driving without a check' icon={<Icon path={mdiAlertCircleOutline} />}>{describeOdometerGap(log)}</Alert>
      )}
      <DetailList
        rows={[
          { label: 'Status', value: <StatusBadge {...LOG_STATUS_BADGES[log.status]} /> },
          { label: 'Vehicle', value: `${vehicle.name} · ${vehicle.plate}` },
          { label: 'Reserved', value: formatPeriod(reservation.start_at, reservation.end_at, timeZone) },
          { label: 'Distance', value: `${formatDistance(log)} (${formatOdometerRange(log)})` },
          { label: 'Destination', value: log.destination || null },
          { label: 'Purpose', value: log.purpose || null },
          { label: 'Notes', value: renderMultilineText(log.notes) },
          { label: 'Taken home', value: returnAt && `Until ${formatDateTime(returnAt, timeZone)}` },
          { label: 'Submitted', value: log.submitted_at && formatDateTime(log.submitted_at, timeZone) },
          { label: log.status === 'approved' ? 'Approved by' : 'Returned by', value: reviewer && `${reviewer.display_name}, ${formatDateTime(log.reviewed_at, timeZone)}` },
          { label: isResubmitted ? 'Earlier comment' : 'Comment', value: renderMultilineText(log.review_comment) }
        ]}
      />
      <SimpleGrid cols={2} spacing='sm'>
        <CheckSummary type='pre' checkId={log.pre_check?.id} />
        <CheckSummary type='post' checkId={log.post_check?.id} />
      </SimpleGrid>
    </>
  )
}
