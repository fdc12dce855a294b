from dataclasses import replace

from clearstart.auth.sessions import start_session
from clearstart.auth.tokens import encode_token
from clearstart.database import get_current_time


async def create_token(session, settings, user, **claim_overrides):
    claims = start_session(session, user.id)
    await session.commit()
    return encode_token(replace(claims, **claim_overrides), settings)


async def request_code(client, mailer, email):
    await client.post("/auth/code", json={"email": email})
    return mailer.sent_mails[-1].highlight


async def deactivate_user(session, user):
    user.deactivated_at = get_current_time()
    await session.commit()
