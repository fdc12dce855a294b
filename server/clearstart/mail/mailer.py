"""Delivery by SMTP."""

import logging
from typing import Protocol

import aiosmtplib

from clearstart.mail.content import Mail, build_message
from clearstart.settings import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    """The SMTP server accepted the message for none of its recipients."""


class MailRejectedError(MailDeliveryError):
    """The SMTP server works, but refused this message or all of its recipients."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Send mail or raise MailDeliveryError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            refused_recipients, _response = await aiosmtplib.send(
                build_message(mail, settings.smtp_from),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPRecipientsRefused, aiosmtplib.SMTPDataError) as error:
            raise MailRejectedError(str(error)) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(
                f"{settings.smtp_host}:{settings.smtp_port}: {error}"
            ) from error
        if refused_recipients:
            logger.warning("The SMTP server refused some recipients: %s", refused_recipients)
