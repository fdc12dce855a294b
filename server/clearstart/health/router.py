import asyncio
import logging
from collections.abc import Awaitable
from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter, Response
from redis.asyncio import Redis
from sqlalchemy import select

from clearstart.dependencies import AppServices, Services
from clearstart.schemas import Schema

logger = logging.getLogger(__name__)
router = APIRouter(tags=["health"])

PROBE_TIMEOUT_SECONDS = 3

ServiceStatus = Literal["ok", "unavailable"]


class Health(Schema):
    database: ServiceStatus
    redis: ServiceStatus
    storage: ServiceStatus


async def _ping_database(services: Services) -> None:
    async with services.session_factory() as session:
        await session.execute(select(1))


async def _ping_redis(services: Services) -> None:
    async with Redis.from_url(services.settings.redis_url) as client:
        await client.ping()


async def _get_status(service_name: str, probe: Awaitable[None]) -> ServiceStatus:
    try:
        await asyncio.wait_for(probe, PROBE_TIMEOUT_SECONDS)
    except Exception as error:
        logger.warning("The %s health check failed: %r", service_name, error.__cause__ or error)
        return "unavailable"
    return "ok"


@router.get("/health", responses={503: {"model": Health, "description": "The database is down"}})
async def get_health(response: Response, services: AppServices) -> Health:
    """Report each service. Only the database decides the status, since checks need nothing else."""
    database, redis, storage = await asyncio.gather(
        _get_status("database", _ping_database(services)),
        _get_status("redis", _ping_redis(services)),
        _get_status("storage", services.photo_store.check_health()),
    )
    if database != "ok":
        response.status_code = HTTPStatus.SERVICE_UNAVAILABLE
    return Health(database=database, redis=redis, storage=storage)
