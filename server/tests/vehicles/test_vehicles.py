import pytest
from hypothesis import given
from hypothesis import strategies as st

from clearstart.vehicles.schemas import MAX_ODOMETER_KM, parse_odometer
from tests.support.builders import create_organization, create_vehicle
from tests.support.trips import DAY, HOUR

FULL_WIDTH_CHARACTERS = str.maketrans("0123456789,", "０１２３４５６７８９，")
VALUES = {"name": "Canter 3", "plate": "品川 100 あ 30-56", "odometer_km": 112940}


async def test_created_vehicle_is_offered_to_drivers(admin_client, driver_client):
    response = await admin_client.post("/admin/vehicles", json=VALUES)

    assert response.status_code == 201
    assert (await driver_client.get("/vehicles")).json() == {"items": [response.json()], "total": 1}


async def test_edit_without_an_odometer_keeps_it(admin_client, vehicle):
    path = f"/admin/vehicles/{vehicle.id}"

    await admin_client.put(path, json={"name": "Hiace 9", "plate": vehicle.plate})

    stored_vehicle = (await admin_client.get(path)).json()
    assert (stored_vehicle["name"], stored_vehicle["odometer_km"]) == ("Hiace 9", 5000)


@pytest.mark.parametrize("plate", ["AB 12-34", "ab1234", "ＡＢ　１２ー３４"])
async def test_duplicate_plate_names_the_other_vehicle(admin_client, session, organization, plate):
    await create_vehicle(session, organization, plate="AB 12-34")

    response = await admin_client.post("/admin/vehicles", json=VALUES | {"plate": plate})

    assert response.status_code == 409
    assert response.json()["fields"]["plate"].startswith("Hiace 1 already has the plate")


async def test_edit_to_a_duplicate_plate_is_refused(admin_client, session, organization, vehicle):
    await create_vehicle(session, organization, plate=VALUES["plate"])

    response = await admin_client.put(f"/admin/vehicles/{vehicle.id}", json=VALUES)

    assert response.json()["code"] == "duplicate_plate"


async def test_plate_of_an_archived_or_foreign_vehicle_is_free(
    admin_client, session, organization, now
):
    await create_vehicle(session, organization, plate=VALUES["plate"], archived_at=now)
    await create_vehicle(session, await create_organization(session), plate=VALUES["plate"])

    assert (await admin_client.post("/admin/vehicles", json=VALUES)).status_code == 201


async def test_list_searches_and_pages(admin_client, session, organization):
    for name in ("Hiace 2", "Probox 1", "Hiace 1"):
        await create_vehicle(session, organization, name=name)

    response = await admin_client.get("/admin/vehicles?search=hiace&page=2&page_size=1")

    assert [vehicle["name"] for vehicle in response.json()["items"]] == ["Hiace 2"]
    assert response.json()["total"] == 2


async def test_list_orders_numbers_in_names_by_value(admin_client, session, organization):
    for name in ("Van 10", "Van 2"):
        await create_vehicle(session, organization, name=name)

    response = await admin_client.get("/admin/vehicles")

    assert [vehicle["name"] for vehicle in response.json()["items"]] == ["Van 2", "Van 10"]


async def test_deleted_vehicle_leaves_the_list_and_stays_on_past_trips(
    trips, admin_client, vehicle, now
):
    reservation = await trips.create_reservation(now - DAY)

    await admin_client.delete(f"/admin/vehicles/{vehicle.id}")

    assert (await admin_client.get("/admin/vehicles")).json()["total"] == 0
    assert await trips.get_reservation(reservation) == reservation


async def test_deleting_cancels_only_reservations_that_have_not_started(
    trips, admin_client, vehicle, now
):
    reservations = [await trips.create_reservation(time) for time in (now - HOUR, now + DAY)]

    await admin_client.delete(f"/admin/vehicles/{vehicle.id}")

    statuses = [(await trips.get_reservation(each))["status"] for each in reservations]
    assert statuses == ["in_use", "cancelled"]


async def test_change_is_published_to_every_user(admin_client, published_events):
    await admin_client.post("/admin/vehicles", json=VALUES)

    [event] = await published_events.collect()
    assert (event.type, event.is_for_all_users) == ("vehicle.updated", True)


@pytest.mark.parametrize("value", ["48,2", "48.5", 48.5, "-1", True, "", MAX_ODOMETER_KM + 1])
async def test_invalid_odometer_is_refused_at_its_field(admin_client, value):
    response = await admin_client.post("/admin/vehicles", json=VALUES | {"odometer_km": value})

    assert list(response.json()["fields"]) == ["odometer_km"]


@given(st.integers(0, MAX_ODOMETER_KM))
def test_odometer_parses_the_same_however_it_is_typed(odometer_km):
    grouped_text = f"{odometer_km:,}"
    texts = (odometer_km, f" {grouped_text} ", grouped_text.translate(FULL_WIDTH_CHARACTERS))

    assert {parse_odometer(text) for text in texts} == {odometer_km}


@pytest.mark.parametrize("search", ["1234", "１２ー３４", "品川400", "hiace2"])
async def test_search_ignores_spaces_and_dashes(admin_client, session, organization, search):
    await create_vehicle(session, organization, name="Hiace 2", plate="品川 400 あ 12-34")
    await create_vehicle(session, organization, name="Canter 1", plate="練馬 100 い 56-78")

    response = await admin_client.get("/admin/vehicles", params={"search": search})

    assert [vehicle["name"] for vehicle in response.json()["items"]] == ["Hiace 2"]
