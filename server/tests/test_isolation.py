"""Walks every operation in openapi.json with the identifiers of one driver's records.

WebSockets are not part of OpenAPI; live/test_router.py covers their isolation.
"""

import json
from datetime import timedelta
from pathlib import Path
from typing import NamedTuple

import pytest
from sqlalchemy import select

from clearstart.alerts.creation import create_alert
from clearstart.alerts.models import Alert, AlertKind
from clearstart.database import get_current_time
from clearstart.logs.models import DrivingLog
from clearstart.models import Base
from clearstart.users.models import Role
from tests.support.auth import deactivate_user
from tests.support.builders import (
    build_check_payload,
    create_detector,
    create_organization,
    create_reservation,
    create_user,
    create_vehicle,
)
from tests.support.photos import build_image, upload_photo

OPENAPI = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
PUBLIC_PATHS = {"/auth/code", "/auth/verify", "/auth/console-session", "/health"}


class Operation(NamedTuple):
    method: str
    path: str
    schema_name: str | None


def get_schema_name(definition):
    json_body = definition.get("requestBody", {}).get("content", {}).get("application/json", {})
    return json_body.get("schema", {}).get("$ref", "").rpartition("/")[2] or None


OPERATIONS = [
    Operation(method.upper(), path, get_schema_name(definition))
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
    if path not in PUBLIC_PATHS
]
ADMIN_OPERATIONS = [operation for operation in OPERATIONS if operation.path.startswith("/admin")]
RECORD_OPERATIONS = [operation for operation in OPERATIONS if "{" in operation.path]


@pytest.fixture
async def ids(session, organization, admin, driver, driver_client):
    """One record of every kind, all belonging to driver, by the name of its path parameter."""
    detector = await create_detector(session, organization, owner_user_id=driver.id)
    vehicle = await create_vehicle(session, organization)
    reservation = await create_reservation(session, driver, vehicle, start_at=get_current_time())
    check = build_check_payload(detector, reservation_id=str(reservation.id), value_raw="0.20")
    await driver_client.post("/checks", json=check)
    await upload_photo(driver_client, check["id"])
    await create_alert(
        session, AlertKind.MISSED_POST, org_id=organization.id, reservation_id=reservation.id
    )
    await session.commit()
    record_ids = {
        "user_id": driver.id,
        "detector_id": detector.id,
        "vehicle_id": vehicle.id,
        "reservation_id": reservation.id,
        "check_id": check["id"],
        "alert_id": await session.scalar(select(Alert.id).where(Alert.check_id.is_not(None))),
        "log_id": await session.scalar(select(DrivingLog.id)),
    }
    return {name: str(record_id) for name, record_id in record_ids.items()}


@pytest.fixture
def request_bodies(ids, detector):
    """A valid body for each request schema, referring to the records in ids wherever it can."""
    start_at = get_current_time() + timedelta(days=2)
    detector_input = {"maker": "Tanita", "model": "X", "kind": "standalone", "unit": "mg_l_breath"}
    return {
        None: None,
        "CheckCreate": build_check_payload(
            detector, id=ids["check_id"], detector_id=ids["detector_id"]
        ),
        "PushTokenUpdate": {"push_token": "device-1"},
        "DetectorInput": detector_input,
        "AdminDetectorInput": detector_input | {"owner_user_id": ids["user_id"]},
        "LogUpdate": {"odo_start": 1, "odo_end": 2},
        "LogReturn": {"comment": "Check the odometer."},
        "ConfirmationCreate": {"method": "in_person"},
        "AlertAcknowledgement": {"method": "in_person", "instructions": "Do not drive."},
        "ReservationInput": {
            "vehicle_id": ids["vehicle_id"],
            "driver_id": ids["user_id"],
            "start_at": start_at.isoformat(),
            "end_at": (start_at + timedelta(hours=1)).isoformat(),
        },
        "UserCreate": {"display_name": "Mei Ito", "email": "mei@example.com"},
        "UserUpdate": {"display_name": "Jun Ito", "email": "jun@example.com", "role": "driver"},
        "VehicleInput": {"name": "Probox", "plate": "TEST 1"},
        "SettingsUpdate": {
            "name": "Kita Delivery",
            "time_zone": "Asia/Tokyo",
            "threshold_mg_l": "0.100",
            "pre_window_min": 30,
            "post_window_min": 30,
            "log_plan": True,
            "contact_phone": None,
            "alert_recipients": [],
        },
    }


@pytest.fixture
def walk_operations(create_client, ids, request_bodies):
    """Return a function that calls each operation as user, and maps it to its response."""

    async def walk_operations(user, operations, params=None):
        responses = {}
        for operation in operations:
            # One of the operations signs out, so each gets a session of its own.
            client = await create_client(user)
            is_upload = operation.method == "POST" and "/photos/" in operation.path
            responses[operation] = await client.request(
                operation.method,
                operation.path.format(kind="face", **ids),
                params=params,
                json=request_bodies[operation.schema_name],
                files={"file": build_image("red")} if is_upload else None,
            )
        return responses

    return walk_operations


@pytest.fixture(params=["colleague", "foreign driver", "foreign administrator"])
async def outsider(request, session, organization):
    if request.param != "colleague":
        organization = await create_organization(session)
    role = Role.ADMIN if request.param == "foreign administrator" else Role.DRIVER
    return await create_user(session, organization, role=role)


def get_statuses(responses):
    return {operation: response.status_code for operation, response in responses.items()}


async def read_rows_mentioning(session, record_ids):
    rows = set()
    for table in Base.metadata.tables.values():
        rows.update(str(row) for row in await session.execute(select(table)))
    await session.commit()
    return {row for row in rows if any(record_id in row for record_id in record_ids)}


def test_openapi_file_is_current(app):
    assert app.openapi() == OPENAPI


async def test_owners_reach_every_record(walk_operations, driver, admin):
    """Shows that the refusals in the other tests are not caused by malformed requests."""
    responses = {}
    for operation in sorted(RECORD_OPERATIONS, key=lambda entry: entry.method == "DELETE"):
        owner = admin if operation in ADMIN_OPERATIONS else driver
        # The driver's route has deleted the detector by then, and PUT has shown its reach.
        if operation[:2] != ("DELETE", "/admin/detectors/{detector_id}"):
            responses |= await walk_operations(owner, [operation])

    statuses = get_statuses(responses)
    assert [operation for operation in statuses if statuses[operation] in (401, 403, 404)] == []


async def test_anonymous_caller_is_refused_everywhere(walk_operations):
    responses = await walk_operations(None, OPERATIONS)

    assert get_statuses(responses) == dict.fromkeys(OPERATIONS, 401)


async def test_driver_is_refused_on_every_admin_route(walk_operations, driver):
    responses = await walk_operations(driver, ADMIN_OPERATIONS)

    assert get_statuses(responses) == dict.fromkeys(ADMIN_OPERATIONS, 403)


async def test_deactivated_user_can_only_upload_and_sign_out(session, walk_operations, driver):
    driver.role = Role.ADMIN
    await deactivate_user(session, driver)

    statuses = get_statuses(await walk_operations(driver, OPERATIONS))

    assert {operation[:2] for operation, status in statuses.items() if status != 403} == {
        ("POST", "/checks"),
        ("POST", "/checks/{check_id}/photos/{kind}"),
        ("POST", "/auth/sign-out"),
    }


async def test_outsider_finds_no_record(walk_operations, outsider):
    operations = [
        operation
        for operation in RECORD_OPERATIONS
        if outsider.role is Role.ADMIN or operation not in ADMIN_OPERATIONS
    ]

    responses = await walk_operations(outsider, operations)

    assert get_statuses(responses) == dict.fromkeys(operations, 404)


@pytest.mark.parametrize("is_filtered", [False, True])
async def test_no_response_to_outsider_mentions_a_record(
    walk_operations, outsider, driver, ids, is_filtered
):
    private_values = {*ids.values(), driver.display_name, driver.email}
    if outsider.org_id == driver.org_id:
        # Every driver of an organization can choose among its vehicles.
        private_values.remove(ids["vehicle_id"])
    filters = {"driver_id": ids["user_id"], "vehicle_id": ids["vehicle_id"], "search": "a"}

    responses = await walk_operations(outsider, OPERATIONS, filters if is_filtered else None)

    assert [
        operation
        for operation, response in responses.items()
        if any(value in response.text for value in private_values)
    ] == []


async def test_outsider_neither_changes_nor_references_a_record(
    session, walk_operations, outsider, ids
):
    rows_before = await read_rows_mentioning(session, ids.values())

    await walk_operations(outsider, OPERATIONS)

    assert await read_rows_mentioning(session, ids.values()) == rows_before
