import asyncio
from datetime import timedelta

import pytest

from clearstart.alerts.creation import create_alert
from clearstart.alerts.models import AlertKind
from clearstart.alerts.tasks import send_alert, send_unsent_alerts
from clearstart.database import get_current_time
from clearstart.users.models import Role
from tests.support.builders import create_check, create_detector, create_organization, create_user

pytestmark = pytest.mark.usefixtures("admin")


@pytest.mark.parametrize(
    ("kind", "expected_subject", "expected_path"),
    [
        ("detected", "Alcohol detected: Aiko Tanaka, 0.200 mg/L", "checks?check={0.check_id}"),
        (
            "downward_correction",
            "Reading corrected downward: Aiko Tanaka, 0.000 mg/L",
            "checks?check={0.check_id}",
        ),
        ("missed_pre", "Pre-drive check missed: Aiko Tanaka, Hiace 1", "missed"),
        ("missed_post", "Post-drive check missed: Aiko Tanaka, Hiace 1", "missed"),
        (
            "take_home_conflict",
            "Reserved vehicle taken home: Aiko Tanaka, Hiace 1",
            "reservations?reservation={0.reservation_id}",
        ),
    ],
)
async def test_mail_names_driver_and_links_to_console(
    task_context, mailer, raise_alert, kind, expected_subject, expected_path
):
    alert = await raise_alert(kind)

    await send_alert(task_context, alert.id)

    [mail] = mailer.sent_mails
    assert mail.subject == expected_subject
    assert mail.link.url == f"https://fleet.example.com/console/{expected_path.format(alert)}"


async def test_correction_mail_shows_value_first_read(task_context, mailer, raise_alert):
    await send_alert(task_context, (await raise_alert("downward_correction")).id)

    assert ("First read", "0.08 mg/L") in mailer.sent_mails[0].details


async def test_active_administrators_are_default_recipients(
    session, organization, task_context, mailer, raise_alert
):
    await create_user(session, organization, role=Role.ADMIN, email="mei@example.com")
    await create_user(session, organization, role=Role.ADMIN, deactivated_at=get_current_time())

    await send_alert(task_context, (await raise_alert("detected")).id)

    assert mailer.sent_mails[0].recipients == ["ken@example.com", "mei@example.com"]


async def test_configured_recipients_replace_administrators(
    session, organization, task_context, mailer, raise_alert
):
    organization.alert_recipients = ["safety@example.com"]
    await session.commit()

    await send_alert(task_context, (await raise_alert("detected")).id)

    assert mailer.sent_mails[0].recipients == ["safety@example.com"]


async def test_alert_is_sent_once_by_competing_tasks(task_context, mailer, raise_alert):
    alert = await raise_alert("detected")

    await asyncio.gather(send_alert(task_context, alert.id), send_unsent_alerts(task_context))
    await send_alert(task_context, alert.id)

    assert len(mailer.sent_mails) == 1


async def test_alert_survives_smtp_outage(session, task_context, mailer, raise_alert, monkeypatch):
    alert = await raise_alert("detected")
    mailer.is_available = False
    await send_alert(task_context, alert.id)
    await session.refresh(alert)
    monkeypatch.setattr("clearstart.alerts.tasks.get_current_time", lambda: alert.next_send_at)

    mailer.is_available = True
    await send_unsent_alerts(task_context)

    assert len(mailer.sent_mails) == 1


@pytest.mark.parametrize(("lease_offset_minutes", "expected_mail_count"), [(1, 0), (-1, 1)])
async def test_alert_of_crashed_worker_is_sent_once_its_lease_expires(
    session, task_context, mailer, raise_alert, lease_offset_minutes, expected_mail_count
):
    alert = await raise_alert("detected")
    alert.next_send_at = get_current_time() + timedelta(minutes=lease_offset_minutes)
    await session.commit()

    await send_unsent_alerts(task_context)

    assert len(mailer.sent_mails) == expected_mail_count


async def test_resolved_alert_is_not_sent(session, task_context, mailer, raise_alert):
    (await raise_alert("missed_pre")).resolved_at = get_current_time()
    await session.commit()

    await send_unsent_alerts(task_context)

    assert mailer.sent_mails == []


async def test_rejected_alert_does_not_block_another_organization(
    session, task_context, mailer, raise_alert
):
    other_organization = await create_organization(session, alert_recipients=["typo@example.com"])
    check = await create_check(
        session,
        await create_user(session, other_organization),
        await create_detector(session, other_organization),
    )
    await create_alert(session, AlertKind.DETECTED, org_id=check.org_id, check_id=check.id)
    await raise_alert("detected")
    mailer.rejected_recipients.add("typo@example.com")

    await send_unsent_alerts(task_context)

    assert [mail.recipients for mail in mailer.sent_mails] == [["ken@example.com"]]


async def test_retry_delay_of_rejected_alert_grows_with_its_age(
    session, task_context, mailer, raise_alert, now
):
    alert = await raise_alert("detected")
    alert.created_at = now - timedelta(days=10)
    await session.commit()
    mailer.rejected_recipients.add("ken@example.com")

    await send_alert(task_context, alert.id)

    await session.refresh(alert)
    assert alert.next_send_at >= now + timedelta(days=1)


async def test_backlog_is_sent_detections_first(task_context, mailer, raise_alert):
    for kind in ("missed_pre", "detected"):
        await raise_alert(kind)

    await send_unsent_alerts(task_context)

    assert mailer.sent_mails[0].heading == "Alcohol detected"
