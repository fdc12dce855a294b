"""Assembles the API from its routers and the services that an entry point hands in."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from fastapi import FastAPI
from fastapi.responses import RedirectResponse

from clearstart.database import create_engine, create_session_factory
from clearstart.dependencies import Services
from clearstart.error_handlers import register_error_handlers
from clearstart.errors import ErrorBody
from clearstart.live.hub import EventHub
from clearstart.live.listener import listen_for_events
from clearstart.mail import Mailer
from clearstart.middleware import BodyLimitMiddleware, ResponseHeadersMiddleware
from clearstart.photo_store import PhotoStore
from clearstart.reservations.refresher import ReservationRefresher
from clearstart.routers import ROUTERS
from clearstart.settings import Settings
from clearstart.task_queue import TaskQueue

CONSOLE_DIRECTORY = Path(__file__).parents[2] / "console" / "dist"


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    listener = asyncio.create_task(listen_for_events(services))
    yield
    listener.cancel()
    await asyncio.wait([listener])
    await services.engine.dispose()


def create_api() -> FastAPI:
    """Create the routes alone, which is enough to describe them in OpenAPI."""
    app = FastAPI(
        title="Clearstart",
        version="1.0.0",
        lifespan=run_services,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
        # The documentation pages load their scripts from a third party.
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseHeadersMiddleware)
    return app


async def redirect_to_console() -> RedirectResponse:
    return RedirectResponse("/console/")


def create_app(
    settings: Settings,
    *,
    photo_store: PhotoStore,
    mailer: Mailer,
    task_queue: TaskQueue,
    console_directory: Path = CONSOLE_DIRECTORY,
) -> FastAPI:
    app = create_api()
    # Setting an isolation level costs time on each checkout, so the busier mode is the default.
    autocommit_engine = create_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
    )
    engine = autocommit_engine.execution_options(isolation_level="READ COMMITTED")
    session_factory = create_session_factory(engine, task_queue)
    app.state.services = Services(
        settings=settings,
        engine=engine,
        autocommit_engine=autocommit_engine,
        session_factory=session_factory,
        photo_store=photo_store,
        mailer=mailer,
        event_hub=EventHub(),
        reservation_refresher=ReservationRefresher(session_factory),
    )
    app.add_api_route("/", redirect_to_console, include_in_schema=False)
    app.frontend("/console", directory=console_directory, fallback="index.html", check_dir=False)
    return app
