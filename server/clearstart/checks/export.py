"""Streams the register of checks as a CSV file that opens correctly in Excel."""

import csv
import io
import unicodedata
from collections.abc import AsyncIterator, Iterable
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.orm import selectinload

from clearstart.auth.caller import Caller
from clearstart.checks import labels
from clearstart.checks.models import Check, Confirmation
from clearstart.checks.queries import list_organization_checks
from clearstart.checks.schemas import CheckFilters
from clearstart.database import SessionFactory
from clearstart.pagination import CursorQuery

BATCH_SIZE = 250
# Without it, Excel decodes the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")


def escape_formula(cell: str) -> str:
    """Prefix an apostrophe where Excel, which also accepts full-width signs, sees a formula."""
    first_character = unicodedata.normalize("NFKC", cell.lstrip()[:1])
    return f"'{cell}" if first_character.startswith(FORMULA_PREFIXES) else cell


def _build_header(time_zone: str) -> list[str]:
    return [
        f"Measured at ({time_zone})",
        "Driver",
        "Vehicle",
        "Check",
        "Result",
        "Value (mg/L)",
        "Threshold (mg/L)",
        "Detector",
        "Reading method",
        "Value first read",
        "Confirmer",
        "Confirmed at",
        "Confirmation method",
        "Instructions",
        "Notes",
        "Markers",
        "Latitude",
        "Longitude",
        "Received at",
    ]


def _build_row(check: Check, time_zone: ZoneInfo) -> list[object]:
    def format_time(instant: datetime) -> str:
        return f"{instant.astimezone(time_zone):%Y-%m-%d %H:%M:%S}"

    first_value = check.ocr_recognized_value if check.ocr_corrected else None
    confirmations = check.confirmations
    return [
        format_time(check.measured_at),
        check.driver.display_name,
        labels.format_vehicle(check.vehicle) if check.vehicle else None,
        labels.TYPE_LABELS[check.type],
        labels.RESULT_LABELS[check.result],
        check.value_mg_l,
        check.threshold_mg_l,
        labels.format_detector(check.detector),
        labels.METHOD_LABELS[check.method],
        None if first_value is None else labels.format_reading(first_value, check.unit),
        "\n".join(entry.confirmer.display_name for entry in confirmations),
        "\n".join(format_time(entry.created_at) for entry in confirmations),
        "\n".join(labels.CONFIRMATION_METHOD_LABELS[entry.method] for entry in confirmations),
        "\n".join(entry.instructions for entry in confirmations),
        "\n".join(entry.notes for entry in confirmations),
        ", ".join(labels.MARKER_LABELS[marker] for marker in check.markers),
        check.lat,
        check.lng,
        format_time(check.received_at),
    ]


def _format_rows(rows: Iterable[Iterable[object]]) -> str:
    output = io.StringIO()
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(
        [escape_formula(cell) if isinstance(cell, str) else cell for cell in row] for row in rows
    )
    return output.getvalue()


async def stream_register(
    session_factory: SessionFactory, caller: Caller, filters: CheckFilters
) -> AsyncIterator[str]:
    """Yield one batch at a time, holding no database connection while the client reads it."""
    time_zone = ZoneInfo(caller.time_zone)
    load_confirmations = selectinload(Check.confirmations).joinedload(Confirmation.confirmer)
    yield BYTE_ORDER_MARK + _format_rows([_build_header(caller.time_zone)])
    query = CursorQuery(limit=BATCH_SIZE)
    while True:
        async with session_factory() as session:
            checks, query.cursor = await list_organization_checks(
                session, caller, filters, query, load_confirmations
            )
        yield _format_rows(_build_row(check, time_zone) for check in checks)
        if query.cursor is None:
            return
