"""Brings reservations, their missed-check alerts and their logs up to date.

A new check, an edit and the periodic task all call refresh_reservations, which recomputes from
the stored checks. The outcome therefore does not depend on the order of those events.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.checks.enums import CheckType
from clearstart.database import get_current_time
from clearstart.live.events import EventType, publish_event
from clearstart.logs.drafting import update_logs
from clearstart.reservations.alerts import update_missed_alerts
from clearstart.reservations.coverage import derive_state
from clearstart.reservations.models import MAX_WINDOW, WINDOW_GRACE, Reservation
from clearstart.reservations.queries import IS_NOT_CANCELLED, load_nearby_checks

CHECK_TIME = bindparam("effective_at", type_=DateTime(timezone=True))

WINDOW_CONDITIONS = {
    CheckType.PRE: and_(
        Reservation.start_at.between(CHECK_TIME - WINDOW_GRACE, CHECK_TIME + MAX_WINDOW),
        Reservation.pre_window_opens_at <= CHECK_TIME,
    ),
    CheckType.POST: and_(
        Reservation.end_at.between(CHECK_TIME - MAX_WINDOW, CHECK_TIME + WINDOW_GRACE),
        Reservation.post_window_closes_at >= CHECK_TIME,
    ),
}
# Built once, because every new check runs one. key_share selects FOR NO KEY UPDATE: FOR UPDATE
# would deadlock with the foreign key lock of a concurrent check on the same reservation.
LOCK_AFFECTED_RESERVATIONS = {
    check_type: select(Reservation)
    .where(
        IS_NOT_CANCELLED,
        or_(
            Reservation.id == bindparam("reservation_id"),
            and_(Reservation.driver_id == bindparam("driver_id"), window_condition),
        ),
    )
    .order_by(Reservation.id)
    .with_for_update(key_share=True)
    for check_type, window_condition in WINDOW_CONDITIONS.items()
}


async def apply_check(
    session: AsyncSession,
    *,
    driver_id: UUID,
    check_type: CheckType,
    effective_at: datetime,
    reservation_id: UUID | None,
) -> None:
    """Refresh the reservations that a check just inserted in session covers or is linked to."""
    result = await session.scalars(
        LOCK_AFFECTED_RESERVATIONS[check_type],
        {"driver_id": driver_id, "effective_at": effective_at, "reservation_id": reservation_id},
    )
    await refresh_reservations(session, result.all(), get_current_time())


async def refresh_reservations(
    session: AsyncSession, reservations: Sequence[Reservation], now: datetime
) -> None:
    """Recompute reservations as of now. The caller holds their row locks, and commits."""
    if not reservations:
        return
    checks = await load_nearby_checks(session, reservations)
    for reservation in reservations:
        derive_state(reservation, checks[reservation.id], now)
    await update_missed_alerts(session, reservations, now)
    await update_logs(session, reservations, checks, now)
    for reservation in reservations:
        await publish_reservation_update(session, reservation)


async def publish_reservation_update(session: AsyncSession, reservation: Reservation) -> None:
    await publish_event(
        session,
        EventType.RESERVATION_UPDATED,
        reservation.id,
        org_id=reservation.org_id,
        user_id=reservation.driver_id,
    )
