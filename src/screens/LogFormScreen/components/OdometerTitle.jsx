import { useTranslation } from 'react-i18next'

import { getDistanceKm } from '../../../domain/drivingLog'
import { formatKm } from '../../../domain/odometer'
import { SectionTitle } from '../../../ui'

export function OdometerTitle ({ values }) {
  const { t } = useTranslation()
  const distanceKm = getDistanceKm(values)
  const detail = distanceKm === null ? null : t('logs.form.distance', { km: formatKm(distanceKm) })
  return <SectionTitle title={t('logs.form.odometer')} detail={detail} />
}
