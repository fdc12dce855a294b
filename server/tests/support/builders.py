"""Builders store a valid record and commit it. Keyword arguments override its columns."""

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from clearstart.checks.enums import CheckMethod, CheckResult, CheckType
from clearstart.checks.models import Check
from clearstart.database import get_current_time
from clearstart.detectors.models import Detector, DetectorKind, ReadingUnit
from clearstart.organizations.models import Organization
from clearstart.reservations.models import Reservation
from clearstart.users.models import Role, User
from clearstart.vehicles.models import Vehicle


async def store_record(session, record):
    session.add(record)
    await session.commit()
    return record


async def create_organization(session, **overrides):
    values = {"name": "Minato Logistics", "time_zone": "Asia/Tokyo", "log_plan": True}
    return await store_record(session, Organization(**values | overrides))


async def create_user(session, organization, **overrides):
    values = {
        "org_id": organization.id,
        "role": Role.DRIVER,
        "display_name": "Daichi Mori",
        "email": f"user-{uuid4().hex[:12]}@example.com",
    }
    return await store_record(session, User(**values | overrides))


async def create_vehicle(session, organization, **overrides):
    values = {
        "org_id": organization.id,
        "name": "Hiace 1",
        "plate": f"TEST {uuid4().int % 10**8:08}",
        "odometer_km": 5000,
    }
    return await store_record(session, Vehicle(**values | overrides))


async def create_detector(session, organization, **overrides):
    values = {
        "org_id": organization.id,
        "maker": "Tanita",
        "model": "EA-100",
        "serial": "A1001",
        "kind": DetectorKind.STANDALONE,
        "unit": ReadingUnit.MG_L_BREATH,
    }
    return await store_record(session, Detector(**values | overrides))


async def create_reservation(session, driver, vehicle, **overrides):
    start_at = overrides.get("start_at", get_current_time() + timedelta(minutes=30))
    end_at = overrides.get("end_at", start_at + timedelta(hours=2))
    values = {
        "org_id": driver.org_id,
        "driver_id": driver.id,
        "vehicle_id": vehicle.id,
        "start_at": start_at,
        "end_at": end_at,
        "pre_window_opens_at": start_at - timedelta(minutes=60),
        "post_window_closes_at": end_at + timedelta(minutes=60),
        "next_update_at": start_at,
    }
    return await store_record(session, Reservation(**values | overrides))


async def create_check(session, driver, detector, **overrides):
    """Store only the row, with none of the effects of POST /checks."""
    measured_at = overrides.get("measured_at", get_current_time())
    value = Decimal("0.200" if overrides.get("result") == CheckResult.DETECTED else "0.000")
    values = {
        "id": uuid4(),
        "org_id": driver.org_id,
        "driver_id": driver.id,
        "detector_id": detector.id,
        "type": CheckType.PRE,
        "value_raw": value,
        "unit": ReadingUnit.MG_L_BREATH,
        "value_mg_l": value,
        "threshold_mg_l": Decimal("0.000"),
        "result": CheckResult.NOT_DETECTED,
        "method": CheckMethod.BLE,
        "lat": Decimal("35.658034"),
        "lng": Decimal("139.751599"),
        "measured_at": measured_at,
        "received_at": measured_at,
    }
    return await store_record(session, Check(**values | overrides))


def build_check_payload(detector, **overrides):
    return {
        "id": str(uuid4()),
        "detector_id": str(detector.id),
        "type": "pre",
        "value_raw": "0.00",
        "unit": "mg_l_breath",
        "method": "ble",
        "lat": "35.658034",
        "lng": "139.751599",
        "measured_at": get_current_time().isoformat(),
    } | overrides
