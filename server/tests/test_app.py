"""Behavior shared by all routes: limits, error bodies, outages, health and the console's files."""

from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from pydantic import ValidationError
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from clearstart.alerts.tasks import send_unsent_alerts
from clearstart.app import create_app
from clearstart.error_handlers import is_database_outage
from clearstart.main import create_production_app
from clearstart.task_queue import CeleryTaskQueue, TaskName, create_celery_app
from tests.support.builders import build_check_payload
from tests.support.servers import wait_until

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
async def create_variant_client(settings, photo_store, mailer, driver_client, tmp_path):
    """Return a function that creates a driver's client for an API with other settings."""
    apps = []

    def create_variant_client(**setting_overrides):
        variant_settings = settings.model_copy(update=setting_overrides)
        app = create_app(
            variant_settings,
            photo_store=photo_store,
            mailer=mailer,
            task_queue=CeleryTaskQueue(create_celery_app(variant_settings)),
            console_directory=tmp_path,
        )
        apps.append(app)
        return AsyncClient(
            transport=ASGITransport(app),
            base_url=settings.public_url,
            headers=driver_client.headers,
        )

    yield create_variant_client
    for app in apps:
        await app.state.services.engine.dispose()


async def test_oversized_body_names_limit(driver_client, detector):
    payload = build_check_payload(detector, padding="x" * 65_536)

    response = await driver_client.post("/checks", json=payload)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert "64 kB" in response.json()["message"]


async def test_endless_body_is_refused_at_limit(anonymous_client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    response = await anonymous_client.post(
        "/auth/code", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert response.status_code == 413


@pytest.mark.parametrize("content", [b"{", b"[]", b"", b"\xff\xfe{", b"[" * 60_000], ids=len)
async def test_malformed_body_gets_error_body(driver_client, content):
    response = await driver_client.post("/checks", content=content, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)
    assert set(response.json()) == {"code", "message", "fields"}


async def test_unknown_path_gets_error_body(anonymous_client):
    assert (await anonymous_client.get("/nowhere")).json()["code"] == "not_found"


async def test_responses_are_not_cached(driver_client):
    assert (await driver_client.get("/me")).headers["cache-control"] == "no-store"


@pytest.mark.parametrize("path", ["/checks", "/health"])
async def test_database_outage_gives_503(create_variant_client, closed_port, path):
    client = create_variant_client(database_url=f"postgresql://test@127.0.0.1:{closed_port}/test")

    assert (await client.get(path)).status_code == 503


@pytest.mark.parametrize(
    ("condition_name", "expected"),
    [
        ("cannot_connect_now", True),
        ("too_many_connections", True),
        ("deadlock_detected", True),
        ("division_by_zero", False),
    ],
)
async def test_server_error_is_outage_only_when_retrying_helps(session, condition_name, expected):
    with pytest.raises(DBAPIError) as raised:
        await session.execute(text(f"DO $$ BEGIN RAISE {condition_name}; END $$"))

    assert is_database_outage(raised.value) is expected


async def test_alert_survives_redis_outage(
    create_variant_client, closed_port, detector, admin, task_context, mailer
):
    client = create_variant_client(redis_url=f"redis://127.0.0.1:{closed_port}/0")

    response = await client.post("/checks", json=build_check_payload(detector, value_raw="0.20"))
    await send_unsent_alerts(task_context)

    assert response.status_code == 201
    assert [mail.heading for mail in mailer.sent_mails] == ["Alcohol detected"]


async def test_redis_outage_is_logged(settings, closed_port, caplog):
    unreachable = settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{closed_port}/0"})

    CeleryTaskQueue(create_celery_app(unreachable)).enqueue_task(TaskName.SEND_CHECK_ALERT, uuid4())

    await wait_until(lambda: "was not enqueued" in caplog.text)
    assert caplog.records[-1].levelname == "WARNING"


async def test_health_reports_each_service(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.json() == {"database": "ok", "redis": "ok", "storage": "ok"}


async def test_health_stays_200_without_redis_and_storage(
    create_variant_client, closed_port, photo_store
):
    photo_store.is_available = False
    client = create_variant_client(redis_url=f"redis://127.0.0.1:{closed_port}/0")

    response = await client.get("/health")

    assert response.status_code == 200
    assert response.json() == {"database": "ok", "redis": "unavailable", "storage": "unavailable"}


@pytest.mark.parametrize("path", ["/", "/console", "/console/checks?check=1"])
async def test_console_page_serves_index(create_variant_client, tmp_path, path):
    (tmp_path / "index.html").write_text("<title>Clearstart</title>")

    response = await create_variant_client().get(
        path, headers={"Accept": "text/html"}, follow_redirects=True
    )

    assert response.text == "<title>Clearstart</title>"


def test_production_has_no_default_secret(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        create_production_app()
