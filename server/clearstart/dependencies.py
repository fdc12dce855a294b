"""The services that create_app receives, and the request's database session."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession
from starlette.requests import HTTPConnection

from clearstart.database import SessionFactory
from clearstart.live.hub import EventHub
from clearstart.mail import Mailer
from clearstart.photo_store import PhotoStore
from clearstart.reservations.refresher import ReservationRefresher
from clearstart.settings import Settings


@dataclass(frozen=True)
class Services:
    settings: Settings
    engine: AsyncEngine
    # Shares the pool of engine. Saves a lone statement the round trips of BEGIN and COMMIT.
    autocommit_engine: AsyncEngine
    session_factory: SessionFactory
    photo_store: PhotoStore
    mailer: Mailer
    event_hub: EventHub
    reservation_refresher: ReservationRefresher


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield a session that rolls back unless the route commits it."""
    services = await get_services(connection)
    async with services.session_factory() as session:
        yield session


AppServices = Annotated[Services, Depends(get_services)]
# The function scope returns the connection to the pool before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
