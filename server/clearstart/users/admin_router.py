from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from clearstart.auth.dependencies import AdminCaller
from clearstart.dependencies import DatabaseSession
from clearstart.pagination import Page
from clearstart.users import service
from clearstart.users.schemas import UserCreate, UserQuery, UserRecord, UserUpdate

router = APIRouter(prefix="/admin/users", tags=["users"])


@router.get("")
async def list_users(
    session: DatabaseSession, caller: AdminCaller, query: Annotated[UserQuery, Query()]
) -> Page[UserRecord]:
    return await service.list_users(session, caller, query)


@router.get("/{user_id}")
async def get_user(session: DatabaseSession, caller: AdminCaller, user_id: UUID) -> UserRecord:
    return UserRecord.model_validate(await service.load_user(session, caller, user_id))


@router.post("", status_code=HTTPStatus.CREATED)
async def create_user(
    session: DatabaseSession, caller: AdminCaller, payload: UserCreate
) -> UserRecord:
    user = await service.create_user(session, caller, payload)
    await session.commit()
    return UserRecord.model_validate(user)


@router.put("/{user_id}")
async def update_user(
    session: DatabaseSession, caller: AdminCaller, user_id: UUID, payload: UserUpdate
) -> UserRecord:
    """`active` deactivates or restores the user, and changes nothing if omitted."""
    user = await service.update_user(session, caller, user_id, payload)
    await session.commit()
    return UserRecord.model_validate(user)


@router.delete("/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_user(session: DatabaseSession, caller: AdminCaller, user_id: UUID) -> None:
    """Deactivates the user and cancels their reservations that have not started."""
    await service.deactivate_user(session, caller, user_id)
    await session.commit()
