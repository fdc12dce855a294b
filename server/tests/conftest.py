import socket
from contextlib import AsyncExitStack
from uuid import uuid4

import asyncpg
import pytest
from httpx import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from clearstart.app import create_app
from clearstart.models import Base
from clearstart.task_context import TaskContext
from clearstart.users.models import Role
from dev.database import create_database, drop_database, migrate_database, replace_database_name
from dev.settings import DevelopmentSettings
from tests.support.auth import create_token
from tests.support.builders import create_detector, create_organization, create_user
from tests.support.events import EventRecorder
from tests.support.fakes import FakeMailer, FakePhotoStore, FakeTaskQueue
from tests.support.smtp import run_smtp_server

pytest_plugins = ["tests.support.trips"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def settings():
    """Settings that name a migrated database which exists only for this run."""
    run_name = f"clearstart_test_{uuid4().hex[:12]}"
    database_url = replace_database_name(DevelopmentSettings().database_url, run_name)
    await create_database(database_url)
    try:
        await migrate_database(database_url)
        yield DevelopmentSettings(
            database_url=database_url,
            database_pool_size=5,
            redis_key_prefix=f"{run_name}:",
            public_url="https://fleet.example.com",
        )
    finally:
        await drop_database(database_url)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def photo_store():
    return FakePhotoStore()


@pytest.fixture
def task_queue():
    return FakeTaskQueue()


@pytest.fixture
async def app(settings, photo_store, mailer, task_queue):
    """The API, on an empty database."""
    app = create_app(settings, photo_store=photo_store, mailer=mailer, task_queue=task_queue)
    async with app.state.services.session_factory.begin() as session:
        # The replica role disables foreign keys and the triggers that refuse deleting checks.
        await session.execute(text("SET LOCAL session_replication_role = replica"))
        for table in Base.metadata.tables.values():
            await session.execute(table.delete())
    yield app
    await app.state.services.engine.dispose()


@pytest.fixture
def session_factory(app):
    return app.state.services.session_factory


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def task_context(settings, session_factory, mailer):
    return TaskContext(settings, session_factory, mailer)


@pytest.fixture
async def published_events(settings):
    connection = await asyncpg.connect(settings.database_url)
    recorder = EventRecorder(connection)
    await recorder.start()
    yield recorder
    await connection.close()


@pytest.fixture
async def organization(session):
    return await create_organization(session)


@pytest.fixture
async def driver(session, organization):
    return await create_user(
        session, organization, display_name="Aiko Tanaka", email="aiko@example.com"
    )


@pytest.fixture
async def admin(session, organization):
    return await create_user(
        session, organization, role=Role.ADMIN, display_name="Ken Sato", email="ken@example.com"
    )


@pytest.fixture
async def detector(session, organization):
    return await create_detector(session, organization)


@pytest.fixture
async def create_client(app, settings, session):
    """Return a function that creates an HTTP client, signed in as user if one is given."""
    async with AsyncExitStack() as clients:

        async def create_client(user=None):
            client = AsyncClient(transport=ASGITransport(app), base_url=settings.public_url)
            if user:
                token = await create_token(session, settings, user)
                client.headers["Authorization"] = f"Bearer {token}"
            return await clients.enter_async_context(client)

        yield create_client


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def driver_client(create_client, driver):
    return await create_client(driver)


@pytest.fixture
async def admin_client(create_client, admin):
    return await create_client(admin)


@pytest.fixture
def closed_port():
    """A loopback port that is bound but refuses connections, like a service that is down."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def smtp_inbox():
    with run_smtp_server() as inbox:
        yield inbox
