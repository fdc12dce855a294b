from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import update
from sqlalchemy.orm import joinedload

from clearstart.auth.dependencies import ActiveCaller
from clearstart.dependencies import DatabaseSession
from clearstart.organizations.schemas import Me, PushTokenUpdate
from clearstart.users.models import User

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_me(caller: ActiveCaller, session: DatabaseSession) -> Me:
    user = await session.get_one(User, caller.user_id, options=[joinedload(User.organization)])
    return Me.model_validate(user)


@router.put("/push-token", status_code=HTTPStatus.NO_CONTENT)
async def update_push_token(
    payload: PushTokenUpdate, caller: ActiveCaller, session: DatabaseSession
) -> None:
    await session.execute(
        update(User).where(User.id == caller.user_id).values(push_token=payload.push_token)
    )
    await session.commit()
