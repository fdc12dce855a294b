"""A check commits first, and its reservations are refreshed after it."""

import asyncio
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import delete, text

from clearstart.checks.models import Check
from clearstart.logs.models import DrivingLog
from clearstart.reservations import refresher
from clearstart.reservations.models import Reservation
from clearstart.reservations.tasks import refresh_due_reservations
from tests.support.builders import build_check_payload
from tests.support.queries import count_rows
from tests.support.trips import DAY, MINUTE

IS_BLOCKING_ANOTHER_SESSION = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


@pytest.fixture
async def reservation_with_failed_refresh(monkeypatch, trips, driver_client, detector, now):
    reservation = await trips.create_reservation(now + 30 * MINUTE)
    monkeypatch.setattr(
        refresher, "refresh_reservations", AsyncMock(side_effect=ConnectionResetError)
    )
    await driver_client.post("/checks", json=build_check_payload(detector, type="pre"))
    return reservation


async def test_check_is_kept_when_its_refresh_fails(session, reservation_with_failed_refresh):
    assert await count_rows(session, Check) == 1


async def test_periodic_task_repeats_failed_refresh(
    trips, task_context, reservation_with_failed_refresh
):
    await refresh_due_reservations(task_context)

    reservation = await trips.get_reservation(reservation_with_failed_refresh)
    assert reservation["status"] == "in_use"


async def test_each_concurrent_check_is_applied_before_its_response(trips, now):
    start_times = [now - index * DAY for index in range(1, 9)]
    reservations = [await trips.create_reservation(start_at) for start_at in start_times]

    async def is_applied_on_response(start_at, reservation):
        check = await trips.record_check("pre", start_at, reservation)
        return (await trips.get_reservation(reservation))["pre_check"]["id"] == check["id"]

    assert all(await asyncio.gather(*map(is_applied_on_response, start_times, reservations)))


async def test_concurrent_checks_of_one_reservation_draft_one_log(
    session, organization, trips, now
):
    organization.log_plan = True
    await session.commit()
    reservation = await trips.create_reservation(now)

    await asyncio.gather(*(trips.record_check("pre", now, reservation) for _ in range(8)))

    assert await count_rows(session, DrivingLog) == 1


async def test_check_is_stored_unlinked_when_its_reservation_is_deleted_meanwhile(
    session, trips, now
):
    reservation = await trips.create_reservation(now)
    await session.execute(delete(Reservation))
    upload = asyncio.create_task(trips.record_check("pre", now, reservation))
    while not (upload.done() or await session.scalar(IS_BLOCKING_ANOTHER_SESSION)):  # noqa: ASYNC110
        await asyncio.sleep(0.01)

    await session.commit()

    assert (await upload)["reservation_id"] is None
