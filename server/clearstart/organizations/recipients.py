"""Who receives an organization's e-mail."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.organizations.models import Organization
from clearstart.users.models import Role, User


async def list_administrator_emails(session: AsyncSession, org_id: UUID) -> list[str]:
    emails = await session.scalars(
        select(User.email)
        .where(User.org_id == org_id, User.role == Role.ADMIN, User.deactivated_at.is_(None))
        .order_by(User.email)
    )
    return list(emails)


async def list_alert_recipients(session: AsyncSession, organization: Organization) -> list[str]:
    return organization.alert_recipients or await list_administrator_emails(
        session, organization.id
    )
