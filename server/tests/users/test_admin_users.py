import asyncio

import pytest

from clearstart.users.models import Role
from tests.support.builders import create_organization, create_user
from tests.support.trips import DAY


async def put_user(admin_client, user, **overrides):
    values = {"display_name": user.display_name, "email": user.email, "role": user.role}
    return await admin_client.put(f"/admin/users/{user.id}", json=values | overrides)


async def post_user(admin_client, email):
    return await admin_client.post("/admin/users", json={"display_name": "Yuna", "email": email})


async def test_new_user_is_an_active_driver_with_a_normalized_address(admin_client):
    user = (await post_user(admin_client, " Yuna@Example.COM ")).json()

    assert (user["email"], user["role"], user["active"]) == ("yuna@example.com", "driver", True)


async def test_duplicate_address_names_its_holder(admin_client, driver):
    response = await post_user(admin_client, "AIKO@example.com")

    assert response.status_code == 409
    assert response.json()["fields"] == {"email": "Aiko Tanaka already uses aiko@example.com."}


async def test_address_of_a_deactivated_user_suggests_restoring(admin_client, driver):
    await admin_client.delete(f"/admin/users/{driver.id}")

    assert "Restore" in (await post_user(admin_client, driver.email)).json()["message"]


async def test_duplicate_address_does_not_name_a_holder_elsewhere(admin_client, session, driver):
    stranger = await create_user(session, await create_organization(session))

    response = await put_user(admin_client, driver, email=stranger.email)

    assert response.json()["code"] == "duplicate_email"
    assert stranger.display_name not in response.text


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("", ["Aiko Tanaka", "Daichi Mori", "Ken Sato"]),
        ("role=admin", ["Ken Sato"]),
        ("active=false", ["Daichi Mori"]),
        ("role=driver&active=true", ["Aiko Tanaka"]),
        ("search=KEN@", ["Ken Sato"]),
        ("search=%25", []),
    ],
)
async def test_list_filters_users(
    admin_client, driver, session, organization, now, query, expected_names
):
    await create_user(session, organization, deactivated_at=now)

    response = await admin_client.get(f"/admin/users?{query}")

    assert [user["display_name"] for user in response.json()["items"]] == expected_names


async def test_deleting_deactivates_at_once(admin_client, driver_client, driver, published_events):
    await admin_client.delete(f"/admin/users/{driver.id}")

    assert (await driver_client.get("/me")).status_code == 403
    [event] = await published_events.collect()
    assert (event.type, event.user_id) == ("user.updated", driver.id)


async def test_deactivation_cancels_upcoming_reservations(trips, admin_client, driver, now):
    reservation = await trips.create_reservation(now + DAY)

    await put_user(admin_client, driver, active=False)

    assert (await trips.get_reservation(reservation))["status"] == "cancelled"


async def test_edit_leaves_a_deactivated_user_deactivated(admin_client, driver):
    await admin_client.delete(f"/admin/users/{driver.id}")

    response = await put_user(admin_client, driver, display_name="Aiko Mori")

    assert response.json()["active"] is False


async def test_restored_user_must_sign_in_again(admin_client, driver_client, driver):
    await admin_client.delete(f"/admin/users/{driver.id}")

    response = await put_user(admin_client, driver, active=True)

    assert response.json()["active"] is True
    assert (await driver_client.get("/me")).status_code == 401


async def test_deactivated_user_stops_receiving_alerts(admin_client, session, organization, driver):
    organization.alert_recipients = [driver.email, "depot@example.com"]
    await session.commit()

    await admin_client.delete(f"/admin/users/{driver.id}")

    settings = (await admin_client.get("/admin/settings")).json()
    assert settings["alert_recipients"] == ["depot@example.com"]


async def test_alerts_follow_a_changed_address(admin_client, session, organization, admin):
    organization.alert_recipients = [admin.email]
    await session.commit()

    await put_user(admin_client, admin, email="sato@example.com")

    settings = (await admin_client.get("/admin/settings")).json()
    assert settings["alert_recipients"] == ["sato@example.com"]


async def test_last_active_administrator_cannot_be_removed(
    admin_client, admin, session, organization, now
):
    await create_user(session, organization, role=Role.ADMIN, deactivated_at=now)

    responses = [
        await admin_client.delete(f"/admin/users/{admin.id}"),
        await put_user(admin_client, admin, active=False),
        await put_user(admin_client, admin, role="driver"),
    ]

    assert {response.json()["code"] for response in responses} == {"last_administrator"}


async def test_two_administrators_cannot_remove_each_other(
    admin_client, admin, create_client, session, organization
):
    other_admin = await create_user(session, organization, role=Role.ADMIN)
    other_client = await create_client(other_admin)

    responses = await asyncio.gather(
        admin_client.delete(f"/admin/users/{other_admin.id}"),
        other_client.delete(f"/admin/users/{admin.id}"),
    )

    assert sum(response.is_success for response in responses) == 1


@pytest.mark.parametrize(
    ("email", "expected_status"), [("aiko.tanaka@example.com", 401), ("AIKO@example.com", 200)]
)
async def test_only_a_changed_address_signs_the_user_out(
    admin_client, driver_client, driver, email, expected_status
):
    values = {"display_name": "Aiko Mori", "email": email, "role": "driver"}

    await admin_client.put(f"/admin/users/{driver.id}", json=values)

    assert (await driver_client.get("/me")).status_code == expected_status


async def test_administrator_stays_signed_in_after_changing_own_address(admin_client, admin):
    values = {"display_name": "Ken Sato", "email": "ken.sato@example.com", "role": "admin"}

    await admin_client.put(f"/admin/users/{admin.id}", json=values)

    assert (await admin_client.get("/me")).json()["email"] == "ken.sato@example.com"


async def test_search_accepts_family_name_first(admin_client, driver):
    response = await admin_client.get("/admin/users", params={"search": "tanaka aiko"})

    assert [user["display_name"] for user in response.json()["items"]] == ["Aiko Tanaka"]
