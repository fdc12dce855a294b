import { useTranslation } from 'react-i18next'

import { getBatteryLevel } from '../../domain/detectors'
import { formatDateKey } from '../../domain/time'
import { BadgeRow, StatusBadge } from '../../ui'

const BATTERY_APPEARANCES = {
  good: { icon: 'battery-90', tone: 'neutral' },
  medium: { icon: 'battery-40', tone: 'neutral' },
  low: { icon: 'battery-alert-variant-outline', tone: 'warning' }
}

/** `isShort` leaves out the word "Battery" and the pill. */
export function BatteryBadge ({ batteryPercent, isShort = false }) {
  const { t } = useTranslation()
  const level = getBatteryLevel(batteryPercent)
  const label = t(isShort ? `detectors.batteryLevel.${level}` : `detectors.batterySummary.${level}`)

  return <StatusBadge {...BATTERY_APPEARANCES[level]} label={label} isPlain={isShort} />
}

/** Shows whichever of battery level, use count and calibration date the detector last reported. */
export function DetectorStatusBadges ({ status = {} }) {
  const { t } = useTranslation()
  const { batteryPercent, useCount, calibrationDate } = status
  if ([batteryPercent, useCount, calibrationDate].every(value => value === undefined)) return null

  return (
    <BadgeRow>
      {batteryPercent !== undefined && <BatteryBadge batteryPercent={batteryPercent} />}
      {useCount !== undefined && <StatusBadge icon='weather-windy' label={t('detectors.useCount', { count: useCount })} />}
      {calibrationDate !== undefined && (
        <StatusBadge icon='wrench-outline' label={t('detectors.calibrated', { date: formatDateKey(calibrationDate) })} />
      )}
    </BadgeRow>
  )
}
