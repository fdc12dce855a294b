"""Today's totals. Each query is bounded by the day or by an open state, never by history."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Executable, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.alerts.models import IS_ALERT_OPEN, Alert, AlertKind
from clearstart.auth.caller import Caller
from clearstart.checks.enums import CheckResult, CheckType
from clearstart.checks.models import Check
from clearstart.dashboard.schemas import Dashboard
from clearstart.database import get_current_time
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
    statements = (
        _select_check_totals(caller.org_id, day_start, get_day_end(today, caller.time_zone)),
        _select_attention_totals(caller.org_id, day_start, now),
        _select_due_totals(caller.org_id, now),
    )
    totals: dict[str, object] = {"date": today}
    for statement in statements:
        totals.update((await session.execute(statement)).mappings().one())
    return Dashboard.model_validate(totals)


def _select_check_totals(org_id: UUID, day_start: datetime, day_end: datetime) -> Executable:
    return select(
        func.count().label("check_count"),
        func.count().filter(Check.type == CheckType.PRE).label("pre_check_count"),
        func.count().filter(Check.type == CheckType.POST).label("post_check_count"),
        func.count().filter(Check.result == CheckResult.DETECTED).label("detected_count"),
    ).where(Check.org_id == org_id, Check.effective_at >= day_start, Check.effective_at < day_end)


def _select_attention_totals(org_id: UUID, day_start: datetime, now: datetime) -> Executable:
    count_rows = select(func.count())
    count_alerts = count_rows.where(Alert.org_id == org_id)
    count_misses = count_alerts.where(Alert.kind.in_(MISSED_ALERT_KINDS.values()))
    is_check_alert = Alert.kind.in_((AlertKind.DETECTED, AlertKind.DOWNWARD_CORRECTION))
    counts = {
        "unacknowledged_count": count_alerts.where(is_check_alert, IS_ALERT_OPEN),
        "open_missed_count": count_misses.where(IS_ALERT_OPEN),
        "missed_count": count_misses.where(
            Alert.created_at >= day_start, Alert.resolved_at.is_(None)
        ),
        "driving_without_check_count": count_rows.where(
            Reservation.org_id == org_id,
            build_overlap_condition(now, now),
            Reservation.status == ReservationStatus.IN_USE,
            IS_DRIVING_WITHOUT_CHECK,
        ),
        "submitted_log_count": count_rows.where(
            DrivingLog.org_id == org_id, DrivingLog.status == LogStatus.SUBMITTED
        ),
    }
    return select(*(count.label(name) for name, count in counts.items()))


def _select_due_totals(org_id: UUID, now: datetime) -> Executable:
    horizon = now + DUE_SOON_PERIOD
    scope = (Reservation.org_id == org_id, IS_NOT_CANCELLED)
    due_checks = union_all(
        select(Reservation.start_at.label("due_at")).where(
            *scope,
            Reservation.pre_check_id.is_(None),
            Reservation.start_at.between(now - WINDOW_GRACE, horizon),
        ),
        select(Reservation.end_at).where(
            *scope,
            build_overlap_condition(now - MAX_WINDOW, horizon),
            Reservation.post_check_id.is_(None),
            Reservation.end_at <= horizon,
            Reservation.post_window_closes_at >= now,
        ),
    ).subquery()
    due_at = due_checks.c.due_at
    # If every check is already due, the latest of them stands for the next.
    next_due_at = func.coalesce(func.min(due_at).filter(due_at >= now), func.max(due_at))
    return select(func.count(due_at).label("due_soon_count"), next_due_at.label("next_due_at"))
