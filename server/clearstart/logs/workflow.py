"""Edits, submits and reviews logs: draft or returned → submitted → approved or returned."""

from collections.abc import Awaitable, Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.auth.caller import Caller
from clearstart.database import get_current_time
from clearstart.errors import ConflictError, InvalidFieldsError
from clearstart.live.events import EventType
from clearstart.local_time import format_local_time
from clearstart.logs.drafting import publish_log_event
from clearstart.logs.listing import load_driver_log, load_organization_log
from clearstart.logs.models import EDITABLE_STATUSES, DrivingLog, LogStatus
from clearstart.logs.schemas import LogUpdate
from clearstart.reservations.alerts import update_take_home_alerts
from clearstart.reservations.lifecycle import refresh_reservations
from clearstart.reservations.models import MAX_TAKE_HOME_DURATION, Reservation
from clearstart.task_queue import TaskName, enqueue_after_commit
from clearstart.vehicles.models import Vehicle
from clearstart.vehicles.service import publish_vehicle_update

LogLoader = Callable[[AsyncSession, Caller, UUID], Awaitable[DrivingLog]]

STATUS_MESSAGES = {
    LogStatus.DRAFT: "This log has not been submitted yet.",
    LogStatus.SUBMITTED: "This log has already been submitted and is waiting for approval.",
    LogStatus.APPROVED: "This log has already been approved and cannot be changed.",
    LogStatus.RETURNED: "This log has already been returned to the driver.",
}


async def update_log(
    session: AsyncSession, caller: Caller, log_id: UUID, values: LogUpdate
) -> None:
    log = await _lock_log(session, caller, log_id, load_driver_log)
    _require_status(log, *EDITABLE_STATUSES)
    reservation = log.reservation
    return_at = values.take_home_return_at if values.take_home else None
    if return_at and (message := _validate_return_time(return_at, reservation, caller.time_zone)):
        raise InvalidFieldsError({"take_home_return_at": message})

    for field_name, value in values:
        setattr(log, field_name, value)
    log.take_home_return_at = return_at
    log.updated_at = get_current_time()
    if reservation.take_home_return_at != return_at:
        reservation.take_home_return_at = return_at
        await refresh_reservations(session, [reservation], log.updated_at)
        await update_take_home_alerts(session, reservation.vehicle_id, reservation.start_at)
    await publish_log_event(session, EventType.LOG_UPDATED, log)


async def submit_log(session: AsyncSession, caller: Caller, log_id: UUID) -> None:
    log = await _lock_log(session, caller, log_id, load_driver_log)
    _require_status(log, *EDITABLE_STATUSES)
    if fields := _validate_submission(log, caller.time_zone):
        raise InvalidFieldsError(fields)
    log.status = LogStatus.SUBMITTED
    log.submitted_at = log.routing_due_at = log.updated_at = get_current_time()
    await publish_log_event(session, EventType.LOG_SUBMITTED, log)
    enqueue_after_commit(session, TaskName.ROUTE_SUBMITTED_LOG, log.id)


async def approve_log(
    session: AsyncSession, caller: Caller, log_id: UUID, comment: str | None
) -> None:
    log = await _review_log(session, caller, log_id, LogStatus.APPROVED, comment)
    if log.odo_end is not None and log.odo_end > log.vehicle.odometer_km:
        log.vehicle.odometer_km = log.odo_end
        await publish_vehicle_update(session, log.vehicle)
    await publish_log_event(session, EventType.LOG_APPROVED, log)


async def return_log(session: AsyncSession, caller: Caller, log_id: UUID, comment: str) -> None:
    log = await _review_log(session, caller, log_id, LogStatus.RETURNED, comment)
    await publish_log_event(session, EventType.LOG_RETURNED, log)


async def _review_log(
    session: AsyncSession, caller: Caller, log_id: UUID, status: LogStatus, comment: str | None
) -> DrivingLog:
    log = await _lock_log(session, caller, log_id, load_organization_log)
    _require_status(log, LogStatus.SUBMITTED)
    log.status = status
    log.reviewer_id = caller.user_id
    log.review_comment = comment or None
    log.reviewed_at = log.updated_at = get_current_time()
    log.routing_due_at = None
    return log


async def _lock_log(
    session: AsyncSession, caller: Caller, log_id: UUID, load_log: LogLoader
) -> DrivingLog:
    """Lock the log's vehicle, then its reservation, which guards the log; return it reloaded."""
    log = await load_log(session, caller, log_id)
    for model, record_id in ((Vehicle, log.vehicle_id), (Reservation, log.reservation_id)):
        await session.execute(
            select(model.id).where(model.id == record_id).with_for_update(key_share=True)
        )
    return await load_log(session, caller, log_id)


def _require_status(log: DrivingLog, *allowed_statuses: LogStatus) -> None:
    if log.status not in allowed_statuses:
        raise ConflictError("log_status_changed", STATUS_MESSAGES[log.status])


def _validate_submission(log: DrivingLog, time_zone: str) -> dict[str, str]:
    fields = {}
    if log.odo_start is None:
        fields["odo_start"] = "Enter the odometer reading at the start."
    if log.odo_end is None:
        fields["odo_end"] = "Enter the odometer reading at the end."
    elif log.odo_start is not None and log.odo_end < log.odo_start:
        fields["odo_end"] = f"The end odometer cannot be below the start ({log.odo_start:,} km)."
    if log.take_home and (
        message := _validate_return_time(log.take_home_return_at, log.reservation, time_zone)
    ):
        fields["take_home_return_at"] = message
    return fields


def _validate_return_time(
    return_at: datetime | None, reservation: Reservation, time_zone: str
) -> str | None:
    if return_at is None:
        return "Enter the time when you will return the vehicle."
    if return_at <= reservation.end_at:
        end_time = format_local_time(reservation.end_at, time_zone)
        return f"The return time must be after the reservation ends ({end_time})."
    if return_at > reservation.end_at + MAX_TAKE_HOME_DURATION:
        return f"A vehicle can be taken home for at most {MAX_TAKE_HOME_DURATION.days} days."
    return None
