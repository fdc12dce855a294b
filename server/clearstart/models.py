"""Imports every model, so that Base.metadata describes the whole schema."""

from clearstart.alerts.models import Alert
from clearstart.auth.models import AuthSession, SignInCode
from clearstart.checks.models import Check, Confirmation
from clearstart.database import Base
from clearstart.logs.models import DrivingLog

__all__ = ["Alert", "AuthSession", "Base", "Check", "Confirmation", "DrivingLog", "SignInCode"]
