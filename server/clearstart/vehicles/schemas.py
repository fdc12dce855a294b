import re
import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from clearstart.fields import SINGLE_LINE, Name
from clearstart.schemas import Schema

MAX_ODOMETER_KM = 9_999_999
# Separators count only between groups of three digits, so "48,2" is not read as 482.
ODOMETER_PATTERN = re.compile(r"[0-9]{1,12}|[0-9]{1,3}([, ][0-9]{3}){1,3}")


def parse_odometer(value: object) -> int:
    text = unicodedata.normalize("NFKC", str(value)).strip()
    if not ODOMETER_PATTERN.fullmatch(text):
        raise ValueError("Enter the odometer reading in whole kilometres, such as 48,210.")
    return int(text.replace(",", "").replace(" ", ""))


OdometerKm = Annotated[int, Field(ge=0, le=MAX_ODOMETER_KM), BeforeValidator(parse_odometer)]


class VehicleBrief(Schema):
    id: UUID
    name: str
    plate: str


class VehicleRecord(VehicleBrief):
    odometer_km: int


class VehicleInput(Schema):
    name: Name
    plate: Annotated[str, Field(min_length=1, max_length=30), SINGLE_LINE]
    odometer_km: OdometerKm | None = Field(
        default=None, description="If omitted: 0 for a new vehicle, otherwise unchanged."
    )
