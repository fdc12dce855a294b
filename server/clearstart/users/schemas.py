from clearstart.fields import EmailAddress, Name
from clearstart.pagination import PageQuery
from clearstart.schemas import Schema, UserBrief
from clearstart.users.models import Role


class UserRecord(UserBrief):
    email: str
    role: Role
    active: bool


class UserCreate(Schema):
    display_name: Name
    email: EmailAddress
    role: Role = Role.DRIVER


class UserUpdate(Schema):
    display_name: Name
    email: EmailAddress
    role: Role
    active: bool | None = None


class UserQuery(PageQuery):
    role: Role | None = None
    active: bool | None = None
