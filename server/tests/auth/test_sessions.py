from datetime import timedelta

import pytest
from pydantic import SecretStr

from clearstart.auth.tokens import COOKIE_NAME, decode_token
from clearstart.database import get_current_time
from tests.support.auth import create_token, deactivate_user, request_code


async def get_me(client, token):
    return await client.get("/me", headers={"Authorization": f"Bearer {token}"})


async def sign_in_to_console(client, mailer, user):
    code = await request_code(client, mailer, user.email)
    return await client.post("/auth/console-session", json={"email": user.email, "code": code})


@pytest.fixture
async def console_client(anonymous_client, mailer, admin):
    await sign_in_to_console(anonymous_client, mailer, admin)
    return anonymous_client


async def test_expired_token_is_refused(anonymous_client, session, settings, driver):
    expires_at = get_current_time() - timedelta(seconds=1)
    token = await create_token(session, settings, driver, expires_at=expires_at)

    assert (await get_me(anonymous_client, token)).status_code == 401


async def test_token_signed_with_another_key_is_refused(
    anonymous_client, session, settings, driver
):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 32)})
    token = await create_token(session, other_settings, driver)

    assert (await get_me(anonymous_client, token)).status_code == 401


async def test_refresh_leaves_old_and_new_token_valid(driver_client):
    new_token = (await driver_client.post("/auth/refresh")).json()["token"]

    assert (await driver_client.get("/me")).status_code == 200
    assert (await get_me(driver_client, new_token)).status_code == 200


async def test_sign_out_revokes_refreshed_tokens(driver_client):
    new_token = (await driver_client.post("/auth/refresh")).json()["token"]

    await driver_client.post("/auth/sign-out")

    assert (await get_me(driver_client, new_token)).status_code == 401


async def test_sign_out_leaves_other_devices_signed_in(create_client, driver, driver_client):
    other_device = await create_client(driver)

    await driver_client.post("/auth/sign-out")

    assert (await other_device.get("/me")).status_code == 200


async def test_push_token_is_stored(session, driver, driver_client):
    await driver_client.put("/me/push-token", json={"push_token": "device-1"})

    await session.refresh(driver)
    assert driver.push_token == "device-1"


async def test_console_cookie_is_http_only_strict_and_secure(anonymous_client, mailer, admin):
    response = await sign_in_to_console(anonymous_client, mailer, admin)

    attributes = set(response.headers["set-cookie"].lower().split("; "))
    assert {"httponly", "samesite=strict", "secure"} <= attributes


async def test_driver_cannot_sign_in_to_console(anonymous_client, mailer, driver):
    response = await sign_in_to_console(anonymous_client, mailer, driver)

    assert (response.status_code, response.json()["code"]) == (403, "not_administrator")
    assert "set-cookie" not in response.headers


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [
        ("https://fleet.example.com", 200),
        ("https://blog.example.com", 403),
        ("null", 403),
        ("https://[", 403),
    ],
)
async def test_cookie_works_only_from_own_origin(console_client, origin, expected_status):
    response = await console_client.get("/admin/checks", headers={"Origin": origin})

    assert response.status_code == expected_status


async def test_cookie_renews_in_use(anonymous_client, session, settings, admin):
    expires_at = get_current_time() + timedelta(days=3)
    token = await create_token(session, settings, admin, expires_at=expires_at)

    response = await anonymous_client.get("/me", headers={"Cookie": f"{COOKIE_NAME}={token}"})

    renewed_claims = decode_token(response.cookies[COOKIE_NAME], settings)
    assert renewed_claims.expires_at > get_current_time() + timedelta(days=29)


async def test_sign_out_removes_cookie(console_client):
    await console_client.post("/auth/sign-out")

    assert COOKIE_NAME not in console_client.cookies


async def test_deactivation_signs_console_out(console_client, session, admin):
    await deactivate_user(session, admin)

    assert (await console_client.get("/me")).status_code == 401
