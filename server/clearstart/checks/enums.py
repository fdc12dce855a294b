from enum import StrEnum


class CheckType(StrEnum):
    PRE = "pre"
    POST = "post"


class CheckResult(StrEnum):
    NOT_DETECTED = "not_detected"
    DETECTED = "detected"


class CheckMethod(StrEnum):
    BLE = "ble"
    OCR = "ocr"


class PhotoKind(StrEnum):
    METER = "meter"
    FACE = "face"


class ConfirmationMethod(StrEnum):
    IN_PERSON = "in_person"
    VIDEO_CALL = "video_call"
    PHONE_CALL = "phone_call"


class Marker(StrEnum):
    """Something about a check that an administrator may want to look at."""

    CORRECTED = "corrected"
    NO_LOCATION = "no_location"
    RECEIVED_LATE = "received_late"
    CLOCK_SKEW = "clock_skew"
    PHOTO_MISSING = "photo_missing"
    UNCONFIRMED = "unconfirmed"
