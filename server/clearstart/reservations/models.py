from datetime import datetime, timedelta
from enum import StrEnum
from typing import TYPE_CHECKING, NamedTuple
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from clearstart.database import Base, CreationTime, OrganizationKey, PrimaryKey
from clearstart.users.models import User
from clearstart.vehicles.models import Vehicle

if TYPE_CHECKING:
    from clearstart.checks.models import Check

# How long the pre-drive window outlasts start_at, and the post-drive window precedes end_at.
WINDOW_GRACE = timedelta(minutes=15)
# These limits also bound index scans by start_at, so lowering one hides existing rows.
MAX_WINDOW_MIN = 720
MAX_WINDOW = timedelta(minutes=MAX_WINDOW_MIN)
MAX_DURATION = timedelta(days=31)
MAX_TAKE_HOME_DURATION = timedelta(days=31)
MAX_HOLD_DURATION = MAX_DURATION + MAX_TAKE_HOME_DURATION


class ReservationStatus(StrEnum):
    BOOKED = "booked"
    IN_USE = "in_use"
    RETURNED = "returned"
    CANCELLED = "cancelled"


class CheckWindow(NamedTuple):
    """Both bounds are inclusive."""

    opens_at: datetime
    closes_at: datetime

    def contains(self, instant: datetime) -> bool:
        return self.opens_at <= instant <= self.closes_at


def _build_overlap_constraint(holder_column: str) -> ExcludeConstraint:
    return ExcludeConstraint(
        (holder_column, "="),
        (func.tstzrange(column("start_at"), column("end_at")), "&&"),
        where=text("status <> 'cancelled'"),
        name=f"ex_reservations_{holder_column}",
    )


class Reservation(Base):
    __tablename__ = "reservations"
    __table_args__ = (
        CheckConstraint("end_at > start_at", name="end_after_start"),
        _build_overlap_constraint("vehicle_id"),
        _build_overlap_constraint("driver_id"),
        Index(
            "ix_reservations_period",
            "org_id",
            "start_at",
            text("greatest(end_at, take_home_return_at)"),
        ),
        Index(None, "vehicle_id", "start_at"),
        Index(None, "driver_id", "start_at"),
        Index(None, "driver_id", "end_at"),
        Index(None, "next_update_at", postgresql_where=text("next_update_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationKey]
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"))
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    # Stored, so that a later change of the organization's settings leaves past windows intact.
    pre_window_opens_at: Mapped[datetime]
    post_window_closes_at: Mapped[datetime]
    # Copied from the driving log while it declares a take-home.
    take_home_return_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    # reservations.lifecycle derives the remaining columns from the checks and the clock.
    status: Mapped[ReservationStatus] = mapped_column(default=ReservationStatus.BOOKED)
    in_use_at: Mapped[datetime | None]
    returned_at: Mapped[datetime | None]
    # The latest covering checks. No foreign keys: checks reference this table and are permanent.
    pre_check_id: Mapped[UUID | None]
    post_check_id: Mapped[UUID | None]
    has_not_detected_pre_check: Mapped[bool] = mapped_column(default=False)
    # When the clock next changes the status or closes a window. NULL once it never will.
    next_update_at: Mapped[datetime | None]

    vehicle: Mapped[Vehicle] = relationship(lazy="raise")
    driver: Mapped[User] = relationship(lazy="raise")
    pre_check: Mapped["Check | None"] = relationship(
        primaryjoin="foreign(Reservation.pre_check_id) == Check.id", lazy="raise", viewonly=True
    )
    post_check: Mapped["Check | None"] = relationship(
        primaryjoin="foreign(Reservation.post_check_id) == Check.id", lazy="raise", viewonly=True
    )

    @property
    def pre_window(self) -> CheckWindow:
        return CheckWindow(self.pre_window_opens_at, self.start_at + WINDOW_GRACE)

    @property
    def post_window(self) -> CheckWindow:
        return CheckWindow(self.end_at - WINDOW_GRACE, self.post_window_closes_at)

    @property
    def is_driving_without_check(self) -> bool:
        return self.in_use_at is not None and not self.has_not_detected_pre_check

    def set_period(
        self, start_at: datetime, end_at: datetime, *, pre_window_min: int, post_window_min: int
    ) -> None:
        """Set the times. A window whose time does not change keeps its length."""
        if start_at != self.start_at:
            self.start_at = start_at
            self.pre_window_opens_at = start_at - timedelta(minutes=pre_window_min)
        if end_at != self.end_at:
            self.end_at = end_at
            self.post_window_closes_at = end_at + timedelta(minutes=post_window_min)
