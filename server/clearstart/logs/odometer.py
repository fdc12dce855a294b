"""SQL expressions that compare a log with the vehicle's previous one."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, case, func, select
from sqlalchemy.orm import aliased

from clearstart.logs.models import DrivingLog, LogStatus


def select_previous_odometer(
    vehicle_id: SQLColumnExpression[UUID], start_at: SQLColumnExpression[datetime]
) -> ScalarSelect[int | None]:
    """Select odo_end of the vehicle's last log before start_at; NULL while it can be edited."""
    previous_log = aliased(DrivingLog)
    is_reported = previous_log.status.in_((LogStatus.SUBMITTED, LogStatus.APPROVED))
    return (
        select(case((is_reported, previous_log.odo_end)))
        .where(previous_log.vehicle_id == vehicle_id, previous_log.start_at < start_at)
        .order_by(previous_log.start_at.desc())
        .limit(1)
        .correlate_except(previous_log)
        .scalar_subquery()
    )


# The distance that no log accounts for, or NULL if there is none.
ODOMETER_GAP_KM = func.nullif(
    func.greatest(
        DrivingLog.odo_start - select_previous_odometer(DrivingLog.vehicle_id, DrivingLog.start_at),
        0,
    ),
    0,
)
