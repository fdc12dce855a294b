"""Reads logs for their driver and for administrators, newest trip first."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, with_expression

from clearstart.auth.caller import Caller
from clearstart.errors import NotFoundError
from clearstart.logs.models import DrivingLog, LogStatus
from clearstart.logs.odometer import ODOMETER_GAP_KM
from clearstart.logs.schemas import AdminLog, AdminLogQuery, Log, LogQuery
from clearstart.pagination import CursorPage, CursorQuery, apply_cursor, split_cursor_page
from clearstart.reservations.queries import CHECK_BRIEF_COLUMNS

SELECT_LOGS = (
    select(DrivingLog)
    .options(
        joinedload(DrivingLog.reservation),
        joinedload(DrivingLog.vehicle),
        joinedload(DrivingLog.driver),
        joinedload(DrivingLog.reviewer),
        joinedload(DrivingLog.pre_check).load_only(*CHECK_BRIEF_COLUMNS),
        joinedload(DrivingLog.post_check).load_only(*CHECK_BRIEF_COLUMNS),
    )
    .execution_options(populate_existing=True)
)


def _select_driver_logs(caller: Caller) -> Select[DrivingLog]:
    return SELECT_LOGS.where(DrivingLog.driver_id == caller.user_id)


def _select_organization_logs(caller: Caller) -> Select[DrivingLog]:
    return SELECT_LOGS.options(with_expression(DrivingLog.odometer_gap_km, ODOMETER_GAP_KM)).where(
        DrivingLog.org_id == caller.org_id
    )


async def load_driver_log(session: AsyncSession, caller: Caller, log_id: UUID) -> DrivingLog:
    return await _load_log(session, _select_driver_logs(caller), log_id)


async def load_organization_log(session: AsyncSession, caller: Caller, log_id: UUID) -> DrivingLog:
    return await _load_log(session, _select_organization_logs(caller), log_id)


async def list_driver_logs(
    session: AsyncSession, caller: Caller, query: LogQuery
) -> CursorPage[Log]:
    statement = _select_driver_logs(caller)
    if query.status:
        statement = statement.where(DrivingLog.status == query.status)
    logs, next_cursor = await _fetch_log_page(session, statement, query)
    return CursorPage[Log](items=logs, next_cursor=next_cursor)


async def list_organization_logs(
    session: AsyncSession, caller: Caller, query: AdminLogQuery
) -> CursorPage[AdminLog]:
    statement = _select_organization_logs(caller).where(
        DrivingLog.status == query.status if query.status else DrivingLog.status != LogStatus.DRAFT
    )
    if query.vehicle_id:
        statement = statement.where(DrivingLog.vehicle_id == query.vehicle_id)
    statement = statement.where(*query.build_date_conditions(DrivingLog.start_at, caller.time_zone))
    logs, next_cursor = await _fetch_log_page(session, statement, query)
    return CursorPage[AdminLog](items=logs, next_cursor=next_cursor)


async def _load_log(
    session: AsyncSession, statement: Select[DrivingLog], log_id: UUID
) -> DrivingLog:
    log = await session.scalar(statement.where(DrivingLog.id == log_id))
    if log is None:
        raise NotFoundError("driving log")
    return log


async def _fetch_log_page(
    session: AsyncSession, statement: Select[DrivingLog], query: CursorQuery
) -> tuple[Sequence[DrivingLog], str | None]:
    logs = await session.scalars(apply_cursor(statement, query, DrivingLog.start_at, DrivingLog.id))
    return split_cursor_page(logs.all(), query, lambda log: (log.start_at, log.id))
