import asyncio

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.builders import (
    create_organization,
    create_reservation,
    create_user,
    create_vehicle,
)
from tests.support.trips import DAY, HOUR, parse_time

START_AT = parse_time("2040-01-09T09:00+09:00")
PERIOD_TEXT = "from Mon 9 Jan 2040, 09:00 JST to Mon 9 Jan 2040, 11:00 JST"


async def test_double_booked_vehicle_names_the_holder_and_period(trips, session, organization):
    await trips.create_reservation(START_AT)

    response = await trips.post_booking(
        START_AT + HOUR, driver=await create_user(session, organization)
    )

    assert response.status_code == 409
    assert response.json()["fields"] == {
        "vehicle_id": f"Hiace 1 is already reserved by Aiko Tanaka {PERIOD_TEXT}."
    }


async def test_double_booked_driver_names_the_vehicle_and_period(trips, session, organization):
    await trips.create_reservation(START_AT)

    response = await trips.post_booking(
        START_AT - HOUR, vehicle=await create_vehicle(session, organization)
    )

    assert response.json()["fields"] == {
        "driver_id": f"Aiko Tanaka already has Hiace 1 reserved {PERIOD_TEXT}."
    }


async def test_only_one_of_simultaneous_bookings_succeeds(trips, session, organization):
    drivers = [await create_user(session, organization) for _ in range(4)]

    responses = await asyncio.gather(
        *(trips.post_booking(START_AT, driver=driver) for driver in drivers)
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert all(PERIOD_TEXT in response.text for response in responses if response.is_error)


async def test_database_refuses_an_overlap(session, driver, vehicle):
    await create_reservation(session, driver, vehicle, start_at=START_AT)

    with pytest.raises(IntegrityError, match="ex_reservations"):
        await create_reservation(session, driver, vehicle, start_at=START_AT + HOUR)


async def test_booking_may_start_when_another_ends(trips):
    await trips.create_reservation(START_AT, START_AT + HOUR)

    assert (await trips.post_booking(START_AT + HOUR)).status_code == 201


async def test_cancelled_reservation_frees_its_time(trips):
    await trips.cancel_reservation(await trips.create_reservation(START_AT))

    assert (await trips.post_booking(START_AT)).status_code == 201


@pytest.mark.parametrize(
    ("end_at", "expected_message"),
    [
        (START_AT - HOUR, "The end must be after the start."),
        (START_AT, "The end must be after the start."),
        (START_AT + 32 * DAY, "A reservation can last at most 31 days."),
    ],
)
async def test_invalid_end_is_refused_at_its_field(trips, end_at, expected_message):
    response = await trips.post_booking(START_AT, end_at)

    assert response.status_code == 422
    assert response.json()["fields"] == {"end_at": expected_message}


async def test_archived_vehicle_cannot_be_booked(trips, session, organization, now):
    vehicle = await create_vehicle(session, organization, archived_at=now)

    response = await trips.post_booking(START_AT, vehicle=vehicle)

    assert list(response.json()["fields"]) == ["vehicle_id"]


async def test_deactivated_driver_cannot_be_booked(trips, session, organization, now):
    driver = await create_user(session, organization, deactivated_at=now)

    response = await trips.post_booking(START_AT, driver=driver)

    assert list(response.json()["fields"]) == ["driver_id"]


@pytest.mark.parametrize(
    ("holder_name", "create_holder"), [("driver", create_user), ("vehicle", create_vehicle)]
)
async def test_record_of_another_organization_cannot_be_booked(
    trips, session, holder_name, create_holder
):
    holder = await create_holder(session, await create_organization(session))

    response = await trips.post_booking(START_AT, **{holder_name: holder})

    assert response.status_code == 404


async def test_edit_may_overlap_its_own_previous_time(trips):
    reservation = await trips.create_reservation(START_AT)

    response = await trips.put_booking(reservation, START_AT + HOUR)

    assert parse_time(response.json()["pre_window"]["opens_at"]) == START_AT


async def test_edit_onto_another_reservation_changes_nothing(trips):
    await trips.create_reservation(START_AT)
    reservation = await trips.create_reservation(START_AT + DAY)

    response = await trips.put_booking(reservation, START_AT)

    assert response.json()["code"] == "double_booking"
    assert await trips.get_reservation(reservation) == reservation


async def test_cancelled_reservation_cannot_be_edited(trips):
    reservation = await trips.cancel_reservation(await trips.create_reservation(START_AT))

    response = await trips.put_booking(reservation, START_AT + HOUR)

    assert response.json()["code"] == "reservation_cancelled"


async def test_reassignment_drops_the_previous_drivers_check(trips, session, organization, now):
    reservation = await trips.create_reservation(now)
    await trips.record_check("pre", now, reservation)

    response = await trips.put_booking(
        reservation, now, driver=await create_user(session, organization)
    )

    assert response.json()["pre_check"] is None


async def test_reassignment_is_published_to_both_drivers(
    trips, session, organization, driver, published_events
):
    reservation = await trips.create_reservation(START_AT)
    new_driver = await create_user(session, organization)
    earlier_event_count = len(await published_events.collect())

    await trips.put_booking(reservation, START_AT, driver=new_driver)

    events = (await published_events.collect())[earlier_event_count:]
    assert {event.user_id for event in events} == {driver.id, new_driver.id}


async def test_unused_reservation_is_deleted(trips, admin_client):
    path = f"/admin/reservations/{(await trips.create_reservation(START_AT))['id']}"

    assert (await admin_client.delete(path)).status_code == 204
    assert (await admin_client.get(path)).status_code == 404


async def test_deleting_a_reservation_with_a_check_cancels_it(trips, admin_client, now):
    reservation = await trips.create_reservation(now)
    await trips.record_check("pre", now, reservation)

    await admin_client.delete(f"/admin/reservations/{reservation['id']}")

    assert (await trips.get_reservation(reservation))["status"] == "cancelled"


async def test_deleting_a_missed_reservation_keeps_its_alert(trips, admin_client, now):
    reservation = await trips.create_reservation(now - HOUR)

    await admin_client.delete(f"/admin/reservations/{reservation['id']}")

    assert await trips.list_alerts() == [("missed_pre", "resolved")]
