"""Words the e-mail for each kind of alert."""

from clearstart.alerts.models import Alert, AlertKind
from clearstart.checks import labels
from clearstart.checks.models import Check
from clearstart.local_time import format_local_time
from clearstart.mail import Mail, MailLink
from clearstart.organizations.models import Organization
from clearstart.reservations.models import Reservation

HEADINGS = {
    AlertKind.DETECTED: "Alcohol detected",
    AlertKind.DOWNWARD_CORRECTION: "Reading corrected downward",
    AlertKind.MISSED_PRE: "Pre-drive check missed",
    AlertKind.MISSED_POST: "Post-drive check missed",
    AlertKind.TAKE_HOME_CONFLICT: "Reserved vehicle taken home",
}
SUMMARIES = {
    AlertKind.DETECTED: (
        "{driver} must not drive. Contact the driver now, then acknowledge this alert with the"
        " instructions that you gave."
    ),
    AlertKind.DOWNWARD_CORRECTION: (
        "{driver} changed a reading that showed alcohol to one that does not. Compare the value"
        " with the photo of the display, then acknowledge this alert."
    ),
    AlertKind.MISSED_PRE: (
        "No pre-drive check has arrived from {driver}, who may be driving without one."
        " Contact the driver now."
    ),
    AlertKind.MISSED_POST: (
        "No post-drive check has arrived from {driver}. Ask the driver to take one now."
    ),
    AlertKind.TAKE_HOME_CONFLICT: (
        "The vehicle that {driver} has reserved is being taken home and will not be back in time."
        " Move this reservation to another vehicle, or ask for an earlier return."
    ),
}


def _list_check_details(check: Check, time_zone: str) -> list[tuple[str, str]]:
    details = [("Driver", check.driver.display_name)]
    if check.vehicle:
        details.append(("Vehicle", labels.format_vehicle(check.vehicle)))
    details.append(("Check", labels.TYPE_LABELS[check.type]))
    details.append(("Measured", format_local_time(check.measured_at, time_zone)))
    if check.is_received_late or check.has_clock_skew:
        details.append(("Received", format_local_time(check.received_at, time_zone)))
    if check.ocr_corrected:
        first_value = check.ocr_recognized_value
        first_reading = (
            "Nothing" if first_value is None else labels.format_reading(first_value, check.unit)
        )
        details.append(("First read", first_reading))
        details.append(("Driver typed", labels.format_reading(check.value_raw, check.unit)))
    location = "No location" if check.lat is None else f"{check.lat}, {check.lng}"
    return [
        *details,
        ("Threshold", labels.format_mg_l(check.threshold_mg_l)),
        ("Detector", labels.format_detector(check.detector)),
        ("Location", location),
    ]


def _list_reservation_details(reservation: Reservation, time_zone: str) -> list[tuple[str, str]]:
    return [
        ("Driver", reservation.driver.display_name),
        ("Vehicle", labels.format_vehicle(reservation.vehicle)),
        ("From", format_local_time(reservation.start_at, time_zone)),
        ("Until", format_local_time(reservation.end_at, time_zone)),
    ]


def _build_link(alert: Alert, public_url: str) -> MailLink:
    console_url = f"{public_url}/console"
    if alert.check_id:
        return MailLink("Open this check", f"{console_url}/checks?check={alert.check_id}")
    if alert.kind is AlertKind.TAKE_HOME_CONFLICT:
        url = f"{console_url}/reservations?reservation={alert.reservation_id}"
        return MailLink("Open this reservation", url)
    return MailLink("Review missed checks", f"{console_url}/missed")


def build_alert_mail(
    alert: Alert, organization: Organization, recipients: list[str], public_url: str
) -> Mail:
    highlight = None
    if alert.check:
        driver_name = alert.check.driver.display_name
        subject_detail = labels.format_mg_l(alert.check.value_mg_l)
        details = _list_check_details(alert.check, organization.time_zone)
        if alert.kind is AlertKind.DETECTED:
            highlight = subject_detail
    else:
        assert alert.reservation, "ck_alerts_one_subject requires a check or a reservation"
        driver_name = alert.reservation.driver.display_name
        subject_detail = alert.reservation.vehicle.name
        details = _list_reservation_details(alert.reservation, organization.time_zone)
    return Mail(
        recipients=recipients,
        subject=f"{HEADINGS[alert.kind]}: {driver_name}, {subject_detail}",
        heading=HEADINGS[alert.kind],
        summary=SUMMARIES[alert.kind].format(driver=driver_name),
        highlight=highlight,
        details=details,
        link=_build_link(alert, public_url),
        footer=(
            f"You receive the alerts of {organization.name}."
            " An administrator can change the recipients in the console's Settings."
        ),
        is_urgent=alert.kind is not AlertKind.TAKE_HOME_CONFLICT,
    )
