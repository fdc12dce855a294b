import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useDayFormat } from '../../../hooks'
import { selectDetectorStatus, selectPairing } from '../../../store/detectors'
import { Button, ListRow, RowGroup, SectionTitle } from '../../../ui'
import { DetectorStatusBadges } from '../../components/DetectorStatusBadges'

/** This phone's pairing with a Bluetooth detector, and what the detector last reported. */
export function ConnectionSection ({ detectorId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDayTime } = useDayFormat()
  const pairing = useSelector(state => selectPairing(state, detectorId))
  const status = useSelector(state => selectDetectorStatus(state, detectorId))
  const openPairing = () => navigation.navigate('PairDetector', { detectorId })

  return (
    <>
      <SectionTitle title={t('detectors.connection.title')} />
      <RowGroup>
        {pairing
          ? (
            <ListRow
              icon='bluetooth-connect'
              title={t('detectors.pairing.paired')}
              subtitle={status && t('detectors.connection.lastConnected', { time: formatDayTime(status.updatedAt) })}
            >
              <DetectorStatusBadges status={status} />
              <Button variant='tonal' isCompact label={t('bluetooth.pairAgain')} onPress={openPairing} />
            </ListRow>
            )
          : (
            <ListRow icon='bluetooth-off' tone='warning' title={t('detectors.notPaired')} subtitle={t('detectors.connection.notPairedHint')}>
              <Button variant='tonal' isCompact label={t('detectors.connection.pairHere')} onPress={openPairing} />
            </ListRow>
            )}
      </RowGroup>
    </>
  )
}
