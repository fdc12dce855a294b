from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from clearstart.auth.dependencies import ActiveCaller, AdminCaller
from clearstart.dependencies import DatabaseSession
from clearstart.detectors import service
from clearstart.detectors.schemas import AdminDetectorInput, DetectorInput, DetectorRecord
from clearstart.pagination import Page, PageQuery

router = APIRouter(prefix="/detectors", tags=["detectors"])
admin_router = APIRouter(prefix="/admin/detectors", tags=["detectors"])


@router.get("")
async def list_usable_detectors(
    session: DatabaseSession, caller: ActiveCaller, query: Annotated[PageQuery, Query()]
) -> Page[DetectorRecord]:
    """The caller's own detectors, then the company's."""
    is_usable = service.build_usable_condition(caller)
    return await service.list_detectors(session, caller, query, is_usable)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_own_detector(
    session: DatabaseSession, caller: ActiveCaller, payload: DetectorInput
) -> DetectorRecord:
    detector = await service.create_detector(session, caller, payload, caller.user_id)
    await session.commit()
    return DetectorRecord.model_validate(detector)


@router.put("/{detector_id}")
async def update_own_detector(
    session: DatabaseSession, caller: ActiveCaller, detector_id: UUID, payload: DetectorInput
) -> DetectorRecord:
    detector = await service.load_own_detector(session, caller, detector_id)
    await service.update_detector(session, caller, detector, payload, caller.user_id)
    await session.commit()
    return DetectorRecord.model_validate(detector)


@router.delete("/{detector_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_own_detector(
    session: DatabaseSession, caller: ActiveCaller, detector_id: UUID
) -> None:
    """Archives the detector, because an unsent check may refer to it."""
    detector = await service.load_own_detector(session, caller, detector_id)
    await service.archive_detector(session, detector)
    await session.commit()


@admin_router.get("")
async def list_detectors(
    session: DatabaseSession, caller: AdminCaller, query: Annotated[PageQuery, Query()]
) -> Page[DetectorRecord]:
    return await service.list_detectors(session, caller, query)


@admin_router.get("/{detector_id}")
async def get_detector(
    session: DatabaseSession, caller: AdminCaller, detector_id: UUID
) -> DetectorRecord:
    return DetectorRecord.model_validate(await service.load_detector(session, caller, detector_id))


@admin_router.post("", status_code=HTTPStatus.CREATED)
async def create_detector(
    session: DatabaseSession, caller: AdminCaller, payload: AdminDetectorInput
) -> DetectorRecord:
    detector = await service.create_detector(session, caller, payload, payload.owner_user_id)
    await session.commit()
    return DetectorRecord.model_validate(detector)


@admin_router.put("/{detector_id}")
async def update_detector(
    session: DatabaseSession, caller: AdminCaller, detector_id: UUID, payload: AdminDetectorInput
) -> DetectorRecord:
    detector = await service.load_detector(session, caller, detector_id)
    await service.update_detector(session, caller, detector, payload, payload.owner_user_id)
    await session.commit()
    return DetectorRecord.model_validate(detector)


@admin_router.delete("/{detector_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_detector(session: DatabaseSession, caller: AdminCaller, detector_id: UUID) -> None:
    """Archives the detector, because an unsent check may refer to it."""
    detector = await service.load_detector(session, caller, detector_id)
    await service.archive_detector(session, detector)
    await session.commit()
