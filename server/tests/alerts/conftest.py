import pytest

from clearstart.alerts.creation import create_alert
from clearstart.alerts.models import Alert, AlertKind
from tests.support.builders import create_check, create_reservation, create_vehicle

CHECK_OVERRIDES = {
    AlertKind.DETECTED: {"result": "detected"},
    AlertKind.DOWNWARD_CORRECTION: {"ocr_corrected": True, "ocr_recognized_value": "0.08"},
}


@pytest.fixture
async def raise_alert(session, organization, driver, detector):
    """Return a function that stores an alert of a kind, on a new check or on one reservation."""
    vehicle = await create_vehicle(session, organization)
    reservation = await create_reservation(session, driver, vehicle)

    async def raise_alert(kind):
        subject = {"reservation_id": reservation.id}
        if kind in CHECK_OVERRIDES:
            check = await create_check(session, driver, detector, **CHECK_OVERRIDES[kind])
            subject = {"check_id": check.id}
        alert_id = await create_alert(session, AlertKind(kind), org_id=organization.id, **subject)
        await session.commit()
        return await session.get_one(Alert, alert_id)

    return raise_alert
