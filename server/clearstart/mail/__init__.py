"""Outgoing e-mail: one layout for every message, and its delivery by SMTP."""

from clearstart.mail.content import Mail, MailLink
from clearstart.mail.mailer import MailDeliveryError, Mailer, MailRejectedError, SmtpMailer

__all__ = ["Mail", "MailDeliveryError", "MailLink", "MailRejectedError", "Mailer", "SmtpMailer"]
