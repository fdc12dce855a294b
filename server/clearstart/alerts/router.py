from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from clearstart.alerts import service
from clearstart.alerts.schemas import AlertAcknowledgement, AlertListQuery, AlertRecord
from clearstart.auth.dependencies import AdminCaller
from clearstart.dependencies import DatabaseSession
from clearstart.pagination import CursorPage

router = APIRouter(prefix="/admin/alerts", tags=["admin alerts"])


@router.get("")
async def list_alerts(
    query: Annotated[AlertListQuery, Query()], caller: AdminCaller, session: DatabaseSession
) -> CursorPage[AlertRecord]:
    alerts, next_cursor = await service.list_alerts(session, caller, query)
    return CursorPage(items=list(map(AlertRecord.model_validate, alerts)), next_cursor=next_cursor)


@router.post("/{alert_id}/acknowledge")
async def acknowledge_alert(
    alert_id: UUID, payload: AlertAcknowledgement, caller: AdminCaller, session: DatabaseSession
) -> AlertRecord:
    alert = await service.acknowledge_alert(session, caller, alert_id, payload)
    await session.commit()
    return AlertRecord.model_validate(alert)
