import { useTranslation } from 'react-i18next'

import { formatTime } from '../../../domain/time'
import { useTimeZone } from '../../../hooks'
import { BadgeRow, StatusBadge } from '../../../ui'

export function CheckBadges ({ log }) {
  return (
    <BadgeRow>
      <CheckBadge type='pre' check={log.pre_check} />
      <CheckBadge type='post' check={log.post_check} />
    </BadgeRow>
  )
}

function CheckBadge ({ type, check }) {
  const { t } = useTranslation()
  const timeZone = useTimeZone()
  if (!check) return <StatusBadge icon='minus-circle-outline' label={t(`logs.check.${type}.none`)} />

  const time = formatTime(check.measured_at, timeZone)
  return check.result === 'detected'
    ? <StatusBadge icon='hand-back-right' tone='danger' label={t(`logs.check.${type}.detected`, { time })} />
    : <StatusBadge icon='check' tone='success' label={t(`logs.check.${type}.done`, { time })} />
}
