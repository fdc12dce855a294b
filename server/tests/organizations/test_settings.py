import pytest

from clearstart.reservations.tasks import refresh_due_reservations
from tests.support.trips import DAY, HOUR, parse_time


async def put_settings(admin_client, **overrides):
    settings = (await admin_client.get("/admin/settings")).json()
    return await admin_client.put("/admin/settings", json=settings | overrides)


@pytest.mark.parametrize(
    ("field_name", "typed_value", "expected_value"),
    [
        ("threshold_mg_l", "０,１５", "0.150"),
        ("time_zone", " europe/paris ", "Europe/Paris"),
        ("contact_phone", "０３ー５５５５ー０１００", "03-5555-0100"),
        ("contact_phone", " ", None),
        ("alert_recipients", ["Depot@Example.com ", "depot@example.com"], ["depot@example.com"]),
    ],
)
async def test_typed_value_is_stored_normalized(
    admin_client, field_name, typed_value, expected_value
):
    await put_settings(admin_client, **{field_name: typed_value})

    assert (await admin_client.get("/admin/settings")).json()[field_name] == expected_value


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("threshold_mg_l", "-0.01"),
        ("threshold_mg_l", "2"),
        ("threshold_mg_l", "0.1499"),
        ("pre_window_min", -1),
        ("post_window_min", 721),
        ("time_zone", "Tokyo"),
        ("contact_phone", "call Ken"),
        ("alert_recipients", ["depot"]),
    ],
)
async def test_invalid_value_is_refused_at_its_field(admin_client, field_name, value):
    response = await put_settings(admin_client, **{field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


async def test_change_is_published_to_every_user(admin_client, published_events):
    await put_settings(admin_client, log_plan=False)

    [event] = await published_events.collect()
    assert (event.type, event.is_for_all_users) == ("settings.updated", True)


async def test_window_settings_apply_to_upcoming_reservations(trips, admin_client, now):
    reservation = await trips.create_reservation(now + DAY, now + DAY + HOUR)

    await put_settings(admin_client, pre_window_min=120, post_window_min=180)

    reservation = await trips.get_reservation(reservation)
    assert parse_time(reservation["pre_window"]["opens_at"]) == now + DAY - 2 * HOUR
    assert parse_time(reservation["post_window"]["closes_at"]) == now + DAY + 4 * HOUR


async def test_window_settings_leave_closed_windows(trips, admin_client, now):
    reservation = await trips.create_reservation(now - 4 * HOUR)

    await put_settings(admin_client, pre_window_min=720, post_window_min=720)

    assert await trips.get_reservation(reservation) == reservation


async def test_shorter_window_keeps_a_check_that_covered_it(trips, admin_client, task_context, now):
    reservation = await trips.create_reservation(now + HOUR / 2)
    await trips.record_check("pre", now, reservation)

    await put_settings(admin_client, pre_window_min=5, post_window_min=5)
    await refresh_due_reservations(task_context)

    assert (await trips.get_reservation(reservation))["pre_check"] is not None


async def test_longer_window_counts_an_earlier_check(trips, admin_client, task_context, now):
    reservation = await trips.create_reservation(now + 2 * HOUR)
    await trips.record_check("pre", now, reservation)

    await put_settings(admin_client, pre_window_min=180)
    await refresh_due_reservations(task_context)

    assert (await trips.get_reservation(reservation))["pre_check"] is not None
