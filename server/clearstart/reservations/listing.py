"""Reads reservations for the phone, the console's list and its timeline."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from clearstart.auth.caller import Caller
from clearstart.checks.enums import CheckResult
from clearstart.checks.models import Check
from clearstart.errors import NotFoundError
from clearstart.local_time import get_day_start, get_today
from clearstart.pagination import Page, build_search_condition, fetch_page
from clearstart.reservations.models import Reservation
from clearstart.reservations.queries import (
    IS_DRIVING_WITHOUT_CHECK,
    IS_NOT_CANCELLED,
    RESERVATION_DETAILS,
    build_day_condition,
    build_held_after_condition,
)
from clearstart.reservations.schemas import (
    AdminReservation,
    ReservationQuery,
    TimelineQuery,
    TimelineRow,
)
from clearstart.users.models import User
from clearstart.vehicles.models import Vehicle

# Built once, because aliasing a model is slow.
PRE_CHECK, POST_CHECK = aliased(Check), aliased(Check)
HAS_DETECTED_CHECK = or_(
    PRE_CHECK.result.is_not_distinct_from(CheckResult.DETECTED),
    POST_CHECK.result.is_not_distinct_from(CheckResult.DETECTED),
)


def _select_reservations(caller: Caller) -> Select[Reservation]:
    return (
        select(Reservation)
        .options(*RESERVATION_DETAILS)
        .where(Reservation.org_id == caller.org_id)
        .order_by(Reservation.start_at, Reservation.id)
    )


def _build_search_condition(caller: Caller, search: str) -> ColumnElement[bool]:
    vehicle_ids = select(Vehicle.id).where(
        Vehicle.org_id == caller.org_id, build_search_condition(search, Vehicle.name, Vehicle.plate)
    )
    driver_ids = select(User.id).where(
        User.org_id == caller.org_id, build_search_condition(search, User.display_name)
    )
    return or_(
        Reservation.vehicle_id.in_(vehicle_ids.correlate(None)),
        Reservation.driver_id.in_(driver_ids),
    )


async def load_reservation(
    session: AsyncSession, caller: Caller, reservation_id: UUID
) -> AdminReservation:
    reservation = await session.scalar(
        _select_reservations(caller)
        .where(Reservation.id == reservation_id)
        .execution_options(populate_existing=True)
    )
    if reservation is None:
        raise NotFoundError("reservation")
    return AdminReservation.model_validate(reservation)


async def list_driver_reservations(
    session: AsyncSession, caller: Caller, day: date | None
) -> Sequence[Reservation]:
    reservations = await session.scalars(
        _select_reservations(caller).where(
            Reservation.driver_id == caller.user_id,
            IS_NOT_CANCELLED,
            build_day_condition(day or get_today(caller.time_zone), caller.time_zone),
        )
    )
    return reservations.all()


async def list_reservations(
    session: AsyncSession, caller: Caller, query: ReservationQuery
) -> Page[AdminReservation]:
    statement = _select_reservations(caller)
    if query.date:
        statement = statement.where(build_day_condition(query.date, caller.time_zone))
    else:
        day_start = get_day_start(get_today(caller.time_zone), caller.time_zone)
        statement = statement.where(build_held_after_condition(day_start))
    if query.vehicle_id:
        statement = statement.where(Reservation.vehicle_id == query.vehicle_id)
    if query.driver_id:
        statement = statement.where(Reservation.driver_id == query.driver_id)
    if query.search:
        statement = statement.where(_build_search_condition(caller, query.search))
    reservations, total = await fetch_page(session, statement, query)
    return Page[AdminReservation](items=reservations, total=total)


async def list_timeline_rows(
    session: AsyncSession, caller: Caller, query: TimelineQuery
) -> Page[TimelineRow]:
    day_conditions = (
        Reservation.org_id == caller.org_id,
        IS_NOT_CANCELLED,
        build_day_condition(query.date or get_today(caller.time_zone), caller.time_zone),
    )
    statement = (
        select(Vehicle)
        .join(Reservation, Reservation.vehicle_id == Vehicle.id)
        .outerjoin(PRE_CHECK, PRE_CHECK.id == Reservation.pre_check_id)
        .outerjoin(POST_CHECK, POST_CHECK.id == Reservation.post_check_id)
        .where(Vehicle.org_id == caller.org_id, *day_conditions)
        .group_by(Vehicle.id)
        .order_by(
            func.bool_or(HAS_DETECTED_CHECK).desc(),
            func.bool_or(IS_DRIVING_WITHOUT_CHECK).desc(),
            Vehicle.name,
            Vehicle.id,
        )
    )
    if query.search:
        statement = statement.having(func.bool_or(_build_search_condition(caller, query.search)))
    vehicles, total = await fetch_page(session, statement, query)

    reservations_by_vehicle: defaultdict[UUID, list[Reservation]] = defaultdict(list)
    for reservation in await session.scalars(
        _select_reservations(caller).where(
            Reservation.vehicle_id.in_([vehicle.id for vehicle in vehicles]), *day_conditions
        )
    ):
        reservations_by_vehicle[reservation.vehicle_id].append(reservation)
    rows = [
        TimelineRow(vehicle=vehicle, reservations=reservations_by_vehicle[vehicle.id])
        for vehicle in vehicles
    ]
    return Page[TimelineRow](items=rows, total=total)
