from datetime import datetime

from sqlalchemy import select

from clearstart.database import get_current_time
from clearstart.reservations.lifecycle import refresh_reservations
from clearstart.reservations.models import Reservation
from clearstart.task_context import TaskContext

BATCH_SIZE = 100


async def refresh_due_reservations(context: TaskContext, now: datetime | None = None) -> None:
    """Advance statuses and raise missed-check alerts, however long ago they fell due."""
    now = now or get_current_time()
    statement = (
        select(Reservation)
        .where(Reservation.next_update_at < now)
        .order_by(Reservation.next_update_at)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while True:
        async with context.session_factory() as session:
            reservations = (await session.scalars(statement)).all()
            await refresh_reservations(session, reservations, now)
            await session.commit()
        if len(reservations) < BATCH_SIZE:
            return
