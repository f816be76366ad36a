"""The base class and field types of request and response bodies."""

import unicodedata
from datetime import date
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from baari.core.phone import normalize_phone

# What a view with status 204 returns.
NO_CONTENT = ""


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


def reject_control_characters(value: str) -> str:
    if any(unicodedata.category(char) == "Cc" and not char.isspace() for char in value):
        raise ValueError("must not contain control characters")
    return value


def normalize_line(value: str) -> str:
    """Replace each run of whitespace in `value`, line breaks included, with one space."""
    return " ".join(reject_control_characters(value).split())


RequiredLine = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=120),
    AfterValidator(normalize_line),
]
OptionalLine = Annotated[str, StringConstraints(max_length=120), AfterValidator(normalize_line)]
Paragraph = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=500),
    AfterValidator(reject_control_characters),
]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Phone = Annotated[str, StringConstraints(max_length=32), AfterValidator(normalize_phone)]
IstDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 12, 31))]
