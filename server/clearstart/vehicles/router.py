from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from clearstart.auth.dependencies import ActiveCaller, AdminCaller
from clearstart.dependencies import DatabaseSession
from clearstart.pagination import Page, PageQuery
from clearstart.vehicles import service
from clearstart.vehicles.schemas import VehicleInput, VehicleRecord

router = APIRouter(prefix="/vehicles", tags=["vehicles"])
admin_router = APIRouter(prefix="/admin/vehicles", tags=["vehicles"])


@router.get("")
async def list_selectable_vehicles(
    session: DatabaseSession, caller: ActiveCaller, query: Annotated[PageQuery, Query()]
) -> Page[VehicleRecord]:
    return await service.list_vehicles(session, caller, query)


@admin_router.get("")
async def list_vehicles(
    session: DatabaseSession, caller: AdminCaller, query: Annotated[PageQuery, Query()]
) -> Page[VehicleRecord]:
    return await service.list_vehicles(session, caller, query)


@admin_router.get("/{vehicle_id}")
async def get_vehicle(
    session: DatabaseSession, caller: AdminCaller, vehicle_id: UUID
) -> VehicleRecord:
    return VehicleRecord.model_validate(await service.load_vehicle(session, caller, vehicle_id))


@admin_router.post("", status_code=HTTPStatus.CREATED)
async def create_vehicle(
    session: DatabaseSession, caller: AdminCaller, payload: VehicleInput
) -> VehicleRecord:
    vehicle = await service.create_vehicle(session, caller, payload)
    await session.commit()
    return VehicleRecord.model_validate(vehicle)


@admin_router.put("/{vehicle_id}")
async def update_vehicle(
    session: DatabaseSession, caller: AdminCaller, vehicle_id: UUID, payload: VehicleInput
) -> VehicleRecord:
    vehicle = await service.load_vehicle(session, caller, vehicle_id)
    await service.update_vehicle(session, caller, vehicle, payload)
    await session.commit()
    return VehicleRecord.model_validate(vehicle)


@admin_router.delete("/{vehicle_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_vehicle(session: DatabaseSession, caller: AdminCaller, vehicle_id: UUID) -> None:
    """Archives the vehicle and cancels its reservations that have not started."""
    await service.archive_vehicle(session, await service.load_vehicle(session, caller, vehicle_id))
    await session.commit()
