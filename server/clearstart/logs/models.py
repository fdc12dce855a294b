from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from clearstart.checks.models import Check
from clearstart.database import Base, OrganizationKey, PrimaryKey, get_current_time
from clearstart.reservations.models import Reservation
from clearstart.users.models import User
from clearstart.vehicles.models import Vehicle


class LogStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    RETURNED = "returned"


EDITABLE_STATUSES = (LogStatus.DRAFT, LogStatus.RETURNED)


class DrivingLog(Base):
    __tablename__ = "driving_logs"
    __table_args__ = (
        Index(None, "org_id", "start_at", "id"),
        Index(None, "org_id", "status", "start_at", "id"),
        Index(None, "driver_id", "start_at", "id"),
        Index(None, "driver_id", "status", "start_at", "id"),
        Index(None, "vehicle_id", "start_at", "id"),
        Index(None, "vehicle_id", "status", "start_at", "id"),
        Index(None, "routing_due_at", postgresql_where=text("routing_due_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationKey]
    reservation_id: Mapped[UUID] = mapped_column(ForeignKey("reservations.id"), unique=True)
    # These three repeat the reservation's, so that one index filters and orders each list.
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"))
    start_at: Mapped[datetime]
    pre_check_id: Mapped[UUID | None] = mapped_column(ForeignKey("checks.id"))
    post_check_id: Mapped[UUID | None] = mapped_column(ForeignKey("checks.id"))
    odo_start: Mapped[int | None]
    odo_end: Mapped[int | None]
    destination: Mapped[str] = mapped_column(default="")
    purpose: Mapped[str] = mapped_column(default="")
    notes: Mapped[str] = mapped_column(default="")
    take_home: Mapped[bool] = mapped_column(default=False)
    take_home_return_at: Mapped[datetime | None]
    status: Mapped[LogStatus] = mapped_column(default=LogStatus.DRAFT)
    submitted_at: Mapped[datetime | None]
    # When to e-mail the approvers, or to try again. NULL when no e-mail is outstanding.
    routing_due_at: Mapped[datetime | None]
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    review_comment: Mapped[str | None]
    reviewed_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    odometer_gap_km: Mapped[int | None] = query_expression()

    reservation: Mapped[Reservation] = relationship(lazy="raise")
    vehicle: Mapped[Vehicle] = relationship(lazy="raise")
    driver: Mapped[User] = relationship(foreign_keys=driver_id, lazy="raise")
    reviewer: Mapped[User | None] = relationship(foreign_keys=reviewer_id, lazy="raise")
    pre_check: Mapped[Check | None] = relationship(foreign_keys=pre_check_id, lazy="raise")
    post_check: Mapped[Check | None] = relationship(foreign_keys=post_check_id, lazy="raise")
