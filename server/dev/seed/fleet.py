"""The sample organization, its people, vehicles and detectors."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.detectors.models import Detector, DetectorKind, ReadingUnit
from clearstart.organizations.models import Organization
from clearstart.users.models import Role, User
from clearstart.vehicles.models import Vehicle

TIME_ZONE = "Asia/Tokyo"


class DetectorModel(NamedTuple):
    maker: str
    model: str
    unit: ReadingUnit
    ble_adapter_id: str | None = None


TANITA = DetectorModel("Tanita", "EA-100", ReadingUnit.MG_L_BREATH)
SOCIAC = DetectorModel("Sociac", "SC-103", ReadingUnit.MG_L_BREATH)
BACTRACK = DetectorModel("BACtrack", "C8", ReadingUnit.PERCENT_BAC, "bactrack-c-series")

DRIVER_DETECTORS = {
    "Aiko Mori": TANITA,
    "Daichi Ono": BACTRACK,
    "Yuna Hara": TANITA,
    "Ren Abe": BACTRACK,
    "Mei Ishii": SOCIAC,
    "Sora Noda": BACTRACK,
    "Haru Kato": TANITA,
    "Taro Kudo": BACTRACK,
    "Emi Goto": BACTRACK,
    "Riku Wada": SOCIAC,
    "Nao Fujii": BACTRACK,
    "Kaito Ueda": BACTRACK,
}
LONG_HAIRED_DRIVERS = {"Aiko Mori", "Yuna Hara", "Mei Ishii", "Emi Goto", "Nao Fujii"}
VEHICLES = (
    ("Probox 1", "品川 400 さ 12-07", 61_480),
    ("Hiace 2", "品川 400 つ 48-21", 47_350),
    ("Canter 3", "品川 100 あ 30-56", 112_940),
    ("Note 4", "品川 500 な 77-14", 18_620),
    ("Hiace 5", "品川 400 つ 48-25", 83_105),
    ("Probox 6", "品川 400 さ 12-19", 39_770),
    ("Fit 7", "品川 500 ほ 65-02", 25_310),
    ("Hiace 8", "品川 400 と 90-33", 7_845),
)


@dataclass(frozen=True)
class Fleet:
    """drivers and vehicles are keyed by name, detectors by their owner's name."""

    organization: Organization
    administrator: User
    drivers: dict[str, User]
    vehicles: dict[str, Vehicle]
    detectors: dict[str, Detector]


async def create_fleet(session: AsyncSession, created_at: datetime) -> Fleet:
    organization = Organization(
        name="Minato Logistics", time_zone=TIME_ZONE, log_plan=True, contact_phone="03-5555-0100"
    )
    session.add(organization)
    await session.flush()

    def build_user(name: str, role: Role) -> User:
        email = f"{name.split()[0].lower()}@example.com"
        return User(id=uuid4(), org_id=organization.id, role=role, display_name=name, email=email)

    def build_detector(model: DetectorModel, serial: str, owner: User | None) -> Detector:
        kind = DetectorKind.BLE if model.ble_adapter_id else DetectorKind.STANDALONE
        return Detector(
            org_id=organization.id,
            owner=owner,
            serial=serial,
            kind=kind,
            created_at=created_at,
            **model._asdict(),
        )

    administrator = build_user("Ken Sato", Role.ADMIN)
    drivers = {name: build_user(name, Role.DRIVER) for name in DRIVER_DETECTORS}
    vehicles = {
        name: Vehicle(org_id=organization.id, name=name, plate=plate, odometer_km=odometer_km)
        for name, plate, odometer_km in VEHICLES
    }
    detectors = {
        name: build_detector(model, f"{model.maker[0]}{20417 + index * 131}", drivers[name])
        for index, (name, model) in enumerate(DRIVER_DETECTORS.items())
    }
    company_detector = build_detector(SOCIAC, "S10052", owner=None)
    session.add_all([administrator, company_detector, *vehicles.values(), *detectors.values()])
    await session.flush()
    return Fleet(organization, administrator, drivers, vehicles, detectors)
