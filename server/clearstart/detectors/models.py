from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from clearstart.database import Base, CreationTime, OrganizationKey, PrimaryKey
from clearstart.users.models import User


class DetectorKind(StrEnum):
    BLE = "ble"
    STANDALONE = "standalone"


class ReadingUnit(StrEnum):
    MG_L_BREATH = "mg_l_breath"
    PERCENT_BAC = "percent_bac"


class Detector(Base):
    __tablename__ = "detectors"
    __table_args__ = (Index(None, "org_id", "owner_user_id"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrganizationKey]
    # NULL for a company detector, which every driver can use.
    owner_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    maker: Mapped[str]
    model: Mapped[str]
    serial: Mapped[str] = mapped_column(default="")
    kind: Mapped[DetectorKind]
    unit: Mapped[ReadingUnit]
    ble_adapter_id: Mapped[str | None]
    # Valid only on the phone that paired the detector.
    ble_device_id: Mapped[str | None]
    archived_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    owner: Mapped[User | None] = relationship(lazy="raise")
