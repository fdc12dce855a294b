"""Conditions and loaders that several reservation queries share."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, and_, any_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from clearstart.checks.models import Check
from clearstart.local_time import get_day_end, get_day_start
from clearstart.reservations.models import MAX_HOLD_DURATION, Reservation, ReservationStatus
from clearstart.schemas import CheckBrief
from clearstart.users.models import User

RowT = TypeVar("RowT")

NEARBY_CHECK_MARGIN = timedelta(hours=3)

# Unlike IN, one array parameter gives one prepared statement for every number of ids.
ANY_RESERVATION_ID = any_(bindparam("reservation_ids", type_=ARRAY(Uuid)))

IS_NOT_CANCELLED = Reservation.status != ReservationStatus.CANCELLED
# The end of the vehicle's absence. Matches the last column of ix_reservations_period.
HELD_UNTIL = func.greatest(Reservation.end_at, Reservation.take_home_return_at)
IS_DRIVING_WITHOUT_CHECK = and_(
    Reservation.in_use_at.is_not(None), ~Reservation.has_not_detected_pre_check
)

CHECK_BRIEF_COLUMNS = [getattr(Check, field_name) for field_name in CheckBrief.model_fields]
RESERVATION_DETAILS = (
    joinedload(Reservation.vehicle, innerjoin=True),
    joinedload(Reservation.driver, innerjoin=True).load_only(User.display_name),
    joinedload(Reservation.pre_check).load_only(*CHECK_BRIEF_COLUMNS),
    joinedload(Reservation.post_check).load_only(*CHECK_BRIEF_COLUMNS),
)

SELECT_NEARBY_CHECKS = (
    select(Reservation.id, Check)
    .join(
        Check,
        or_(
            Check.reservation_id == Reservation.id,
            and_(
                Check.driver_id == Reservation.driver_id,
                Check.effective_at >= Reservation.pre_window_opens_at - NEARBY_CHECK_MARGIN,
                Check.effective_at <= Reservation.post_window_closes_at + NEARBY_CHECK_MARGIN,
            ),
        ),
    )
    .where(Reservation.id == ANY_RESERVATION_ID)
    .order_by(Check.effective_at, Check.received_at)
)


def lock_in_order(statement: Select[RowT]) -> Select[RowT]:
    """Lock the reservations that statement selects, in an order that avoids deadlocks.

    key_share selects FOR NO KEY UPDATE: FOR UPDATE would deadlock with the foreign key lock of a
    concurrent check on the same reservation.
    """
    return statement.order_by(Reservation.id).with_for_update(key_share=True)


def build_held_after_condition(instant: datetime) -> ColumnElement[bool]:
    """Match reservations that end, or whose take-home ends, after instant."""
    return and_(Reservation.start_at > instant - MAX_HOLD_DURATION, instant < HELD_UNTIL)


def build_overlap_condition(start_at: datetime, end_at: datetime) -> ColumnElement[bool]:
    """Match reservations that overlap the half-open period, take-home time included."""
    return and_(build_held_after_condition(start_at), Reservation.start_at < end_at)


def build_day_condition(day: date, time_zone: str) -> ColumnElement[bool]:
    return build_overlap_condition(get_day_start(day, time_zone), get_day_end(day, time_zone))


async def load_nearby_checks(
    session: AsyncSession, reservations: Sequence[Reservation]
) -> defaultdict[UUID, list[Check]]:
    """Map each reservation's id to its driver's checks that are near or linked, oldest first."""
    driver_ids = {reservation.id: reservation.driver_id for reservation in reservations}
    rows = await session.execute(SELECT_NEARBY_CHECKS, {"reservation_ids": list(driver_ids)})
    checks: defaultdict[UUID, list[Check]] = defaultdict(list)
    for reservation_id, check in rows:
        # A reassigned reservation stays linked to the previous driver's checks.
        if check.driver_id == driver_ids[reservation_id]:
            checks[reservation_id].append(check)
    return checks
