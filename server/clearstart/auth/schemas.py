from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from clearstart.fields import SINGLE_LINE, EmailAddress
from clearstart.organizations.schemas import Me
from clearstart.schemas import Schema


def remove_separators(code: str) -> str:
    return code.replace(" ", "").replace("-", "")


class CodeRequest(Schema):
    email: EmailAddress


class CodeReceipt(Schema):
    expires_in_seconds: int


class CodeVerification(CodeRequest):
    code: Annotated[str, Field(max_length=20), SINGLE_LINE, AfterValidator(remove_separators)]


class SessionToken(Schema):
    token: str
    expires_at: datetime


class SignInResult(SessionToken):
    user: Me
