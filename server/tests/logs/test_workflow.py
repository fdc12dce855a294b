import asyncio

import pytest

from tests.support.trips import DAY, parse_time

STATUSES = ("draft", "submitted", "approved", "returned")
ACTIONS = ("put_log", "submit_log", "approve_log", "return_log")
ALLOWED_TRANSITIONS = {
    ("draft", "put_log"): ("draft", "log.updated"),
    ("draft", "submit_log"): ("submitted", "log.submitted"),
    ("returned", "put_log"): ("returned", "log.updated"),
    ("returned", "submit_log"): ("submitted", "log.submitted"),
    ("submitted", "approve_log"): ("approved", "log.approved"),
    ("submitted", "return_log"): ("returned", "log.returned"),
}
REFUSED_TRANSITIONS = [
    (status, action)
    for status in STATUSES
    for action in ACTIONS
    if (status, action) not in ALLOWED_TRANSITIONS
]


async def get_odometer(admin_client, vehicle):
    return (await admin_client.get(f"/admin/vehicles/{vehicle.id}")).json()["odometer_km"]


@pytest.mark.parametrize(("status", "action"), list(ALLOWED_TRANSITIONS))
async def test_allowed_transition_sets_the_status_and_notifies_the_driver(
    trips, published_events, driver, now, status, action
):
    log = await trips.create_log(now - DAY, status)

    response = await getattr(trips, action)(log)

    event = (await published_events.collect())[-1]
    assert (response.json()["status"], event.type) == ALLOWED_TRANSITIONS[status, action]
    assert event.user_id == driver.id


@pytest.mark.parametrize(("status", "action"), REFUSED_TRANSITIONS)
async def test_refused_transition_changes_nothing(trips, now, status, action):
    log = await trips.create_log(now - DAY, status, destination="Kawasaki")

    response = await getattr(trips, action)(log)

    assert (response.status_code, response.json()["code"]) == (409, "log_status_changed")
    assert await trips.get_log(log) == log


async def test_only_one_of_simultaneous_reviews_counts(trips, now):
    log = await trips.create_log(now - DAY, "submitted")

    responses = await asyncio.gather(trips.approve_log(log), trips.return_log(log))

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("values", "field_name"),
    [
        ({"odo_start": 5000, "odo_end": 4990}, "odo_end"),
        ({"odo_end": None}, "odo_end"),
        ({"odo_start": None}, "odo_start"),
        ({"take_home": True}, "take_home_return_at"),
    ],
)
async def test_incomplete_draft_is_saved_but_not_submitted(trips, now, values, field_name):
    log = await trips.create_log(now - DAY, **values)

    response = await trips.submit_log(log)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])
    assert await trips.get_log(log) == log


async def test_trip_of_zero_kilometres_can_be_submitted(trips, now):
    log = await trips.create_log(now - DAY, odo_start=0, odo_end=0)

    assert (await trips.submit_log(log)).status_code == 200


async def test_odometers_accept_separators_and_full_width_digits(trips, now):
    log = await trips.create_log(now - DAY, odo_start="48,210", odo_end="４８，２９０")

    assert (log["odo_start"], log["odo_end"]) == (48210, 48290)


async def test_returned_log_shows_the_reviewer_and_comment(trips, now):
    log = await trips.create_log(now - DAY, "submitted")

    await trips.return_log(log, " Which customer? ")

    log = await trips.get_log(log)
    assert log["review_comment"] == "Which customer?"
    assert log["reviewer"]["display_name"] == "Ken Sato"
    assert parse_time(log["reviewed_at"]) >= parse_time(log["submitted_at"])


async def test_returning_requires_a_comment(trips, now):
    log = await trips.create_log(now - DAY, "submitted")

    response = await trips.return_log(log, "  ")

    assert response.json()["fields"] == {"comment": "Tell the driver what to correct."}


async def test_approval_clears_the_comment_of_an_earlier_return(trips, now):
    log = await trips.create_log(now - DAY, "returned")
    await trips.submit_log(log)

    assert (await trips.approve_log(log)).json()["review_comment"] is None


async def test_approval_advances_the_vehicles_odometer(trips, admin_client, vehicle, now):
    log = await trips.create_log(now - DAY, "submitted", odo_end=5040)
    assert await get_odometer(admin_client, vehicle) == 5000

    await trips.approve_log(log)

    assert await get_odometer(admin_client, vehicle) == 5040


async def test_approving_an_older_log_leaves_the_odometer(trips, admin_client, vehicle, now):
    older_log = await trips.create_log(now - 2 * DAY, "submitted", odo_end=5040)
    await trips.create_log(now - DAY, "approved", odo_start=5040, odo_end=5100)

    await trips.approve_log(older_log)

    assert await get_odometer(admin_client, vehicle) == 5100


async def test_every_log_route_is_refused_with_the_plan_off(
    trips, driver_client, admin_client, session, organization, now
):
    log = await trips.create_log(now - DAY)
    organization.log_plan = False
    await session.commit()

    responses = [
        *[await getattr(trips, action)(log) for action in ACTIONS],
        await driver_client.get("/logs"),
        await driver_client.get(f"/logs/{log['id']}"),
        await admin_client.get("/admin/logs"),
        await admin_client.get(f"/admin/logs/{log['id']}"),
    ]

    assert {(r.status_code, r.json()["code"]) for r in responses} == {(403, "log_plan_off")}
