from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from clearstart.auth.dependencies import ActiveCaller, AdminCaller, get_admin_caller
from clearstart.dependencies import DatabaseSession
from clearstart.errors import ForbiddenError
from clearstart.logs import listing, workflow
from clearstart.logs.schemas import (
    AdminLog,
    AdminLogQuery,
    Log,
    LogApproval,
    LogQuery,
    LogReturn,
    LogUpdate,
)
from clearstart.pagination import CursorPage


async def require_log_plan(caller: ActiveCaller) -> None:
    if not caller.log_plan:
        raise ForbiddenError("log_plan_off", "Driving logs are turned off for your organization.")


router = APIRouter(prefix="/logs", tags=["logs"], dependencies=[Depends(require_log_plan)])
admin_router = APIRouter(
    prefix="/admin/logs",
    tags=["logs"],
    dependencies=[Depends(get_admin_caller), Depends(require_log_plan)],
)


@router.get("")
async def list_own_logs(
    session: DatabaseSession, caller: ActiveCaller, query: Annotated[LogQuery, Query()]
) -> CursorPage[Log]:
    return await listing.list_driver_logs(session, caller, query)


@router.get("/{log_id}")
async def get_own_log(session: DatabaseSession, caller: ActiveCaller, log_id: UUID) -> Log:
    return Log.model_validate(await listing.load_driver_log(session, caller, log_id))


@router.put("/{log_id}")
async def update_log(
    session: DatabaseSession, caller: ActiveCaller, log_id: UUID, payload: LogUpdate
) -> Log:
    """A take-home with a return time holds the reservation from this save on."""
    await workflow.update_log(session, caller, log_id, payload)
    await session.commit()
    return await get_own_log(session, caller, log_id)


@router.post("/{log_id}/submit")
async def submit_log(session: DatabaseSession, caller: ActiveCaller, log_id: UUID) -> Log:
    await workflow.submit_log(session, caller, log_id)
    await session.commit()
    return await get_own_log(session, caller, log_id)


@admin_router.get("")
async def list_logs(
    session: DatabaseSession, caller: AdminCaller, query: Annotated[AdminLogQuery, Query()]
) -> CursorPage[AdminLog]:
    """The dates filter by the day on which the reservation starts."""
    return await listing.list_organization_logs(session, caller, query)


@admin_router.get("/{log_id}")
async def get_log(session: DatabaseSession, caller: AdminCaller, log_id: UUID) -> AdminLog:
    return AdminLog.model_validate(await listing.load_organization_log(session, caller, log_id))


@admin_router.post("/{log_id}/approve")
async def approve_log(
    session: DatabaseSession, caller: AdminCaller, log_id: UUID, payload: LogApproval | None = None
) -> AdminLog:
    await workflow.approve_log(session, caller, log_id, payload.comment if payload else None)
    await session.commit()
    return await get_log(session, caller, log_id)


@admin_router.post("/{log_id}/return")
async def return_log(
    session: DatabaseSession, caller: AdminCaller, log_id: UUID, payload: LogReturn
) -> AdminLog:
    await workflow.return_log(session, caller, log_id, payload.comment)
    await session.commit()
    return await get_log(session, caller, log_id)
