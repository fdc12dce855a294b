"""Pure rules that derive a reservation's coverage and status from its checks and the clock."""

from collections.abc import Sequence
from datetime import datetime

from clearstart.alerts.models import AlertKind
from clearstart.checks.enums import CheckResult, CheckType
from clearstart.checks.models import Check
from clearstart.reservations.models import CheckWindow, Reservation, ReservationStatus

MISSED_ALERT_KINDS = {CheckType.PRE: AlertKind.MISSED_PRE, CheckType.POST: AlertKind.MISSED_POST}


def get_window(reservation: Reservation, check_type: CheckType) -> CheckWindow:
    return reservation.pre_window if check_type is CheckType.PRE else reservation.post_window


def filter_covering_checks(
    reservation: Reservation, checks: Sequence[Check], check_type: CheckType
) -> list[Check]:
    window = get_window(reservation, check_type)
    return [
        check
        for check in checks
        if check.type is check_type and window.contains(check.effective_at)
    ]


def list_uncovered_types(reservation: Reservation) -> list[CheckType]:
    """Return the check types that reservation needs and has no covering check of."""
    if reservation.status is ReservationStatus.CANCELLED:
        return []
    check_ids = {CheckType.PRE: reservation.pre_check_id, CheckType.POST: reservation.post_check_id}
    return [check_type for check_type, check_id in check_ids.items() if check_id is None]


def list_missed_alert_kinds(reservation: Reservation, now: datetime) -> list[AlertKind]:
    return [
        MISSED_ALERT_KINDS[check_type]
        for check_type in list_uncovered_types(reservation)
        if now > get_window(reservation, check_type).closes_at
    ]


def derive_state(reservation: Reservation, checks: Sequence[Check], now: datetime) -> None:
    """Set the derived columns of reservation. checks are its driver's, oldest first."""
    if reservation.status is ReservationStatus.CANCELLED:
        reservation.in_use_at = reservation.returned_at = reservation.next_update_at = None
        return

    pre_checks = filter_covering_checks(reservation, checks, CheckType.PRE)
    post_checks = filter_covering_checks(reservation, checks, CheckType.POST)
    not_detected_checks = [
        check for check in pre_checks if check.result is CheckResult.NOT_DETECTED
    ]
    reservation.pre_check_id = pre_checks[-1].id if pre_checks else None
    reservation.post_check_id = post_checks[-1].id if post_checks else None
    reservation.has_not_detected_pre_check = bool(not_detected_checks)

    departure_at = _get_departure_time(reservation, not_detected_checks)
    return_at = _get_return_time(reservation, checks)
    reservation.in_use_at = departure_at if departure_at <= now else None
    reservation.returned_at = return_at if return_at <= now else None
    if reservation.returned_at:
        reservation.status = ReservationStatus.RETURNED
    elif reservation.in_use_at:
        reservation.status = ReservationStatus.IN_USE
    else:
        reservation.status = ReservationStatus.BOOKED

    deadlines = [
        get_window(reservation, check_type).closes_at
        for check_type in list_uncovered_types(reservation)
    ]
    reservation.next_update_at = min(
        (instant for instant in (departure_at, return_at, *deadlines) if instant >= now),
        default=None,
    )


def _get_departure_time(reservation: Reservation, not_detected_checks: Sequence[Check]) -> datetime:
    # A check linked to another reservation covers this one's window but does not start its trip.
    check_times = [
        check.effective_at
        for check in not_detected_checks
        if check.reservation_id in (reservation.id, None)
    ]
    return min([reservation.start_at, *check_times])


def _get_return_time(reservation: Reservation, checks: Sequence[Check]) -> datetime:
    if reservation.take_home_return_at:
        return max(reservation.end_at, reservation.take_home_return_at)

    return_at = reservation.end_at
    for check in checks:
        if not reservation.start_at <= check.effective_at <= reservation.end_at:
            continue
        is_linked = check.reservation_id == reservation.id
        is_unlinked_in_window = check.reservation_id is None and reservation.post_window.contains(
            check.effective_at
        )
        if check.type is CheckType.POST and (is_linked or is_unlinked_in_window):
            return_at = min(return_at, check.effective_at)
        elif check.type is CheckType.PRE and is_linked:
            # The driver set out again after an early return.
            return_at = reservation.end_at
    return return_at
