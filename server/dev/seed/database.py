from datetime import timedelta
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.database import get_current_time
from clearstart.photo_store import PhotoStore
from clearstart.reservations.lifecycle import refresh_reservations
from clearstart.reservations.models import Reservation
from clearstart.task_queue import PENDING_TASKS_KEY
from dev.seed.checks import attach_photos, build_check
from dev.seed.fleet import Fleet, create_fleet
from dev.seed.reviews import backdate_alerts, confirm_check, fill_logs
from dev.seed.trips import HISTORY_DAYS, Trip, plan_trips

RANDOM_SEED = 2027


async def seed_database(session: AsyncSession, photo_store: PhotoStore) -> None:
    """Add the sample fleet to an empty database. The caller commits."""
    now = get_current_time()
    generator = Random(RANDOM_SEED)
    fleet = await create_fleet(session, created_at=now - timedelta(days=HISTORY_DAYS + 1))
    trips = {_build_reservation(fleet, trip): trip for trip in plan_trips(now, generator)}
    checks = []
    for reservation, trip in trips.items():
        for plan in trip.checks:
            check = build_check(fleet, reservation, plan, generator)
            await attach_photos(photo_store, check, plan)
            confirm_check(fleet, trip, check, now)
            checks.append(check)
    session.add_all([*trips, *checks])
    await session.flush()

    await refresh_reservations(session, list(trips), now)
    # Sample alerts are history, so none is e-mailed.
    session.info.pop(PENDING_TASKS_KEY)
    await backdate_alerts(session, fleet, trips, checks)
    await fill_logs(session, fleet, trips, generator)


def _build_reservation(fleet: Fleet, trip: Trip) -> Reservation:
    reservation = Reservation(
        org_id=fleet.organization.id,
        driver=fleet.drivers[trip.driver_name],
        vehicle=fleet.vehicles[trip.vehicle_name],
        take_home_return_at=trip.take_home_return_at,
    )
    reservation.set_period(
        trip.start_at,
        trip.end_at,
        pre_window_min=fleet.organization.pre_window_min,
        post_window_min=fleet.organization.post_window_min,
    )
    return reservation
