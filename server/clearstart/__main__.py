"""The command line: `python -m clearstart --help`."""

import argparse
import asyncio
import json
from pathlib import Path

from pydantic import ValidationError
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.app import create_api
from clearstart.database import create_engine
from clearstart.error_handlers import get_field_messages
from clearstart.errors import DomainError
from clearstart.organizations.creation import create_organization
from clearstart.organizations.schemas import OrganizationCreate
from clearstart.settings import DatabaseSettings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def export_openapi() -> None:
    OPENAPI_PATH.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")


async def store_organization(payload: OrganizationCreate, settings: DatabaseSettings) -> None:
    async with AsyncSession(create_engine(settings.database_url, poolclass=NullPool)) as session:
        await create_organization(session, payload)
        await session.commit()
    print(f"Created {payload.organization_name}. Sign in to the console as {payload.admin_email}.")


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m clearstart")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("export-openapi", help="write openapi.json")
    command = commands.add_parser(
        "create-organization", help="create an organization and its first administrator"
    )
    command.add_argument("--organization-name", required=True)
    command.add_argument("--time-zone", required=True, help="an IANA name, such as Asia/Tokyo")
    command.add_argument("--admin-email", required=True)
    command.add_argument("--admin-name", required=True)
    return parser


def main() -> None:
    parser = build_parser()
    arguments = parser.parse_args()
    if arguments.command == "export-openapi":
        return export_openapi()
    try:
        payload = OrganizationCreate.model_validate(arguments)
        asyncio.run(store_organization(payload, DatabaseSettings()))
    except ValidationError as error:
        messages = get_field_messages(error.errors())
        parser.error(" ".join(f"{name}: {message}" for name, message in messages.items()))
    except DomainError as error:
        parser.error(error.body.message)


if __name__ == "__main__":
    main()
