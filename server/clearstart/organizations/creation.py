from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.errors import ConflictError
from clearstart.organizations.models import Organization
from clearstart.organizations.schemas import OrganizationCreate
from clearstart.users.models import Role, User


async def create_organization(session: AsyncSession, payload: OrganizationCreate) -> None:
    """Add an organization and its first administrator."""
    if await session.scalar(select(exists().where(User.email == payload.admin_email))):
        raise ConflictError("duplicate_email", f"{payload.admin_email} already has an account.")
    session.add(
        User(
            organization=Organization(name=payload.organization_name, time_zone=payload.time_zone),
            role=Role.ADMIN,
            display_name=payload.admin_name,
            email=payload.admin_email,
        )
    )
