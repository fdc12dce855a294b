from uuid import uuid4

import pytest

from tests.support.builders import create_user
from tests.support.trips import DAY, parse_time

START_AT = parse_time("2025-06-02T05:00+09:00")


@pytest.fixture
async def logs(trips):
    """One log a day from 2 June, in each status."""
    statuses = ("approved", "returned", "submitted", "draft")
    return [
        await trips.create_log(START_AT + index * DAY, status)
        for index, status in enumerate(statuses)
    ]


async def list_statuses(client, path, **params):
    return [log["status"] for log in (await client.get(path, params=params)).json()["items"]]


async def test_driver_pages_through_logs_newest_first(logs, driver_client):
    first_page = (await driver_client.get("/logs", params={"limit": 3})).json()
    second_page = (
        await driver_client.get("/logs", params={"cursor": first_page["next_cursor"]})
    ).json()

    assert first_page["items"] + second_page["items"] == logs[::-1]
    assert second_page["next_cursor"] is None


async def test_driver_filters_by_status(logs, driver_client):
    assert await list_statuses(driver_client, "/logs", status="returned") == ["returned"]


async def test_another_driver_cannot_reach_a_log(trips, create_client, session, organization):
    log = await trips.create_log(START_AT)
    client = await create_client(await create_user(session, organization))

    assert await list_statuses(client, "/logs") == []
    assert (await client.put(f"/logs/{log['id']}", json={})).status_code == 404


@pytest.mark.parametrize(
    ("params", "expected_statuses"),
    [
        ({}, ["submitted", "returned", "approved"]),
        ({"status": "approved"}, ["approved"]),
        ({"date_from": "2025-06-03", "date_to": "2025-06-03"}, ["returned"]),
        ({"vehicle_id": str(uuid4())}, []),
    ],
)
async def test_administrator_filters_logs(logs, admin_client, params, expected_statuses):
    assert await list_statuses(admin_client, "/admin/logs", **params) == expected_statuses


@pytest.mark.parametrize(
    ("previous_status", "odo_start", "expected_gap_km"),
    [
        ("approved", 5077, 37),
        ("submitted", 5077, 37),
        ("approved", 5040, None),
        ("approved", 5030, None),
        ("draft", 5077, None),
        ("returned", 5077, None),
    ],
)
async def test_gap_is_measured_from_the_previous_reported_log(
    trips, admin_client, previous_status, odo_start, expected_gap_km
):
    await trips.create_log(START_AT, previous_status, odo_end=5040)
    log = await trips.create_log(START_AT + DAY, "submitted", odo_start=odo_start, odo_end=5200)

    response = await admin_client.get(f"/admin/logs/{log['id']}")

    assert response.json()["odometer_gap_km"] == expected_gap_km


async def test_first_log_of_a_vehicle_has_no_gap(trips, admin_client):
    await trips.create_log(START_AT, "submitted", odo_start=5020)

    [log] = (await admin_client.get("/admin/logs")).json()["items"]

    assert log["odometer_gap_km"] is None
