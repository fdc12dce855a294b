"""Brings reservations, their missed-check alerts and their logs up to date.

A new check, an edit and the periodic task all call refresh_reservations, which recomputes from
the stored checks. The outcome therefore does not depend on the order of those events.
"""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.live.events import Event, EventType, publish_events
from clearstart.logs.drafting import build_log_event, update_logs
from clearstart.reservations.alerts import update_missed_alerts
from clearstart.reservations.coverage import derive_state
from clearstart.reservations.models import Reservation
from clearstart.reservations.queries import load_nearby_checks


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
    changed_logs = await update_logs(session, reservations, checks, now)
    log_events = [build_log_event(EventType.LOG_UPDATED, log) for log in changed_logs]
    await publish_events(session, [*log_events, *map(_build_update_event, reservations)])


async def publish_reservation_update(session: AsyncSession, reservation: Reservation) -> None:
    await publish_events(session, [_build_update_event(reservation)])


def _build_update_event(reservation: Reservation) -> Event:
    return Event(
        type=EventType.RESERVATION_UPDATED,
        id=reservation.id,
        org_id=reservation.org_id,
        user_id=reservation.driver_id,
    )
