from typing import Annotated

from fastapi import APIRouter, Query

from clearstart.auth.dependencies import AdminCaller
from clearstart.dependencies import DatabaseSession
from clearstart.missed_checks import service
from clearstart.missed_checks.schemas import MissedCheck, MissedCheckQuery
from clearstart.pagination import CursorPage

router = APIRouter(prefix="/admin/missed-checks", tags=["alerts"])


@router.get("")
async def list_missed_checks(
    session: DatabaseSession, caller: AdminCaller, query: Annotated[MissedCheckQuery, Query()]
) -> CursorPage[MissedCheck]:
    """Newest first. Open means neither acknowledged nor resolved."""
    return await service.list_missed_checks(session, caller, query)
