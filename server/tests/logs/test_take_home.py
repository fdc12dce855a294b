import pytest

from clearstart.reservations.tasks import refresh_due_reservations
from tests.support.builders import create_user, create_vehicle
from tests.support.trips import DAY, HOUR, MICROSECOND, parse_time

OPEN_CONFLICT = ("take_home_conflict", "open")
RESOLVED_CONFLICT = ("take_home_conflict", "resolved")


@pytest.fixture
async def log(trips, now):
    """The draft of a reservation that ended an hour ago."""
    return await trips.create_log(now - 3 * HOUR)


@pytest.fixture
async def colleague(session, organization):
    return await create_user(session, organization)


async def declare_take_home(trips, log, return_at):
    return await trips.put_log(log, take_home=True, take_home_return_at=return_at.isoformat())


async def test_take_home_puts_a_returned_reservation_back_in_use(trips, log, now):
    await declare_take_home(trips, log, now + DAY)

    reservation = await trips.get_reservation(log["reservation"])
    assert (reservation["status"], reservation["returned_at"]) == ("in_use", None)
    assert parse_time(reservation["take_home_return_at"]) == now + DAY


async def test_post_check_does_not_end_a_take_home(trips, now):
    reservation = await trips.create_reservation(now - HOUR, now + HOUR / 6)
    await trips.record_check("pre", now - HOUR, reservation)
    await declare_take_home(trips, (await trips.list_logs())[0], now + DAY)

    await trips.record_check("post", now, reservation)

    assert (await trips.get_reservation(reservation))["status"] == "in_use"


async def test_take_home_ends_at_its_return_time(trips, log, task_context, now):
    await declare_take_home(trips, log, now + DAY)

    await refresh_due_reservations(task_context, now + DAY + MICROSECOND)

    reservation = await trips.get_reservation(log["reservation"])
    assert reservation["status"] == "returned"
    assert parse_time(reservation["returned_at"]) == now + DAY


async def test_withdrawing_a_take_home_returns_the_reservation(trips, log, now):
    await declare_take_home(trips, log, now + DAY)

    await trips.put_log(log, take_home=False, take_home_return_at=(now + DAY).isoformat())

    reservation = await trips.get_reservation(log["reservation"])
    assert (reservation["status"], reservation["take_home_return_at"]) == ("returned", None)


@pytest.mark.parametrize("delay", [-HOUR, 0 * HOUR, 31 * DAY + MICROSECOND])
async def test_return_time_out_of_range_changes_nothing(trips, log, delay):
    response = await declare_take_home(trips, log, parse_time(log["reservation"]["end_at"]) + delay)

    assert list(response.json()["fields"]) == ["take_home_return_at"]
    assert await trips.get_log(log) == log


async def test_log_with_a_return_time_can_be_submitted(trips, log, now):
    await declare_take_home(trips, log, now + DAY)

    assert (await trips.submit_log(log)).json()["status"] == "submitted"


async def test_take_home_appears_on_the_timeline_of_later_days(trips, admin_client):
    log = await trips.create_log(parse_time("2025-06-06T15:00+09:00"))
    await declare_take_home(trips, log, parse_time("2025-06-09T08:00+09:00"))

    response = await admin_client.get("/admin/timeline", params={"date": "2025-06-09"})

    assert response.json()["items"][0]["reservations"][0]["id"] == log["reservation"]["id"]


async def test_booking_a_vehicle_taken_home_names_holder_and_return_time(trips, colleague):
    log = await trips.create_log(parse_time("2025-06-06T15:00+09:00"))
    await declare_take_home(trips, log, parse_time("2025-06-09T08:00+09:00"))

    response = await trips.post_booking(parse_time("2025-06-09T07:00+09:00"), driver=colleague)

    assert response.status_code == 409
    assert response.json()["fields"] == {
        "vehicle_id": "Aiko Tanaka has taken Hiace 1 home until Mon 9 Jun 2025, 08:00 JST."
    }


async def test_vehicle_can_be_booked_from_its_return_time(trips, log, colleague, now):
    await declare_take_home(trips, log, now + DAY)

    assert (await trips.post_booking(now + DAY, driver=colleague)).status_code == 201


async def test_holder_can_be_booked_on_another_vehicle(trips, log, session, organization, now):
    await declare_take_home(trips, log, now + DAY)
    vehicle = await create_vehicle(session, organization)

    assert (await trips.post_booking(now + HOUR, vehicle=vehicle)).status_code == 201


async def test_take_home_that_ends_as_the_next_booking_starts_raises_no_alert(
    trips, log, colleague, now
):
    await trips.create_reservation(now + DAY, driver=colleague)

    await declare_take_home(trips, log, now + DAY)

    assert await trips.list_alerts(kind="take_home_conflict") == []


class TestCollisionWithLaterReservation:
    @pytest.fixture
    async def later_reservation(self, trips, log, colleague, now):
        reservation = await trips.create_reservation(now + 12 * HOUR, driver=colleague)
        (await declare_take_home(trips, log, now + DAY)).raise_for_status()
        return reservation

    async def test_alerts_on_the_later_reservation(self, admin_client, later_reservation):
        response = await admin_client.get("/admin/alerts", params={"kind": "take_home_conflict"})

        [alert] = response.json()["items"]
        assert alert["reservation"]["id"] == later_reservation["id"]

    async def test_earlier_return_resolves_the_alert(self, trips, log, later_reservation, now):
        await declare_take_home(trips, log, now + 11 * HOUR)

        assert await trips.list_alerts(kind="take_home_conflict") == [RESOLVED_CONFLICT]

    async def test_another_vehicle_resolves_the_alert(
        self, trips, later_reservation, colleague, session, organization, now
    ):
        vehicle = await create_vehicle(session, organization)

        await trips.put_booking(
            later_reservation, now + 12 * HOUR, driver=colleague, vehicle=vehicle
        )

        assert await trips.list_alerts(kind="take_home_conflict") == [RESOLVED_CONFLICT]

    async def test_cancelling_resolves_the_alert(self, trips, later_reservation):
        await trips.cancel_reservation(later_reservation)

        assert await trips.list_alerts(kind="take_home_conflict") == [RESOLVED_CONFLICT]

    async def test_later_reservation_can_still_be_extended(
        self, trips, later_reservation, colleague, now
    ):
        response = await trips.put_booking(
            later_reservation, now + 12 * HOUR, now + 20 * HOUR, driver=colleague
        )

        assert response.status_code == 200
        assert await trips.list_alerts(kind="take_home_conflict") == [OPEN_CONFLICT]
