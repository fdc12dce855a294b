import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { compareToWindow, getCheckWindow } from '../../../domain/badges'
import { useDayFormat } from '../../../hooks'
import { selectVehicles } from '../../../store/vehicles'
import { Banner } from '../../../ui'
import { VEHICLE_ICON } from '../../components/checkAppearance'
import { OptionField } from './OptionField'

/** The reservation that the check is for or, without one, the vehicle. */
export function DriveFields ({ setup }) {
  const { t } = useTranslation()
  const { formatDayRange } = useDayFormat()
  const vehicles = useSelector(selectVehicles)
  const { schedule, type, reservation, vehicleId, selectReservation, selectVehicle } = setup

  return (
    <>
      {schedule.reservations.length > 0 && (
        <OptionField
          title={t('checkSetup.reservation')}
          options={schedule.reservations.map(({ id, vehicle, start_at: startAt, end_at: endAt }) => (
            { id, icon: VEHICLE_ICON, title: vehicle.name, subtitle: formatDayRange(startAt, endAt) }
          ))}
          emptyOption={{ icon: 'calendar-remove-outline', title: t('checkSetup.noReservation'), subtitle: t('checkSetup.noReservationDetail') }}
          selectedId={reservation?.id}
          onSelect={selectReservation}
        />
      )}
      {reservation && <WindowNotice reservation={reservation} type={type} nowMs={schedule.nowMs} />}
      {!reservation && vehicles.length > 0 && (
        <OptionField
          title={t('checkSetup.vehicle')}
          options={vehicles.map(({ id, name, plate }) => ({ id, icon: VEHICLE_ICON, title: name, subtitle: plate }))}
          emptyOption={{ icon: 'car-off', title: t('checkSetup.noVehicle'), subtitle: t('checkSetup.optional') }}
          selectedId={vehicleId}
          onSelect={selectVehicle}
        />
      )}
    </>
  )
}

function WindowNotice ({ reservation, type, nowMs }) {
  const { t } = useTranslation()
  const { formatDayTime } = useDayFormat()
  const window = getCheckWindow(reservation, type)
  const position = compareToWindow(nowMs, window)
  if (position === 'inside') return null

  const time = formatDayTime(position === 'before' ? window.opens_at : window.closes_at)
  return <Banner icon='clock-alert-outline' title={t('checkSetup.outsideWindow.title')} message={t(`checkSetup.outsideWindow.${position}`, { time })} />
}
