"""Raises and resolves the alerts that concern a reservation."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.alerts.creation import create_alert
from clearstart.alerts.models import Alert, AlertKind
from clearstart.database import get_current_time
from clearstart.live.events import EventType, publish_event
from clearstart.reservations.coverage import MISSED_ALERT_KINDS, list_missed_alert_kinds
from clearstart.reservations.models import MAX_HOLD_DURATION, Reservation, ReservationStatus
from clearstart.reservations.queries import ANY_RESERVATION_ID, build_overlap_condition

SELECT_UNRESOLVED_ALERTS = select(Alert).where(
    Alert.reservation_id == ANY_RESERVATION_ID, Alert.resolved_at.is_(None)
)


async def update_missed_alerts(
    session: AsyncSession, reservations: Sequence[Reservation], now: datetime
) -> None:
    expected_kinds = {
        reservation: list_missed_alert_kinds(reservation, now) for reservation in reservations
    }
    await _reconcile_alerts(session, expected_kinds, MISSED_ALERT_KINDS.values(), now)


async def update_take_home_alerts(session: AsyncSession, vehicle_id: UUID, since: datetime) -> None:
    """Keep an alert on each reservation that starts while vehicle_id is still taken home.

    since is the start of the reservation that changed; earlier ones are unaffected.
    """
    reservations = await session.scalars(
        select(Reservation)
        .where(
            Reservation.vehicle_id == vehicle_id,
            build_overlap_condition(since, since + MAX_HOLD_DURATION),
        )
        .order_by(Reservation.start_at)
    )
    return_times: list[datetime] = []
    expected_kinds: dict[Reservation, list[AlertKind]] = {}
    for reservation in reservations:
        is_active = reservation.status is not ReservationStatus.CANCELLED
        has_conflict = is_active and any(reservation.start_at < time for time in return_times)
        if reservation.start_at >= since:
            expected_kinds[reservation] = [AlertKind.TAKE_HOME_CONFLICT] if has_conflict else []
        if is_active and reservation.take_home_return_at:
            return_times.append(reservation.take_home_return_at)
    await _reconcile_alerts(
        session, expected_kinds, [AlertKind.TAKE_HOME_CONFLICT], get_current_time()
    )


async def _reconcile_alerts(
    session: AsyncSession,
    expected_kinds: dict[Reservation, list[AlertKind]],
    managed_kinds: Collection[AlertKind],
    now: datetime,
) -> None:
    """Make each reservation's unresolved alerts of managed_kinds equal its expected_kinds."""
    alerts = await session.scalars(
        SELECT_UNRESOLVED_ALERTS,
        {"reservation_ids": [reservation.id for reservation in expected_kinds]},
    )
    unresolved_alerts = {(alert.reservation_id, alert.kind): alert for alert in alerts}
    for reservation, kinds in expected_kinds.items():
        for kind in managed_kinds:
            alert = unresolved_alerts.get((reservation.id, kind))
            if alert is None and kind in kinds:
                await create_alert(
                    session,
                    kind,
                    org_id=reservation.org_id,
                    reservation_id=reservation.id,
                    driver_id=reservation.driver_id,
                )
            elif alert is not None and kind not in kinds:
                alert.resolved_at = now
                await publish_event(
                    session, EventType.ALERT_UPDATED, alert.id, org_id=alert.org_id, alert_kind=kind
                )
