from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.alerts.models import Alert, AlertKind
from clearstart.live.events import EventType, publish_event
from clearstart.task_queue import TaskName, enqueue_after_commit


async def create_alert(
    session: AsyncSession,
    kind: AlertKind,
    *,
    org_id: UUID,
    check_id: UUID | None = None,
    reservation_id: UUID | None = None,
    driver_id: UUID | None = None,
) -> UUID | None:
    """Store an alert on check_id or reservation_id, and announce and e-mail it on commit.

    The event also reaches the phone of driver_id. Returns None if the alert already exists.
    """
    alert_id = await session.scalar(
        insert(Alert)
        .values(org_id=org_id, kind=kind, check_id=check_id, reservation_id=reservation_id)
        .on_conflict_do_nothing()
        .returning(Alert.id)
    )
    if alert_id is None:
        return None
    await publish_event(
        session,
        EventType.ALERT_CREATED,
        alert_id,
        org_id=org_id,
        user_id=driver_id,
        alert_kind=kind,
    )
    task_name = TaskName.SEND_CHECK_ALERT if check_id else TaskName.SEND_RESERVATION_ALERT
    enqueue_after_commit(session, task_name, alert_id)
    return alert_id
