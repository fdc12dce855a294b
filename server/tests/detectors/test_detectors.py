import pytest

from tests.support.builders import (
    build_check_payload,
    create_detector,
    create_organization,
    create_user,
)

VALUES = {
    "maker": "BACtrack",
    "model": "C8",
    "kind": "ble",
    "unit": "percent_bac",
    "ble_adapter_id": "bactrack-c-series",
    "ble_device_id": "00:00:5E:00:53:01",
}


@pytest.fixture
async def own_detector(session, organization, driver):
    return await create_detector(session, organization, owner_user_id=driver.id, maker="Zebra")


@pytest.fixture
async def colleague_detector(session, organization):
    colleague = await create_user(session, organization)
    return await create_detector(session, organization, owner_user_id=colleague.id)


async def list_ids(client, path):
    return [detector["id"] for detector in (await client.get(path)).json()["items"]]


async def test_driver_owns_the_detector_that_they_add(driver_client, driver, admin):
    response = await driver_client.post(
        "/detectors", json=VALUES | {"owner_user_id": str(admin.id)}
    )

    assert response.status_code == 201
    assert response.json().items() >= VALUES.items()
    assert response.json()["owner"]["id"] == str(driver.id)


async def test_driver_sees_own_then_company_detectors(
    driver_client, detector, own_detector, colleague_detector
):
    assert await list_ids(driver_client, "/detectors") == [str(own_detector.id), str(detector.id)]


async def test_change_to_standalone_drops_the_pairing(driver_client, own_detector):
    response = await driver_client.put(
        f"/detectors/{own_detector.id}", json=VALUES | {"kind": "standalone"}
    )

    assert (response.json()["ble_adapter_id"], response.json()["ble_device_id"]) == (None, None)


async def test_driver_cannot_change_a_company_detector(driver_client, detector):
    path = f"/detectors/{detector.id}"

    assert (await driver_client.put(path, json=VALUES)).status_code == 403
    assert (await driver_client.delete(path)).status_code == 403


async def test_driver_cannot_reach_a_colleagues_detector(driver_client, colleague_detector):
    path = f"/detectors/{colleague_detector.id}"

    assert (await driver_client.put(path, json=VALUES)).status_code == 404
    assert (await driver_client.delete(path)).status_code == 404


async def test_deleted_detector_leaves_the_list_and_still_accepts_queued_checks(
    driver_client, own_detector
):
    await driver_client.delete(f"/detectors/{own_detector.id}")

    response = await driver_client.post("/checks", json=build_check_payload(own_detector))

    assert await list_ids(driver_client, "/detectors") == []
    assert response.status_code == 201


async def test_administrator_adds_a_company_detector_for_every_driver(
    admin_client, driver_client, published_events
):
    response = await admin_client.post("/admin/detectors", json=VALUES)

    assert await list_ids(driver_client, "/detectors") == [response.json()["id"]]
    assert [event.is_for_all_users for event in await published_events.collect()] == [True]


async def test_reassignment_is_published_to_both_owners(
    admin_client, own_detector, driver, admin, published_events
):
    path = f"/admin/detectors/{own_detector.id}"

    await admin_client.put(path, json=VALUES | {"owner_user_id": str(admin.id)})

    assert (await admin_client.get(path)).json()["owner"]["id"] == str(admin.id)
    assert {event.user_id for event in await published_events.collect()} == {driver.id, admin.id}


async def test_owner_from_another_organization_is_refused(admin_client, session):
    stranger = await create_user(session, await create_organization(session))

    response = await admin_client.post(
        "/admin/detectors", json=VALUES | {"owner_user_id": str(stranger.id)}
    )

    assert response.status_code == 404


@pytest.mark.parametrize("search", ["aiko", "zebra ea-100"])
async def test_administrator_searches_by_owner_or_model(
    admin_client, detector, own_detector, search
):
    ids = await list_ids(admin_client, f"/admin/detectors?search={search}")

    assert ids == [str(own_detector.id)]


async def test_administrator_deletes_a_drivers_detector(admin_client, own_detector):
    await admin_client.delete(f"/admin/detectors/{own_detector.id}")

    assert await list_ids(admin_client, "/admin/detectors") == []
