import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectDetectorStatus, selectPairing } from '../../../store/detectors'
import { BadgeRow, StatusBadge } from '../../../ui'
import { DetectorRow } from '../../components/DetectorRow'
import { DetectorStatusBadges } from '../../components/DetectorStatusBadges'

export function DetectorListRow ({ detector, onPress }) {
  const { t } = useTranslation()
  const pairing = useSelector(state => selectPairing(state, detector.id))
  const status = useSelector(state => selectDetectorStatus(state, detector.id))

  return (
    <DetectorRow detector={detector} hasChevron onPress={onPress}>
      {detector.kind === 'ble' && !pairing
        ? <BadgeRow><StatusBadge icon='bluetooth-off' tone='warning' label={t('detectors.notPaired')} /></BadgeRow>
        : <DetectorStatusBadges status={status} />}
    </DetectorRow>
  )
}
