from itertools import combinations
from random import Random

import pytest
from sqlalchemy import select

from clearstart.alerts.tasks import send_unsent_alerts
from clearstart.checks.enums import Marker
from clearstart.checks.models import Check
from clearstart.logs.tasks import route_overdue_logs
from dev.seed import seed_database
from dev.seed.trips import plan_trips
from tests.support.trips import HOUR, parse_time


@pytest.mark.parametrize("hour", [index + 0.9 for index in range(24)])
def test_trips_do_not_overlap_at_any_hour(hour):
    trips = plan_trips(parse_time("2030-01-07T00:00+09:00") + hour * HOUR, Random(0))

    overlaps = [
        (earlier, later)
        for earlier, later in combinations(trips, 2)
        if later.start_at < (earlier.take_home_return_at or earlier.end_at)
        and (earlier.vehicle_name == later.vehicle_name or earlier.driver_name == later.driver_name)
    ]

    assert overlaps == []


async def test_seeded_fleet_has_every_marker_and_sends_no_e_mail(
    session, photo_store, task_context, task_queue, mailer
):
    await seed_database(session, photo_store)
    await session.commit()
    await send_unsent_alerts(task_context)
    await route_overdue_logs(task_context)

    checks = await session.scalars(select(Check))
    markers = {marker for check in checks for marker in check.markers}
    assert markers == set(Marker) - {Marker.UNCONFIRMED}
    assert (mailer.sent_mails, task_queue.tasks) == ([], [])
