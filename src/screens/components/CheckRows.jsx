import { useTranslation } from 'react-i18next'

import { formatDetectorName } from '../../domain/detectors'
import { KeyValueRow } from '../../ui'
import { VEHICLE_ICON } from './checkAppearance'
import { SyncStateBadge } from './SyncStateBadge'

// The rows that Result and Check details share. Each takes the store's check view.

const COORDINATE_DECIMALS = 4

export function VehicleRow ({ check }) {
  const { t } = useTranslation()
  return <KeyValueRow icon={VEHICLE_ICON} label={t('result.vehicle')} value={check.vehicle?.name ?? t('result.noVehicle')} />
}

export function DetectorNameRow ({ check }) {
  const { t } = useTranslation()
  const icon = check.method === 'ble' ? 'bluetooth' : 'camera-outline'
  return <KeyValueRow icon={icon} label={t('result.detector')} value={formatDetectorName(check.detector)} />
}

export function DisplayValueRow ({ check }) {
  const { t } = useTranslation()
  return <KeyValueRow icon='gauge' label={t('result.displayValue')} value={`${check.value_raw} ${t(`common.unit.${check.unit}`)}`} />
}

export function LocationRow ({ check }) {
  const { t } = useTranslation()
  const label = t('result.location')
  if (check.lat === null) {
    return check.sync.isLocating
      ? <KeyValueRow icon='map-marker-outline' label={label} value={t('result.locating')} />
      : <KeyValueRow icon='map-marker-off-outline' label={label} value={t('result.noLocation')} />
  }

  const coordinates = [check.lat, check.lng].map(degrees => Number(degrees).toFixed(COORDINATE_DECIMALS))
  return <KeyValueRow icon='map-marker-outline' label={label} value={coordinates.join(', ')} />
}

export function LimitRow ({ check }) {
  const { t } = useTranslation()
  return <KeyValueRow icon='scale-balance' label={t('result.limit')} value={`${check.threshold_mg_l} ${t('common.unit.mg_l_breath')}`} />
}

export function StatusRow ({ check }) {
  const { t } = useTranslation()
  return (
    <KeyValueRow icon='cloud-upload-outline' label={t('result.status')}>
      <SyncStateBadge syncState={check.sync.state} />
    </KeyValueRow>
  )
}
