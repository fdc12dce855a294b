import pytest

from tests.support.builders import create_user, create_vehicle
from tests.support.trips import DAY, HOUR, MINUTE, parse_time

START_AT = parse_time("2040-01-09T09:00+09:00")


async def list_days(driver_client, days):
    """Return those of days on which the driver has a reservation."""
    return [
        day
        for day in days
        if (await driver_client.get("/reservations", params={"date": day})).json()["items"]
    ]


async def list_ids(client, path, **params):
    return [item["id"] for item in (await client.get(path, params=params)).json()["items"]]


async def list_timeline_names(admin_client, **params):
    response = await admin_client.get("/admin/timeline", params=params)
    return [row["vehicle"]["name"] for row in response.json()["items"]]


@pytest.mark.parametrize(
    ("start_at", "end_at", "expected_days"),
    [
        pytest.param("2040-01-08T20:00Z", "2040-01-08T22:00Z", ["2040-01-09"], id="05:00 in Tokyo"),
        pytest.param(
            "2040-01-09T22:00+09:00",
            "2040-01-10T06:00+09:00",
            ["2040-01-09", "2040-01-10"],
            id="overnight",
        ),
        pytest.param(
            "2040-01-09T00:00+09:00", "2040-01-10T00:00+09:00", ["2040-01-09"], id="whole day"
        ),
    ],
)
async def test_reservation_appears_on_the_local_days_that_it_overlaps(
    trips, driver_client, start_at, end_at, expected_days
):
    await trips.create_reservation(parse_time(start_at), parse_time(end_at))

    days = await list_days(driver_client, ["2040-01-08", "2040-01-09", "2040-01-10"])

    assert days == expected_days


@pytest.mark.parametrize(
    ("start_at", "expected_day"),
    [
        pytest.param("2025-03-10T00:10-04:00", "2025-03-10", id="after a 23-hour day"),
        pytest.param("2025-11-02T23:10-05:00", "2025-11-02", id="end of a 25-hour day"),
    ],
)
async def test_days_follow_a_daylight_saving_change(
    trips, driver_client, session, organization, start_at, expected_day
):
    organization.time_zone = "America/New_York"
    await session.commit()
    await trips.create_reservation(parse_time(start_at), parse_time(start_at) + 30 * MINUTE)

    days = await list_days(driver_client, ["2025-03-09", "2025-03-10", "2025-11-02", "2025-11-03"])

    assert days == [expected_day]


async def test_window_keeps_its_length_across_a_daylight_saving_change(
    trips, session, organization
):
    organization.time_zone = "America/New_York"
    await session.commit()

    reservation = await trips.create_reservation(parse_time("2025-03-09T03:30-04:00"))

    assert parse_time(reservation["pre_window"]["opens_at"]) == parse_time("2025-03-09T01:30-05:00")


async def test_longest_reservation_appears_on_its_last_day(trips, driver_client):
    await trips.create_reservation(START_AT, START_AT + 31 * DAY)

    assert await list_days(driver_client, ["2040-02-09", "2040-02-10"]) == ["2040-02-09"]


async def test_driver_list_defaults_to_today(trips, driver_client, now):
    reservation = await trips.create_reservation(now - HOUR)
    await trips.create_reservation(now + 2 * DAY)

    assert await list_ids(driver_client, "/reservations") == [reservation["id"]]


async def test_driver_list_omits_cancelled_and_other_drivers_reservations(
    trips, driver_client, session, organization
):
    await trips.cancel_reservation(await trips.create_reservation(START_AT))
    await trips.create_reservation(START_AT, driver=await create_user(session, organization))

    assert await list_ids(driver_client, "/reservations", date="2040-01-09") == []


async def test_admin_list_without_a_date_starts_today(trips, admin_client, now):
    await trips.create_reservation(now - 2 * DAY)
    later = await trips.create_reservation(now + 2 * DAY)
    current = await trips.create_reservation(now)

    assert await list_ids(admin_client, "/admin/reservations") == [current["id"], later["id"]]


async def test_admin_list_filters_by_vehicle_driver_and_search(
    trips, admin_client, session, organization
):
    driver = await create_user(session, organization, display_name="Yuna Hara")
    vehicle = await create_vehicle(session, organization, name="Canter 3")
    await trips.create_reservation(START_AT)
    reservation = await trips.create_reservation(START_AT, driver=driver, vehicle=vehicle)

    for params in (
        {"vehicle_id": str(vehicle.id)},
        {"driver_id": str(driver.id)},
        {"search": " YUNA "},
        {"search": "ｃａｎｔｅｒ"},
    ):
        assert await list_ids(admin_client, "/admin/reservations", **params) == [reservation["id"]]


async def test_timeline_groups_the_days_reservations_by_vehicle(trips, admin_client):
    second = await trips.create_reservation(START_AT + 3 * HOUR)
    first = await trips.create_reservation(START_AT)
    await trips.cancel_reservation(await trips.create_reservation(START_AT + 6 * HOUR))
    await trips.create_reservation(START_AT + DAY)

    page = (await admin_client.get("/admin/timeline", params={"date": "2040-01-09"})).json()

    assert page == {
        "items": [{"vehicle": first["vehicle"], "reservations": [first, second]}],
        "total": 1,
    }


async def test_timeline_puts_detections_then_unchecked_trips_first(
    trips, admin_client, session, organization
):
    start_at = parse_time("2025-06-02T09:00+09:00")
    for index, (name, value_raw) in enumerate([("A", "0.00"), ("B", None), ("C", "0.20")]):
        vehicle = await create_vehicle(session, organization, name=name)
        await trips.create_reservation(start_at + 3 * index * HOUR, vehicle=vehicle)
        if value_raw:
            await trips.record_check("pre", start_at + 3 * index * HOUR, value_raw=value_raw)

    assert await list_timeline_names(admin_client, date="2025-06-02") == ["C", "B", "A"]


@pytest.mark.parametrize(
    "params", [{"search": "yuna"}, {"search": "probox"}, {"page": 2, "page_size": 1}]
)
async def test_timeline_searches_and_pages_by_vehicle(
    trips, admin_client, session, organization, params
):
    await trips.create_reservation(START_AT)
    await trips.create_reservation(
        START_AT,
        driver=await create_user(session, organization, display_name="Yuna Hara"),
        vehicle=await create_vehicle(session, organization, name="Probox 2"),
    )

    assert await list_timeline_names(admin_client, date="2040-01-09", **params) == ["Probox 2"]
