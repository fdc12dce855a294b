import asyncio

from clearstart.reservations.tasks import refresh_due_reservations
from tests.support.trips import HOUR, MICROSECOND, MINUTE, parse_time


async def test_future_reservation_is_booked(trips, now):
    reservation = await trips.create_reservation(now + HOUR)

    assert (reservation["status"], reservation["in_use_at"]) == ("booked", None)


async def test_first_not_detected_pre_check_starts_the_trip(trips, now):
    reservation = await trips.create_reservation(now + 30 * MINUTE)

    await trips.record_check("pre", now - 10 * MINUTE, reservation)
    await trips.record_check("pre", now - 5 * MINUTE, reservation)

    reservation = await trips.get_reservation(reservation)
    assert reservation["status"] == "in_use"
    assert parse_time(reservation["in_use_at"]) == now - 10 * MINUTE
    assert not reservation["is_driving_without_check"]


async def test_detected_pre_check_leaves_the_reservation_booked(trips, now):
    reservation = await trips.create_reservation(now + 30 * MINUTE)

    await trips.record_check("pre", now, reservation, value_raw="0.20")

    reservation = await trips.get_reservation(reservation)
    assert (reservation["status"], reservation["pre_check"]["result"]) == ("booked", "detected")


async def test_trip_after_only_a_detected_pre_check_is_driving_without_check(trips, now):
    reservation = await trips.create_reservation(now - 5 * MINUTE)

    await trips.record_check("pre", now - 10 * MINUTE, reservation, value_raw="0.20")

    assert (await trips.get_reservation(reservation))["is_driving_without_check"]


async def test_start_time_starts_the_trip_without_a_check(trips, task_context, now):
    reservation = await trips.create_reservation(now + HOUR)

    await refresh_due_reservations(task_context, now + HOUR + MICROSECOND)

    reservation = await trips.get_reservation(reservation)
    assert reservation["status"] == "in_use"
    assert reservation["in_use_at"] == reservation["start_at"]
    assert reservation["is_driving_without_check"]


async def test_end_time_ends_the_trip_without_a_check(trips, task_context, now):
    reservation = await trips.create_reservation(now - HOUR, now + HOUR)

    await refresh_due_reservations(task_context, now + HOUR + MICROSECOND)

    reservation = await trips.get_reservation(reservation)
    assert (reservation["status"], reservation["returned_at"]) == (
        "returned",
        reservation["end_at"],
    )


async def test_post_check_ends_the_trip(trips, now):
    reservation = await trips.create_reservation(now - HOUR, now + 10 * MINUTE)

    await trips.record_check("post", now)

    reservation = await trips.get_reservation(reservation)
    assert (reservation["status"], parse_time(reservation["returned_at"])) == ("returned", now)


async def test_early_return_ends_the_trip_without_covering_the_window(trips, now):
    reservation = await trips.create_reservation(now - HOUR, now + 3 * HOUR)

    await trips.record_check("post", now, reservation)

    reservation = await trips.get_reservation(reservation)
    assert (reservation["status"], reservation["post_check"]) == ("returned", None)


async def test_pre_check_after_an_early_return_resumes_the_trip(trips, now):
    reservation = await trips.create_reservation(now - HOUR, now + 3 * HOUR)
    await trips.record_check("post", now - 10 * MINUTE, reservation)

    await trips.record_check("pre", now, reservation)

    assert (await trips.get_reservation(reservation))["status"] == "in_use"


async def test_pre_check_for_the_previous_trip_does_not_start_the_next(trips, now):
    first = await trips.create_reservation(now, now + 30 * MINUTE)
    second = await trips.create_reservation(now + 30 * MINUTE)

    await trips.record_check("pre", now, first)

    assert (await trips.get_reservation(second))["status"] == "booked"


async def test_post_check_for_the_previous_trip_does_not_end_the_next(trips, now):
    first = await trips.create_reservation(now - HOUR, now - 5 * MINUTE)
    second = await trips.create_reservation(now - 5 * MINUTE, now + 10 * MINUTE)

    await trips.record_check("post", now, first)

    assert (await trips.get_reservation(second))["status"] == "in_use"


async def test_check_does_not_revive_a_cancelled_reservation(trips, now):
    reservation = await trips.create_reservation(now + 30 * MINUTE)
    await trips.cancel_reservation(reservation)

    await trips.record_check("pre", now, reservation)

    assert (await trips.get_reservation(reservation))["status"] == "cancelled"


async def test_simultaneous_checks_on_one_reservation_both_count(trips, now):
    reservation = await trips.create_reservation(now - 2 * HOUR, now)

    await asyncio.gather(
        trips.record_check("pre", now - 2 * HOUR, reservation),
        trips.record_check("post", now, reservation),
    )

    reservation = await trips.get_reservation(reservation)
    assert reservation["pre_check"] is not None
    assert reservation["post_check"] is not None


async def test_status_change_by_the_clock_is_published_to_the_driver(
    trips, task_context, published_events, driver, now
):
    reservation = await trips.create_reservation(now + HOUR)
    earlier_event_count = len(await published_events.collect())

    await refresh_due_reservations(task_context, now + HOUR + MINUTE)

    [event] = (await published_events.collect())[earlier_event_count:]
    assert (event.type, str(event.id)) == ("reservation.updated", reservation["id"])
    assert event.user_id == driver.id
