from uuid import UUID, uuid4

from sqlalchemy import Select, SQLColumnExpression, func, literal, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.auth.caller import Caller
from clearstart.database import get_constraint_name, get_current_time
from clearstart.errors import ConflictError, NotFoundError
from clearstart.fields import SEPARATORS
from clearstart.live.events import EventType, publish_event
from clearstart.pagination import Page, PageQuery, build_search_condition, fetch_page
from clearstart.reservations.booking import cancel_upcoming_reservations
from clearstart.reservations.models import Reservation
from clearstart.vehicles.models import Vehicle
from clearstart.vehicles.schemas import VehicleInput, VehicleRecord


def _select_vehicles(caller: Caller) -> Select[Vehicle]:
    return select(Vehicle).where(Vehicle.org_id == caller.org_id, Vehicle.archived_at.is_(None))


def _normalize_plate(plate: SQLColumnExpression[str]) -> SQLColumnExpression[str]:
    """Mirror the expression of ix_vehicles_plate."""
    return func.lower(func.translate(plate, SEPARATORS, ""))


async def list_vehicles(
    session: AsyncSession, caller: Caller, query: PageQuery
) -> Page[VehicleRecord]:
    statement = (
        _select_vehicles(caller)
        .where(build_search_condition(query.search, Vehicle.name, Vehicle.plate))
        .order_by(Vehicle.name, Vehicle.id)
    )
    vehicles, total = await fetch_page(session, statement, query)
    return Page[VehicleRecord](items=vehicles, total=total)


async def load_vehicle(session: AsyncSession, caller: Caller, vehicle_id: UUID) -> Vehicle:
    vehicle = await session.scalar(_select_vehicles(caller).where(Vehicle.id == vehicle_id))
    if vehicle is None:
        raise NotFoundError("vehicle")
    return vehicle


async def create_vehicle(session: AsyncSession, caller: Caller, values: VehicleInput) -> Vehicle:
    vehicle = Vehicle(id=uuid4(), org_id=caller.org_id, odometer_km=0)
    await update_vehicle(session, caller, vehicle, values)
    return vehicle


async def update_vehicle(
    session: AsyncSession, caller: Caller, vehicle: Vehicle, values: VehicleInput
) -> None:
    vehicle.name = values.name
    vehicle.plate = values.plate
    if values.odometer_km is not None:
        vehicle.odometer_km = values.odometer_km
    session.add(vehicle)
    try:
        await session.flush()
    except IntegrityError as error:
        if get_constraint_name(error) != "ix_vehicles_plate":
            raise
        await session.rollback()
        raise await _build_duplicate_plate_error(session, caller, values.plate) from None
    await publish_vehicle_update(session, vehicle)


async def archive_vehicle(session: AsyncSession, vehicle: Vehicle) -> None:
    vehicle.archived_at = get_current_time()
    await cancel_upcoming_reservations(session, Reservation.vehicle_id == vehicle.id)
    await publish_vehicle_update(session, vehicle)


async def publish_vehicle_update(session: AsyncSession, vehicle: Vehicle) -> None:
    await publish_event(
        session, EventType.VEHICLE_UPDATED, vehicle.id, org_id=vehicle.org_id, is_for_all_users=True
    )


async def _build_duplicate_plate_error(
    session: AsyncSession, caller: Caller, plate: str
) -> ConflictError:
    holder = await session.scalar(
        _select_vehicles(caller).where(
            _normalize_plate(Vehicle.plate) == _normalize_plate(literal(plate))
        )
    )
    message = f"{holder.name if holder else 'Another vehicle'} already has the plate {plate}."
    return ConflictError("duplicate_plate", message, {"plate": message})
