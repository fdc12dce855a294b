from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from clearstart.auth.dependencies import ActiveCaller, AdminCaller
from clearstart.dependencies import DatabaseSession
from clearstart.fields import CalendarDate
from clearstart.pagination import Page
from clearstart.reservations import booking, listing
from clearstart.reservations.schemas import (
    AdminReservation,
    ReservationInput,
    ReservationList,
    ReservationQuery,
    TimelineQuery,
    TimelineRow,
)

router = APIRouter(tags=["reservations"])
admin_router = APIRouter(prefix="/admin", tags=["reservations"])


@router.get("/reservations")
async def list_own_reservations(
    session: DatabaseSession, caller: ActiveCaller, date: CalendarDate | None = None
) -> ReservationList:
    """The caller's reservations that overlap `date` (default: today), take-home time included."""
    return ReservationList(items=await listing.list_driver_reservations(session, caller, date))


@admin_router.get("/timeline")
async def list_timeline_rows(
    session: DatabaseSession, caller: AdminCaller, query: Annotated[TimelineQuery, Query()]
) -> Page[TimelineRow]:
    """Vehicles reserved on `date` (default: today). Detections and unchecked trips come first."""
    return await listing.list_timeline_rows(session, caller, query)


@admin_router.get("/reservations")
async def list_reservations(
    session: DatabaseSession, caller: AdminCaller, query: Annotated[ReservationQuery, Query()]
) -> Page[AdminReservation]:
    """Reservations that overlap `date`, or without it those from today on, by start time."""
    return await listing.list_reservations(session, caller, query)


@admin_router.get("/reservations/{reservation_id}")
async def get_reservation(
    session: DatabaseSession, caller: AdminCaller, reservation_id: UUID
) -> AdminReservation:
    return await listing.load_reservation(session, caller, reservation_id)


@admin_router.post("/reservations", status_code=HTTPStatus.CREATED)
async def create_reservation(
    session: DatabaseSession, caller: AdminCaller, payload: ReservationInput
) -> AdminReservation:
    reservation = await booking.create_reservation(session, caller, payload)
    await session.commit()
    return await listing.load_reservation(session, caller, reservation.id)


@admin_router.put("/reservations/{reservation_id}")
async def update_reservation(
    session: DatabaseSession, caller: AdminCaller, reservation_id: UUID, payload: ReservationInput
) -> AdminReservation:
    await booking.update_reservation(session, caller, reservation_id, payload)
    await session.commit()
    return await listing.load_reservation(session, caller, reservation_id)


@admin_router.post("/reservations/{reservation_id}/cancel")
async def cancel_reservation(
    session: DatabaseSession, caller: AdminCaller, reservation_id: UUID
) -> AdminReservation:
    reservation = await booking.lock_reservation(session, caller, reservation_id)
    await booking.cancel_reservation(session, reservation)
    await session.commit()
    return await listing.load_reservation(session, caller, reservation_id)


@admin_router.delete("/reservations/{reservation_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_reservation(
    session: DatabaseSession, caller: AdminCaller, reservation_id: UUID
) -> None:
    """Cancels instead if the reservation has a check, a log or an alert."""
    reservation = await booking.lock_reservation(session, caller, reservation_id)
    await booking.delete_reservation(session, reservation)
    await session.commit()
