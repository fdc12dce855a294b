import { Anchor, Group, Text } from '@mantine/core'
import { Link } from 'react-router'

import { formatDateTime } from '../../../../src/domain/time'
import { formatPeriod } from '../../../format'
import { useTimeZone } from '../../../session/session'
import { DetailList, StatusBadge } from '../../../ui'
import { CHECK_MARKERS, CHECK_METHODS, describeClockSkew, describeUploadDelay } from '../../checkText'

function DescribedValue ({ value, description }) {
  return (
    <Group gap={8} style={{ rowGap: 0 }}>
      <Text>{value}</Text>
      {description && <Text c='dimmed'>{description}</Text>}
    </Group>
  )
}

export function CheckFacts ({ check }) {
  const timeZone = useTimeZone()
  const { vehicle, reservation, detector, markers } = check

  return (
    <DetailList
      rows={[
        { label: 'Measured', value: formatDateTime(check.measured_at, timeZone) },
        {
          label: 'Received',
          value: <DescribedValue value={formatDateTime(check.received_at, timeZone)} description={markers.includes('received_late') && describeUploadDelay(check)} />
        },
        {
          label: 'Phone clock',
          value: markers.includes('clock_skew') && <StatusBadge {...CHECK_MARKERS.clock_skew} label={describeClockSkew(check.clock_skew_seconds)} />
        },
        { label: 'Vehicle', value: <DescribedValue value={vehicle?.name ?? 'None'} description={vehicle?.plate} /> },
        {
          label: 'Reservation',
          value: reservation
            ? <Anchor component={Link} to={`/reservations?reservation=${reservation.id}`} underline='always'>{formatPeriod(reservation.start_at, reservation.end_at, timeZone)}</Anchor>
            : 'None'
        },
        { label: 'Detector', value: <DescribedValue value={`${detector.maker} ${detector.model}`} description={detector.serial && `Serial ${detector.serial}`} /> },
        { label: 'Method', value: CHECK_METHODS[check.method].label },
        { label: 'Location', value: check.lat === null ? <StatusBadge {...CHECK_MARKERS.no_location} /> : `${check.lat}, ${check.lng}` },
        { label: 'Company limit', value: `${check.threshold_mg_l} mg/L` }
      ]}
    />
  )
}
