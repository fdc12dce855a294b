from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.auth.caller import Caller
from clearstart.auth.sessions import publish_user_update, revoke_user_sessions
from clearstart.database import get_constraint_name, get_current_time
from clearstart.errors import ConflictError, NotFoundError
from clearstart.organizations.models import Organization
from clearstart.pagination import Page, build_search_condition, fetch_page
from clearstart.reservations.booking import cancel_upcoming_reservations
from clearstart.reservations.models import Reservation
from clearstart.users.models import Role, User
from clearstart.users.schemas import UserCreate, UserQuery, UserRecord, UserUpdate


async def list_users(session: AsyncSession, caller: Caller, query: UserQuery) -> Page[UserRecord]:
    statement = (
        select(User)
        .where(
            User.org_id == caller.org_id,
            build_search_condition(query.search, User.display_name, User.email),
        )
        .order_by(User.display_name, User.id)
    )
    if query.role:
        statement = statement.where(User.role == query.role)
    if query.active is not None:
        is_active = User.deactivated_at.is_(None)
        statement = statement.where(is_active if query.active else ~is_active)
    users, total = await fetch_page(session, statement, query)
    return Page[UserRecord](items=users, total=total)


async def load_user(session: AsyncSession, caller: Caller, user_id: UUID) -> User:
    user = await session.scalar(
        select(User).where(User.id == user_id, User.org_id == caller.org_id)
    )
    if user is None:
        raise NotFoundError("person")
    return user


async def create_user(session: AsyncSession, caller: Caller, values: UserCreate) -> User:
    user = User(id=uuid4(), org_id=caller.org_id, **values.model_dump())
    session.add(user)
    await _flush_user(session, caller, values.email)
    await publish_user_update(session, caller, user.id)
    return user


async def update_user(
    session: AsyncSession, caller: Caller, user_id: UUID, values: UserUpdate
) -> User:
    organization = await _lock_organization(session, caller)
    user = await load_user(session, caller, user_id)
    if values.role is not Role.ADMIN:
        await _require_other_administrator(session, user, "role")
    if values.active is False:
        await _apply_deactivation(session, organization, user)
    elif values.active and not user.active:
        user.deactivated_at = None
        await revoke_user_sessions(session, caller, user.id)
    # Whoever reads the previous address may have signed in with it.
    if values.email != user.email:
        await revoke_user_sessions(session, caller, user.id)

    organization.alert_recipients = [
        values.email if email == user.email else email for email in organization.alert_recipients
    ]
    user.display_name = values.display_name
    user.email = values.email
    user.role = values.role
    await _flush_user(session, caller, values.email)
    await publish_user_update(session, caller, user.id)
    return user


async def deactivate_user(session: AsyncSession, caller: Caller, user_id: UUID) -> None:
    organization = await _lock_organization(session, caller)
    user = await load_user(session, caller, user_id)
    await _apply_deactivation(session, organization, user)
    await publish_user_update(session, caller, user.id)


async def _lock_organization(session: AsyncSession, caller: Caller) -> Organization:
    """Serialize changes to users, so that two administrators cannot remove each other."""
    return await session.get_one(Organization, caller.org_id, with_for_update={"key_share": True})


async def _apply_deactivation(
    session: AsyncSession, organization: Organization, user: User
) -> None:
    if not user.active:
        return
    await _require_other_administrator(session, user, "active")
    user.deactivated_at = get_current_time()
    organization.alert_recipients = [
        email for email in organization.alert_recipients if email != user.email
    ]
    await cancel_upcoming_reservations(session, Reservation.driver_id == user.id)


async def _require_other_administrator(session: AsyncSession, user: User, field_name: str) -> None:
    has_other_administrator = await session.scalar(
        select(
            exists().where(
                User.org_id == user.org_id,
                User.id != user.id,
                User.role == Role.ADMIN,
                User.deactivated_at.is_(None),
            )
        )
    )
    if not has_other_administrator:
        message = f"{user.display_name} is the only administrator. Add another one first."
        raise ConflictError("last_administrator", message, {field_name: message})


async def _flush_user(session: AsyncSession, caller: Caller, email: str) -> None:
    try:
        await session.flush()
    except IntegrityError as error:
        if get_constraint_name(error) != "uq_users_email":
            raise
        await session.rollback()
        raise await _build_duplicate_email_error(session, caller, email) from None


async def _build_duplicate_email_error(
    session: AsyncSession, caller: Caller, email: str
) -> ConflictError:
    """Name the holder of email only if the holder is in the caller's organization."""
    holder = await session.scalar(
        select(User).where(User.email == email, User.org_id == caller.org_id)
    )
    if holder is None:
        message = f"{email} is already used by another account."
    elif holder.active:
        message = f"{holder.display_name} already uses {email}."
    else:
        message = f"{email} belongs to {holder.display_name}, who is deactivated. Restore them."
    return ConflictError("duplicate_email", message, {"email": message})
