import { mdiAlertCircleOutline, mdiHomeClockOutline } from '@mdi/js'

import { formatKm } from '../../../../src/domain/odometer'
import { formatShortDate, formatTime } from '../../../../src/domain/time'
import { useTimeZone } from '../../../session/session'
import { StatusBadge } from '../../../ui'

/** The badges of a log's odometer gap and take-home, where it has them. */
export function LogFlags ({ log }) {
  const timeZone = useTimeZone()
  const { odometer_gap_km: gapKm, take_home_return_at: returnAt } = log

  return (
    <>
      {gapKm > 0 && <StatusBadge color='warning' icon={mdiAlertCircleOutline} label={`Driving without a check: ${formatKm(gapKm)} km`} />}
      {returnAt && <StatusBadge color='primary' icon={mdiHomeClockOutline} label={`Home until ${formatShortDate(returnAt, timeZone)}, ${formatTime(returnAt, timeZone)}`} />}
    </>
  )
}
