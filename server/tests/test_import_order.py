import re
from pathlib import Path

import pytest

PACKAGE_DIRECTORY = Path(__file__).parents[1] / "baari"
FEATURE_ORDER = [
    "core",
    "auth",
    "audit",
    "clinics",
    "staff",
    "doctors",
    "patients",
    "slots",
    "appointments",
    "billing",
    "reports",
    "recalls",
    "registration",
    "patient_records",
    "waiting_room",
    "feed",
    "platform_api",
]


@pytest.mark.parametrize("feature", FEATURE_ORDER)
def test_feature_imports_no_later_feature(feature):
    source = "".join(path.read_text() for path in (PACKAGE_DIRECTORY / feature).rglob("*.py"))
    imported_features = set(re.findall(r"(?:from|import) baari\.(\w+)", source))

    assert imported_features.isdisjoint(FEATURE_ORDER[FEATURE_ORDER.index(feature) + 1 :])
