import asyncio

import pytest

from tests.support.builders import create_user, create_vehicle
from tests.support.trips import DAY, HOUR, MINUTE


async def test_reservation_without_a_check_has_no_log(trips, now):
    await trips.create_reservation(now - DAY)

    assert await trips.list_logs() == []


async def test_first_check_drafts_a_log_with_the_vehicles_odometer(trips, published_events, now):
    reservation = await trips.create_reservation(now)

    check = await trips.record_check("pre", now, reservation)

    [log] = await trips.list_logs()
    assert (log["status"], log["odo_start"], log["odo_end"]) == ("draft", 5000, None)
    assert log["pre_check"]["id"] == check["id"]
    assert "log.updated" in [event.type for event in await published_events.collect()]


@pytest.mark.parametrize("check_types", [("pre", "post"), ("post", "pre")])
async def test_checks_in_either_order_share_one_log(trips, now, check_types):
    times = {"pre": now - 2 * HOUR, "post": now}
    await trips.create_reservation(times["pre"], times["post"])

    checks = {name: await trips.record_check(name, times[name]) for name in check_types}

    [log] = await trips.list_logs()
    assert log["pre_check"]["id"] == checks["pre"]["id"]
    assert log["post_check"]["id"] == checks["post"]["id"]


async def test_simultaneous_checks_share_one_log(trips, now):
    reservation = await trips.create_reservation(now - 2 * HOUR, now)

    await asyncio.gather(
        trips.record_check("pre", now - 2 * HOUR, reservation),
        trips.record_check("post", now, reservation),
    )

    [log] = await trips.list_logs()
    assert None not in (log["pre_check"], log["post_check"])


async def test_linked_check_outside_its_window_drafts_a_log(trips, now):
    reservation = await trips.create_reservation(now - HOUR)

    check = await trips.record_check("pre", now, reservation)

    [log] = await trips.list_logs()
    assert log["pre_check"]["id"] == check["id"]


@pytest.mark.parametrize(("status", "is_attached"), [("submitted", True), ("approved", False)])
async def test_later_check_is_attached_until_approval(trips, now, status, is_attached):
    log = await trips.create_log(now - 3 * HOUR, status)

    check = await trips.record_check("post", now - 30 * MINUTE)

    assert ((await trips.get_log(log))["post_check"]["id"] == check["id"]) == is_attached


async def test_start_odometer_continues_from_a_submitted_log(trips, now):
    await trips.create_log(now - DAY, "submitted", odo_end=5120)
    await trips.create_reservation(now)

    await trips.record_check("pre", now)

    assert (await trips.list_logs())[0]["odo_start"] == 5120


async def test_no_log_is_drafted_with_the_plan_off(trips, session, organization, now):
    organization.log_plan = False
    await session.commit()
    await trips.record_check("pre", now, await trips.create_reservation(now))

    organization.log_plan = True
    await session.commit()

    assert await trips.list_logs() == []


async def test_reassignment_discards_the_previous_drivers_draft(trips, session, organization, now):
    log = await trips.create_log(now - DAY)

    await trips.put_booking(
        log["reservation"], now - DAY, driver=await create_user(session, organization)
    )

    assert await trips.list_logs() == []


async def test_change_of_vehicle_resets_only_the_odometers(trips, session, organization, now):
    log = await trips.create_log(now - DAY)
    vehicle = await create_vehicle(session, organization, name="Canter 3", odometer_km=90000)

    await trips.put_booking(log["reservation"], now - DAY, vehicle=vehicle)

    log = await trips.get_log(log)
    assert (log["vehicle"]["name"], log["odo_start"], log["odo_end"]) == ("Canter 3", 90000, None)
    assert log["destination"] == "Yokohama"


async def test_submitted_log_prevents_reassignment(trips, session, organization, now):
    log = await trips.create_log(now - DAY, "submitted")

    response = await trips.put_booking(
        log["reservation"], now - DAY, driver=await create_user(session, organization)
    )

    assert response.json()["code"] == "log_already_submitted"
    assert await trips.get_log(log) == log


async def test_cancelling_discards_an_unused_draft(trips, now):
    reservation = await trips.create_reservation(now)
    await trips.record_check("pre", now, reservation)

    await trips.cancel_reservation(reservation)

    assert await trips.list_logs() == []


async def test_cancelling_keeps_a_draft_that_the_driver_filled_in(trips, now):
    log = await trips.create_log(now - DAY)

    await trips.cancel_reservation(log["reservation"])

    assert await trips.list_logs() == [log]
