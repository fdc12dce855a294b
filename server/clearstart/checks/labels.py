"""How e-mails and the exported register word a check."""

from decimal import Decimal

from clearstart.checks.enums import CheckMethod, CheckResult, CheckType, ConfirmationMethod, Marker
from clearstart.detectors.models import Detector, ReadingUnit
from clearstart.vehicles.models import Vehicle

TYPE_LABELS = {CheckType.PRE: "Pre-drive", CheckType.POST: "Post-drive"}
RESULT_LABELS = {CheckResult.NOT_DETECTED: "Not detected", CheckResult.DETECTED: "Detected"}
METHOD_LABELS = {CheckMethod.BLE: "Bluetooth", CheckMethod.OCR: "Photo of display"}
UNIT_LABELS = {ReadingUnit.MG_L_BREATH: "mg/L", ReadingUnit.PERCENT_BAC: "% BAC"}
CONFIRMATION_METHOD_LABELS = {
    ConfirmationMethod.IN_PERSON: "In person",
    ConfirmationMethod.VIDEO_CALL: "Video call",
    ConfirmationMethod.PHONE_CALL: "Phone call",
}
MARKER_LABELS = {
    Marker.CORRECTED: "Manually corrected",
    Marker.NO_LOCATION: "No location",
    Marker.RECEIVED_LATE: "Received late",
    Marker.CLOCK_SKEW: "Phone clock wrong",
    Marker.PHOTO_MISSING: "Photo not received",
}


def format_reading(value: Decimal, unit: ReadingUnit) -> str:
    return f"{value:f} {UNIT_LABELS[unit]}"


def format_mg_l(value_mg_l: Decimal) -> str:
    return f"{value_mg_l:.3f} mg/L"


def format_vehicle(vehicle: Vehicle) -> str:
    return f"{vehicle.name} ({vehicle.plate})"


def format_detector(detector: Detector) -> str:
    name = f"{detector.maker} {detector.model}"
    return f"{name} ({detector.serial})" if detector.serial else name
