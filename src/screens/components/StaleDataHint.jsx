import { useTranslation } from 'react-i18next'

import { useDayFormat } from '../../hooks'
import { Hint } from '../../ui'

/** States the age of cached data after a failed refresh. Renders nothing otherwise. */
export function StaleDataHint ({ loadState }) {
  const { t } = useTranslation()
  const { formatDayTime } = useDayFormat()
  const { error, isOffline, updatedAt } = loadState
  if (!error || updatedAt === null) return null

  return (
    <Hint
      icon={isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'}
      text={t(isOffline ? 'common.staleData.offline' : 'common.staleData.error', { time: formatDayTime(updatedAt) })}
    />
  )
}
