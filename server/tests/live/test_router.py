from datetime import timedelta

import pytest
from sqlalchemy import text

from clearstart.auth.tokens import COOKIE_NAME
from clearstart.database import get_current_time
from clearstart.live import router
from clearstart.live.events import EventType, publish_event
from clearstart.users.models import Role
from tests.support.auth import create_token
from tests.support.builders import build_check_payload, create_organization, create_user
from tests.support.servers import (
    connect_socket,
    open_ready_socket,
    open_socket,
    receive_close_code,
    receive_message,
    serve_app,
)


@pytest.fixture
async def server_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def driver_token(session, settings, driver):
    return await create_token(session, settings, driver)


@pytest.fixture
async def admin_token(session, settings, admin):
    return await create_token(session, settings, admin)


async def publish_to_all_users(session, org_id):
    event_type = EventType.SETTINGS_UPDATED
    await publish_event(session, event_type, org_id, org_id=org_id, is_for_all_users=True)
    await session.commit()


async def test_console_receives_check_and_alert(server_url, admin_token, driver_client, detector):
    payload = build_check_payload(detector, value_raw="0.20")
    async with open_ready_socket(f"{server_url}/admin/ws", admin_token) as websocket:
        await driver_client.post("/checks", json=payload)

        assert await receive_message(websocket) == {"type": "check.created", "id": payload["id"]}
        assert (await receive_message(websocket))["alert_kind"] == "detected"


async def test_driver_receives_own_events(server_url, driver_token, driver_client, detector):
    async with open_ready_socket(f"{server_url}/ws", driver_token) as websocket:
        await driver_client.post("/checks", json=build_check_payload(detector))

        assert (await receive_message(websocket))["type"] == "check.created"


@pytest.mark.parametrize("path", ["/ws", "/admin/ws"])
async def test_events_of_others_are_not_delivered(
    session, settings, organization, server_url, driver_client, detector, path
):
    if path == "/ws":
        user = await create_user(session, organization)
    else:
        user = await create_user(session, await create_organization(session), role=Role.ADMIN)
    token = await create_token(session, settings, user)
    async with open_ready_socket(server_url + path, token) as websocket:
        await driver_client.post("/checks", json=build_check_payload(detector, value_raw="0.20"))
        await publish_to_all_users(session, user.org_id)

        assert (await receive_message(websocket))["type"] == "settings.updated"


@pytest.mark.parametrize("path", ["/ws", "/admin/ws"])
@pytest.mark.parametrize("message", ['{"type": "authenticate", "token": "wrong"}', "hello", b"\0"])
async def test_socket_without_valid_token_is_closed(server_url, path, message):
    async with connect_socket(server_url + path) as websocket:
        await websocket.send(message)

        assert await receive_close_code(websocket) == 4401


async def test_silent_socket_is_closed(monkeypatch, server_url):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    async with connect_socket(f"{server_url}/ws") as websocket:
        assert await receive_close_code(websocket) == 4401


async def test_driver_cannot_open_console_socket(server_url, driver_token):
    async with open_socket(f"{server_url}/admin/ws", driver_token) as websocket:
        assert await receive_close_code(websocket) == 4401


def connect_with_cookie(server_url, token, origin):
    headers = {"Cookie": f"{COOKIE_NAME}={token}"}
    return connect_socket(f"{server_url}/admin/ws", origin=origin, additional_headers=headers)


async def test_cookie_opens_console_socket(settings, server_url, admin_token):
    async with connect_with_cookie(server_url, admin_token, settings.public_url) as websocket:
        assert await receive_message(websocket) == {"type": "ready"}


async def test_cookie_from_another_origin_is_refused(server_url, admin_token):
    async with connect_with_cookie(server_url, admin_token, "https://example.org") as websocket:
        assert await receive_close_code(websocket) == 4401


async def test_sign_out_closes_socket(server_url, anonymous_client, admin_token):
    async with open_ready_socket(f"{server_url}/admin/ws", admin_token) as websocket:
        await anonymous_client.post(
            "/auth/sign-out", headers={"Authorization": f"Bearer {admin_token}"}
        )

        assert await receive_close_code(websocket) == 4401


async def test_demotion_closes_console_socket(session, server_url, admin, admin_token):
    async with open_ready_socket(f"{server_url}/admin/ws", admin_token) as websocket:
        admin.role = Role.DRIVER
        await publish_event(session, EventType.USER_UPDATED, admin.id, org_id=admin.org_id)
        await session.commit()

        assert await receive_close_code(websocket) == 4401


async def test_token_expiry_closes_socket(monkeypatch, session, settings, server_url, driver):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.25)
    expires_at = get_current_time() + timedelta(seconds=2)
    token = await create_token(session, settings, driver, expires_at=expires_at)

    async with open_socket(f"{server_url}/ws", token) as websocket:
        assert await receive_close_code(websocket) == 4401


async def test_idle_socket_gets_heartbeat(monkeypatch, server_url, driver_token):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    async with open_ready_socket(f"{server_url}/ws", driver_token) as websocket:
        assert await receive_message(websocket) == {"type": "heartbeat"}


async def test_open_socket_holds_no_database_connection(app, server_url, driver_token):
    async with open_ready_socket(f"{server_url}/ws", driver_token):
        assert app.state.services.engine.pool.checkedout() == 0


async def test_lost_listen_connection_causes_resync_and_recovers(
    session, organization, server_url, admin_token
):
    async with open_ready_socket(f"{server_url}/admin/ws", admin_token) as websocket:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
                " AND backend_type = 'client backend'"
            )
        )

        assert await receive_message(websocket) == {"type": "resync"}
        await publish_to_all_users(session, organization.id)
        assert (await receive_message(websocket))["type"] == "settings.updated"
