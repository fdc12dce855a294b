from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, UploadFile

from clearstart.auth.dependencies import ActiveCaller, AnyCaller
from clearstart.checks.enums import PhotoKind
from clearstart.checks.photos import JpegResponse, attach_photo, serve_photo
from clearstart.checks.queries import build_check_options, get_driver_check, list_driver_checks
from clearstart.checks.recording import record_check
from clearstart.checks.schemas import CheckCreate, CheckRecord, DriverCheck, PhotoReceipt
from clearstart.dependencies import AppServices, DatabaseSession
from clearstart.pagination import CursorPage, CursorQuery

router = APIRouter(prefix="/checks", tags=["checks"])


@router.post(
    "",
    status_code=HTTPStatus.CREATED,
    responses={200: {"model": CheckRecord, "description": "The check was already stored"}},
)
async def create_check(
    payload: CheckCreate, response: Response, caller: AnyCaller, services: AppServices
) -> CheckRecord:
    """Store a check. The response is sent only after the commit, and its result is final."""
    record, is_new = await record_check(services, caller, payload)
    if not is_new:
        response.status_code = HTTPStatus.OK
    return record


@router.post("/{check_id}/photos/{kind}")
async def upload_check_photo(
    check_id: UUID,
    kind: PhotoKind,
    file: UploadFile,
    caller: AnyCaller,
    session: DatabaseSession,
    services: AppServices,
) -> PhotoReceipt:
    """Store a JPEG of at most 8 MB. A repeat changes nothing and returns the same key."""
    check = await get_driver_check(session, caller, check_id)
    key = await attach_photo(session, services.photo_store, check, kind, await file.read())
    await session.commit()
    return PhotoReceipt(key=key)


@router.get("")
async def list_checks(
    query: Annotated[CursorQuery, Query()], caller: ActiveCaller, session: DatabaseSession
) -> CursorPage[DriverCheck]:
    checks, next_cursor = await list_driver_checks(session, caller, query)
    return CursorPage(items=list(map(DriverCheck.model_validate, checks)), next_cursor=next_cursor)


@router.get("/{check_id}")
async def get_check(check_id: UUID, caller: ActiveCaller, session: DatabaseSession) -> DriverCheck:
    check = await get_driver_check(session, caller, check_id, *build_check_options())
    return DriverCheck.model_validate(check)


@router.get("/{check_id}/photos/{kind}", response_class=JpegResponse)
async def get_check_photo(
    check_id: UUID,
    kind: PhotoKind,
    caller: ActiveCaller,
    session: DatabaseSession,
    services: AppServices,
) -> JpegResponse:
    check = await get_driver_check(session, caller, check_id)
    return await serve_photo(session, services.photo_store, check, kind)
