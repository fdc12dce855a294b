"""Converts and judges a detector's reading."""

from decimal import ROUND_HALF_UP, Decimal

from clearstart.checks.enums import CheckResult
from clearstart.detectors.models import ReadingUnit

MG_L_PER_PERCENT_BAC = Decimal(5)
MG_L_PRECISION = Decimal("0.001")
MAX_VALUE_MG_L = Decimal("2.000")


def convert_to_mg_l(value_raw: Decimal, unit: ReadingUnit) -> Decimal:
    factor = MG_L_PER_PERCENT_BAC if unit is ReadingUnit.PERCENT_BAC else 1
    return (value_raw * factor).quantize(MG_L_PRECISION, ROUND_HALF_UP)


def is_in_range(value_mg_l: Decimal) -> bool:
    return 0 <= value_mg_l <= MAX_VALUE_MG_L


def evaluate_result(value_mg_l: Decimal, threshold_mg_l: Decimal) -> CheckResult:
    return CheckResult.DETECTED if value_mg_l > threshold_mg_l else CheckResult.NOT_DETECTED
