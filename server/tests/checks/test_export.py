import codecs
import csv
import io
from datetime import datetime
from decimal import Decimal

import pytest

from clearstart.checks import export
from tests.support.builders import create_check, create_user, create_vehicle


async def export_rows(client, **params):
    response = await client.get("/admin/checks/export", params=params)
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


async def test_export_has_the_eight_register_items(
    session, organization, admin_client, driver, detector
):
    vehicle = await create_vehicle(session, organization, plate="品川 400 あ 12-34")
    measured_at = datetime.fromisoformat("2026-03-09T20:00:00Z")
    check = await create_check(
        session, driver, detector, vehicle_id=vehicle.id, result="detected", measured_at=measured_at
    )
    await admin_client.post(
        f"/admin/checks/{check.id}/confirmations",
        json={"method": "phone_call", "instructions": 'Stay, "no driving"', "notes": "One\nTwo"},
    )

    [row] = await export_rows(admin_client)

    expected = {
        "Confirmer": "Ken Sato",
        "Driver": "Aiko Tanaka",
        "Vehicle": "Hiace 1 (品川 400 あ 12-34)",
        "Measured at (Asia/Tokyo)": "2026-03-10 05:00:00",
        "Confirmation method": "Phone call",
        "Result": "Detected",
        "Instructions": 'Stay, "no driving"',
        "Notes": "One\nTwo",
    }
    assert {name: row[name] for name in expected} == expected


async def test_export_is_an_attachment_with_byte_order_mark(admin_client):
    response = await admin_client.get("/admin/checks/export", params={"date_from": "2026-03-01"})

    assert response.content.startswith(codecs.BOM_UTF8)
    assert 'filename="alcohol-checks_2026-03-01.csv"' in response.headers["content-disposition"]


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "＝1+1"])
async def test_text_is_never_a_formula(session, organization, admin_client, detector, name):
    driver = await create_user(session, organization, display_name=name)
    await create_check(session, driver, detector)

    [row] = await export_rows(admin_client)

    assert row["Driver"] == f"'{name}"


async def test_negative_coordinate_stays_a_number(session, admin_client, driver, detector):
    await create_check(session, driver, detector, lat=Decimal("-33.8688"))

    [row] = await export_rows(admin_client)

    assert row["Latitude"] == "-33.868800"


async def test_export_applies_filters_across_batches(
    monkeypatch, session, admin_client, driver, detector
):
    monkeypatch.setattr(export, "BATCH_SIZE", 2)
    for result in ["detected", "not_detected"] * 5:
        await create_check(session, driver, detector, result=result)

    rows = await export_rows(admin_client, result="detected")

    assert [row["Result"] for row in rows] == ["Detected"] * 5
