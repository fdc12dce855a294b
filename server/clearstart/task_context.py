"""What the worker hands to every task."""

from dataclasses import dataclass

from clearstart.database import SessionFactory
from clearstart.mail import Mailer
from clearstart.settings import Settings


@dataclass(frozen=True)
class TaskContext:
    settings: Settings
    session_factory: SessionFactory
    mailer: Mailer
