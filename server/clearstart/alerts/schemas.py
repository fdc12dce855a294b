from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from clearstart.alerts.models import AlertKind
from clearstart.checks.enums import ConfirmationMethod
from clearstart.checks.schemas import AdminCheck
from clearstart.fields import Notes
from clearstart.pagination import CursorQuery
from clearstart.schemas import ReservationBrief, Schema, UserBrief
from clearstart.vehicles.schemas import VehicleBrief


class AlertReservation(ReservationBrief):
    vehicle: VehicleBrief
    driver: UserBrief


class AlertRecord(Schema):
    id: UUID
    kind: AlertKind
    created_at: datetime
    sent_at: datetime | None
    resolved_at: datetime | None
    acknowledged_at: datetime | None
    acknowledged_by: UserBrief | None
    check: AdminCheck | None
    reservation: AlertReservation | None = Field(
        validation_alias="related_reservation",
        description="For an alert on a check, the reservation that the check is linked to.",
    )


class AlertListQuery(CursorQuery):
    kind: list[AlertKind] = Field(default=[], description="An alert may have any of them.")
    state: Literal["open", "closed"] | None = Field(
        default=None, description="An open alert is neither acknowledged nor resolved."
    )


class AlertAcknowledgement(Schema):
    """An alert on a check requires `method` and `instructions`, and confirms that check."""

    method: ConfirmationMethod | None = None
    instructions: Notes = ""
    notes: Notes = ""
