"""Starts, renews and revokes sign-in sessions."""

from uuid import UUID, uuid4

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.auth.caller import Caller
from clearstart.auth.models import AuthSession
from clearstart.auth.tokens import TOKEN_LIFETIME, TokenClaims
from clearstart.database import get_current_time
from clearstart.live.events import EventType, publish_event
from clearstart.users.models import User


def start_session(session: AsyncSession, user_id: UUID) -> TokenClaims:
    claims = TokenClaims(uuid4(), get_current_time() + TOKEN_LIFETIME)
    session.add(
        AuthSession(id=claims.auth_session_id, user_id=user_id, expires_at=claims.expires_at)
    )
    return claims


async def renew_session(session: AsyncSession, auth_session_id: UUID) -> TokenClaims:
    claims = TokenClaims(auth_session_id, get_current_time() + TOKEN_LIFETIME)
    await session.execute(
        update(AuthSession)
        .where(AuthSession.id == auth_session_id)
        .values(expires_at=claims.expires_at)
    )
    return claims


async def end_session(session: AsyncSession, caller: Caller) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == caller.auth_session_id))
    await session.execute(update(User).where(User.id == caller.user_id).values(push_token=None))
    await publish_user_update(session, caller, caller.user_id)


async def revoke_user_sessions(session: AsyncSession, caller: Caller, user_id: UUID) -> None:
    """Revoke every session of user_id, except the one that caller is using."""
    await session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user_id, AuthSession.id != caller.auth_session_id
        )
    )


async def publish_user_update(session: AsyncSession, caller: Caller, user_id: UUID) -> None:
    """The event also makes the WebSockets of user_id authenticate again, or close."""
    await publish_event(
        session, EventType.USER_UPDATED, user_id, org_id=caller.org_id, user_id=user_id
    )
