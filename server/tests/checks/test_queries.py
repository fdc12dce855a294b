from datetime import datetime, timedelta

import pytest

from clearstart.checks.queries import MAX_SEARCH_BRANCHES
from clearstart.database import get_current_time
from tests.support.builders import create_check, create_user, create_vehicle

NOW = get_current_time()


async def list_ids(client, path="/admin/checks", **params):
    """Return the ids on every page."""
    ids = []
    while True:
        page = (await client.get(path, params=params)).json()
        ids.extend(item["id"] for item in page["items"])
        if page["next_cursor"] is None:
            return ids
        params["cursor"] = page["next_cursor"]


def get_ids(*checks):
    return [str(check.id) for check in checks]


@pytest.fixture
def add_check(session, driver, detector):
    async def add_check(driver=driver, **overrides):
        values = {"face_photo_key": "face.jpg"} | overrides
        return await create_check(session, driver, detector, **values)

    return add_check


async def test_history_is_newest_first(driver_client, add_check):
    newer_check = await add_check(measured_at=NOW)
    older_check = await add_check(measured_at=NOW - timedelta(days=1))

    assert await list_ids(driver_client, "/checks", limit=1) == get_ids(newer_check, older_check)


async def test_paging_lists_simultaneous_checks_once_each(admin_client, add_check):
    checks = [await add_check(measured_at=NOW) for _ in range(5)]

    assert await list_ids(admin_client, limit=2) == sorted(get_ids(*checks), reverse=True)


async def test_malformed_cursor_names_field(admin_client):
    response = await admin_client.get("/admin/checks", params={"cursor": "２ページ"})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["cursor"])


async def test_dates_are_days_in_organization_time_zone(admin_client, add_check):
    times = ["09T23:59:59", "10T00:00:00", "10T23:59:59", "11T00:00:00"]
    checks = [
        await add_check(measured_at=datetime.fromisoformat(f"2026-03-{time}+09:00"))
        for time in times
    ]

    ids = await list_ids(admin_client, date_from="2026-03-10", date_to="2026-03-10")

    assert ids == get_ids(checks[2], checks[1])


async def test_check_from_future_counts_on_day_received(admin_client, add_check):
    received_at = datetime.fromisoformat("2026-03-10T12:00+09:00")
    check = await add_check(measured_at=received_at + timedelta(days=1), received_at=received_at)

    assert await list_ids(admin_client, date_to="2026-03-10") == get_ids(check)


@pytest.mark.parametrize(
    ("marker", "overrides"),
    [
        ("corrected", {"ocr_corrected": True}),
        ("no_location", {"lat": None, "lng": None}),
        ("received_late", {"measured_at": NOW - timedelta(minutes=16), "received_at": NOW}),
        ("clock_skew", {"clock_skew_seconds": -301}),
        ("clock_skew", {"measured_at": NOW + timedelta(minutes=6), "received_at": NOW}),
        ("photo_missing", {"face_photo_key": None}),
        ("photo_missing", {"method": "ocr"}),
    ],
)
async def test_marker_is_shown_and_filters(admin_client, add_check, marker, overrides):
    await add_check(clock_skew_seconds=300)
    check = await add_check(**overrides)

    items = (await admin_client.get("/admin/checks", params={"marker": marker})).json()["items"]

    assert [(item["id"], item["markers"]) for item in items] == [(str(check.id), [marker])]


@pytest.mark.parametrize("result", ["detected", "not_detected"])
async def test_result_filters(admin_client, add_check, result):
    checks = {name: await add_check(result=name) for name in ("detected", "not_detected")}

    assert await list_ids(admin_client, result=result) == get_ids(checks[result])


async def test_driver_filters(admin_client, admin, driver, add_check):
    await add_check(driver=admin)
    check = await add_check()

    assert await list_ids(admin_client, driver_id=str(driver.id)) == get_ids(check)


async def test_vehicle_filters(session, organization, admin_client, add_check):
    vehicle = await create_vehicle(session, organization)
    await add_check()
    check = await add_check(vehicle_id=vehicle.id)

    assert await list_ids(admin_client, vehicle_id=str(vehicle.id)) == get_ids(check)


@pytest.mark.parametrize("namesake_count", [0, MAX_SEARCH_BRANCHES])
async def test_search_matches_driver_or_vehicle_once(
    session, organization, admin, admin_client, add_check, namesake_count
):
    for _ in range(namesake_count):
        await create_user(session, organization, display_name="Jun Tanaka")
    vehicle = await create_vehicle(session, organization, name="Tanaka Foods van")
    await add_check(driver=admin)
    checks = [
        await add_check(),
        await add_check(driver=admin, vehicle_id=vehicle.id),
        await add_check(vehicle_id=vehicle.id),
    ]

    ids = await list_ids(admin_client, search=" ＴＡＮＡＫＡ ", limit=1)

    assert ids == get_ids(*reversed(checks))


@pytest.mark.parametrize("search", ["%", "_", "'", "\x00nobody"])
async def test_search_treats_special_characters_as_text(admin_client, add_check, search):
    await add_check()

    assert await list_ids(admin_client, search=search) == []


async def test_confirmation_appears_in_details(admin_client, add_check):
    check = await add_check()
    payload = {"method": "video_call", "instructions": "Drive with care", "notes": ""}

    response = await admin_client.post(f"/admin/checks/{check.id}/confirmations", json=payload)

    details = (await admin_client.get(f"/admin/checks/{check.id}")).json()
    assert details["confirmations"] == [response.json()]
    assert response.json()["confirmer"]["display_name"] == "Ken Sato"


async def test_confirmed_check_leaves_unconfirmed_filter(admin_client, add_check):
    confirmed_check, unconfirmed_check = await add_check(), await add_check()

    await admin_client.post(
        f"/admin/checks/{confirmed_check.id}/confirmations", json={"method": "in_person"}
    )

    assert await list_ids(admin_client, marker="unconfirmed") == get_ids(unconfirmed_check)
