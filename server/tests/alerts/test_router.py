import asyncio

import pytest

from clearstart.checks.models import Confirmation
from clearstart.database import get_current_time
from tests.support.queries import count_rows

ACKNOWLEDGEMENT = {"method": "phone_call", "instructions": "Do not drive today."}


async def list_kinds(client, **params):
    response = await client.get("/admin/alerts", params=params)
    return [alert["kind"] for alert in response.json()["items"]]


async def acknowledge_alert(client, alert, payload=ACKNOWLEDGEMENT):
    return await client.post(f"/admin/alerts/{alert.id}/acknowledge", json=payload)


async def test_alerts_are_filtered_by_kinds_newest_first(admin_client, raise_alert):
    for kind in ("detected", "missed_pre", "downward_correction"):
        await raise_alert(kind)

    kinds = await list_kinds(admin_client, kind=["detected", "downward_correction"])

    assert kinds == ["downward_correction", "detected"]


async def test_next_page_continues_across_kinds(admin_client, raise_alert):
    for kind in ("detected", "missed_pre", "detected"):
        await raise_alert(kind)
    first_page = (await admin_client.get("/admin/alerts", params={"limit": 1})).json()

    kinds = await list_kinds(admin_client, cursor=first_page["next_cursor"])

    assert kinds == ["missed_pre", "detected"]


async def test_acknowledged_and_resolved_alerts_are_closed(session, admin_client, raise_alert):
    await acknowledge_alert(admin_client, await raise_alert("detected"))
    (await raise_alert("missed_pre")).resolved_at = get_current_time()
    await session.commit()
    await raise_alert("missed_post")

    assert await list_kinds(admin_client, state="open") == ["missed_post"]
    assert await list_kinds(admin_client, state="closed") == ["missed_pre", "detected"]


async def test_acknowledging_detection_confirms_check(admin_client, raise_alert):
    alert = await raise_alert("detected")

    await acknowledge_alert(admin_client, alert)

    details = (await admin_client.get(f"/admin/checks/{alert.check_id}")).json()
    assert details["is_confirmed"] is True
    assert details["confirmations"][0]["instructions"] == "Do not drive today."
    assert details["alerts"][0]["acknowledged_at"] is not None


@pytest.mark.parametrize("kind", ["detected", "downward_correction"])
async def test_check_alert_requires_method_and_instructions(admin_client, raise_alert, kind):
    response = await acknowledge_alert(admin_client, await raise_alert(kind), {"instructions": " "})

    assert list(response.json()["fields"]) == ["method", "instructions"]
    assert await list_kinds(admin_client, state="open") == [kind]


async def test_missed_alert_is_acknowledged_with_notes_alone(session, admin_client, raise_alert):
    alert = await raise_alert("missed_pre")

    response = await acknowledge_alert(admin_client, alert, {"notes": "The trip was called off."})

    await session.refresh(alert)
    assert response.json()["acknowledged_by"]["display_name"] == "Ken Sato"
    assert alert.notes == "The trip was called off."


async def test_only_one_concurrent_acknowledgement_succeeds(session, admin_client, raise_alert):
    alert = await raise_alert("detected")

    responses = await asyncio.gather(*(acknowledge_alert(admin_client, alert) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert await count_rows(session, Confirmation) == 1


async def test_acknowledgement_is_announced(admin_client, raise_alert, published_events):
    alert = await raise_alert("missed_pre")

    await acknowledge_alert(admin_client, alert)

    last_event = (await published_events.collect())[-1]
    assert (last_event.type, last_event.id) == ("alert.updated", alert.id)


async def test_check_alert_shows_reservation_of_its_check(admin_client, trips, now):
    reservation = await trips.create_reservation(now)
    await trips.record_check("pre", now, reservation, value_raw="0.20")

    [alert] = (await admin_client.get("/admin/alerts")).json()["items"]

    assert alert["reservation"]["id"] == reservation["id"]
