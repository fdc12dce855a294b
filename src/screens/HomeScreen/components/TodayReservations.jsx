import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { sortFinishedLast } from '../../../domain/nextAction'
import { refreshReservations, selectReservationsForDate, selectReservationsLoadState } from '../../../store/reservations'
import { EmptyState, Skeleton } from '../../../ui'
import { StaleDataHint } from '../../components/StaleDataHint'
import { ReservationCard } from './ReservationCard'

export function TodayReservations ({ schedule, dateKey, isLoaded }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const reservations = useSelector(state => selectReservationsForDate(state, dateKey))
  const loadState = useSelector(selectReservationsLoadState)

  if (!isLoaded && reservations.length === 0) {
    if (loadState.isLoading) return <Skeleton rowCount={2} />
    return (
      <EmptyState
        icon='cloud-off-outline'
        tone='warning'
        message={t('home.reservationsUnavailable')}
        action={{ label: t('common.retry'), isCompact: true, onPress: () => dispatch(refreshReservations()) }}
      />
    )
  }

  return (
    <>
      {reservations.length === 0 && <EmptyState icon='calendar-blank-outline' message={t('home.noReservations')} />}
      {sortFinishedLast({ ...schedule, reservations }).map(reservation => (
        <ReservationCard
          key={reservation.id}
          reservation={reservation}
          schedule={schedule}
          onPress={() => navigation.navigate('CheckSetup', { reservationId: reservation.id })}
        />
      ))}
      <StaleDataHint loadState={loadState} />
    </>
  )
}
