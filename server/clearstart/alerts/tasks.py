"""E-mails alerts. The alert's row, not the broker, records what is still to be sent."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.alerts.mail import build_alert_mail
from clearstart.alerts.models import Alert
from clearstart.alerts.service import select_alerts
from clearstart.database import get_current_time
from clearstart.mail import MailDeliveryError, MailRejectedError
from clearstart.organizations.models import Organization
from clearstart.organizations.recipients import list_alert_recipients
from clearstart.task_context import TaskContext

logger = logging.getLogger(__name__)

# If a worker dies while sending, another one takes over after this long.
SEND_LEASE = timedelta(minutes=2)
MAX_OUTAGE_RETRY_DELAY = timedelta(minutes=5)
# Small, so that a backlog cannot occupy every worker process and delay the other tasks.
UNSENT_BATCH_SIZE = 20


def _build_due_condition(now: datetime) -> ColumnElement[bool]:
    return and_(
        Alert.sent_at.is_(None),
        Alert.resolved_at.is_(None),
        or_(Alert.next_send_at.is_(None), Alert.next_send_at <= now),
    )


async def _claim_alert(session: AsyncSession, alert_id: UUID) -> Alert | None:
    now = get_current_time()
    claimed_id = await session.scalar(
        update(Alert)
        .where(Alert.id == alert_id, _build_due_condition(now))
        .values(next_send_at=now + SEND_LEASE)
        .returning(Alert.id)
    )
    if claimed_id is None:
        return None
    return await session.scalar(select_alerts().where(Alert.id == claimed_id))


async def send_alert(context: TaskContext, alert_id: UUID) -> bool:
    """E-mail the alert unless another worker has. Returns False if SMTP is unavailable."""
    async with context.session_factory() as session:
        alert = await _claim_alert(session, alert_id)
        if alert is None:
            return True
        organization = await session.get_one(Organization, alert.org_id)
        recipients = await list_alert_recipients(session, organization)
        await session.commit()

        update_alert = update(Alert).where(Alert.id == alert_id)
        try:
            await context.mailer.send_mail(
                build_alert_mail(alert, organization, recipients, context.settings.public_url)
            )
        except MailDeliveryError as error:
            logger.error("Alert %s was not sent and will be retried: %s", alert_id, error)
            now = get_current_time()
            is_rejected = isinstance(error, MailRejectedError)
            retry_delay = (now - alert.created_at) / 10
            # A mistyped recipient can stay rejected for months, so that delay keeps growing.
            if not is_rejected:
                retry_delay = min(retry_delay, MAX_OUTAGE_RETRY_DELAY)
            await session.execute(update_alert.values(next_send_at=now + retry_delay))
            await session.commit()
            return is_rejected
        await session.execute(update_alert.values(sent_at=get_current_time(), next_send_at=None))
        await session.commit()
        return True


async def send_unsent_alerts(context: TaskContext) -> None:
    """Send what an outage of Redis, SMTP or the worker has left behind, detections first."""
    async with context.session_factory() as session:
        alert_ids = await session.scalars(
            select(Alert.id)
            .where(_build_due_condition(get_current_time()))
            .order_by(Alert.check_id.is_(None), Alert.next_send_at.nulls_first(), Alert.created_at)
            .limit(UNSENT_BATCH_SIZE)
        )
    for alert_id in alert_ids:
        # Waiting for one SMTP timeout per alert would occupy the worker during an outage.
        if not await send_alert(context, alert_id):
            return
