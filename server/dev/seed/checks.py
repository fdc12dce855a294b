"""Turns planned checks into stored ones, with their photos."""

from datetime import timedelta
from decimal import Decimal
from random import Random
from uuid import uuid4

from clearstart.checks.enums import CheckMethod, Marker, PhotoKind
from clearstart.checks.models import Check
from clearstart.checks.photos import build_photo_key
from clearstart.checks.readings import MG_L_PER_PERCENT_BAC, convert_to_mg_l, evaluate_result
from clearstart.detectors.models import DetectorKind, ReadingUnit
from clearstart.photo_store import PhotoStore
from clearstart.reservations.models import Reservation
from dev.seed.fleet import LONG_HAIRED_DRIVERS, Fleet
from dev.seed.photos import draw_face_photo, draw_meter_photo
from dev.seed.trips import PlannedCheck

DEPOT_LATITUDE = 35.6284
DEPOT_LONGITUDE = 139.7488
UPLOAD_DELAY = timedelta(seconds=2)
LATE_UPLOAD_DELAY = timedelta(minutes=84)


def build_check(
    fleet: Fleet, reservation: Reservation, plan: PlannedCheck, generator: Random
) -> Check:
    detector = fleet.detectors[reservation.driver.display_name]
    value_raw = Decimal(plan.value_mg_l)
    if detector.unit is ReadingUnit.PERCENT_BAC:
        value_raw = round(value_raw / MG_L_PER_PERCENT_BAC, 3)
    value_mg_l = convert_to_mg_l(value_raw, detector.unit)
    is_late = plan.marker is Marker.RECEIVED_LATE
    check = Check(
        id=uuid4(),
        org_id=reservation.org_id,
        driver=reservation.driver,
        detector=detector,
        reservation=reservation,
        vehicle=reservation.vehicle,
        type=plan.type,
        value_raw=value_raw,
        unit=detector.unit,
        value_mg_l=value_mg_l,
        threshold_mg_l=fleet.organization.threshold_mg_l,
        result=evaluate_result(value_mg_l, fleet.organization.threshold_mg_l),
        method=CheckMethod.BLE if detector.kind is DetectorKind.BLE else CheckMethod.OCR,
        ocr_corrected=plan.marker is Marker.CORRECTED,
        measured_at=plan.measured_at,
        received_at=plan.measured_at + (LATE_UPLOAD_DELAY if is_late else UPLOAD_DELAY),
        clock_skew_seconds=-540 if plan.marker is Marker.CLOCK_SKEW else 0,
    )
    if check.method is CheckMethod.OCR:
        check.ocr_recognized_value = Decimal("8.00") if check.ocr_corrected else value_raw
    if plan.marker is not Marker.NO_LOCATION:
        check.lat = Decimal(f"{generator.gauss(DEPOT_LATITUDE, 0.0002):.6f}")
        check.lng = Decimal(f"{generator.gauss(DEPOT_LONGITUDE, 0.0002):.6f}")
    return check


async def attach_photos(photo_store: PhotoStore, check: Check, plan: PlannedCheck) -> None:
    async def store_photo(kind: PhotoKind, content: bytes) -> str:
        key = build_photo_key(check.org_id, check.id, kind, content)
        await photo_store.write_photo(key, content)
        return key

    if check.method is CheckMethod.OCR:
        meter_photo = draw_meter_photo(str(check.value_raw))
        check.meter_photo_key = await store_photo(PhotoKind.METER, meter_photo)
    if plan.marker is not Marker.PHOTO_MISSING:
        name = check.driver.display_name
        face_photo = draw_face_photo(name, has_long_hair=name in LONG_HAIRED_DRIVERS)
        check.face_photo_key = await store_photo(PhotoKind.FACE, face_photo)
