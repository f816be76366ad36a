import re

import pytest

from baari.auth.single_use_codes import generate_code, hash_code
from tests.support.environment import get_app


def test_code_is_four_groups_of_unambiguous_characters():
    assert re.fullmatch(r"([0-9A-HJKMNP-TV-Z]{4}-){3}[0-9A-HJKMNP-TV-Z]{4}", generate_code())


@pytest.mark.parametrize(
    "typed_code",
    [
        "ab01-cd23-ef45-gh67",
        "AB01CD23EF45GH67",
        " AB01 CD23 EF45 GH67\n",
        "AB01–CD23–EF45–GH67.",
        "ABOI-CD23-EF45-GH67",
        "ABol-CD23-EF45-GH67",
    ],
)
def test_typed_variant_has_the_same_hash(typed_code):
    with get_app().app_context():
        assert hash_code(typed_code) == hash_code("AB01-CD23-EF45-GH67")
