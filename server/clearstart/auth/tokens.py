"""Session tokens, and the cookie that carries one for the console."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from fastapi import Response
from pydantic import SecretStr

from clearstart.errors import UnauthorizedError
from clearstart.settings import Settings

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)
COOKIE_NAME = "clearstart_session"


class NotSignedInError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("not_signed_in", "Sign in to continue.")


@dataclass(frozen=True)
class TokenClaims:
    auth_session_id: UUID
    expires_at: datetime


@cache
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), ALGORITHM)


def encode_token(claims: TokenClaims, settings: Settings) -> str:
    payload = {"sid": str(claims.auth_session_id), "exp": claims.expires_at}
    return jwt.encode(payload, _load_key(settings.secret_key), ALGORITHM)


def decode_token(token: str, settings: Settings) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            _load_key(settings.secret_key),
            algorithms=[ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise NotSignedInError from None
    return TokenClaims(UUID(payload["sid"]), datetime.fromtimestamp(payload["exp"], UTC))


def set_session_cookie(response: Response, token: str, settings: Settings) -> None:
    response.set_cookie(
        COOKIE_NAME,
        token,
        max_age=int(TOKEN_LIFETIME.total_seconds()),
        httponly=True,
        samesite="strict",
        secure=settings.public_url.startswith("https://"),
    )
