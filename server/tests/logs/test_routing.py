import asyncio

import pytest
from sqlalchemy import update

from clearstart.logs.models import DrivingLog
from clearstart.logs.tasks import RETRY_DELAY, route_overdue_logs, route_submitted_log
from clearstart.task_queue import TaskName
from clearstart.users.models import Role
from tests.support.builders import create_user
from tests.support.trips import DAY


@pytest.fixture
async def log(trips, now):
    return await trips.create_log(now - DAY, "submitted")


async def advance_past_retry_delay(session):
    await session.execute(
        update(DrivingLog).values(routing_due_at=DrivingLog.routing_due_at - RETRY_DELAY)
    )
    await session.commit()


async def test_submitting_queues_the_routing_task(log, task_queue):
    task_name, record_id = task_queue.tasks[-1]

    assert (task_name, str(record_id)) == (TaskName.ROUTE_SUBMITTED_LOG, log["id"])


async def test_log_is_e_mailed_to_active_administrators_with_a_link(
    log, task_context, mailer, session, organization, now
):
    await create_user(session, organization, role=Role.ADMIN, email="mai@example.com")
    await create_user(session, organization, role=Role.ADMIN, deactivated_at=now)

    await route_submitted_log(task_context, log["id"])

    [mail] = mailer.sent_mails
    assert mail.recipients == ["ken@example.com", "mai@example.com"]
    assert mail.link.url == f"https://fleet.example.com/console/logs?log={log['id']}"
    assert ("Odometer", "5,000 to 5,040 km") in mail.details


async def test_log_is_e_mailed_once(log, task_context, mailer, session):
    await asyncio.gather(
        route_submitted_log(task_context, log["id"]), route_overdue_logs(task_context)
    )
    await advance_past_retry_delay(session)
    await route_overdue_logs(task_context)

    assert len(mailer.sent_mails) == 1


async def test_periodic_task_routes_a_log_whose_queued_task_was_lost(log, task_context, mailer):
    await route_overdue_logs(task_context)

    assert len(mailer.sent_mails) == 1


async def test_log_is_routed_after_a_mail_outage(log, task_context, mailer, session):
    mailer.is_available = False
    await route_submitted_log(task_context, log["id"])
    mailer.is_available = True
    await advance_past_retry_delay(session)

    await route_overdue_logs(task_context)

    assert len(mailer.sent_mails) == 1


async def test_log_reviewed_in_the_meantime_is_not_routed(trips, log, task_context, mailer):
    await trips.approve_log(log)

    await route_submitted_log(task_context, log["id"])

    assert mailer.sent_mails == []


async def test_resubmitted_log_is_routed_again(trips, log, task_context, mailer):
    await route_submitted_log(task_context, log["id"])
    await trips.return_log(log)
    await trips.submit_log(log)

    await route_submitted_log(task_context, log["id"])

    assert len(mailer.sent_mails) == 2
