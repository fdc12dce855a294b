from datetime import datetime
from typing import Literal
from uuid import UUID

from clearstart.alerts.models import AlertKind
from clearstart.local_time import DateRange
from clearstart.pagination import CursorQuery
from clearstart.reservations.schemas import AdminReservation, Window
from clearstart.schemas import CheckBrief, Schema, UserBrief


class NearbyCheck(CheckBrief):
    received_at: datetime
    is_inside_window: bool


class MissedCheck(Schema):
    """A missed-check alert. `id` is the alert's."""

    id: UUID
    kind: AlertKind
    created_at: datetime
    resolved_at: datetime | None
    acknowledged_at: datetime | None
    acknowledged_by: UserBrief | None
    notes: str
    window: Window
    reservation: AdminReservation
    nearby_checks: list[NearbyCheck]


class MissedCheckQuery(DateRange, CursorQuery):
    state: Literal["open", "closed"] | None = None
