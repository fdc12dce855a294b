import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { formatDetectorName, getDeviceIdSuffix, getSignalLevel } from '../../../domain/detectors'
import { selectDetectors, selectPairings } from '../../../store/detectors'
import { Button, Hint, ListRow, RowGroup, SectionTitle, Skeleton, StatusBadge } from '../../../ui'

const SEARCH_HINT_DELAY_MS = 10000
const SIGNAL_ICONS = { strong: 'signal-cellular-3', medium: 'signal-cellular-2', weak: 'signal-cellular-1' }

/** `devices` are sorted by signal strength. `detectorId` names the record being paired again, if any. */
export function NearbyDevices ({ devices, detectorId, onSelect }) {
  const { t } = useTranslation()
  const detectors = useSelector(selectDetectors)
  const pairings = useSelector(selectPairings)
  const isPairedElsewhere = device => detectors.some(({ id }) => id !== detectorId && pairings[id]?.deviceId === device.deviceId)
  const closestDevice = devices.find(device => !isPairedElsewhere(device))
  const hasIdenticalModels = new Set(devices.map(formatDetectorName)).size < devices.length

  return (
    <>
      <SectionTitle title={t('detectors.pairing.nearby')} />
      {devices.length === 0
        ? <EmptyScan />
        : (
          <RowGroup>
            {devices.map(device => (
              <DeviceRow
                key={device.deviceId}
                device={device}
                isClosest={device === closestDevice}
                isPaired={isPairedElsewhere(device)}
                onSelect={onSelect}
              />
            ))}
          </RowGroup>
          )}
      {hasIdenticalModels && <Hint text={t('detectors.pairing.identicalHint')} />}
    </>
  )
}

function DeviceRow ({ device, isClosest, isPaired, onSelect }) {
  const { t } = useTranslation()
  const name = formatDetectorName(device)
  const suffix = getDeviceIdSuffix(device.deviceId)
  const signalLevel = getSignalLevel(device.rssi)
  const pairButton = (
    <Button
      variant={isClosest ? 'primary' : 'outlined'}
      isCompact
      label={t('detectors.pairing.pair')}
      aria-label={t('detectors.pairing.pairDevice', { name, suffix })}
      onPress={() => onSelect(device)}
    />
  )

  return (
    <ListRow
      icon={SIGNAL_ICONS[signalLevel]}
      tone={isClosest ? 'primary' : 'neutral'}
      title={name}
      subtitle={t('detectors.pairing.deviceSummary', { signal: t(`detectors.pairing.signal.${signalLevel}`), suffix })}
      trailing={isPaired ? <StatusBadge icon='check' tone='success' label={t('detectors.pairing.alreadyPaired')} /> : pairButton}
    />
  )
}

function EmptyScan () {
  const { t } = useTranslation()
  const [isHintDue, setIsHintDue] = useState(false)

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsHintDue(true), SEARCH_HINT_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [])

  return (
    <>
      <Skeleton rowCount={1} />
      {isHintDue && <Hint text={t('detectors.pairing.stillSearching')} />}
    </>
  )
}
