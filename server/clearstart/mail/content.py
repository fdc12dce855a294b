"""The content of an e-mail, and its rendering as text and HTML."""

from collections.abc import Sequence
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

TEMPLATES = Environment(
    loader=PackageLoader("clearstart.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class MailLink:
    label: str
    url: str


@dataclass(frozen=True, kw_only=True)
class Mail:
    recipients: Sequence[str]
    subject: str
    heading: str
    summary: str
    highlight: str | None = None
    details: Sequence[tuple[str, str]] = ()
    link: MailLink | None = None
    footer: str
    is_urgent: bool = False


def build_message(mail: Mail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = ", ".join(mail.recipients)
    # A header cannot hold a line break, and a mail client decodes "=?" as an encoded word.
    message["Subject"] = " ".join(mail.subject.split()).replace("=?", "= ?")
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(TEMPLATES.get_template("mail.txt").render(mail=mail))
    message.add_alternative(TEMPLATES.get_template("mail.html").render(mail=mail), subtype="html")
    return message
