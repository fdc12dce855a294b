"""Migrates the database in DATABASE_URL, or in the config attribute database_url."""

import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool

from clearstart.database import create_engine
from clearstart.models import Base
from clearstart.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    async with create_engine(database_url, poolclass=NullPool).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(
    migrate_database(
        context.config.attributes.get("database_url") or DatabaseSettings().database_url
    )
)
