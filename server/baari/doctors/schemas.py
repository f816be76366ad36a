from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from baari.clinics.models import ClinicStatus
from baari.core.schemas import RequiredLine, Schema

MAX_FEE_PAISE = 10_000_000


class DoctorView(Schema):
    id: UUID
    staff_id: UUID | None
    department_id: UUID
    name: str
    specialty: str
    registration_no: str
    fee_paise: int
    active: bool


class DoctorList(Schema):
    items: list[DoctorView]


class DoctorRequest(Schema):
    name: RequiredLine
    specialty: RequiredLine
    department_id: UUID
    registration_no: RequiredLine
    fee_paise: Annotated[int, Field(ge=0, le=MAX_FEE_PAISE)]
    staff_id: UUID | None = None


class DepartmentView(Schema):
    id: UUID
    name: str


class DepartmentList(Schema):
    items: list[DepartmentView]


class DepartmentRequest(Schema):
    name: RequiredLine


class SetupItem(StrEnum):
    NAME = "name"
    ADDRESS = "address"
    REGISTRATION_NO = "registrationNo"
    DOCTOR = "doctor"


class SetupChecklist(Schema):
    status: ClinicStatus
    missing_items: list[SetupItem]
