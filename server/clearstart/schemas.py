"""The base schema, and the brief forms in which one record embeds another."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import BaseModel, ConfigDict

from clearstart.checks.enums import CheckMethod, CheckResult, CheckType


class Schema(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class UserBrief(Schema):
    id: UUID
    display_name: str


class ReservationBrief(Schema):
    id: UUID
    start_at: datetime
    end_at: datetime


class CheckBrief(Schema):
    id: UUID
    type: CheckType
    result: CheckResult
    value_mg_l: Decimal
    method: CheckMethod
    ocr_corrected: bool
    measured_at: datetime
