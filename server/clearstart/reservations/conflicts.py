"""Refuses a booking that collides with another, naming the other."""

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from clearstart.errors import ConflictError
from clearstart.local_time import format_local_time
from clearstart.reservations.models import Reservation
from clearstart.reservations.queries import IS_NOT_CANCELLED, build_overlap_condition
from clearstart.reservations.schemas import ReservationInput


async def require_no_conflict(
    session: AsyncSession, reservation: Reservation, booking: ReservationInput, time_zone: str
) -> None:
    """Raise ConflictError unless reservation, not yet changed, can take the values of booking."""
    other_reservations = await session.scalars(
        select(Reservation)
        .options(joinedload(Reservation.vehicle), joinedload(Reservation.driver))
        .where(
            Reservation.id != reservation.id,
            IS_NOT_CANCELLED,
            build_overlap_condition(booking.start_at, booking.end_at),
            or_(
                Reservation.vehicle_id == booking.vehicle_id,
                and_(
                    Reservation.driver_id == booking.driver_id,
                    Reservation.end_at > booking.start_at,
                ),
            ),
        )
        .order_by(Reservation.start_at)
    )
    # A take-home declared after this reservation was made must not block unrelated edits.
    keeps_or_delays_start = (
        reservation.vehicle_id == booking.vehicle_id and reservation.start_at <= booking.start_at
    )
    fields: dict[str, str] = {}
    for other in other_reservations:
        if other.end_at > booking.start_at:
            field_name, message = _describe_overlap(other, booking, time_zone)
            fields.setdefault(field_name, message)
        elif other.take_home_return_at and not (
            keeps_or_delays_start and reservation.start_at >= other.end_at
        ):
            fields.setdefault(
                "vehicle_id",
                f"{other.driver.display_name} has taken {other.vehicle.name} home until "
                f"{format_local_time(other.take_home_return_at, time_zone)}.",
            )
    if fields:
        raise ConflictError("double_booking", " ".join(fields.values()), fields)


def _describe_overlap(
    other: Reservation, booking: ReservationInput, time_zone: str
) -> tuple[str, str]:
    """Return the field of booking that collides with other, and its message."""
    vehicle_name, driver_name = other.vehicle.name, other.driver.display_name
    period = (
        f"from {format_local_time(other.start_at, time_zone)} "
        f"to {format_local_time(other.end_at, time_zone)}"
    )
    if other.vehicle_id == booking.vehicle_id:
        return "vehicle_id", f"{vehicle_name} is already reserved by {driver_name} {period}."
    return "driver_id", f"{driver_name} already has {vehicle_name} reserved {period}."
