from clearstart.local_time import get_today
from tests.support.trips import DAY, HOUR, MINUTE


async def list_missed_checks(admin_client, **params):
    response = await admin_client.get("/admin/missed-checks", params=params)
    return response.raise_for_status().json()["items"]


async def test_open_miss_shows_its_reservation_and_window(trips, admin_client, now):
    reservation = await trips.create_reservation(now - HOUR)

    [miss] = await list_missed_checks(admin_client, state="open")

    assert (miss["kind"], miss["reservation"]) == ("missed_pre", reservation)
    assert miss["window"] == reservation["pre_window"]


async def test_early_return_is_shown_beside_the_miss(trips, admin_client, now):
    await trips.record_check("pre", now - 6 * HOUR)
    early_check = await trips.record_check("post", now - 3 * HOUR)
    await trips.record_check("post", now - DAY)
    await trips.create_reservation(now - 6 * HOUR, now - 2 * HOUR)

    [miss] = await list_missed_checks(admin_client)

    [check] = miss["nearby_checks"]
    assert (check["id"], check["is_inside_window"]) == (early_check["id"], False)


async def test_late_upload_closes_the_miss_and_is_shown_beside_it(trips, admin_client, now):
    await trips.create_reservation(now - HOUR)
    late_check = await trips.record_check("pre", now - 65 * MINUTE)

    [miss] = await list_missed_checks(admin_client, state="closed")

    [check] = miss["nearby_checks"]
    assert (check["id"], check["is_inside_window"]) == (late_check["id"], True)
    assert await list_missed_checks(admin_client, state="open") == []


async def test_acknowledged_miss_shows_who_closed_it_and_why(trips, admin_client, now):
    await trips.create_reservation(now - HOUR)
    [miss] = await list_missed_checks(admin_client)
    await admin_client.post(f"/admin/alerts/{miss['id']}/acknowledge", json={"notes": "Off sick."})

    [miss] = await list_missed_checks(admin_client, state="closed")

    assert (miss["acknowledged_by"]["display_name"], miss["notes"]) == ("Ken Sato", "Off sick.")


async def test_dates_filter_by_the_day_of_the_alert(trips, admin_client, now):
    await trips.create_reservation(now - HOUR)
    today = get_today("Asia/Tokyo")

    assert len(await list_missed_checks(admin_client, date_from=today, date_to=today)) == 1
    assert await list_missed_checks(admin_client, date_to=today - DAY) == []
    assert await list_missed_checks(admin_client, date_from=today + DAY) == []


async def test_detection_is_not_listed(trips, admin_client, now):
    await trips.record_check("pre", now, value_raw="0.20")

    assert await list_missed_checks(admin_client) == []
