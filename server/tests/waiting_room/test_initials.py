import pytest

from baari.waiting_room.initials import format_initials


@pytest.mark.parametrize(
    ("name", "expected_initials"),
    [
        ("Asha Kulkarni", "A. K."),
        ("Raju", "R."),
        ("asha kulkarni", "A. K."),
        ("K. D'Souza", "K. D."),
        ("K.S.Rao", "K. R."),
        ("Asha Ramesh Kulkarni", "A. K."),
        ("(Baby) Joshi 2", "B. J."),
        ("प्रिया", "प्रि."),
        ("सीमा जोशी", "सी. जो."),
        ("123", ""),
    ],
)
def test_format_initials(name, expected_initials):
    assert format_initials(name) == expected_initials
