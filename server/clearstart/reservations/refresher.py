"""Refreshes the reservations that new checks affect, in one transaction for concurrent checks."""

import asyncio
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from clearstart.database import SessionFactory, get_current_time
from clearstart.reservations.lifecycle import refresh_reservations
from clearstart.reservations.models import Reservation
from clearstart.reservations.queries import ANY_RESERVATION_ID, lock_in_order

LOCK_RESERVATIONS = lock_in_order(select(Reservation).where(Reservation.id == ANY_RESERVATION_ID))


class ReservationRefresher:
    """Callers share a refresh, because its statement count does not grow with the batch.

    The reservations are already marked as due, so the periodic task repeats a failed refresh.
    """

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._pending_ids: set[UUID] = set()
        self._lock = asyncio.Lock()

    async def refresh(self, reservation_ids: Collection[UUID]) -> None:
        """Return after a refresh of reservation_ids that began after this call."""
        self._pending_ids.update(reservation_ids)
        async with self._lock:
            if self._pending_ids.isdisjoint(reservation_ids):
                return
            batch_ids, self._pending_ids = list(self._pending_ids), set()
            async with self._session_factory.begin() as session:
                result = await session.scalars(LOCK_RESERVATIONS, {"reservation_ids": batch_ids})
                await refresh_reservations(session, result.all(), get_current_time())
