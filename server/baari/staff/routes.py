from uuid import UUID

from apiflask import APIBlueprint

from baari.auth.guards import get_actor, require_permission
from baari.auth.permissions import Permission
from baari.core.rate_limits import limiter
from baari.core.schemas import NO_CONTENT
from baari.staff import invitations, members
from baari.staff.schemas import (
    AuthenticatorReset,
    InvitationRequest,
    InvitationView,
    RoleChangeRequest,
    StaffList,
)

blueprint = APIBlueprint("staff", __name__, url_prefix="/staff")

limit_invitation_emails = limiter.shared_limit(
    "60 per hour", scope="invitation_emails", key_func=lambda: str(get_actor().clinic_id)
)


@blueprint.get("")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output(StaffList)
def list_staff() -> StaffList:
    clinic_id = get_actor().clinic_id
    return StaffList(
        items=members.list_members(clinic_id), invitations=invitations.list_invitations(clinic_id)
    )


@blueprint.put("/<uuid:staff_id>/role")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.input(RoleChangeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def change_staff_role(staff_id: UUID, body: RoleChangeRequest) -> str:
    members.change_role(get_actor().clinic_id, staff_id, body.role)
    return NO_CONTENT


@blueprint.post("/<uuid:staff_id>/deactivate")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output({}, status_code=204)
def deactivate_staff_member(staff_id: UUID) -> str:
    members.deactivate_member(get_actor().clinic_id, staff_id)
    return NO_CONTENT


@blueprint.post("/<uuid:staff_id>/reactivate")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output({}, status_code=204)
def reactivate_staff_member(staff_id: UUID) -> str:
    members.reactivate_member(get_actor().clinic_id, staff_id)
    return NO_CONTENT


@blueprint.post("/<uuid:staff_id>/reset-authenticator")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output(AuthenticatorReset)
def reset_staff_authenticator(staff_id: UUID) -> AuthenticatorReset:
    return AuthenticatorReset(code=members.reset_authenticator(get_actor(), staff_id))


@blueprint.post("/invitations")
@require_permission(Permission.MANAGE_PRACTICE)
@limit_invitation_emails
@blueprint.input(InvitationRequest, arg_name="body")
@blueprint.output(InvitationView, status_code=201)
def create_invitation(body: InvitationRequest) -> InvitationView:
    invitation = invitations.create_invitation(get_actor().clinic_id, body.email, body.role)
    return InvitationView.model_validate(invitation)


@blueprint.post("/invitations/<uuid:invitation_id>/resend")
@require_permission(Permission.MANAGE_PRACTICE)
@limit_invitation_emails
@blueprint.output(InvitationView)
def resend_invitation(invitation_id: UUID) -> InvitationView:
    invitation = invitations.resend_invitation(get_actor().clinic_id, invitation_id)
    return InvitationView.model_validate(invitation)


@blueprint.delete("/invitations/<uuid:invitation_id>")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output({}, status_code=204)
def revoke_invitation(invitation_id: UUID) -> str:
    invitations.revoke_invitation(get_actor().clinic_id, invitation_id)
    return NO_CONTENT
