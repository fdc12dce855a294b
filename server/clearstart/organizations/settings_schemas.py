import re
from decimal import Decimal
from typing import Annotated

from pydantic import Field, field_validator

from clearstart.checks.readings import MAX_VALUE_MG_L, MG_L_PRECISION
from clearstart.fields import SINGLE_LINE, DecimalString, EmailAddress, Name, TimeZoneName
from clearstart.organizations.schemas import OrganizationProfile
from clearstart.reservations.models import MAX_WINDOW_MIN
from clearstart.schemas import Schema

MAX_RECIPIENT_COUNT = 50
PHONE_NUMBER_PATTERN = re.compile(r"\+?[ ().-]*([0-9][ ().-]*){3,15}")
DASHES = str.maketrans("‐−ー", "---")

WindowMinutes = Annotated[int, Field(ge=0, le=MAX_WINDOW_MIN)]


class OrganizationSettings(OrganizationProfile):
    alert_recipients: list[str]


class SettingsUpdate(Schema):
    name: Name
    time_zone: TimeZoneName
    threshold_mg_l: DecimalString
    pre_window_min: WindowMinutes
    post_window_min: WindowMinutes
    log_plan: bool
    contact_phone: Annotated[str, Field(max_length=30), SINGLE_LINE] | None
    alert_recipients: list[EmailAddress] = Field(
        max_length=MAX_RECIPIENT_COUNT, description="An empty list means all administrators."
    )

    @field_validator("threshold_mg_l")
    @classmethod
    def validate_threshold(cls, threshold: Decimal) -> Decimal:
        # No reading can exceed MAX_VALUE_MG_L, so that threshold would turn detection off.
        if not 0 <= threshold < MAX_VALUE_MG_L:
            raise ValueError(f"Enter a threshold of at least 0 and below {MAX_VALUE_MG_L} mg/L.")
        if threshold != threshold.quantize(MG_L_PRECISION):
            raise ValueError("Enter the threshold with at most three decimals.")
        return threshold.quantize(MG_L_PRECISION)

    @field_validator("contact_phone")
    @classmethod
    def validate_contact_phone(cls, text: str | None) -> str | None:
        if not text:
            return None
        phone_number = text.translate(DASHES)
        if not PHONE_NUMBER_PATTERN.fullmatch(phone_number):
            raise ValueError("Enter a phone number such as 03-5555-0100.")
        return phone_number

    @field_validator("alert_recipients")
    @classmethod
    def remove_duplicate_recipients(cls, emails: list[str]) -> list[str]:
        return list(dict.fromkeys(emails))
