import { useTranslation } from 'react-i18next'

import { useDayFormat } from '../../../hooks'
import { Banner } from '../../../ui'
import { LOG_STATUS_APPEARANCES } from '../../components/logAppearance'

export function ReviewBanner ({ log }) {
  const { t } = useTranslation()
  const { formatDayTime } = useDayFormat()
  if (log.status === 'draft') return null

  const { icon, tone } = LOG_STATUS_APPEARANCES[log.status]
  if (log.status === 'submitted') {
    const dateTime = formatDayTime(log.submitted_at)
    return <Banner icon={icon} tone='primary' title={t('logs.review.submitted')} message={t('logs.review.submittedAt', { dateTime })} />
  }

  const title = t(`logs.review.${log.status}`, { name: log.reviewer.display_name })
  const message = log.review_comment || t('logs.review.reviewedAt', { dateTime: formatDayTime(log.reviewed_at) })
  return <Banner icon={icon} tone={tone} title={title} message={message} />
}
