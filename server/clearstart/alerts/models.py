from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, and_, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from clearstart.checks.models import Check
from clearstart.database import Base, CreationTime, OrganizationKey, PrimaryKey
from clearstart.reservations.models import Reservation
from clearstart.users.models import User


class AlertKind(StrEnum):
    DETECTED = "detected"
    DOWNWARD_CORRECTION = "downward_correction"
    MISSED_PRE = "missed_pre"
    MISSED_POST = "missed_post"
    TAKE_HOME_CONFLICT = "take_home_conflict"


class Alert(Base):
    """Concerns either a check or a reservation."""

    __tablename__ = "alerts"
    __table_args__ = (
        CheckConstraint("num_nonnulls(check_id, reservation_id) = 1", name="one_subject"),
        Index(None, "check_id", "kind", unique=True),
        # A rescheduled reservation can be missed again; its resolved alert stays as history.
        Index(
            "ix_alerts_unresolved",
            "reservation_id",
            "kind",
            unique=True,
            postgresql_where=text("resolved_at IS NULL"),
        ),
        Index(None, "org_id", "created_at", "id"),
        Index(None, "org_id", "kind", "created_at", "id"),
        Index(
            "ix_alerts_open",
            "org_id",
            "kind",
            "created_at",
            "id",
            postgresql_where=text("acknowledged_at IS NULL AND resolved_at IS NULL"),
        ),
        Index(
            "ix_alerts_unsent",
            "created_at",
            postgresql_where=text("sent_at IS NULL AND resolved_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationKey]
    kind: Mapped[AlertKind]
    check_id: Mapped[UUID | None] = mapped_column(ForeignKey("checks.id"))
    reservation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reservations.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]
    # Set while a worker is sending the e-mail, and after a failure.
    next_send_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    acknowledged_at: Mapped[datetime | None]
    acknowledged_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    notes: Mapped[str] = mapped_column(default="")

    check: Mapped[Check | None] = relationship(lazy="raise")
    reservation: Mapped[Reservation | None] = relationship(lazy="raise")
    acknowledged_by: Mapped[User | None] = relationship(lazy="raise")

    @property
    def related_reservation(self) -> Reservation | None:
        return self.check.reservation if self.check else self.reservation


IS_ALERT_OPEN = and_(Alert.acknowledged_at.is_(None), Alert.resolved_at.is_(None))
