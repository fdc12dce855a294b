from dataclasses import replace

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from clearstart.mail import Mail, MailDeliveryError, MailLink, MailRejectedError, SmtpMailer
from tests.support.smtp import run_smtp_server

MAIL = Mail(
    recipients=["ken@example.com", "mei@example.com"],
    subject="Alcohol detected: 田中 愛子",
    heading="Alcohol detected",
    summary="田中 愛子 must not drive.",
    details=[("Vehicle", "<b>Hiace</b>")],
    link=MailLink("Open this check", "https://fleet.example.com/console/checks?check=1"),
    footer="Minato Logistics",
)


def build_mailer(settings, port, **overrides):
    values = {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_security": "none"}
    return SmtpMailer(settings.model_copy(update=values | overrides))


async def test_mail_reaches_every_recipient(settings, smtp_inbox):
    await build_mailer(settings, smtp_inbox.port).send_mail(MAIL)

    assert smtp_inbox.recipients == MAIL.recipients
    assert smtp_inbox.messages[0]["Subject"] == MAIL.subject


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_each_part_has_summary_and_link(settings, smtp_inbox, subtype):
    await build_mailer(settings, smtp_inbox.port).send_mail(MAIL)

    content = smtp_inbox.messages[0].get_body([subtype]).get_content()
    assert MAIL.summary in content
    assert MAIL.link.url in content


async def test_html_part_escapes_text(settings, smtp_inbox):
    await build_mailer(settings, smtp_inbox.port).send_mail(MAIL)

    assert "&lt;b&gt;Hiace" in smtp_inbox.messages[0].get_body(["html"]).get_content()


@pytest.mark.parametrize("subject", ["A\r\nBcc: x@example.com", "=?utf-8?q?A=0D=0ABcc:_x?="])
async def test_subject_stays_one_header(settings, smtp_inbox, subject):
    await build_mailer(settings, smtp_inbox.port).send_mail(replace(MAIL, subject=subject))

    assert "Bcc:" in smtp_inbox.messages[0]["Subject"]
    assert "Bcc" not in smtp_inbox.messages[0]


async def test_credentials_are_sent(settings):
    logins = []

    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        logins.append(tuple(credentials))
        return AuthResult(success=True)

    with run_smtp_server(authenticator=authenticate, auth_require_tls=False) as inbox:
        await build_mailer(
            settings, inbox.port, smtp_username="fleet", smtp_password=SecretStr("secret")
        ).send_mail(MAIL)

    assert logins == [(b"fleet", b"secret")]


async def test_starttls_never_falls_back_to_cleartext(settings, smtp_inbox):
    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        await build_mailer(settings, smtp_inbox.port, smtp_security="starttls").send_mail(MAIL)


async def test_unreachable_server_raises_delivery_error(settings, closed_port):
    with pytest.raises(MailDeliveryError):
        await build_mailer(settings, closed_port).send_mail(MAIL)


async def test_refusal_of_every_recipient_raises_rejected_error(settings, smtp_inbox):
    smtp_inbox.rejected_recipients.update(MAIL.recipients)

    with pytest.raises(MailRejectedError):
        await build_mailer(settings, smtp_inbox.port).send_mail(MAIL)


async def test_refusal_of_one_recipient_does_not_stop_the_others(settings, smtp_inbox):
    smtp_inbox.rejected_recipients.add("ken@example.com")

    await build_mailer(settings, smtp_inbox.port).send_mail(MAIL)

    assert smtp_inbox.recipients == ["mei@example.com"]
