import json
from pathlib import Path

import pytest

from baari.billing.gst import calculate_gst_paise

# The app's GST preview is tested on the same file.
CASES = json.loads((Path(__file__).parent / "gst_cases.json").read_text())


@pytest.mark.parametrize("case", CASES)
def test_gst_rounds_half_up(case):
    assert calculate_gst_paise(case["basePaise"], case["rateBasisPoints"]) == case["gstPaise"]
