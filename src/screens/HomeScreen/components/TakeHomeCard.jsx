import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useDayFormat, useNow } from '../../../hooks'
import { selectTakeHomes } from '../../../store/logs'
import { BadgeRow, Icon, ListRow, RowGroup, StatusBadge } from '../../../ui'

/** Shows each vehicle that the driver keeps past its reservation, until its return time. */
export function TakeHomeCard () {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDayTime } = useDayFormat()
  const nowMs = useNow()
  const takeHomes = useSelector(selectTakeHomes).filter(takeHome => Date.parse(takeHome.returnAt) > nowMs)
  if (takeHomes.length === 0) return null

  return (
    <RowGroup>
      {takeHomes.map(({ reservationId, logId, vehicleName, returnAt, isSent }) => (
        <ListRow
          key={reservationId}
          leading={<Icon name='home-clock-outline' color='primary' />}
          title={t('logs.takeHome.cardTitle', { vehicle: vehicleName })}
          subtitle={t('logs.returnBy', { time: formatDayTime(returnAt) })}
          hasChevron={logId !== null}
          onPress={logId && (() => navigation.navigate('LogForm', { logId }))}
        >
          {!isSent && <BadgeRow><StatusBadge icon='cloud-off-outline' tone='warning' label={t('logs.takeHome.notSent')} /></BadgeRow>}
        </ListRow>
      ))}
    </RowGroup>
  )
}
