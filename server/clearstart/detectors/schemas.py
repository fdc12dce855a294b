from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from clearstart.detectors.models import DetectorKind, ReadingUnit
from clearstart.fields import SINGLE_LINE, Name
from clearstart.schemas import Schema, UserBrief


class DetectorBrief(Schema):
    id: UUID
    maker: str
    model: str
    serial: str
    kind: DetectorKind


class DetectorRecord(DetectorBrief):
    owner: UserBrief | None
    unit: ReadingUnit
    ble_adapter_id: str | None
    ble_device_id: str | None
    created_at: datetime


class DetectorInput(Schema):
    maker: Name
    model: Name
    serial: Annotated[str, Field(max_length=100), SINGLE_LINE] = ""
    kind: DetectorKind
    unit: ReadingUnit
    ble_adapter_id: Name | None = None
    ble_device_id: Name | None = None

    @model_validator(mode="after")
    def clear_standalone_pairing(self) -> Self:
        if self.kind is DetectorKind.STANDALONE:
            self.ble_adapter_id = None
            self.ble_device_id = None
        return self


class AdminDetectorInput(DetectorInput):
    owner_user_id: UUID | None = None
