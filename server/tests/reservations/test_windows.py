from datetime import UTC, datetime

import pytest

from tests.support.builders import create_user, create_vehicle
from tests.support.trips import HOUR, MICROSECOND, MINUTE, parse_time

START_AT = datetime(2025, 6, 2, 9, tzinfo=UTC)
END_AT = datetime(2025, 6, 2, 11, tzinfo=UTC)


@pytest.mark.parametrize(
    ("check_type", "measured_at", "is_covered"),
    [
        ("pre", START_AT - HOUR - MICROSECOND, False),
        ("pre", START_AT - HOUR, True),
        ("pre", START_AT + 15 * MINUTE, True),
        ("pre", START_AT + 15 * MINUTE + MICROSECOND, False),
        ("post", END_AT - 15 * MINUTE - MICROSECOND, False),
        ("post", END_AT - 15 * MINUTE, True),
        ("post", END_AT + HOUR, True),
        ("post", END_AT + HOUR + MICROSECOND, False),
    ],
)
@pytest.mark.parametrize("is_linked", [True, False])
async def test_window_includes_both_bounds(trips, check_type, measured_at, is_covered, is_linked):
    reservation = await trips.create_reservation(START_AT, END_AT)

    await trips.record_check(check_type, measured_at, reservation if is_linked else None)

    covering_check = (await trips.get_reservation(reservation))[f"{check_type}_check"]
    assert (covering_check is not None) == is_covered


async def test_window_lengths_come_from_the_organization(trips, session, organization):
    organization.pre_window_min = 30
    organization.post_window_min = 120
    await session.commit()

    reservation = await trips.create_reservation(START_AT, END_AT)

    assert parse_time(reservation["pre_window"]["opens_at"]) == START_AT - 30 * MINUTE
    assert parse_time(reservation["post_window"]["closes_at"]) == END_AT + 2 * HOUR


async def test_check_of_the_other_type_does_not_cover(trips):
    reservation = await trips.create_reservation(START_AT, END_AT)

    await trips.record_check("post", START_AT, reservation)

    assert (await trips.get_reservation(reservation))["pre_check"] is None


async def test_check_of_another_driver_does_not_cover(trips, session, organization):
    other_driver = await create_user(session, organization)
    reservation = await trips.create_reservation(START_AT, END_AT, driver=other_driver)

    await trips.record_check("pre", START_AT, reservation)

    assert (await trips.get_reservation(reservation))["pre_check"] is None


async def test_check_recorded_before_the_booking_covers(trips):
    check = await trips.record_check("pre", START_AT)

    reservation = await trips.create_reservation(START_AT, END_AT)

    assert reservation["pre_check"]["id"] == check["id"]


async def test_latest_measured_check_is_shown_whatever_the_upload_order(trips):
    reservation = await trips.create_reservation(START_AT, END_AT)
    latest_check = await trips.record_check("pre", START_AT, reservation)

    await trips.record_check("pre", START_AT - 20 * MINUTE, reservation)

    assert (await trips.get_reservation(reservation))["pre_check"]["id"] == latest_check["id"]


async def test_clock_set_ahead_does_not_cover_a_future_window(trips, now):
    reservation = await trips.create_reservation(now + 5 * HOUR)

    await trips.record_check("pre", now + 5 * HOUR, reservation)

    assert (await trips.get_reservation(reservation))["pre_check"] is None


async def test_one_check_covers_every_window_that_contains_it(trips, session, organization):
    first = await trips.create_reservation(START_AT, START_AT + 30 * MINUTE)
    second = await trips.create_reservation(
        START_AT + 30 * MINUTE, vehicle=await create_vehicle(session, organization)
    )

    check = await trips.record_check("pre", START_AT, first)

    assert (await trips.get_reservation(second))["pre_check"]["id"] == check["id"]
