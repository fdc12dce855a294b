"""Creates, edits, cancels and deletes reservations.

Every writer locks rows in the order vehicle, driver, reservation, log. The locks are FOR NO KEY
UPDATE (key_share=True): FOR UPDATE would deadlock with the foreign key locks of a new check.
"""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.alerts.models import Alert
from clearstart.auth.caller import Caller
from clearstart.checks.models import Check
from clearstart.database import get_current_time
from clearstart.errors import ConflictError, InvalidFieldsError, NotFoundError
from clearstart.logs.drafting import discard_unused_draft, follow_reservation_edit
from clearstart.logs.models import DrivingLog
from clearstart.organizations.models import Organization
from clearstart.reservations.alerts import update_take_home_alerts
from clearstart.reservations.conflicts import require_no_conflict
from clearstart.reservations.lifecycle import publish_reservation_update, refresh_reservations
from clearstart.reservations.models import (
    MAX_WINDOW,
    WINDOW_GRACE,
    Reservation,
    ReservationStatus,
)
from clearstart.reservations.queries import build_held_after_condition
from clearstart.reservations.schemas import ReservationInput
from clearstart.users.models import User
from clearstart.vehicles.models import Vehicle


async def lock_reservation(
    session: AsyncSession, caller: Caller, reservation_id: UUID
) -> Reservation:
    reservation = await session.scalar(
        select(Reservation)
        .where(Reservation.id == reservation_id, Reservation.org_id == caller.org_id)
        .with_for_update(key_share=True)
    )
    if reservation is None:
        raise NotFoundError("reservation")
    return reservation


async def create_reservation(
    session: AsyncSession, caller: Caller, booking: ReservationInput
) -> Reservation:
    vehicle, driver = await _lock_vehicle_and_driver(session, caller, booking)
    reservation = Reservation(id=uuid4(), org_id=caller.org_id)
    _require_bookable(reservation, vehicle, driver)
    await require_no_conflict(session, reservation, booking, caller.time_zone)
    _apply_booking(reservation, booking, caller)
    session.add(reservation)
    await _refresh_booking(session, reservation)
    return reservation


async def update_reservation(
    session: AsyncSession, caller: Caller, reservation_id: UUID, booking: ReservationInput
) -> None:
    vehicle, driver = await _lock_vehicle_and_driver(session, caller, booking)
    reservation = await lock_reservation(session, caller, reservation_id)
    if reservation.status is ReservationStatus.CANCELLED:
        raise ConflictError("reservation_cancelled", "A cancelled reservation cannot be changed.")
    _require_bookable(reservation, vehicle, driver)
    await require_no_conflict(session, reservation, booking, caller.time_zone)
    if reservation.driver_id != booking.driver_id:
        await publish_reservation_update(session, reservation)

    previous_vehicle_id, previous_start_at = reservation.vehicle_id, reservation.start_at
    _apply_booking(reservation, booking, caller)
    await follow_reservation_edit(session, reservation)
    await _refresh_booking(session, reservation)
    await update_take_home_alerts(session, previous_vehicle_id, previous_start_at)
    await update_take_home_alerts(session, booking.vehicle_id, booking.start_at)


async def cancel_reservation(session: AsyncSession, reservation: Reservation) -> None:
    reservation.status = ReservationStatus.CANCELLED
    await discard_unused_draft(session, reservation)
    await refresh_reservations(session, [reservation], get_current_time())
    await update_take_home_alerts(session, reservation.vehicle_id, reservation.start_at)


async def delete_reservation(session: AsyncSession, reservation: Reservation) -> None:
    """Delete reservation, or cancel it if a check, log or alert concerns it."""
    is_referenced = await session.scalar(
        select(
            or_(
                exists().where(Check.reservation_id == reservation.id),
                exists().where(DrivingLog.reservation_id == reservation.id),
                exists().where(Alert.reservation_id == reservation.id),
            )
        )
    )
    if is_referenced or reservation.pre_check_id or reservation.post_check_id:
        await cancel_reservation(session, reservation)
    else:
        await publish_reservation_update(session, reservation)
        await session.delete(reservation)


async def cancel_upcoming_reservations(
    session: AsyncSession, holder_condition: ColumnElement[bool]
) -> None:
    """Cancel the booked reservations of the vehicle or driver that holder_condition selects."""
    reservations = await session.scalars(
        select(Reservation)
        .where(
            holder_condition,
            Reservation.start_at > get_current_time(),
            Reservation.status == ReservationStatus.BOOKED,
        )
        .order_by(Reservation.id)
        .with_for_update(key_share=True)
    )
    for reservation in reservations.all():
        await cancel_reservation(session, reservation)


async def resize_pending_windows(session: AsyncSession, organization: Organization) -> None:
    """Apply the window settings of organization to windows that are neither closed nor covered.

    The periodic task then recomputes the coverage of each reservation that changed.
    """
    now = get_current_time()
    opens_at = Reservation.start_at - timedelta(minutes=organization.pre_window_min)
    closes_at = Reservation.end_at + timedelta(minutes=organization.post_window_min)
    statement = (
        update(Reservation)
        .where(
            Reservation.org_id == organization.id,
            build_held_after_condition(now - MAX_WINDOW),
        )
        .execution_options(synchronize_session=False)
    )
    await session.execute(
        statement.where(
            Reservation.pre_check_id.is_(None),
            Reservation.start_at >= now - WINDOW_GRACE,
            Reservation.pre_window_opens_at != opens_at,
        ).values(pre_window_opens_at=opens_at, next_update_at=now)
    )
    await session.execute(
        statement.where(
            Reservation.post_check_id.is_(None),
            Reservation.post_window_closes_at >= now,
            Reservation.post_window_closes_at != closes_at,
        ).values(post_window_closes_at=closes_at, next_update_at=now)
    )


async def _refresh_booking(session: AsyncSession, reservation: Reservation) -> None:
    now = get_current_time()
    await refresh_reservations(session, [reservation], now)
    # An uncommitted check and this booking cannot see each other, so the periodic task looks again.
    reservation.next_update_at = now


async def _lock_vehicle_and_driver(
    session: AsyncSession, caller: Caller, booking: ReservationInput
) -> tuple[Vehicle, User]:
    """Serialize bookings, so that the later of two simultaneous ones can name the earlier."""
    vehicle = await session.scalar(
        select(Vehicle)
        .where(Vehicle.id == booking.vehicle_id, Vehicle.org_id == caller.org_id)
        .with_for_update(key_share=True)
    )
    if vehicle is None:
        raise NotFoundError("vehicle")
    driver = await session.scalar(
        select(User)
        .where(User.id == booking.driver_id, User.org_id == caller.org_id)
        .with_for_update(key_share=True)
    )
    if driver is None:
        raise NotFoundError("driver")
    return vehicle, driver


def _require_bookable(reservation: Reservation, vehicle: Vehicle, driver: User) -> None:
    """Refuse an archived vehicle or a deactivated driver, unless reservation already has it."""
    fields = {}
    if vehicle.archived_at and vehicle.id != reservation.vehicle_id:
        fields["vehicle_id"] = f"{vehicle.name} has been deleted. Choose another vehicle."
    if not driver.active and driver.id != reservation.driver_id:
        fields["driver_id"] = f"{driver.display_name} is deactivated. Choose another driver."
    if fields:
        raise InvalidFieldsError(fields)


def _apply_booking(reservation: Reservation, booking: ReservationInput, caller: Caller) -> None:
    reservation.vehicle_id = booking.vehicle_id
    reservation.driver_id = booking.driver_id
    reservation.set_period(
        booking.start_at,
        booking.end_at,
        pre_window_min=caller.pre_window_min,
        post_window_min=caller.post_window_min,
    )
