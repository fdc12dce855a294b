from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from clearstart.fields import SINGLE_LINE, EmailAddress, Name, TimeZoneName
from clearstart.schemas import Schema, UserBrief
from clearstart.users.models import Role


class OrganizationCreate(Schema):
    organization_name: Name
    time_zone: TimeZoneName
    admin_email: EmailAddress
    admin_name: Name


class OrganizationProfile(Schema):
    id: UUID
    name: str
    time_zone: str
    threshold_mg_l: Decimal
    pre_window_min: int
    post_window_min: int
    log_plan: bool
    contact_phone: str | None


class Me(UserBrief):
    email: str
    role: Role
    organization: OrganizationProfile


class PushTokenUpdate(Schema):
    push_token: Annotated[str, Field(min_length=1, max_length=4096), SINGLE_LINE] | None
