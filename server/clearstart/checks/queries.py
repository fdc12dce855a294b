"""Reads checks. Every list walks an index in (effective_at, id) order, newest first."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, TextClause, any_, func, or_, select, text, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Load
from sqlalchemy.orm.interfaces import ORMOption

from clearstart.auth.caller import Caller
from clearstart.checks.enums import CheckResult
from clearstart.checks.models import DETECTED_CONDITION, MARKER_CONDITIONS, Check
from clearstart.checks.schemas import CheckFilters
from clearstart.errors import NotFoundError
from clearstart.pagination import (
    CursorQuery,
    apply_cursor,
    build_search_condition,
    split_cursor_page,
)
from clearstart.users.models import User
from clearstart.vehicles.models import Vehicle

Condition = ColumnElement[bool] | TextClause

MAX_SEARCH_BRANCHES = 20


def build_check_options() -> list[Load]:
    """Load what DriverCheck and AdminCheck embed."""
    return [Load(Check).joinedload(link) for link in (Check.driver, Check.detector, Check.vehicle)]


async def _get_check(
    session: AsyncSession, check_id: UUID, scope: Condition, options: Sequence[ORMOption]
) -> Check:
    check = await session.scalar(select(Check).where(Check.id == check_id, scope).options(*options))
    if check is None:
        raise NotFoundError("check")
    return check


async def get_driver_check(
    session: AsyncSession, caller: Caller, check_id: UUID, *options: ORMOption
) -> Check:
    return await _get_check(session, check_id, Check.driver_id == caller.user_id, options)


async def get_organization_check(
    session: AsyncSession, caller: Caller, check_id: UUID, *options: ORMOption
) -> Check:
    return await _get_check(session, check_id, Check.org_id == caller.org_id, options)


def _select_page_ids(query: CursorQuery, *conditions: Condition) -> Select[UUID]:
    return apply_cursor(select(Check.id).where(*conditions), query, Check.effective_at, Check.id)


async def _fetch_checks(
    session: AsyncSession, query: CursorQuery, *conditions: Condition, options: Sequence[ORMOption]
) -> tuple[Sequence[Check], str | None]:
    statement = select(Check).where(*conditions).options(*build_check_options(), *options)
    checks = await session.scalars(apply_cursor(statement, query, Check.effective_at, Check.id))
    return split_cursor_page(checks.all(), query, lambda check: (check.effective_at, check.id))


async def list_driver_checks(
    session: AsyncSession, caller: Caller, query: CursorQuery
) -> tuple[Sequence[Check], str | None]:
    return await _fetch_checks(session, query, Check.driver_id == caller.user_id, options=())


def _build_filter_conditions(caller: Caller, filters: CheckFilters) -> list[Condition]:
    conditions: list[Condition] = [Check.org_id == caller.org_id]
    conditions.extend(filters.build_date_conditions(Check.effective_at, caller.time_zone))
    if filters.driver_id:
        conditions.append(Check.driver_id == filters.driver_id)
    if filters.vehicle_id:
        conditions.append(Check.vehicle_id == filters.vehicle_id)
    if filters.result is CheckResult.DETECTED:
        conditions.append(text(DETECTED_CONDITION))
    elif filters.result:
        conditions.append(Check.result == filters.result)
    conditions.extend(text(MARKER_CONDITIONS[marker]) for marker in sorted(set(filters.marker)))
    return conditions


async def _build_search_condition(
    session: AsyncSession, org_id: UUID, search: str, query: CursorQuery, filters: list[Condition]
) -> Condition:
    """Match the checks of the drivers and vehicles that search names.

    Many matches fill a page quickly from the organization's index. Few could make that walk read
    the whole history, so each of them contributes one page from its own index instead.
    """
    matching_drivers = select(User.id).where(
        User.org_id == org_id, build_search_condition(search, User.display_name)
    )
    matching_vehicles = select(Vehicle.id).where(
        Vehicle.org_id == org_id, build_search_condition(search, Vehicle.name, Vehicle.plate)
    )
    driver_ids = (await session.scalars(matching_drivers)).all()
    vehicle_ids = (await session.scalars(matching_vehicles)).all()
    if not 0 < len(driver_ids) + len(vehicle_ids) <= MAX_SEARCH_BRANCHES:
        return or_(Check.driver_id.in_(driver_ids), Check.vehicle_id.in_(vehicle_ids))
    branches = [
        *(Check.driver_id == driver_id for driver_id in driver_ids),
        *(Check.vehicle_id == vehicle_id for vehicle_id in vehicle_ids),
    ]
    pages = (_select_page_ids(query, branch, *filters).correlate(None) for branch in branches)
    return Check.id == any_(func.array(union_all(*pages).scalar_subquery()))


async def list_organization_checks(
    session: AsyncSession,
    caller: Caller,
    filters: CheckFilters,
    query: CursorQuery,
    *options: ORMOption,
) -> tuple[Sequence[Check], str | None]:
    conditions = _build_filter_conditions(caller, filters)
    if filters.search:
        conditions.append(
            await _build_search_condition(session, caller.org_id, filters.search, query, conditions)
        )
    return await _fetch_checks(session, query, *conditions, options=options)
