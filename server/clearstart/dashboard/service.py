"""Today's totals. Each query is bounded by the day or by an open state, never by history."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Label, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.alerts.models import IS_ALERT_OPEN, Alert, AlertKind
from clearstart.auth.caller import Caller
from clearstart.checks.enums import CheckResult, CheckType
from clearstart.checks.models import Check
from clearstart.dashboard.schemas import Dashboard
from clearstart.database import Base, get_current_time
from clearstart.local_time import get_day_end, get_day_start, get_today
from clearstart.logs.models import DrivingLog, LogStatus
from clearstart.reservations.coverage import MISSED_ALERT_KINDS
from clearstart.reservations.models import MAX_WINDOW, WINDOW_GRACE, Reservation, ReservationStatus
from clearstart.reservations.queries import (
    IS_DRIVING_WITHOUT_CHECK,
    IS_NOT_CANCELLED,
    build_overlap_condition,
)

DUE_SOON_PERIOD = timedelta(hours=1)


async def build_dashboard(session: AsyncSession, caller: Caller) -> Dashboard:
    now = get_current_time()
    today = get_today(caller.time_zone)
    day_start = get_day_start(today, caller.time_zone)
    day_end = get_day_end(today, caller.time_zone)
    totals: dict[str, object] = {"date": today}
    for statement in (
        select(
            func.count().label("check_count"),
            func.count().filter(Check.type == CheckType.PRE).label("pre_check_count"),
            func.count().filter(Check.type == CheckType.POST).label("post_check_count"),
            func.count().filter(Check.result == CheckResult.DETECTED).label("detected_count"),
        ).where(
            Check.org_id == caller.org_id,
            Check.effective_at >= day_start,
            Check.effective_at < day_end,
        ),
        select(*_select_open_counts(caller, day_start, now)),
        select(*_select_due_totals(caller, now)),
    ):
        totals.update((await session.execute(statement)).mappings().one())
    return Dashboard.model_validate(totals)


def _select_open_counts(caller: Caller, day_start: datetime, now: datetime) -> list[Label[int]]:
    def count_rows(label: str, model: type[Base], *conditions: ColumnElement[bool]) -> Label[int]:
        is_in_organization = model.__table__.c.org_id == caller.org_id
        return select(func.count()).where(is_in_organization, *conditions).label(label)

    is_check_alert = Alert.kind.in_((AlertKind.DETECTED, AlertKind.DOWNWARD_CORRECTION))
    is_missed_alert = Alert.kind.in_(MISSED_ALERT_KINDS.values())
    return [
        count_rows("unacknowledged_count", Alert, is_check_alert, IS_ALERT_OPEN),
        count_rows("open_missed_count", Alert, is_missed_alert, IS_ALERT_OPEN),
        count_rows(
            "missed_count",
            Alert,
            is_missed_alert,
            Alert.created_at >= day_start,
            Alert.resolved_at.is_(None),
        ),
        count_rows(
            "driving_without_check_count",
            Reservation,
            build_overlap_condition(now, now),
            Reservation.status == ReservationStatus.IN_USE,
            IS_DRIVING_WITHOUT_CHECK,
        ),
        count_rows("submitted_log_count", DrivingLog, DrivingLog.status == LogStatus.SUBMITTED),
    ]


def _select_due_totals(caller: Caller, now: datetime) -> tuple[Label[int], Label[datetime]]:
    horizon = now + DUE_SOON_PERIOD
    is_current = (Reservation.org_id == caller.org_id, IS_NOT_CANCELLED)
    due_checks = union_all(
        select(Reservation.start_at.label("due_at")).where(
            *is_current,
            Reservation.pre_check_id.is_(None),
            Reservation.start_at.between(now - WINDOW_GRACE, horizon),
        ),
        select(Reservation.end_at).where(
            *is_current,
            build_overlap_condition(now - MAX_WINDOW, horizon),
            Reservation.post_check_id.is_(None),
            Reservation.end_at <= horizon,
            Reservation.post_window_closes_at >= now,
        ),
    ).subquery()
    due_at = due_checks.c.due_at
    return (
        func.count(due_at).label("due_soon_count"),
        func.coalesce(func.min(due_at).filter(due_at >= now), func.max(due_at)).label(
            "next_due_at"
        ),
    )
