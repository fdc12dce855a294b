import { isNotEmpty } from '@mantine/form'

import { requestApi } from '../../api/client'
import { ReservationDetails } from './components/ReservationDetails'
import { ReservationFields } from './components/ReservationFields'
import { toInstant, toLocalDateTime, validateLocalDateTime } from './localDateTime'

const RECORD_ROUTE = '/admin/reservations/{reservation_id}'

// DELETE answers 204 also when it cancels instead, so only a second request tells which happened.
async function deleteReservation (path) {
  await requestApi('DELETE', RECORD_ROUTE, { path })
  const isKept = await requestApi('GET', RECORD_ROUTE, { path }).then(() => true, () => false)
  return { isKept }
}

function getActions (reservation) {
  const path = { reservation_id: reservation.id }
  const cancelAction = {
    label: 'Cancel reservation',
    dismissLabel: 'Keep it',
    question: `Cancel ${reservation.driver.display_name}’s reservation?`,
    consequence: `${reservation.vehicle.name} becomes free for this time, and no checks are due for it. The reservation stays in the list as cancelled. This can’t be undone.`,
    sendRequest: () => requestApi('POST', '/admin/reservations/{reservation_id}/cancel', { path }),
    successMessage: 'Reservation cancelled'
  }
  const deleteAction = {
    label: 'Delete',
    dismissLabel: 'Keep it',
    question: `Delete ${reservation.driver.display_name}’s reservation?`,
    consequence: 'It is removed for good. If it has a check, a log or an alert, it is kept as cancelled instead.',
    sendRequest: () => deleteReservation(path),
    successMessage: ({ isKept }) => isKept ? 'Reservation kept as cancelled, because it has a check, a log or an alert' : 'Reservation deleted'
  }
  const hasCheck = reservation.pre_check || reservation.post_check
  return [reservation.status !== 'cancelled' && cancelAction, !hasCheck && deleteAction].filter(Boolean)
}

/** @returns {import('../../records/RecordEditor').Resource} */
export function createReservationResource ({ timeZone, defaultDate }) {
  const getInitialDateTime = (instant) => instant ? toLocalDateTime(instant, timeZone) : { date: defaultDate, time: '' }
  const validateDateTime = (localDateTime) => validateLocalDateTime(localDateTime, timeZone)

  return {
    noun: 'reservation',
    listRoute: '/admin/reservations',
    recordRoute: RECORD_ROUTE,
    Fields: ReservationFields,
    Details: ReservationDetails,
    getName: ({ vehicle, driver }) => `${vehicle.name} for ${driver.display_name}`,
    isReadOnly: (reservation) => reservation.status === 'cancelled',
    getInitialValues: (reservation) => ({
      vehicle_id: reservation?.vehicle.id ?? null,
      driver_id: reservation?.driver.id ?? null,
      start_at: getInitialDateTime(reservation?.start_at),
      end_at: getInitialDateTime(reservation?.end_at)
    }),
    validate: {
      vehicle_id: isNotEmpty('Choose a vehicle'),
      driver_id: isNotEmpty('Choose a driver'),
      start_at: validateDateTime,
      end_at: validateDateTime
    },
    toBody: (values, reservation) => ({
      ...values,
      start_at: toInstant(values.start_at, timeZone, reservation?.start_at),
      end_at: toInstant(values.end_at, timeZone, reservation?.end_at)
    }),
    getActions
  }
}
