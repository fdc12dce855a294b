"""Holds this process's one LISTEN connection, and reconnects it."""

import asyncio
import logging
from contextlib import suppress

import asyncpg

from clearstart.database import CONNECT_TIMEOUT_SECONDS
from clearstart.dependencies import Services
from clearstart.live.events import CHANNEL, Event

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 10


async def _listen_until_disconnected(services: Services) -> None:
    def dispatch_notification(_connection: object, _pid: int, _channel: str, event: object) -> None:
        services.event_hub.dispatch_event(Event.model_validate_json(str(event)))

    connection = await asyncpg.connect(
        services.settings.database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=CONNECT_TIMEOUT_SECONDS,
    )
    try:
        terminated = asyncio.Event()
        connection.add_termination_listener(lambda _connection: terminated.set())
        await connection.add_listener(CHANNEL, dispatch_notification)
        services.event_hub.request_resync()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(terminated.wait(), PING_INTERVAL_SECONDS)
            # Raises on a closed connection, and on one that the network has silently dropped.
            await connection.execute("SELECT 1")
    finally:
        connection.terminate()


async def listen_for_events(services: Services) -> None:
    while True:
        try:
            await _listen_until_disconnected(services)
        # Whatever the cause, ending this loop would silently stop every live update.
        except Exception as error:
            logger.warning("The LISTEN connection failed and will be reopened: %r", error)
        # The pooled connections were most likely lost too; each would fail one request.
        await services.engine.dispose()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
