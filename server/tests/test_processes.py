"""The command line and the Celery worker, run as the processes that an operator starts."""

import asyncio
import os
import sys
from pathlib import Path

import pytest
from redis.asyncio import Redis

from clearstart.task_queue import CeleryTaskQueue, create_celery_app
from tests.support.auth import request_code
from tests.support.builders import build_check_payload
from tests.support.servers import wait_until

ORGANIZATION_OPTIONS = {
    "--organization-name": "Kita Delivery",
    "--time-zone": "Asia/Tokyo",
    "--admin-email": "Mei@Example.com",
    "--admin-name": "Mei Ito",
}


async def start_module(arguments, environment, **options):
    return await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        *arguments,
        cwd=Path(__file__).parents[1],
        env={"PATH": os.environ["PATH"]} | environment,
        **options,
    )


async def run_create_organization(settings, **option_overrides):
    options = ORGANIZATION_OPTIONS | option_overrides
    process = await start_module(
        ["clearstart", "create-organization", *(f"{key}={text}" for key, text in options.items())],
        {"DATABASE_URL": settings.database_url},
        stderr=asyncio.subprocess.PIPE,
    )
    _output, error_output = await process.communicate()
    return process.returncode, error_output.decode()


async def test_first_administrator_can_sign_in(settings, anonymous_client, mailer):
    await run_create_organization(settings)

    code = await request_code(anonymous_client, mailer, "mei@example.com")
    response = await anonymous_client.post(
        "/auth/console-session", json={"email": "mei@example.com", "code": code}
    )

    assert response.json()["organization"]["name"] == "Kita Delivery"


@pytest.mark.parametrize(
    ("option_overrides", "expected_message"),
    [
        ({"--time-zone": "Tokyo"}, "time_zone: Choose a time zone"),
        ({"--admin-email": "ken@example.com"}, "ken@example.com already has an account"),
    ],
)
async def test_create_organization_names_bad_option(
    settings, admin, option_overrides, expected_message
):
    exit_code, error_output = await run_create_organization(settings, **option_overrides)

    assert exit_code == 2
    assert expected_message in error_output


@pytest.fixture
def task_queue(settings):
    return CeleryTaskQueue(create_celery_app(settings))


@pytest.fixture
async def worker(settings, smtp_inbox):
    process = await start_module(
        ["celery", "-A", "clearstart.worker", "worker", "--concurrency=1"],
        {
            "DATABASE_URL": settings.database_url,
            "REDIS_URL": settings.redis_url,
            "REDIS_KEY_PREFIX": settings.redis_key_prefix,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "PUBLIC_URL": settings.public_url,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_inbox.port),
            "SMTP_FROM": settings.smtp_from,
            "SMTP_SECURITY": "none",
        },
    )
    yield
    process.terminate()
    await process.wait()
    async with Redis.from_url(settings.redis_url) as redis:
        async for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
            await redis.delete(key)


async def test_worker_mails_detection(worker, smtp_inbox, admin, driver_client, detector):
    await driver_client.post("/checks", json=build_check_payload(detector, value_raw="0.20"))

    await wait_until(lambda: smtp_inbox.messages)

    assert smtp_inbox.messages[0]["Subject"] == "Alcohol detected: Aiko Tanaka, 0.200 mg/L"
