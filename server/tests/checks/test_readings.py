import json
from decimal import Decimal
from pathlib import Path

import pytest

from clearstart.checks.readings import convert_to_mg_l, evaluate_result
from clearstart.detectors.models import ReadingUnit

VECTORS = json.loads((Path(__file__).parents[1] / "fixtures/conversion_vectors.json").read_text())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: " ".join(vector.values()))
def test_conversion_matches_shared_vector(vector):
    value_mg_l = convert_to_mg_l(Decimal(vector["value_raw"]), ReadingUnit(vector["unit"]))

    assert str(value_mg_l) == vector["value_mg_l"]


@pytest.mark.parametrize(("value", "expected"), [("0.150", "not_detected"), ("0.151", "detected")])
def test_only_value_above_threshold_is_detected(value, expected):
    assert evaluate_result(Decimal(value), Decimal("0.150")) == expected
