"""Development commands: `python -m dev prepare-database [--reset] [--seed]`."""

import argparse
import asyncio

from sqlalchemy import NullPool, select
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.database import create_engine
from clearstart.organizations.models import Organization
from dev.database import create_database, drop_database, migrate_database
from dev.photo_store import DirectoryPhotoStore
from dev.seed import seed_database
from dev.settings import DevelopmentSettings


async def seed_empty_database(settings: DevelopmentSettings) -> None:
    engine = create_engine(settings.database_url, poolclass=NullPool)
    async with AsyncSession(engine, expire_on_commit=False) as session:
        if await session.scalar(select(Organization.id).limit(1)) is None:
            await seed_database(session, DirectoryPhotoStore(settings.photo_directory))
            await session.commit()


async def prepare_database(*, should_reset: bool, should_seed: bool) -> None:
    settings = DevelopmentSettings()
    if should_reset:
        await drop_database(settings.database_url)
    await create_database(settings.database_url)
    await migrate_database(settings.database_url)
    if should_seed:
        await seed_empty_database(settings)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev")
    commands = parser.add_subparsers(dest="command", required=True)
    command = commands.add_parser("prepare-database", help="create and migrate DATABASE_URL")
    command.add_argument("--reset", action="store_true", help="drop the database first")
    command.add_argument("--seed", action="store_true", help="add sample data if it is empty")
    arguments = parser.parse_args()
    asyncio.run(prepare_database(should_reset=arguments.reset, should_seed=arguments.seed))


if __name__ == "__main__":
    main()
