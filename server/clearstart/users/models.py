from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from clearstart.database import Base, CreationTime, OrganizationKey, PrimaryKey
from clearstart.organizations.models import Organization


class Role(StrEnum):
    DRIVER = "driver"
    ADMIN = "admin"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (Index(None, "org_id", "display_name"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationKey]
    role: Mapped[Role]
    display_name: Mapped[str]
    # Lower case, and unique across organizations because sign-in takes only the address.
    email: Mapped[str] = mapped_column(unique=True)
    push_token: Mapped[str | None]
    deactivated_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    organization: Mapped[Organization] = relationship(lazy="raise")

    @property
    def active(self) -> bool:
        return self.deactivated_at is None
