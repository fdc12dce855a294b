from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse
from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from clearstart.alerts.models import Alert
from clearstart.auth.dependencies import AdminCaller
from clearstart.checks.confirmations import confirm_check
from clearstart.checks.enums import PhotoKind
from clearstart.checks.export import stream_register
from clearstart.checks.models import Check, Confirmation
from clearstart.checks.photos import JpegResponse, serve_photo
from clearstart.checks.queries import (
    build_check_options,
    get_organization_check,
    list_organization_checks,
)
from clearstart.checks.schemas import (
    AdminCheck,
    AdminCheckDetails,
    AlertBrief,
    CheckFilters,
    CheckListQuery,
    ConfirmationCreate,
    ConfirmationRecord,
)
from clearstart.dependencies import AppServices, DatabaseSession
from clearstart.pagination import CursorPage

router = APIRouter(prefix="/admin/checks", tags=["admin checks"])


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


@router.get("")
async def list_admin_checks(
    query: Annotated[CheckListQuery, Query()], caller: AdminCaller, session: DatabaseSession
) -> CursorPage[AdminCheck]:
    checks, next_cursor = await list_organization_checks(session, caller, query, query)
    return CursorPage(items=list(map(AdminCheck.model_validate, checks)), next_cursor=next_cursor)


@router.get("/export", response_class=CsvResponse)
async def export_checks(
    filters: Annotated[CheckFilters, Query()], caller: AdminCaller, services: AppServices
) -> CsvResponse:
    dates = [day.isoformat() for day in (filters.date_from, filters.date_to) if day]
    file_name = "_".join(["alcohol-checks", *dates])
    return CsvResponse(
        stream_register(services.session_factory, caller, filters),
        headers={"Content-Disposition": f'attachment; filename="{file_name}.csv"'},
    )


@router.get("/{check_id}")
async def get_admin_check(
    check_id: UUID, caller: AdminCaller, session: DatabaseSession
) -> AdminCheckDetails:
    check = await get_organization_check(
        session,
        caller,
        check_id,
        *build_check_options(),
        joinedload(Check.reservation),
        selectinload(Check.confirmations).joinedload(Confirmation.confirmer),
    )
    alerts = await session.scalars(select(Alert).where(Alert.check_id == check.id))
    details = AdminCheckDetails.model_validate(check)
    details.alerts = [AlertBrief.model_validate(alert) for alert in alerts]
    return details


@router.get("/{check_id}/photos/{kind}", response_class=JpegResponse)
async def get_admin_check_photo(
    check_id: UUID,
    kind: PhotoKind,
    caller: AdminCaller,
    session: DatabaseSession,
    services: AppServices,
) -> JpegResponse:
    check = await get_organization_check(session, caller, check_id)
    return await serve_photo(session, services.photo_store, check, kind)


@router.post("/{check_id}/confirmations", status_code=HTTPStatus.CREATED)
async def create_confirmation(
    check_id: UUID, payload: ConfirmationCreate, caller: AdminCaller, session: DatabaseSession
) -> ConfirmationRecord:
    check = await get_organization_check(session, caller, check_id)
    confirmation = await confirm_check(session, caller, check, payload)
    await session.commit()
    await session.refresh(confirmation, ["confirmer"])
    return ConfirmationRecord.model_validate(confirmation)
