from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from baari.core.clock import get_today
from baari.core.schemas import Phone, RequiredLine, Schema
from baari.patients.models import Sex

MIN_BIRTH_YEAR = 1900


def check_birth_year(birth_year: int) -> int:
    current_year = get_today().year
    if not MIN_BIRTH_YEAR <= birth_year <= current_year:
        raise ValueError(f"must be between {MIN_BIRTH_YEAR} and {current_year}")
    return birth_year


class PatientIdentity(Schema):
    name: RequiredLine
    phone: Phone
    birth_year: Annotated[int, AfterValidator(check_birth_year)]
    sex: Sex


class PatientSummary(Schema):
    """A patient in a list, which carries no phone number."""

    id: UUID
    name: str
    birth_year: int
    sex: Sex
