"""Issues and verifies one-time sign-in codes."""

import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from clearstart.auth.models import SignInCode
from clearstart.database import get_current_time
from clearstart.errors import TooManyRequestsError, UnauthorizedError
from clearstart.mail import Mail, MailDeliveryError, Mailer
from clearstart.settings import Settings
from clearstart.users.models import User

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
REQUEST_WINDOW = timedelta(minutes=15)
MAX_REQUESTS_PER_WINDOW = 5


class CodeIncorrectError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("code_incorrect", "Code incorrect", {"code": "Code incorrect"})


def _hash_code(email: str, code: str, settings: Settings) -> str:
    secret_key = settings.secret_key.get_secret_value().encode()
    return hmac.new(secret_key, f"{email}:{code}".encode(), "sha256").hexdigest()


async def find_active_user(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(
        select(User)
        .where(User.email == email, User.deactivated_at.is_(None))
        .options(joinedload(User.organization))
    )


async def issue_code(session: AsyncSession, email: str, settings: Settings) -> str:
    """Store a new code for email, which supersedes earlier ones."""
    # Without the lock, concurrent requests for one address would all pass the count below.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))
    request_count = await session.scalar(
        select(func.count()).where(
            SignInCode.email == email, SignInCode.created_at > get_current_time() - REQUEST_WINDOW
        )
    )
    if (request_count or 0) >= MAX_REQUESTS_PER_WINDOW:
        raise TooManyRequestsError(
            "too_many_requests", "Too many codes were requested. Try again in 15 minutes."
        )
    code = f"{secrets.randbelow(1_000_000):06}"
    session.add(SignInCode(email=email, code_hash=_hash_code(email, code, settings)))
    return code


async def redeem_code(session: AsyncSession, email: str, code: str, settings: Settings) -> User:
    """Mark code as used and return its user. A wrong attempt is committed before raising."""
    stored_code = await session.scalar(
        select(SignInCode)
        .where(SignInCode.email == email)
        .order_by(SignInCode.created_at.desc())
        .limit(1)
        .with_for_update()
    )
    if (
        stored_code is None
        or stored_code.is_used
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
        or stored_code.created_at < get_current_time() - CODE_LIFETIME
    ):
        raise CodeIncorrectError
    user = await find_active_user(session, email)
    is_match = hmac.compare_digest(stored_code.code_hash, _hash_code(email, code, settings))
    if user is None or not is_match:
        stored_code.failed_attempt_count += 1
        await session.commit()
        raise CodeIncorrectError
    stored_code.is_used = True
    return user


async def send_code(mailer: Mailer, email: str, code: str) -> None:
    mail = Mail(
        recipients=[email],
        subject=f"{code} is your Clearstart sign-in code",
        heading="Your sign-in code",
        summary="Enter this code in Clearstart. It works once and expires in 10 minutes.",
        highlight=code,
        footer="If you did not ask for this code, you can ignore this e-mail.",
    )
    try:
        await mailer.send_mail(mail)
    except MailDeliveryError as error:
        logger.error("A sign-in code was not sent: %s", error)
