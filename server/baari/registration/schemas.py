from uuid import UUID

from baari.auth.models import Role
from baari.auth.permissions import Permission
from baari.auth.schemas import NewPassword
from baari.clinics.models import ClinicStatus
from baari.core.schemas import Email, RequiredLine, Schema


class SignUpRequest(Schema):
    email: Email
    password: NewPassword
    clinic_name: RequiredLine


class MemberNameRequest(Schema):
    name: RequiredLine


class ClinicSummary(Schema):
    id: UUID
    name: str
    status: ClinicStatus
    gst_rate_basis_points: int


class CurrentMember(Schema):
    id: UUID
    name: str
    email: str
    role: Role
    permissions: list[Permission]
    doctor_id: UUID | None
    clinic: ClinicSummary
