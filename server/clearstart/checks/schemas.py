from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from clearstart.alerts.models import AlertKind
from clearstart.checks.enums import CheckMethod, CheckResult, CheckType, ConfirmationMethod, Marker
from clearstart.detectors.models import ReadingUnit
from clearstart.detectors.schemas import DetectorBrief
from clearstart.fields import DecimalString, Notes, SearchText, Timestamp
from clearstart.local_time import DateRange
from clearstart.pagination import CursorQuery
from clearstart.schemas import CheckBrief, ReservationBrief, Schema, UserBrief
from clearstart.vehicles.schemas import VehicleBrief


class CheckCreate(Schema):
    id: UUID = Field(description="Generated on the phone. Repeating it stores nothing new.")
    detector_id: UUID
    reservation_id: UUID | None = None
    vehicle_id: UUID | None = None
    type: CheckType
    value_raw: DecimalString
    unit: ReadingUnit
    method: CheckMethod
    ocr_corrected: bool = False
    ocr_recognized_value: DecimalString | None = None
    lat: Annotated[DecimalString, Field(ge=-90, le=90)] | None = None
    lng: Annotated[DecimalString, Field(ge=-180, le=180)] | None = None
    measured_at: Timestamp
    device_time: Timestamp | None = Field(default=None, description="The phone's clock at upload.")


class CheckRecord(CheckBrief):
    driver_id: UUID
    detector_id: UUID
    reservation_id: UUID | None
    vehicle_id: UUID | None
    value_raw: Decimal
    unit: ReadingUnit
    threshold_mg_l: Decimal
    ocr_recognized_value: Decimal | None
    meter_photo_key: str | None
    face_photo_key: str | None
    lat: Decimal | None
    lng: Decimal | None
    received_at: datetime
    clock_skew_seconds: int | None


class DriverCheck(CheckRecord):
    vehicle: VehicleBrief | None
    detector: DetectorBrief


class AdminCheck(DriverCheck):
    driver: UserBrief
    markers: list[Marker]
    is_confirmed: bool


class ConfirmationCreate(Schema):
    method: ConfirmationMethod
    instructions: Notes = ""
    notes: Notes = ""


class ConfirmationRecord(Schema):
    id: UUID
    confirmer: UserBrief
    method: ConfirmationMethod
    instructions: str
    notes: str
    created_at: datetime


class AlertBrief(Schema):
    id: UUID
    kind: AlertKind
    acknowledged_at: datetime | None


class AdminCheckDetails(AdminCheck):
    reservation: ReservationBrief | None
    confirmations: list[ConfirmationRecord]
    alerts: list[AlertBrief] = Field(default_factory=list)


class PhotoReceipt(Schema):
    key: str


class CheckFilters(DateRange):
    driver_id: UUID | None = None
    vehicle_id: UUID | None = None
    result: CheckResult | None = None
    marker: list[Marker] = Field(default=[], description="A check must have all of them.")
    search: SearchText = Field(default="", description="Matches the driver or the vehicle.")


class CheckListQuery(CheckFilters, CursorQuery):
    pass
