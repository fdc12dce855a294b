"""Drafts a reservation's log from its checks, and keeps it in step with the reservation."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.checks.enums import CheckType
from clearstart.checks.models import Check
from clearstart.errors import ConflictError
from clearstart.live.events import Event, EventType, publish_events
from clearstart.logs.models import EDITABLE_STATUSES, DrivingLog, LogStatus
from clearstart.logs.odometer import select_previous_odometer
from clearstart.organizations.models import Organization
from clearstart.reservations.coverage import filter_covering_checks
from clearstart.reservations.models import Reservation, ReservationStatus
from clearstart.reservations.queries import ANY_RESERVATION_ID
from clearstart.vehicles.models import Vehicle

# Yields no row for a reservation whose organization has the log plan off.
SELECT_LOGS_AND_ODOMETERS = (
    select(
        Reservation.id,
        DrivingLog,
        func.greatest(
            Vehicle.odometer_km,
            select_previous_odometer(Reservation.vehicle_id, Reservation.start_at),
        ),
    )
    .join(Vehicle, Vehicle.id == Reservation.vehicle_id)
    .join(Organization, Organization.id == Reservation.org_id)
    .outerjoin(DrivingLog, DrivingLog.reservation_id == Reservation.id)
    .where(Reservation.id == ANY_RESERVATION_ID, Organization.log_plan)
)


def build_log_event(event_type: EventType, log: DrivingLog) -> Event:
    return Event(type=event_type, id=log.id, org_id=log.org_id, user_id=log.driver_id)


async def publish_log_event(session: AsyncSession, event_type: EventType, log: DrivingLog) -> None:
    await publish_events(session, [build_log_event(event_type, log)])


async def update_logs(
    session: AsyncSession,
    reservations: Sequence[Reservation],
    checks: Mapping[UUID, Sequence[Check]],
    now: datetime,
) -> list[DrivingLog]:
    """Draft a log for each reservation that has a check, and attach checks that came later.

    Returns the logs that changed.
    """
    reservations_by_id = {
        reservation.id: reservation
        for reservation in reservations
        if reservation.status is not ReservationStatus.CANCELLED
    }
    rows = await session.execute(
        SELECT_LOGS_AND_ODOMETERS, {"reservation_ids": list(reservations_by_id)}
    )
    changed_logs = []
    for reservation_id, log, odometer_km in rows:
        reservation = reservations_by_id[reservation_id]
        pre_check_id = _choose_check_id(reservation, checks[reservation.id], CheckType.PRE)
        post_check_id = _choose_check_id(reservation, checks[reservation.id], CheckType.POST)
        if log is None:
            if pre_check_id is None and post_check_id is None:
                continue
            log = _build_draft(reservation, odometer_km)
            session.add(log)
        elif log.status is LogStatus.APPROVED:
            continue
        # An edit can move the window off a check; the log keeps the check that it had.
        log.pre_check_id = pre_check_id or log.pre_check_id
        log.post_check_id = post_check_id or log.post_check_id
        if session.is_modified(log):
            log.updated_at = now
            changed_logs.append(log)
    await session.flush()
    return changed_logs


def _choose_check_id(
    reservation: Reservation, checks: Sequence[Check], check_type: CheckType
) -> UUID | None:
    """Prefer the latest covering check to one that is linked but outside the window."""
    candidates = filter_covering_checks(reservation, checks, check_type) or [
        check
        for check in checks
        if check.type is check_type and check.reservation_id == reservation.id
    ]
    return candidates[-1].id if candidates else None


def _build_draft(reservation: Reservation, odometer_km: int) -> DrivingLog:
    return DrivingLog(
        org_id=reservation.org_id,
        reservation_id=reservation.id,
        driver_id=reservation.driver_id,
        vehicle_id=reservation.vehicle_id,
        start_at=reservation.start_at,
        odo_start=odometer_km,
    )


async def follow_reservation_edit(session: AsyncSession, reservation: Reservation) -> None:
    """Adapt the log of reservation to a change of its driver, vehicle or times."""
    log = await _lock_reservation_log(session, reservation)
    if log is None:
        return
    is_driver_changed = log.driver_id != reservation.driver_id
    is_vehicle_changed = log.vehicle_id != reservation.vehicle_id
    if (is_driver_changed or is_vehicle_changed) and log.status not in EDITABLE_STATUSES:
        message = f"The driving log is already {log.status}, so this cannot be changed."
        field_name = "driver_id" if is_driver_changed else "vehicle_id"
        raise ConflictError("log_already_submitted", message, {field_name: message})

    await publish_log_event(session, EventType.LOG_UPDATED, log)
    if is_driver_changed:
        reservation.take_home_return_at = None
        await session.delete(log)
        return
    log.start_at = reservation.start_at
    if is_vehicle_changed:
        vehicle = await session.get_one(Vehicle, reservation.vehicle_id)
        log.vehicle_id = vehicle.id
        log.odo_start = vehicle.odometer_km
        log.odo_end = None


async def discard_unused_draft(session: AsyncSession, reservation: Reservation) -> None:
    log = await _lock_reservation_log(session, reservation)
    if log is None or log.status is not LogStatus.DRAFT:
        return
    if log.odo_end is None and not (log.destination or log.purpose or log.notes):
        await publish_log_event(session, EventType.LOG_UPDATED, log)
        await session.delete(log)


async def _lock_reservation_log(
    session: AsyncSession, reservation: Reservation
) -> DrivingLog | None:
    result = await session.scalars(
        select(DrivingLog).where(DrivingLog.reservation_id == reservation.id).with_for_update()
    )
    return result.one_or_none()
