from datetime import datetime
from uuid import UUID

from pydantic import ValidationInfo, field_validator

from clearstart.fields import CalendarDate, Timestamp
from clearstart.pagination import PageQuery
from clearstart.reservations.models import MAX_DURATION, ReservationStatus
from clearstart.schemas import CheckBrief, ReservationBrief, Schema, UserBrief
from clearstart.vehicles.schemas import VehicleBrief


class Window(Schema):
    opens_at: datetime
    closes_at: datetime


class ReservationRecord(ReservationBrief):
    vehicle: VehicleBrief
    driver: UserBrief
    status: ReservationStatus
    in_use_at: datetime | None
    returned_at: datetime | None
    take_home_return_at: datetime | None
    pre_window: Window
    post_window: Window
    pre_check: CheckBrief | None
    post_check: CheckBrief | None


class ReservationList(Schema):
    items: list[ReservationRecord]


class AdminReservation(ReservationRecord):
    is_driving_without_check: bool


class TimelineRow(Schema):
    vehicle: VehicleBrief
    reservations: list[AdminReservation]


class ReservationInput(Schema):
    vehicle_id: UUID
    driver_id: UUID
    start_at: Timestamp
    end_at: Timestamp

    @field_validator("end_at")
    @classmethod
    def validate_duration(cls, end_at: datetime, info: ValidationInfo) -> datetime:
        start_at = info.data.get("start_at")
        if start_at is None:
            return end_at
        if end_at <= start_at:
            raise ValueError("The end must be after the start.")
        if end_at - start_at > MAX_DURATION:
            raise ValueError(f"A reservation can last at most {MAX_DURATION.days} days.")
        return end_at


class TimelineQuery(PageQuery):
    date: CalendarDate | None = None


class ReservationQuery(TimelineQuery):
    vehicle_id: UUID | None = None
    driver_id: UUID | None = None
