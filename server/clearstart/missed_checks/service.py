from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from clearstart.alerts.models import IS_ALERT_OPEN, Alert, AlertKind
from clearstart.auth.caller import Caller
from clearstart.checks.enums import CheckType
from clearstart.checks.models import Check
from clearstart.missed_checks.schemas import MissedCheck, MissedCheckQuery, NearbyCheck
from clearstart.pagination import CursorPage, apply_cursor, split_cursor_page
from clearstart.reservations.coverage import MISSED_ALERT_KINDS, get_window
from clearstart.reservations.models import Reservation
from clearstart.reservations.queries import RESERVATION_DETAILS, load_nearby_checks
from clearstart.schemas import CheckBrief


async def list_missed_checks(
    session: AsyncSession, caller: Caller, query: MissedCheckQuery
) -> CursorPage[MissedCheck]:
    statement = (
        select(Alert)
        .options(
            joinedload(Alert.acknowledged_by),
            joinedload(Alert.reservation).options(*RESERVATION_DETAILS),
        )
        .where(Alert.org_id == caller.org_id, Alert.kind.in_(MISSED_ALERT_KINDS.values()))
    )
    if query.state:
        statement = statement.where(IS_ALERT_OPEN if query.state == "open" else ~IS_ALERT_OPEN)
    statement = statement.where(*query.build_date_conditions(Alert.created_at, caller.time_zone))
    result = await session.scalars(apply_cursor(statement, query, Alert.created_at, Alert.id))
    alerts, next_cursor = split_cursor_page(
        result.all(), query, lambda alert: (alert.created_at, alert.id)
    )

    reservations = {alert: alert.reservation for alert in alerts if alert.reservation}
    checks = await load_nearby_checks(session, list(reservations.values()))
    items = [
        _build_missed_check(alert, reservation, checks[reservation.id])
        for alert, reservation in reservations.items()
    ]
    return CursorPage[MissedCheck](items=items, next_cursor=next_cursor)


def _build_missed_check(
    alert: Alert, reservation: Reservation, checks: Sequence[Check]
) -> MissedCheck:
    check_type = CheckType.PRE if alert.kind is AlertKind.MISSED_PRE else CheckType.POST
    window = get_window(reservation, check_type)
    # A check of the other type inside the window is shown too: the driver may have picked wrongly.
    nearby_checks = [
        NearbyCheck(
            **dict(CheckBrief.model_validate(check)),
            received_at=check.received_at,
            is_inside_window=window.contains(check.effective_at),
        )
        for check in checks
        if check.type is check_type or window.contains(check.effective_at)
    ]
    return MissedCheck(
        id=alert.id,
        kind=alert.kind,
        created_at=alert.created_at,
        resolved_at=alert.resolved_at,
        acknowledged_at=alert.acknowledged_at,
        acknowledged_by=alert.acknowledged_by,
        notes=alert.notes,
        window=window,
        reservation=reservation,
        nearby_checks=nearby_checks,
    )
