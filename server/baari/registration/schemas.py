from uuid import UUID

from baari.auth.models import Role
from baari.auth.permissions import Permission
from baari.auth.schemas import NewPassword, Password, SingleUseCodeRequest, TotpCode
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


class InvitationPreview(Schema):
    clinic_name: str
    email: str
    role: Role


class AcceptInvitationRequest(SingleUseCodeRequest):
    name: RequiredLine
    password: NewPassword


class AccountDeletionPreview(Schema):
    is_last_admin: bool


class DeleteAccountRequest(Schema):
    password: Password
    code: TotpCode
    # The last admin's consent to suspending the clinic; without it the answer is 409.
    should_close_clinic: bool = False
