"""Plans the sample trips. Nothing here touches the database."""

from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from random import Random
from zoneinfo import ZoneInfo

from clearstart.checks.enums import CheckType, Marker
from clearstart.local_time import get_day_end, get_day_start
from clearstart.logs.models import LogStatus
from dev.seed.fleet import DRIVER_DETECTORS, TIME_ZONE, VEHICLES

HISTORY_DAYS = 21
FUTURE_DAYS = 7
# Routine trips keep this far from the current time, which _plan_current_trips fills.
CURRENT_PERIOD = timedelta(hours=9)
APPROVAL_DELAY = timedelta(hours=30)
MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)


@dataclass
class PlannedCheck:
    type: CheckType
    measured_at: datetime
    value_mg_l: str = "0.00"
    marker: Marker | None = None


@dataclass
class Trip:
    driver_name: str
    vehicle_name: str
    start_at: datetime
    end_at: datetime
    checks: list[PlannedCheck] = field(default_factory=list)
    log_status: LogStatus = LogStatus.DRAFT
    odometer_gap_km: int = 0
    take_home_return_at: datetime | None = None
    # What the administrator wrote on acknowledging the trip's alert. None leaves it open.
    acknowledgement: str | None = None


def plan_trips(now: datetime, generator: Random) -> list[Trip]:
    """Return every trip in order of start time."""
    routine_trips = _plan_routine_trips(now)
    past_trips = [trip for trip in routine_trips if trip.end_at < now]
    current_trips = _plan_current_trips(now)
    for trip in past_trips:
        is_approved = trip.end_at < now - APPROVAL_DELAY
        trip.log_status = LogStatus.APPROVED if is_approved else LogStatus.SUBMITTED
    for trip in (*past_trips, *current_trips):
        trip.checks = _plan_routine_checks(trip, now, generator)
    _add_past_incidents(past_trips)
    _add_current_incidents(current_trips, now)
    return sorted([*routine_trips, *current_trips], key=lambda trip: trip.start_at)


def _get_local_date(instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(TIME_ZONE)).date()


def _plan_routine_trips(now: datetime) -> list[Trip]:
    driver_names = list(DRIVER_DETECTORS)
    trips = []
    for day_offset in range(-HISTORY_DAYS, FUTURE_DAYS + 1):
        day_start = get_day_start(_get_local_date(now) + timedelta(days=day_offset), TIME_ZONE)
        for index, (vehicle_name, _plate, _odometer_km) in enumerate(VEHICLES):
            is_rest_day = (day_offset + index) % 4 == 0
            start_at = day_start + (6.5 + (index * 3 + day_offset) % 7 / 2) * HOUR
            end_at = start_at + (4 + (index + day_offset) % 5) * HOUR
            if is_rest_day or (start_at < now + CURRENT_PERIOD and end_at > now - CURRENT_PERIOD):
                continue
            driver_name = driver_names[(index + day_offset % 3 * 4) % len(driver_names)]
            trips.append(Trip(driver_name, vehicle_name, start_at, end_at))
    return trips


def _plan_current_trips(now: datetime) -> list[Trip]:
    quarter_hour = now.replace(minute=now.minute // 15 * 15, second=0, microsecond=0)
    hours_from_now = (
        ("Aiko Mori", "Probox 1", -5.5, -2),
        ("Haru Kato", "Canter 3", -6, -1.75),
        ("Nao Fujii", "Hiace 8", -6.5, -3),
        ("Emi Goto", "Fit 7", -5, -1),
        ("Mei Ishii", "Probox 6", -2.5, 1),
        ("Sora Noda", "Hiace 8", -1.5, 3.5),
        ("Taro Kudo", "Hiace 5", -0.75, 3),
        ("Yuna Hara", "Note 4", 0, 4),
        ("Daichi Ono", "Canter 3", 0.5, 5),
        ("Ren Abe", "Probox 1", 1.5, 4.5),
        ("Kaito Ueda", "Probox 6", 2.5, 6),
        ("Aiko Mori", "Note 4", 5, 7.5),
    )
    trips = [
        Trip(driver_name, vehicle_name, quarter_hour + start * HOUR, quarter_hour + end * HOUR)
        for driver_name, vehicle_name, start, end in hours_from_now
    ]
    # The first test login always has a pre-drive check due on a reservation of today.
    due_at = min(quarter_hour + 0.75 * HOUR, get_day_end(_get_local_date(now), TIME_ZONE) - MINUTE)
    return [*trips, Trip("Aiko Mori", "Hiace 2", due_at, quarter_hour + 3.75 * HOUR)]


def _plan_routine_checks(trip: Trip, now: datetime, generator: Random) -> list[PlannedCheck]:
    pre_check = PlannedCheck(CheckType.PRE, trip.start_at - generator.uniform(4, 25) * MINUTE)
    post_check = PlannedCheck(CheckType.POST, trip.end_at + generator.uniform(-10, 14) * MINUTE)
    return [check for check in (pre_check, post_check) if check.measured_at < now]


def _find_trips(trips: list[Trip], driver_name: str) -> list[Trip]:
    """Return the trips of driver_name, the last in trips first."""
    return [trip for trip in reversed(trips) if trip.driver_name == driver_name]


def _add_past_incidents(trips: list[Trip]) -> None:
    aiko_trips = _find_trips(trips, "Aiko Mori")
    aiko_trips[0].log_status = LogStatus.SUBMITTED
    aiko_trips[1].log_status = LogStatus.RETURNED
    aiko_trips[2].checks[0].marker = Marker.NO_LOCATION
    aiko_trips[3].take_home_return_at = aiko_trips[3].end_at + 12 * HOUR

    _find_trips(trips, "Kaito Ueda")[1].checks[0].marker = Marker.CLOCK_SKEW
    _find_trips(trips, "Riku Wada")[2].checks[1].marker = Marker.CORRECTED
    _find_trips(trips, "Nao Fujii")[1].checks[0].marker = Marker.RECEIVED_LATE

    retested_trip = _find_trips(trips, "Ren Abe")[2]
    detected_at = retested_trip.start_at - 50 * MINUTE
    retested_trip.checks.insert(0, PlannedCheck(CheckType.PRE, detected_at, "0.05"))
    retested_trip.acknowledgement = "Rinse with water, wait 20 minutes and test again."

    unchecked_trip = _find_trips(trips, "Riku Wada")[3]
    unchecked_trip.checks.pop()
    unchecked_trip.acknowledgement = "Phone battery was flat. Checked in person at the depot."


def _add_current_incidents(trips: list[Trip], now: datetime) -> None:
    def find_trip(driver_name: str) -> Trip:
        return _find_trips(trips, driver_name)[0]

    find_trip("Daichi Ono").checks = [PlannedCheck(CheckType.PRE, now - 3 * MINUTE, "0.20")]
    find_trip("Taro Kudo").checks = []
    find_trip("Yuna Hara").checks[0].marker = Marker.CORRECTED
    find_trip("Sora Noda").checks[0].marker = Marker.NO_LOCATION
    find_trip("Mei Ishii").checks[0].marker = Marker.PHOTO_MISSING

    early_return = find_trip("Haru Kato")
    early_return.checks[1].measured_at = early_return.end_at - 50 * MINUTE

    late_upload = find_trip("Nao Fujii")
    late_upload.checks[1].marker = Marker.RECEIVED_LATE
    late_upload.log_status = LogStatus.SUBMITTED
    late_upload.odometer_gap_km = 37

    take_home = find_trip("Emi Goto")
    take_home.take_home_return_at = take_home.end_at + CURRENT_PERIOD
    take_home.log_status = LogStatus.SUBMITTED
