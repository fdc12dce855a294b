from clearstart.checks.enums import CheckResult, CheckType
from clearstart.local_time import get_day_start, get_today
from tests.support.builders import (
    create_check,
    create_detector,
    create_organization,
    create_user,
    create_vehicle,
)
from tests.support.trips import DAY, HOUR, MICROSECOND, MINUTE, parse_time


async def get_totals(admin_client, *names):
    dashboard = (await admin_client.get("/admin/dashboard")).raise_for_status().json()
    return [dashboard[name] for name in names]


async def test_checks_count_from_the_organizations_midnight(
    admin_client, session, driver, detector
):
    midnight = get_day_start(get_today("Asia/Tokyo"), "Asia/Tokyo")
    await create_check(session, driver, detector, measured_at=midnight - MICROSECOND)
    await create_check(session, driver, detector, measured_at=midnight)
    await create_check(session, driver, detector, result=CheckResult.DETECTED)
    await create_check(session, driver, detector, type=CheckType.POST)

    totals = await get_totals(
        admin_client, "check_count", "pre_check_count", "post_check_count", "detected_count"
    )

    assert totals == [3, 2, 1, 1]


async def test_checks_of_another_organization_do_not_count(admin_client, session):
    organization = await create_organization(session)
    driver = await create_user(session, organization)
    await create_check(session, driver, await create_detector(session, organization))

    assert await get_totals(admin_client, "check_count") == [0]


async def test_unacknowledged_detection_counts_past_midnight(trips, admin_client, now):
    await trips.record_check("pre", now - 2 * DAY, value_raw="0.20")

    assert await get_totals(admin_client, "detected_count", "unacknowledged_count") == [0, 1]


async def test_trip_under_way_without_a_pre_check_counts(trips, admin_client, now):
    await trips.create_reservation(now - HOUR, now + 3 * HOUR)

    totals = await get_totals(
        admin_client, "missed_count", "open_missed_count", "driving_without_check_count"
    )

    assert totals == [1, 1, 1]


async def test_late_upload_clears_the_missed_totals(trips, admin_client, now):
    await trips.create_reservation(now - HOUR, now + 3 * HOUR)
    await trips.record_check("pre", now - HOUR)

    totals = await get_totals(
        admin_client, "missed_count", "open_missed_count", "driving_without_check_count"
    )

    assert totals == [0, 0, 0]


async def test_due_soon_counts_uncovered_starts_and_ends_within_an_hour(
    trips, admin_client, session, organization, now
):
    periods = [
        (now - 5 * MINUTE, now + 3 * HOUR),
        (now - 2 * HOUR, now + 20 * MINUTE),
        (now + 40 * MINUTE, now + 3 * HOUR),
        (now + 70 * MINUTE, now + 3 * HOUR),
    ]
    for start_at, end_at in periods:
        await trips.create_reservation(
            start_at,
            end_at,
            driver=await create_user(session, organization),
            vehicle=await create_vehicle(session, organization),
        )
    await trips.record_check("pre", now, await trips.create_reservation(now + 10 * MINUTE))

    count, next_due_at = await get_totals(admin_client, "due_soon_count", "next_due_at")

    assert (count, parse_time(next_due_at)) == (3, now + 20 * MINUTE)


async def test_only_submitted_logs_count(trips, admin_client, now):
    await trips.create_log(now - DAY, "submitted")
    await trips.create_log(now - 2 * DAY, "approved")

    assert await get_totals(admin_client, "submitted_log_count") == [1]
