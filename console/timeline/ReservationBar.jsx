import { Tooltip, UnstyledButton } from '@mantine/core'
import { mdiHomeClockOutline } from '@mdi/js'

import { formatRelativeTime } from '../format'
import { useTimeZone } from '../session/session'
import { Icon } from '../ui'
import { getReservationCoverage } from './reservationCoverage'
import { getPeriodStyle, getReservationPeriods } from './timelineLayout'
import classes from './VehicleTimeline.module.css'

function describeReservation (reservation, coverage, formatInstant) {
  const { in_use_at: inUseAt, returned_at: returnedAt, take_home_return_at: takeHomeReturnAt } = reservation
  return [
    `${reservation.driver.display_name}, ${reservation.vehicle.name}: ${coverage.label}`,
    `Reserved ${formatInstant(reservation.start_at)}–${formatInstant(reservation.end_at)}`,
    inUseAt && (returnedAt ? `In use ${formatInstant(inUseAt)}–${formatInstant(returnedAt)}` : `In use since ${formatInstant(inUseAt)}`),
    reservation.is_driving_without_check && 'Driving without a check',
    takeHomeReturnAt && `Taken home until ${formatInstant(takeHomeReturnAt)}`
  ].filter(Boolean)
}

// A short bar cuts off the end of its text, so a state that needs attention comes first.
function getBookedText (driverName, { label, color }) {
  return color === 'danger' || color === 'warning' ? `${label} · ${driverName}` : `${driverName} · ${label.toLowerCase()}`
}

function Bar ({ className, style, icon, text, descriptionLines, onClick }) {
  return (
    <Tooltip label={descriptionLines.map((line) => <div key={line}>{line}</div>)} events={{ hover: true, focus: true }} fz='xs' withArrow>
      <UnstyledButton className={className} style={style} aria-label={descriptionLines.join('. ')} onClick={onClick}>
        <Icon path={icon} size={15} />
        <span className={classes.barText}>{text}</span>
      </UnstyledButton>
    </Tooltip>
  )
}

/** A reservation on its vehicle's track: the booked time, any take-home after it, and the operating time below. */
export function ReservationBar ({ reservation, range, nowMs, onOpen }) {
  const timeZone = useTimeZone()
  const coverage = getReservationCoverage(reservation, nowMs)
  const periods = getReservationPeriods(reservation, nowMs)
  const bookedStyle = getPeriodStyle(periods.booked, range)
  const takeHomeStyle = getPeriodStyle(periods.takeHome, range)
  const operatingStyle = getPeriodStyle(periods.operating, range)

  const driverName = reservation.driver.display_name
  const barProps = {
    descriptionLines: describeReservation(reservation, coverage, (instant) => formatRelativeTime(instant, range.startMs, timeZone)),
    onClick: () => onOpen(reservation)
  }

  return (
    <div style={{ '--bar-color': `var(--mantine-color-${coverage.color}-6)`, '--bar-background': `var(--mantine-color-${coverage.color}-1)` }}>
      {takeHomeStyle && <Bar className={classes.takeHomeBar} style={takeHomeStyle} icon={mdiHomeClockOutline} text={`${driverName} · taken home`} {...barProps} />}
      {bookedStyle && <Bar className={classes.bookedBar} style={bookedStyle} icon={coverage.icon} text={getBookedText(driverName, coverage)} {...barProps} />}
      {operatingStyle && <div className={classes.operatingLine} style={operatingStyle} />}
    </div>
  )
}
