from datetime import datetime, timedelta
from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import select

from clearstart.alerts.models import Alert
from clearstart.checks.models import Check
from clearstart.database import get_current_time
from clearstart.reservations.models import ReservationStatus
from tests.support.builders import (
    build_check_payload,
    create_detector,
    create_organization,
    create_reservation,
    create_user,
    create_vehicle,
)
from tests.support.queries import count_rows


@pytest.fixture
def post_check(driver_client, detector):
    async def post_check(**overrides):
        return await driver_client.post("/checks", json=build_check_payload(detector, **overrides))

    return post_check


async def test_server_computes_result_itself(post_check):
    response = await post_check(value_raw="0.030", unit="percent_bac", result="not_detected")

    record = response.json()
    assert response.status_code == 201
    assert (record["value_raw"], record["value_mg_l"]) == ("0.030", "0.150")
    assert record["result"] == "detected"


async def test_check_is_judged_against_organization_threshold(session, organization, post_check):
    organization.threshold_mg_l = Decimal("0.150")
    await session.commit()

    record = (await post_check(value_raw="0.15")).json()

    assert (record["result"], record["threshold_mg_l"]) == ("not_detected", "0.150")


@pytest.mark.parametrize("offset_days", [-400, 400])
async def test_old_or_future_measured_at_is_kept(post_check, offset_days):
    measured_at = get_current_time() + timedelta(days=offset_days)

    record = (await post_check(measured_at=measured_at.isoformat())).json()

    assert datetime.fromisoformat(record["measured_at"]) == measured_at


async def test_clock_skew_is_recorded(post_check):
    device_time = get_current_time() + timedelta(days=1)

    record = (await post_check(device_time=device_time.isoformat())).json()

    assert round(record["clock_skew_seconds"] / 3600) == 24


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        (None, None, [None, None]),
        ("35.6", None, [None, None]),
        (35.65803449, -139.7, ["35.658034", "-139.700000"]),
        (1e-7, "0", ["0.000000", "0.000000"]),
    ],
)
async def test_location_is_stored_as_rounded_pair(post_check, lat, lng, expected):
    record = (await post_check(lat=lat, lng=lng)).json()

    assert [record["lat"], record["lng"]] == expected


@pytest.mark.parametrize(
    "overrides",
    [
        {"value_raw": "2.001"},
        {"value_raw": "0.41", "unit": "percent_bac"},
        {"value_raw": "-0.0001"},
        {"value_raw": "NaN"},
        {"value_raw": None},
        {"type": "during"},
        {"lat": "91"},
        {"measured_at": "2027-01-11T05:00:00"},
        {"measured_at": "0001-01-01T00:00:00+09:00"},
        {"detector_id": "00000000-0000-4000-8000-000000000000"},
    ],
    ids=str,
)
async def test_invalid_check_names_field_and_stores_nothing(session, post_check, overrides):
    response = await post_check(**overrides)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [next(iter(overrides))]
    assert await count_rows(session, Check) == 0


async def test_detector_of_another_organization_is_refused(session, post_check):
    foreign_detector = await create_detector(session, await create_organization(session))

    assert (await post_check(detector_id=str(foreign_detector.id))).status_code == 422


async def test_archived_detector_and_vehicle_are_accepted(session, detector, vehicle, post_check):
    detector.archived_at = vehicle.archived_at = get_current_time()
    await session.commit()

    record = (await post_check(vehicle_id=str(vehicle.id))).json()

    assert record["vehicle_id"] == str(vehicle.id)


async def test_vehicle_of_another_organization_is_dropped(session, post_check):
    foreign_vehicle = await create_vehicle(session, await create_organization(session))

    assert (await post_check(vehicle_id=str(foreign_vehicle.id))).json()["vehicle_id"] is None


async def test_check_takes_vehicle_of_its_reservation(session, driver, vehicle, post_check):
    reservation = await create_reservation(session, driver, vehicle)

    record = (await post_check(reservation_id=str(reservation.id))).json()

    assert record["reservation_id"] == str(reservation.id)
    assert record["vehicle_id"] == str(vehicle.id)


async def test_unlinked_check_inside_window_updates_reservation(
    session, driver, vehicle, post_check
):
    reservation = await create_reservation(session, driver, vehicle)

    await post_check()

    await session.refresh(reservation)
    assert reservation.status is ReservationStatus.IN_USE


async def test_check_of_cancelled_reservation_is_unlinked(session, driver, vehicle, post_check):
    reservation = await create_reservation(
        session, driver, vehicle, status=ReservationStatus.CANCELLED
    )

    assert (await post_check(reservation_id=str(reservation.id))).json()["reservation_id"] is None


async def test_check_of_reassigned_reservation_is_unlinked(
    session, organization, vehicle, post_check
):
    reservation = await create_reservation(
        session, await create_user(session, organization), vehicle
    )

    record = (await post_check(reservation_id=str(reservation.id))).json()

    assert (record["reservation_id"], record["vehicle_id"]) == (None, None)


async def test_check_of_deleted_reservation_is_unlinked(post_check):
    assert (await post_check(reservation_id=str(uuid4()))).json()["reservation_id"] is None


async def test_value_differing_from_recognized_value_is_marked_corrected(post_check):
    response = await post_check(method="ocr", value_raw="0.05", ocr_recognized_value="0.00")

    assert response.json()["ocr_corrected"] is True


@pytest.mark.parametrize(
    ("recognized_value", "value_raw", "expected_kinds"),
    [
        ("0.00", "0.00", []),
        ("0.00", "0.05", ["detected"]),
        ("0.20", "0.05", ["detected"]),
        ("0.08", "0.00", ["downward_correction"]),
        ("8.88", "0.00", []),
        (None, "0.00", []),
    ],
)
async def test_photo_check_raises_matching_alert(
    session, post_check, recognized_value, value_raw, expected_kinds
):
    await post_check(method="ocr", value_raw=value_raw, ocr_recognized_value=recognized_value)

    assert (await session.scalars(select(Alert.kind))).all() == expected_kinds


async def test_second_detection_on_reservation_alerts_again(session, driver, vehicle, post_check):
    reservation = await create_reservation(session, driver, vehicle)

    await post_check(reservation_id=str(reservation.id), value_raw="0.20")
    await post_check(reservation_id=str(reservation.id), value_raw="0.18")

    assert await count_rows(session, Alert) == 2
