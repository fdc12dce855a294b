from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from clearstart.fields import SINGLE_LINE, Notes, Timestamp
from clearstart.local_time import DateRange
from clearstart.logs.models import LogStatus
from clearstart.pagination import CursorQuery
from clearstart.schemas import CheckBrief, ReservationBrief, Schema, UserBrief
from clearstart.vehicles.schemas import OdometerKm, VehicleBrief

TripText = Annotated[str, Field(max_length=200), SINGLE_LINE]


class Log(Schema):
    id: UUID
    reservation: ReservationBrief
    vehicle: VehicleBrief
    driver: UserBrief
    pre_check: CheckBrief | None
    post_check: CheckBrief | None
    odo_start: int | None
    odo_end: int | None
    destination: str
    purpose: str
    notes: str
    take_home: bool
    take_home_return_at: datetime | None
    status: LogStatus
    reviewer: UserBrief | None
    review_comment: str | None
    submitted_at: datetime | None
    reviewed_at: datetime | None
    updated_at: datetime


class AdminLog(Log):
    odometer_gap_km: int | None = Field(
        description="How far odo_start is above the end of the vehicle's previous log, if it is."
    )


class LogUpdate(Schema):
    """A draft may be incomplete; submitting validates it."""

    odo_start: OdometerKm | None = None
    odo_end: OdometerKm | None = None
    destination: TripText = ""
    purpose: TripText = ""
    notes: Notes = ""
    take_home: bool = False
    take_home_return_at: Timestamp | None = None


class LogApproval(Schema):
    comment: Notes | None = None


class LogReturn(Schema):
    comment: Notes

    @field_validator("comment")
    @classmethod
    def require_comment(cls, comment: str) -> str:
        if not comment:
            raise ValueError("Tell the driver what to correct.")
        return comment


class LogQuery(CursorQuery):
    status: LogStatus | None = None


class AdminLogQuery(DateRange, CursorQuery):
    status: LogStatus | None = Field(default=None, description="By default all but drafts.")
    vehicle_id: UUID | None = None
