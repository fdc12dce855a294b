from fastapi import APIRouter

from clearstart.auth.dependencies import AdminCaller
from clearstart.dashboard.schemas import Dashboard
from clearstart.dashboard.service import build_dashboard
from clearstart.dependencies import DatabaseSession

router = APIRouter(prefix="/admin/dashboard", tags=["dashboard"])


@router.get("")
async def get_dashboard(session: DatabaseSession, caller: AdminCaller) -> Dashboard:
    return await build_dashboard(session, caller)
