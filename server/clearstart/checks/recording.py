"""Stores a check that a phone has uploaded, together with everything that follows from it."""

from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.alerts.creation import create_alert
from clearstart.alerts.models import AlertKind
from clearstart.auth.caller import AccountDeactivatedError, Caller
from clearstart.checks.enums import CheckMethod, CheckResult
from clearstart.checks.insertion import Insertion, insert_check
from clearstart.checks.models import Check
from clearstart.checks.readings import (
    MAX_VALUE_MG_L,
    convert_to_mg_l,
    evaluate_result,
    is_in_range,
)
from clearstart.checks.schemas import CheckCreate, CheckRecord
from clearstart.database import get_constraint_name, get_current_time
from clearstart.dependencies import Services
from clearstart.errors import ConflictError, InvalidFieldsError

MAX_CLOCK_SKEW_SECONDS = 2**31 - 1


def _get_clock_skew_seconds(payload: CheckCreate, received_at: datetime) -> int | None:
    if payload.device_time is None:
        return None
    skew_seconds = round((payload.device_time - received_at).total_seconds())
    return max(-MAX_CLOCK_SKEW_SECONDS, min(skew_seconds, MAX_CLOCK_SKEW_SECONDS))


def _require_measured_while_active(
    caller: Caller, measured_at: datetime, clock_skew_seconds: int | None
) -> None:
    """A phone whose clock is ahead must not make an earlier check look too late."""
    clock_lead = timedelta(seconds=max(clock_skew_seconds or 0, 0))
    if caller.deactivated_at is not None and measured_at - clock_lead > caller.deactivated_at:
        raise AccountDeactivatedError


def _convert_valid_reading(payload: CheckCreate) -> Decimal:
    value_mg_l = convert_to_mg_l(payload.value_raw, payload.unit)
    if payload.value_raw < 0 or not is_in_range(value_mg_l):
        raise InvalidFieldsError(
            {"value_raw": f"The reading must be between 0.000 and {MAX_VALUE_MG_L} mg/L."}
        )
    return value_mg_l


def _build_check_values(caller: Caller, payload: CheckCreate) -> dict[str, Any]:
    received_at = get_current_time()
    value_mg_l = _convert_valid_reading(payload)
    values = payload.model_dump(exclude={"device_time"}) | {
        "org_id": caller.org_id,
        "driver_id": caller.user_id,
        "value_mg_l": value_mg_l,
        "threshold_mg_l": caller.threshold_mg_l,
        "result": evaluate_result(value_mg_l, caller.threshold_mg_l),
        "received_at": received_at,
        "effective_at": min(payload.measured_at, received_at),
        "clock_skew_seconds": _get_clock_skew_seconds(payload, received_at),
    }
    if payload.lat is None or payload.lng is None:
        values.update(lat=None, lng=None)
    if payload.method is CheckMethod.BLE:
        values.update(ocr_corrected=False, ocr_recognized_value=None)
    elif payload.ocr_recognized_value not in (None, payload.value_raw):
        values.update(ocr_corrected=True)
    return values


def _get_alert_kind(values: dict[str, Any]) -> AlertKind | None:
    if values["result"] is CheckResult.DETECTED:
        return AlertKind.DETECTED
    if values["ocr_recognized_value"] is None:
        return None
    recognized_mg_l = convert_to_mg_l(values["ocr_recognized_value"], values["unit"])
    recognized_result = evaluate_result(recognized_mg_l, values["threshold_mg_l"])
    if is_in_range(recognized_mg_l) and recognized_result is CheckResult.DETECTED:
        return AlertKind.DOWNWARD_CORRECTION
    return None


async def _get_duplicate(session: AsyncSession, caller: Caller, check_id: UUID) -> CheckRecord:
    """Return the stored check that made insert_check insert nothing, or raise the other cause."""
    check = await session.get(Check, check_id)
    if check is None:
        raise InvalidFieldsError({"detector_id": "This detector is not registered."})
    if check.driver_id != caller.user_id:
        raise ConflictError("check_id_taken", "Another check already has this identifier.")
    return CheckRecord.model_validate(check)


async def _commit_check(
    services: Services, caller: Caller, values: dict[str, Any]
) -> Insertion | None:
    alert_kind = _get_alert_kind(values)
    # A check without an alert is one statement, and needs no explicit transaction.
    if alert_kind is None:
        async with services.autocommit_engine.connect() as connection:
            return await insert_check(connection, values)

    async with services.session_factory.begin() as session:
        insertion = await insert_check(await session.connection(), values)
        if insertion:
            await create_alert(
                session,
                alert_kind,
                org_id=caller.org_id,
                check_id=insertion.record.id,
                driver_id=caller.user_id,
            )
        return insertion


async def record_check(
    services: Services, caller: Caller, payload: CheckCreate
) -> tuple[CheckRecord, bool]:
    """Return the check once it is committed, and whether this call created it."""
    values = _build_check_values(caller, payload)
    _require_measured_while_active(caller, payload.measured_at, values["clock_skew_seconds"])
    try:
        insertion = await _commit_check(services, caller, values)
    except IntegrityError as error:
        if get_constraint_name(error) != "fk_checks_reservation_id":
            raise
        # The reservation was deleted while the statement ran. A repeat stores the check unlinked.
        insertion = await _commit_check(services, caller, values)
    if insertion is None:
        async with services.session_factory() as session:
            return await _get_duplicate(session, caller, payload.id), False
    if insertion.reservation_ids:
        await services.reservation_refresher.refresh(insertion.reservation_ids)
    return insertion.record, True
