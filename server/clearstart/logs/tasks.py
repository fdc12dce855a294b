"""E-mails a submitted log to its approvers.

DrivingLog.routing_due_at records the outstanding e-mail in the submitting transaction, so the
periodic task sends it even if the queued task is lost.
"""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from clearstart.checks.labels import format_vehicle
from clearstart.database import get_current_time
from clearstart.local_time import format_local_time
from clearstart.logs.listing import SELECT_LOGS
from clearstart.logs.models import DrivingLog
from clearstart.mail import Mail, MailDeliveryError, MailLink, MailRejectedError
from clearstart.organizations.models import Organization
from clearstart.organizations.recipients import list_administrator_emails
from clearstart.task_context import TaskContext

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=2)
BATCH_SIZE = 20


async def route_submitted_log(context: TaskContext, log_id: UUID) -> bool:
    """E-mail the log unless another worker has. Returns False if SMTP is unavailable."""
    now = get_current_time()
    retry_at = now + RETRY_DELAY
    update_log = update(DrivingLog).where(DrivingLog.id == log_id)
    async with context.session_factory.begin() as session:
        # Postponing the due time claims the e-mail without holding a lock while it is sent.
        is_claimed = await session.scalar(
            update_log.where(DrivingLog.routing_due_at <= now)
            .values(routing_due_at=retry_at)
            .returning(DrivingLog.id)
        )
        if not is_claimed:
            return True
        log = (await session.scalars(SELECT_LOGS.where(DrivingLog.id == log_id))).one()
        organization = await session.get_one(Organization, log.org_id)
        recipients = await list_administrator_emails(session, log.org_id)

    mail = _build_approval_request(log, organization, recipients, context.settings.public_url)
    try:
        await context.mailer.send_mail(mail)
    except MailDeliveryError as error:
        logger.warning("Log %s was not routed; retrying at %s: %s", log_id, retry_at, error)
        return isinstance(error, MailRejectedError)
    async with context.session_factory.begin() as session:
        # A different due time belongs to a later submission of the same log.
        await session.execute(
            update_log.where(DrivingLog.routing_due_at == retry_at).values(routing_due_at=None)
        )
    return True


async def route_overdue_logs(context: TaskContext) -> None:
    async with context.session_factory() as session:
        log_ids = await session.scalars(
            select(DrivingLog.id)
            .where(DrivingLog.routing_due_at <= get_current_time())
            .order_by(DrivingLog.routing_due_at)
            .limit(BATCH_SIZE)
        )
    for log_id in log_ids:
        if not await route_submitted_log(context, log_id):
            return


def _build_approval_request(
    log: DrivingLog, organization: Organization, recipients: list[str], public_url: str
) -> Mail:
    time_zone = organization.time_zone
    details = [
        ("Driver", log.driver.display_name),
        ("Vehicle", format_vehicle(log.vehicle)),
        ("From", format_local_time(log.reservation.start_at, time_zone)),
        ("Until", format_local_time(log.reservation.end_at, time_zone)),
        ("Odometer", f"{log.odo_start:,} to {log.odo_end:,} km"),
        ("Destination", log.destination),
        ("Purpose", log.purpose),
    ]
    if log.take_home_return_at:
        details.append(("Taken home until", format_local_time(log.take_home_return_at, time_zone)))
    return Mail(
        recipients=recipients,
        subject=f"Driving log to approve: {log.driver.display_name}, {log.vehicle.name}",
        heading="Driving log to approve",
        summary=f"{log.driver.display_name} submitted a driving log for {log.vehicle.name}.",
        details=[(label, value) for label, value in details if value],
        link=MailLink("Review the log", f"{public_url}/console/logs?log={log.id}"),
        footer=f"You receive this as an administrator of {organization.name}.",
    )
