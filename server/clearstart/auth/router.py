from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Response

from clearstart.auth import codes
from clearstart.auth.caller import require_administrator
from clearstart.auth.dependencies import ActiveCaller, AnyCaller
from clearstart.auth.schemas import (
    CodeReceipt,
    CodeRequest,
    CodeVerification,
    SessionToken,
    SignInResult,
)
from clearstart.auth.sessions import end_session, renew_session, start_session
from clearstart.auth.tokens import COOKIE_NAME, encode_token, set_session_cookie
from clearstart.dependencies import AppServices, DatabaseSession
from clearstart.organizations.schemas import Me

router = APIRouter(prefix="/auth", tags=["account"])


@router.post("/code", status_code=HTTPStatus.ACCEPTED)
async def request_code(
    payload: CodeRequest,
    session: DatabaseSession,
    services: AppServices,
    background_tasks: BackgroundTasks,
) -> CodeReceipt:
    """E-mail a sign-in code. The response is the same for an unknown address."""
    code = await codes.issue_code(session, payload.email, services.settings)
    user = await codes.find_active_user(session, payload.email)
    await session.commit()
    if user:
        # Sent after the response, whose timing would otherwise reveal that the account exists.
        background_tasks.add_task(codes.send_code, services.mailer, user.email, code)
    return CodeReceipt(expires_in_seconds=int(codes.CODE_LIFETIME.total_seconds()))


@router.post("/verify")
async def verify_code(
    payload: CodeVerification, session: DatabaseSession, services: AppServices
) -> SignInResult:
    """Exchange a sign-in code for a bearer token."""
    user = await codes.redeem_code(session, payload.email, payload.code, services.settings)
    claims = start_session(session, user.id)
    await session.commit()
    return SignInResult(
        token=encode_token(claims, services.settings),
        expires_at=claims.expires_at,
        user=Me.model_validate(user),
    )


@router.post("/console-session")
async def create_console_session(
    payload: CodeVerification, response: Response, session: DatabaseSession, services: AppServices
) -> Me:
    """Exchange an administrator's sign-in code for the console's cookie."""
    user = await codes.redeem_code(session, payload.email, payload.code, services.settings)
    require_administrator(user.role)
    claims = start_session(session, user.id)
    await session.commit()
    set_session_cookie(response, encode_token(claims, services.settings), services.settings)
    return Me.model_validate(user)


@router.post("/refresh")
async def refresh_token(
    caller: ActiveCaller, session: DatabaseSession, services: AppServices
) -> SessionToken:
    """Issue a new token. The old one stays valid, so a lost response loses nothing."""
    claims = await renew_session(session, caller.auth_session_id)
    await session.commit()
    return SessionToken(token=encode_token(claims, services.settings), expires_at=claims.expires_at)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(caller: AnyCaller, response: Response, session: DatabaseSession) -> None:
    """Revoke every token of this sign-in."""
    await end_session(session, caller)
    await session.commit()
    response.delete_cookie(COOKIE_NAME)
