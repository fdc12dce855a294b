from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from clearstart.checks.enums import (
    CheckMethod,
    CheckResult,
    CheckType,
    ConfirmationMethod,
    Marker,
)
from clearstart.database import Base, CreationTime, OrganizationKey, PrimaryKey
from clearstart.detectors.models import Detector, ReadingUnit
from clearstart.reservations.models import Reservation
from clearstart.users.models import User
from clearstart.vehicles.models import Vehicle

# Each condition is both a filter and the predicate of a partial index. It is literal SQL because
# PostgreSQL cannot match a prepared statement's parameters to an index predicate.
DETECTED_CONDITION = "checks.result = 'detected'"
MARKER_CONDITIONS = {
    Marker.CORRECTED: "checks.ocr_corrected",
    Marker.NO_LOCATION: "checks.lat IS NULL",
    Marker.RECEIVED_LATE: "checks.is_received_late",
    Marker.CLOCK_SKEW: "checks.has_clock_skew",
    Marker.PHOTO_MISSING: "checks.is_photo_missing",
    Marker.UNCONFIRMED: "NOT checks.is_confirmed",
}


def _build_partial_index(name: str, condition: str) -> Index:
    return Index(
        f"ix_checks_{name}", "org_id", "effective_at", "id", postgresql_where=text(condition)
    )


class Check(Base):
    """A trigger refuses deleting a row, or changing anything but is_confirmed and an unset key."""

    __tablename__ = "checks"
    __table_args__ = (
        Index(None, "org_id", "effective_at", "id"),
        Index(None, "driver_id", "effective_at", "id"),
        Index(None, "vehicle_id", "effective_at", "id"),
        _build_partial_index("detected", DETECTED_CONDITION),
        *(_build_partial_index(marker, sql) for marker, sql in MARKER_CONDITIONS.items()),
    )
    # Returns the computed columns from an UPDATE, instead of expiring them.
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012

    # Generated on the phone, which makes uploads idempotent.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[OrganizationKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    detector_id: Mapped[UUID] = mapped_column(ForeignKey("detectors.id"))
    reservation_id: Mapped[UUID | None] = mapped_column(ForeignKey("reservations.id"), index=True)
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"))
    type: Mapped[CheckType]
    # Has no fixed scale, so that it keeps the digits that the detector showed.
    value_raw: Mapped[Decimal] = mapped_column(Numeric)
    unit: Mapped[ReadingUnit]
    value_mg_l: Mapped[Decimal] = mapped_column(Numeric(4, 3))
    threshold_mg_l: Mapped[Decimal] = mapped_column(Numeric(4, 3))
    result: Mapped[CheckResult]
    method: Mapped[CheckMethod]
    ocr_corrected: Mapped[bool] = mapped_column(default=False)
    ocr_recognized_value: Mapped[Decimal | None] = mapped_column(Numeric)
    meter_photo_key: Mapped[str | None]
    face_photo_key: Mapped[str | None]
    lat: Mapped[Decimal | None] = mapped_column(Numeric(8, 6))
    lng: Mapped[Decimal | None] = mapped_column(Numeric(9, 6))
    measured_at: Mapped[datetime]
    received_at: Mapped[datetime]
    # The phone's clock minus the server's at upload.
    clock_skew_seconds: Mapped[int | None]
    is_confirmed: Mapped[bool] = mapped_column(server_default=text("false"))

    # The time that counts for coverage, "today" and ordering.
    effective_at: Mapped[datetime] = mapped_column(
        Computed("LEAST(measured_at, received_at)", persisted=True)
    )
    is_received_late: Mapped[bool] = mapped_column(
        Computed("received_at - measured_at > interval '15 minutes'", persisted=True)
    )
    has_clock_skew: Mapped[bool] = mapped_column(
        Computed(
            "abs(coalesce(clock_skew_seconds, 0)) > 300"
            " OR measured_at - received_at > interval '5 minutes'",
            persisted=True,
        )
    )
    is_photo_missing: Mapped[bool] = mapped_column(
        Computed(
            "face_photo_key IS NULL OR (method = 'ocr' AND meter_photo_key IS NULL)", persisted=True
        )
    )

    driver: Mapped[User] = relationship(lazy="raise")
    detector: Mapped[Detector] = relationship(lazy="raise")
    vehicle: Mapped[Vehicle | None] = relationship(lazy="raise")
    reservation: Mapped[Reservation | None] = relationship(lazy="raise")
    confirmations: Mapped[list["Confirmation"]] = relationship(
        lazy="raise", order_by="Confirmation.created_at"
    )

    @property
    def markers(self) -> list[Marker]:
        """The markers shown beside the check. UNCONFIRMED is a filter only."""
        flags = {
            Marker.CORRECTED: self.ocr_corrected,
            Marker.NO_LOCATION: self.lat is None,
            Marker.RECEIVED_LATE: self.is_received_late,
            Marker.CLOCK_SKEW: self.has_clock_skew,
            Marker.PHOTO_MISSING: self.is_photo_missing,
        }
        return [marker for marker, is_set in flags.items() if is_set]


class Confirmation(Base):
    """An administrator's record of having confirmed a check with its driver."""

    __tablename__ = "confirmations"

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationKey]
    check_id: Mapped[UUID] = mapped_column(ForeignKey("checks.id"), index=True)
    confirmer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    method: Mapped[ConfirmationMethod]
    instructions: Mapped[str] = mapped_column(default="")
    notes: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]

    confirmer: Mapped[User] = relationship(lazy="raise")
