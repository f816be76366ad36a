"""Normalisers of Indian identifiers. Each accepts any spacing and raises ValueError."""

import re
import string

GSTIN_ALPHABET = string.digits + string.ascii_uppercase
GSTIN_PATTERN = r"[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z]Z[0-9A-Z]"
PINCODE_PATTERN = r"[1-9][0-9]{5}"


def remove_separators(text: str) -> str:
    return re.sub(r"[\s-]", "", text)


def normalize_pincode(text: str) -> str:
    pincode = remove_separators(text)
    if not re.fullmatch(PINCODE_PATTERN, pincode):
        raise ValueError(f"must match {PINCODE_PATTERN}")
    return pincode


def calculate_gstin_check_character(payload: str) -> str:
    """Luhn mod 36 over the first 14 characters of a GSTIN."""
    radix = len(GSTIN_ALPHABET)
    total = sum(
        sum(divmod(GSTIN_ALPHABET.index(character) * (1 + index % 2), radix))
        for index, character in enumerate(payload)
    )
    return GSTIN_ALPHABET[-total % radix]


def normalize_gstin(text: str) -> str:
    gstin = remove_separators(text).upper()
    if not re.fullmatch(GSTIN_PATTERN, gstin):
        raise ValueError(f"must match {GSTIN_PATTERN}")
    if gstin[-1] != calculate_gstin_check_character(gstin[:-1]):
        raise ValueError("check character does not match")
    return gstin
