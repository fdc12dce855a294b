import { formatTime } from '../../../src/domain/time'
import { formatCount } from '../../format'

function describeDetections ({ detected_count: detectedCount, unacknowledged_count: unacknowledgedCount }) {
  if (unacknowledgedCount > 0) return `${formatCount(unacknowledgedCount, 'alert')} to acknowledge`
  return detectedCount > 0 ? 'All acknowledged' : 'None today'
}

function describeMisses ({ driving_without_check_count: vehicleCount }) {
  if (vehicleCount === 0) return 'No vehicle is out without a check'
  return `${formatCount(vehicleCount, 'vehicle')} ${vehicleCount === 1 ? 'is' : 'are'} out without a check`
}

/** Returns the four cards for the response of GET /admin/dashboard. `path` leads to the records behind a count. */
export function buildTotalCards (totals, timeZone) {
  const todaysChecksPath = `/checks?date_from=${totals.date}&date_to=${totals.date}`
  return [
    {
      label: 'Checks today',
      count: totals.check_count,
      description: `${totals.pre_check_count} pre-drive, ${totals.post_check_count} post-drive`,
      path: todaysChecksPath
    },
    { label: 'Detected', count: totals.detected_count, color: 'danger', description: describeDetections(totals), path: `${todaysChecksPath}&result=detected` },
    { label: 'Missed', count: totals.missed_count, color: 'warning', description: describeMisses(totals), path: '/missed' },
    {
      label: 'Due in the next hour',
      count: totals.due_soon_count,
      description: totals.next_due_at ? `Next at ${formatTime(totals.next_due_at, timeZone)}` : 'Nothing coming up',
      path: '/reservations'
    }
  ]
}
