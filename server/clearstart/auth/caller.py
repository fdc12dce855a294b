"""The signed-in user of a request or WebSocket."""

from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from clearstart.auth.models import AuthSession
from clearstart.auth.tokens import NotSignedInError
from clearstart.dependencies import Services
from clearstart.errors import ForbiddenError
from clearstart.organizations.models import Organization
from clearstart.users.models import Role, User


class Caller(NamedTuple):
    auth_session_id: UUID
    user_id: UUID
    org_id: UUID
    role: Role
    deactivated_at: datetime | None
    time_zone: str
    threshold_mg_l: Decimal
    pre_window_min: int
    post_window_min: int
    log_plan: bool


class AccountDeactivatedError(ForbiddenError):
    """Not a 401, which would make the phone pause checks that the server still accepts."""

    def __init__(self) -> None:
        super().__init__(
            "account_deactivated", "Your account has been deactivated. Contact your administrator."
        )


# Built once, because every request runs it. The columns are in the order of Caller's fields.
SELECT_CALLER = (
    select(
        AuthSession.id,
        User.id,
        User.org_id,
        User.role,
        User.deactivated_at,
        Organization.time_zone,
        Organization.threshold_mg_l,
        Organization.pre_window_min,
        Organization.post_window_min,
        Organization.log_plan,
    )
    .join_from(AuthSession, User)
    .join(Organization)
    .where(AuthSession.id == bindparam("auth_session_id"))
)


async def load_caller(services: Services, auth_session_id: UUID) -> Caller:
    async with services.autocommit_engine.connect() as connection:
        result = await connection.execute(SELECT_CALLER, {"auth_session_id": auth_session_id})
    row = result.first()
    if row is None:
        raise NotSignedInError
    return Caller._make(row)


def require_active(caller: Caller) -> None:
    if caller.deactivated_at is not None:
        raise AccountDeactivatedError


def require_administrator(role: Role) -> None:
    if role is not Role.ADMIN:
        raise ForbiddenError(
            "not_administrator", "The console is for administrators. Drivers use the phone app."
        )
