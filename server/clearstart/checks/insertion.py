"""The statements that insert a check, built once because every upload runs one."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import CTE, DateTime, Executable, and_, bindparam, case, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from clearstart.checks.enums import CheckType
from clearstart.checks.models import Check
from clearstart.checks.schemas import CheckRecord
from clearstart.detectors.models import Detector
from clearstart.live.events import CHANNEL, Event, EventType
from clearstart.reservations.models import MAX_WINDOW, WINDOW_GRACE, Reservation
from clearstart.reservations.queries import IS_NOT_CANCELLED, lock_in_order
from clearstart.vehicles.models import Vehicle

COLUMNS = Check.__table__.columns
# SQLAlchemy would assign a parameter that is named like a column of reservations in the UPDATE.
PARAMETERS = {
    name: bindparam(f"check_{name}", type_=COLUMNS[name].type)
    for name in ("org_id", *CheckRecord.model_fields)
    if name not in ("meter_photo_key", "face_photo_key")
}
CHECK_TIME = bindparam("check_effective_at", type_=DateTime(timezone=True))
WINDOW_CONDITIONS = {
    CheckType.PRE: and_(
        Reservation.start_at.between(CHECK_TIME - WINDOW_GRACE, CHECK_TIME + MAX_WINDOW),
        Reservation.pre_window_opens_at <= CHECK_TIME,
    ),
    CheckType.POST: and_(
        Reservation.end_at.between(CHECK_TIME - MAX_WINDOW, CHECK_TIME + WINDOW_GRACE),
        Reservation.post_window_closes_at >= CHECK_TIME,
    ),
}


class Insertion(NamedTuple):
    record: CheckRecord
    # The reservations that the check covers or is linked to, now marked as due for a refresh.
    reservation_ids: list[UUID]


def _build_insert() -> CTE:
    """Insert nothing for a duplicate id or a detector outside the organization.

    An unusable reservation or vehicle becomes NULL, because refusing it would lose the check.
    """
    reservation_link = case((IS_NOT_CANCELLED, Reservation.id))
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
    )
    return (
        insert(Check)
        .from_select(list(values), source)
        .on_conflict_do_nothing(index_elements=[Check.id])
        .returning(*(COLUMNS[name] for name in CheckRecord.model_fields))
        .cte("new_check")
    )


def _build_statement(check_type: CheckType) -> Executable:
    """Insert the check, mark its reservations as due and notify, in one round trip."""
    new_check = _build_insert()
    affected_ids = select(Reservation.id).where(
        IS_NOT_CANCELLED,
        or_(
            Reservation.id == select(new_check.c.reservation_id).scalar_subquery(),
            and_(
                Reservation.driver_id == select(new_check.c.driver_id).scalar_subquery(),
                WINDOW_CONDITIONS[check_type],
            ),
        ),
    )
    due_reservations = (
        update(Reservation)
        .where(Reservation.id.in_(lock_in_order(affected_ids).correlate(None)))
        .values(next_update_at=PARAMETERS["received_at"])
        .returning(Reservation.id)
        .cte("due_reservations")
    )
    return select(
        new_check,
        func.array(select(due_reservations).scalar_subquery()).label("reservation_ids"),
        func.pg_notify(CHANNEL, bindparam("event")),
    )


STATEMENTS = {check_type: _build_statement(check_type) for check_type in CheckType}


async def insert_check(connection: AsyncConnection, values: dict[str, Any]) -> Insertion | None:
    """Return None if nothing was inserted."""
    event = Event(
        type=EventType.CHECK_CREATED,
        id=values["id"],
        org_id=values["org_id"],
        user_id=values["driver_id"],
    )
    parameters = {f"check_{name}": value for name, value in values.items()}
    result = await connection.execute(
        STATEMENTS[values["type"]], parameters | {"event": event.model_dump_json()}
    )
    row = result.first()
    if row is None:
        return None
    return Insertion(CheckRecord.model_validate(row._asdict()), row.reservation_ids)
