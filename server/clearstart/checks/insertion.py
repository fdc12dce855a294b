"""The statements that insert a check, built once because every upload runs one."""

from typing import Any

from sqlalchemy import ColumnElement, Executable, bindparam, case, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from clearstart.checks.models import Check
from clearstart.checks.schemas import CheckRecord
from clearstart.detectors.models import Detector
from clearstart.live.events import NOTIFY_CALL, Event, EventType
from clearstart.reservations.lifecycle import WINDOW_CONDITIONS
from clearstart.reservations.models import Reservation, ReservationStatus
from clearstart.vehicles.models import Vehicle

COLUMNS = Check.__table__.columns
PARAMETERS = {
    name: bindparam(name, type_=COLUMNS[name].type)
    for name in ("org_id", *CheckRecord.model_fields)
    if name not in ("meter_photo_key", "face_photo_key")
}


def _build_insert_statement(*conditions: ColumnElement[bool]) -> Executable:
    """Build a statement that resolves the references, inserts and notifies in one round trip.

    It inserts nothing for a duplicate id, a detector outside the organization or a false
    condition. An unusable reservation or vehicle becomes NULL, because refusing it would lose
    the check.
    """
    reservation_link = case((Reservation.status != ReservationStatus.CANCELLED, Reservation.id))
    values = PARAMETERS | {
        "reservation_id": reservation_link,
        "vehicle_id": func.coalesce(Reservation.vehicle_id, Vehicle.id),
    }
    source = (
        select(*values.values())
        .select_from(Detector)
        .outerjoin(
            Reservation,
            (Reservation.id == PARAMETERS["reservation_id"])
            & (Reservation.driver_id == PARAMETERS["driver_id"]),
        )
        .outerjoin(
            Vehicle, (Vehicle.id == PARAMETERS["vehicle_id"]) & (Vehicle.org_id == Detector.org_id)
        )
        .where(Detector.id == PARAMETERS["detector_id"], Detector.org_id == PARAMETERS["org_id"])
        .where(*conditions)
    )
    return (
        insert(Check)
        .from_select(list(values), source)
        .on_conflict_do_nothing(index_elements=[Check.id])
        .returning(*(COLUMNS[name] for name in CheckRecord.model_fields), NOTIFY_CALL)
    )


INSERT_CHECK = _build_insert_statement()
INSERT_CHECK_OUTSIDE_WINDOWS = {
    check_type: _build_insert_statement(
        ~exists()
        .where(Reservation.driver_id == PARAMETERS["driver_id"], is_in_window)
        .correlate(None)
    )
    for check_type, is_in_window in WINDOW_CONDITIONS.items()
}


async def insert_check(
    connection: AsyncConnection, statement: Executable, values: dict[str, Any]
) -> CheckRecord | None:
    """Run one of this module's statements. Returns None if it inserted nothing."""
    event = Event(
        type=EventType.CHECK_CREATED,
        id=values["id"],
        org_id=values["org_id"],
        user_id=values["driver_id"],
    )
    result = await connection.execute(statement, values | {"event": event.model_dump_json()})
    row = result.first()
    return CheckRecord.model_validate(row._asdict()) if row else None
