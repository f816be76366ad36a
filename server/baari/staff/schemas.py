from datetime import datetime
from uuid import UUID

from baari.auth.models import Role
from baari.core.schemas import Email, Schema


class StaffMemberView(Schema):
    id: UUID
    name: str
    email: str
    role: Role
    active: bool
    has_authenticator: bool
    is_last_admin: bool


class InvitationView(Schema):
    id: UUID
    email: str
    role: Role
    expires_at: datetime


class StaffList(Schema):
    items: list[StaffMemberView]
    invitations: list[InvitationView]


class InvitationRequest(Schema):
    email: Email
    role: Role


class RoleChangeRequest(Schema):
    role: Role


class AuthenticatorReset(Schema):
    code: str
