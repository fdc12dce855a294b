from dataclasses import replace

from clearstart.auth.sessions import start_session
from clearstart.auth.tokens import encode_token


async def create_token(session, settings, user, **claim_overrides):
    claims = start_session(session, user.id)
    await session.commit()
    return encode_token(replace(claims, **claim_overrides), settings)
