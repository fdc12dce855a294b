"""Authenticates a request by its bearer token or the console's cookie."""

from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request, Response
from fastapi.security import HTTPBearer
from starlette.requests import HTTPConnection

from clearstart.auth.caller import Caller, load_caller, require_active, require_administrator
from clearstart.auth.sessions import renew_session
from clearstart.auth.tokens import (
    COOKIE_NAME,
    TOKEN_LIFETIME,
    NotSignedInError,
    decode_token,
    encode_token,
    set_session_cookie,
)
from clearstart.database import get_current_time
from clearstart.dependencies import Services, get_services
from clearstart.errors import ForbiddenError
from clearstart.settings import Settings

COOKIE_RENEWAL_AGE = timedelta(days=1)


def is_trusted_origin(connection: HTTPConnection, settings: Settings) -> bool:
    """SameSite=Strict still sends the cookie from a sibling subdomain or another port."""
    origin = connection.headers.get("origin")
    if origin is None or origin == settings.public_url:
        return True
    return origin.partition("://")[2] == connection.headers.get("host")


async def _authenticate_cookie(request: Request, response: Response, services: Services) -> Caller:
    settings = services.settings
    claims = decode_token(request.cookies.get(COOKIE_NAME, ""), settings)
    if not is_trusted_origin(request, settings):
        raise ForbiddenError("untrusted_origin", "Open the console at its own address.")
    caller = await load_caller(services, claims.auth_session_id)
    if caller.deactivated_at is not None:
        raise NotSignedInError
    if claims.expires_at - get_current_time() < TOKEN_LIFETIME - COOKIE_RENEWAL_AGE:
        async with services.session_factory.begin() as session:
            renewed_claims = await renew_session(session, claims.auth_session_id)
        set_session_cookie(response, encode_token(renewed_claims, settings), settings)
    return caller


class CallerAuthentication(HTTPBearer):
    """A dependency that returns the Caller and declares the bearer scheme in OpenAPI."""

    async def __call__(self, request: Request, response: Response) -> Caller:  # type: ignore[override]
        services = await get_services(request)
        credentials = await super().__call__(request)
        if credentials is None:
            return await _authenticate_cookie(request, response, services)
        claims = decode_token(credentials.credentials, services.settings)
        return await load_caller(services, claims.auth_session_id)


authenticate_caller = CallerAuthentication(scheme_name="SessionToken", auto_error=False)

# Includes deactivated users, who may still upload earlier checks and sign out.
AnyCaller = Annotated[Caller, Depends(authenticate_caller)]


async def get_active_caller(caller: AnyCaller) -> Caller:
    require_active(caller)
    return caller


ActiveCaller = Annotated[Caller, Depends(get_active_caller)]


async def get_admin_caller(caller: ActiveCaller) -> Caller:
    require_administrator(caller.role)
    return caller


AdminCaller = Annotated[Caller, Depends(get_admin_caller)]
