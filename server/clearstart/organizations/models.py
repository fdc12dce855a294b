from decimal import Decimal

from sqlalchemy import Numeric, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from clearstart.database import Base, CreationTime, PrimaryKey


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    time_zone: Mapped[str]
    threshold_mg_l: Mapped[Decimal] = mapped_column(Numeric(4, 3), default=Decimal("0.000"))
    pre_window_min: Mapped[int] = mapped_column(default=60)
    post_window_min: Mapped[int] = mapped_column(default=60)
    log_plan: Mapped[bool] = mapped_column(default=False)
    contact_phone: Mapped[str | None]
    # E-mail addresses. An empty list means all active administrators.
    alert_recipients: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[CreationTime]
