import asyncio

from sqlalchemy import text

from clearstart.reservations.models import Reservation
from clearstart.reservations.tasks import refresh_due_reservations
from tests.support.builders import create_check
from tests.support.servers import TIMEOUT_SECONDS
from tests.support.trips import HOUR

SELECT_BLOCKED_LOCK = text(
    "SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


async def wait_until_blocking(session):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await session.scalar(SELECT_BLOCKED_LOCK):  # noqa: ASYNC110
            await asyncio.sleep(0.02)


async def test_edit_does_not_deadlock_with_a_new_check(trips, session, driver, detector, now):
    reservation = await trips.create_reservation(now)
    await session.get_one(Reservation, reservation["id"], with_for_update={"key_share": True})
    edit = asyncio.create_task(trips.put_booking(reservation, now, now + HOUR))
    await wait_until_blocking(session)

    check = await create_check(session, driver, detector, measured_at=now)

    assert (await edit).json()["pre_check"]["id"] == str(check.id)


async def test_task_counts_a_check_that_the_booking_could_not_see(
    trips, session, task_context, driver, detector, now
):
    await trips.create_reservation(now - HOUR)
    await create_check(session, driver, detector, measured_at=now - HOUR)

    await refresh_due_reservations(task_context)

    assert await trips.list_alerts() == [("missed_pre", "resolved")]
