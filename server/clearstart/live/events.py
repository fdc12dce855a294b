"""Live events. PostgreSQL delivers them to every API process when the transaction commits."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "clearstart_events"
NOTIFY = select(
    func.pg_notify(CHANNEL, func.unnest(bindparam("events", type_=ARRAY(Text))).column_valued())
)


class EventType(StrEnum):
    CHECK_CREATED = "check.created"
    CHECK_UPDATED = "check.updated"
    ALERT_CREATED = "alert.created"
    ALERT_UPDATED = "alert.updated"
    RESERVATION_UPDATED = "reservation.updated"
    LOG_UPDATED = "log.updated"
    LOG_SUBMITTED = "log.submitted"
    LOG_APPROVED = "log.approved"
    LOG_RETURNED = "log.returned"
    USER_UPDATED = "user.updated"
    VEHICLE_UPDATED = "vehicle.updated"
    DETECTOR_UPDATED = "detector.updated"
    SETTINGS_UPDATED = "settings.updated"


class Event(BaseModel):
    type: EventType
    id: UUID
    alert_kind: str | None = None
    org_id: UUID
    user_id: UUID | None = None
    is_for_all_users: bool = False

    def build_client_message(self) -> str:
        return self.model_dump_json(include={"type", "id", "alert_kind"}, exclude_none=True)


async def publish_event(
    session: AsyncSession,
    event_type: EventType,
    record_id: UUID,
    *,
    org_id: UUID,
    user_id: UUID | None = None,
    is_for_all_users: bool = False,
    alert_kind: str | None = None,
) -> None:
    """Publish to the consoles of org_id, and to the phones of user_id or of all its users."""
    event = Event(
        type=event_type,
        id=record_id,
        alert_kind=alert_kind,
        org_id=org_id,
        user_id=user_id,
        is_for_all_users=is_for_all_users,
    )
    await publish_events(session, [event])


async def publish_events(session: AsyncSession, events: Iterable[Event]) -> None:
    await session.execute(NOTIFY, {"events": [event.model_dump_json() for event in events]})
