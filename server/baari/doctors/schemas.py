from uuid import UUID

from baari.core.schemas import Schema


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
