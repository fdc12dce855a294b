"""What drivers and the administrator did after each trip: logs, confirmations and alerts."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from random import Random

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.alerts.models import Alert, AlertKind
from clearstart.checks.enums import CheckResult, ConfirmationMethod
from clearstart.checks.models import Check, Confirmation
from clearstart.logs.models import DrivingLog, LogStatus
from clearstart.reservations.coverage import MISSED_ALERT_KINDS, get_window
from clearstart.reservations.models import Reservation
from dev.seed.fleet import Fleet
from dev.seed.trips import Trip

RESPONSE_DELAY = timedelta(minutes=4)
UNCONFIRMED_PERIOD = timedelta(hours=3)
ERRANDS = (
    ("Yokohama, Daikoku pier", "Container paperwork", 64),
    ("Kawasaki warehouse", "Stock transfer", 38),
    ("Haneda cargo terminal", "Air freight pickup", 27),
    ("Funabashi depot", "Scheduled delivery", 71),
    ("Setagaya and Meguro", "Store deliveries", 46),
    ("Saitama, Toda", "Customer visit", 58),
)


async def fill_logs(
    session: AsyncSession, fleet: Fleet, trips: Mapping[Reservation, Trip], generator: Random
) -> None:
    """Fill in the drafted logs with odometer readings that continue from trip to trip."""
    logs = {log.reservation_id: log for log in await session.scalars(select(DrivingLog))}
    odometers_km = {vehicle: vehicle.odometer_km for vehicle in fleet.vehicles.values()}
    for reservation, trip in trips.items():
        log = logs.get(reservation.id)
        if log is None:
            continue
        vehicle = reservation.vehicle
        log.odo_start = odometers_km[vehicle] + trip.odometer_gap_km
        if trip.log_status is LogStatus.DRAFT:
            continue
        log.destination, log.purpose, distance_km = generator.choice(ERRANDS)
        log.odo_end = odometers_km[vehicle] = log.odo_start + distance_km + generator.randint(0, 9)
        log.take_home = trip.take_home_return_at is not None
        log.take_home_return_at = trip.take_home_return_at
        log.status = trip.log_status
        log.submitted_at = log.updated_at = trip.end_at + timedelta(minutes=20)
        if log.status is not LogStatus.SUBMITTED:
            log.reviewer_id = fleet.administrator.id
            log.reviewed_at = log.updated_at = trip.end_at + timedelta(hours=2)
        if log.status is LogStatus.RETURNED:
            log.review_comment = "Please add the customer's name to the purpose."
        if log.status is LogStatus.APPROVED:
            vehicle.odometer_km = log.odo_end


async def backdate_alerts(
    session: AsyncSession,
    fleet: Fleet,
    trips: Mapping[Reservation, Trip],
    checks: Sequence[Check],
) -> None:
    """Give each alert the times that it would have had, and mark its e-mail as sent."""
    alerts: list[tuple[Alert, Trip]] = []
    stored_alerts = {
        (alert.reservation_id, alert.kind): alert for alert in await session.scalars(select(Alert))
    }
    for reservation, trip in trips.items():
        for check_type, kind in MISSED_ALERT_KINDS.items():
            if alert := stored_alerts.get((reservation.id, kind)):
                alert.created_at = get_window(reservation, check_type).closes_at
                alerts.append((alert, trip))
    for check in checks:
        if check.reservation and (alert := _build_check_alert(check, check.reservation)):
            session.add(alert)
            alerts.append((alert, trips[check.reservation]))

    for alert, trip in alerts:
        alert.sent_at = alert.created_at
        if trip.acknowledgement:
            alert.acknowledged_at = alert.created_at + RESPONSE_DELAY
            alert.acknowledged_by = fleet.administrator
            alert.notes = "" if alert.kind is AlertKind.DETECTED else trip.acknowledgement


def _build_check_alert(check: Check, reservation: Reservation) -> Alert | None:
    """Return the detection that check raised, or the miss that its late upload resolved."""
    if check.result is CheckResult.DETECTED:
        return Alert(
            org_id=check.org_id, kind=AlertKind.DETECTED, check=check, created_at=check.received_at
        )
    closes_at = get_window(reservation, check.type).closes_at
    if check.received_at <= closes_at:
        return None
    return Alert(
        org_id=check.org_id,
        kind=MISSED_ALERT_KINDS[check.type],
        reservation=reservation,
        created_at=closes_at,
        resolved_at=check.received_at,
    )


def confirm_check(fleet: Fleet, trip: Trip, check: Check, now: datetime) -> None:
    """Confirm check unless it is recent, which leaves the administrator something to do."""
    if check.received_at > now - UNCONFIRMED_PERIOD:
        return
    is_detected = check.result is CheckResult.DETECTED
    check.is_confirmed = True
    check.confirmations = [
        Confirmation(
            org_id=check.org_id,
            confirmer=fleet.administrator,
            method=ConfirmationMethod.VIDEO_CALL if is_detected else ConfirmationMethod.IN_PERSON,
            instructions=trip.acknowledgement if is_detected else "",
            notes="Had used mouthwash just before the test." if is_detected else "",
            created_at=check.received_at + RESPONSE_DELAY,
        )
    ]
