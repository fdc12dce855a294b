"""Creates, migrates and drops development and test databases."""

import asyncio
from pathlib import Path
from urllib.parse import urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def replace_database_name(database_url: str, database_name: str) -> str:
    return urlsplit(database_url)._replace(path=f"/{database_name}").geturl()


async def _execute_on_server(database_url: str, statement_template: str) -> None:
    """Run statement_template, in which %I stands for the name of the database in database_url."""
    database_name = urlsplit(database_url).path.removeprefix("/")
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"))
    try:
        await connection.execute(
            await connection.fetchval(
                "SELECT format($1, $2::text)", statement_template, database_name
            )
        )
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    try:
        connection = await asyncpg.connect(database_url)
    except asyncpg.InvalidCatalogNameError:
        await _execute_on_server(database_url, "CREATE DATABASE %I")
    else:
        await connection.close()


async def drop_database(database_url: str) -> None:
    await _execute_on_server(database_url, "DROP DATABASE IF EXISTS %I WITH (FORCE)")


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


async def migrate_database(database_url: str) -> None:
    # Alembic's environment runs an event loop of its own.
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "head")
