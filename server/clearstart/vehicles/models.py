from datetime import datetime

from sqlalchemy import Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from clearstart.database import Base, CreationTime, OrganizationKey, PrimaryKey
from clearstart.fields import SEPARATORS


class Vehicle(Base):
    __tablename__ = "vehicles"
    __table_args__ = (
        Index(None, "org_id", "name"),
        Index(
            "ix_vehicles_plate",
            "org_id",
            text(f"lower(translate(plate, '{SEPARATORS}', ''))"),
            unique=True,
            postgresql_where=text("archived_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationKey]
    # The collation sorts "Van 2" before "Van 10".
    name: Mapped[str] = mapped_column(Text(collation="numeric_order"))
    plate: Mapped[str]
    odometer_km: Mapped[int]
    archived_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
