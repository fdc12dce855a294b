"""Field types that accept input as people type it and normalize it."""

import re
import unicodedata
from datetime import UTC, date, datetime
from decimal import Decimal
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, WithJsonSchema

MAX_EMAIL_LENGTH = 254
INVALID_EMAIL_MESSAGE = "Enter an e-mail address such as name@example.com."
# Years outside this range overflow when a time zone offset or a check window is added.
MIN_YEAR = 1900
MAX_YEAR = 9000

# What people type, or leave out, between the parts of a name or plate. Includes the dashes and the
# middle dot that Japanese keyboards produce. ix_vehicles_plate depends on this value.
SEPARATORS = " -‐−ー・"
# Control characters other than tab and line feed, and surrogates, which UTF-8 cannot encode.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\ud800-\udfff]")
# NFKC would also turn superscripts and circled numbers into digits.
FULL_WIDTH_TO_ASCII = {code + 0xFEE0: code for code in range(0x21, 0x7F)}
DECIMAL_PATTERN = re.compile(r"-?([0-9]{1,20}(\.[0-9]{0,30})?|\.[0-9]{1,30})")


def normalize_multiline_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    return UNSTORABLE_CHARACTERS.sub("", value).strip()


def normalize_line(value: object) -> object:
    """Fold full-width forms, collapse whitespace and drop control characters."""
    if not isinstance(value, str):
        return value
    storable_text = UNSTORABLE_CHARACTERS.sub("", value)
    return " ".join(unicodedata.normalize("NFKC", storable_text).split())


def parse_email_address(text: str) -> str:
    """Return the ASCII form. One address that needs SMTPUTF8 could fail a mail for everyone."""
    # In a header, "=?" starts an encoded word, which would decode to a different address.
    if "=?" in text:
        raise ValueError(INVALID_EMAIL_MESSAGE)
    try:
        address = validate_email(text.lower(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise ValueError(INVALID_EMAIL_MESSAGE) from None
    return f"{address.local_part}@{address.ascii_domain}"


def parse_decimal(value: object) -> Decimal:
    """Parse a decimal string or number. A comma is read as the decimal point."""
    text = f"{Decimal(str(value)):f}" if isinstance(value, float) else str(value)
    text = text.translate(FULL_WIDTH_TO_ASCII).strip().replace(",", ".")
    if not DECIMAL_PATTERN.fullmatch(text):
        raise ValueError("Enter a number such as 0.15.")
    number = Decimal(text)
    return number.copy_abs() if number.is_zero() else number


@cache
def _get_time_zone_names() -> dict[str, str]:
    # "localtime" and "Factory" are files of the time zone database that clients do not know.
    return {name.lower(): name for name in available_timezones() - {"localtime", "Factory"}}


def parse_time_zone_name(text: str) -> str:
    time_zone_name = _get_time_zone_names().get(text.lower())
    if time_zone_name is None:
        raise ValueError("Choose a time zone such as Asia/Tokyo.")
    return time_zone_name


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Enter a year between {MIN_YEAR} and {MAX_YEAR}.")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


# Constraints precede these validators in Annotated, so that they apply to the normalized text:
# Annotated[str, Field(max_length=100), SINGLE_LINE].
SINGLE_LINE = BeforeValidator(normalize_line)
MULTILINE = BeforeValidator(normalize_multiline_text)

Name = Annotated[str, Field(min_length=1, max_length=100), SINGLE_LINE]
Notes = Annotated[str, Field(max_length=1000), MULTILINE]
SearchText = Annotated[str, Field(max_length=100), SINGLE_LINE]
EmailAddress = Annotated[
    str, Field(max_length=MAX_EMAIL_LENGTH), SINGLE_LINE, AfterValidator(parse_email_address)
]
TimeZoneName = Annotated[
    str, Field(max_length=64), SINGLE_LINE, AfterValidator(parse_time_zone_name)
]
DecimalString = Annotated[
    Decimal, BeforeValidator(parse_decimal), WithJsonSchema({"type": "string", "format": "decimal"})
]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
