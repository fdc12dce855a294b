"""Drives reservations, checks and logs through the API."""

from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from clearstart.alerts.models import Alert
from clearstart.database import get_current_time
from tests.support.builders import build_check_payload, create_vehicle

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
MICROSECOND = timedelta(microseconds=1)


def parse_time(text):
    return datetime.fromisoformat(text)


class TripApi:
    """Acts as one administrator and, by default, for one driver and one vehicle."""

    def __init__(self, session_factory, admin_client, driver_client, driver, vehicle, detector):
        self._session_factory = session_factory
        self._admin_client = admin_client
        self._driver_client = driver_client
        self._driver = driver
        self._vehicle = vehicle
        self._detector = detector

    def build_booking(self, start_at, end_at=None, *, driver=None, vehicle=None):
        return {
            "driver_id": str((driver or self._driver).id),
            "vehicle_id": str((vehicle or self._vehicle).id),
            "start_at": start_at.isoformat(),
            "end_at": (end_at or start_at + 2 * HOUR).isoformat(),
        }

    async def post_booking(self, *times, **holders):
        booking = self.build_booking(*times, **holders)
        return await self._admin_client.post("/admin/reservations", json=booking)

    async def put_booking(self, reservation, *times, **holders):
        booking = self.build_booking(*times, **holders)
        return await self._admin_client.put(
            f"/admin/reservations/{reservation['id']}", json=booking
        )

    async def create_reservation(self, *times, **holders):
        return (await self.post_booking(*times, **holders)).raise_for_status().json()

    async def get_reservation(self, reservation):
        response = await self._admin_client.get(f"/admin/reservations/{reservation['id']}")
        return response.raise_for_status().json()

    async def cancel_reservation(self, reservation):
        response = await self._admin_client.post(f"/admin/reservations/{reservation['id']}/cancel")
        return response.raise_for_status().json()

    async def record_check(self, check_type, measured_at, reservation=None, **overrides):
        payload = build_check_payload(
            self._detector,
            type=check_type,
            measured_at=measured_at.isoformat(),
            reservation_id=reservation and reservation["id"],
            **overrides,
        )
        return (await self._driver_client.post("/checks", json=payload)).raise_for_status().json()

    async def list_alerts(self, **column_values):
        """Return (kind, "open" or "resolved") of every matching alert, oldest first."""
        async with self._session_factory() as session:
            alerts = await session.scalars(
                select(Alert).filter_by(**column_values).order_by(Alert.created_at)
            )
            return [(alert.kind, "resolved" if alert.resolved_at else "open") for alert in alerts]

    async def list_logs(self):
        return (await self._driver_client.get("/logs")).raise_for_status().json()["items"]

    async def get_log(self, log):
        return (await self._driver_client.get(f"/logs/{log['id']}")).raise_for_status().json()

    async def put_log(self, log, **overrides):
        values = {"odo_start": 5000, "odo_end": 5040, "destination": "Yokohama"}
        return await self._driver_client.put(f"/logs/{log['id']}", json=values | overrides)

    async def submit_log(self, log):
        return await self._driver_client.post(f"/logs/{log['id']}/submit")

    async def approve_log(self, log):
        return await self._admin_client.post(f"/admin/logs/{log['id']}/approve", json={})

    async def return_log(self, log, comment="Add the customer's name."):
        return await self._admin_client.post(
            f"/admin/logs/{log['id']}/return", json={"comment": comment}
        )

    async def create_log(self, start_at, status="draft", **values):
        """Book two hours from start_at, record both checks and bring the log to status."""
        reservation = await self.create_reservation(start_at)
        await self.record_check("pre", start_at, reservation)
        await self.record_check("post", start_at + 2 * HOUR, reservation)
        [log] = [
            log for log in await self.list_logs() if log["reservation"]["id"] == reservation["id"]
        ]
        (await self.put_log(log, **values)).raise_for_status()
        if status != "draft":
            (await self.submit_log(log)).raise_for_status()
        if status == "approved":
            (await self.approve_log(log)).raise_for_status()
        if status == "returned":
            (await self.return_log(log)).raise_for_status()
        return await self.get_log(log)


@pytest.fixture
def now():
    return get_current_time()


@pytest.fixture
async def vehicle(session, organization):
    return await create_vehicle(session, organization)


@pytest.fixture
def trips(session_factory, admin_client, driver_client, driver, vehicle, detector):
    return TripApi(session_factory, admin_client, driver_client, driver, vehicle, detector)
