from apiflask import APIBlueprint

from baari.auth.guards import get_actor, limit_incorrect_passwords, require_scope
from baari.auth.models import SessionScope
from baari.auth.schemas import PasswordSession, SingleUseCodeRequest
from baari.config import get_settings
from baari.core.access import allow_public
from baari.core.rate_limits import limiter
from baari.core.schemas import NO_CONTENT
from baari.registration import account_deletion, invitation_acceptance, service
from baari.registration.schemas import (
    AcceptInvitationRequest,
    AccountDeletionPreview,
    CurrentMember,
    DeleteAccountRequest,
    InvitationPreview,
    MemberNameRequest,
    SignUpRequest,
)

blueprint = APIBlueprint("registration", __name__)


@blueprint.post("/auth/signup")
@allow_public
@limiter.limit(lambda: get_settings().sign_up_rate_limit)
@blueprint.input(SignUpRequest, arg_name="body")
@blueprint.output(PasswordSession, status_code=201)
def sign_up(body: SignUpRequest) -> PasswordSession:
    return service.sign_up(body)


@blueprint.post("/auth/invitation/preview")
@allow_public
@blueprint.input(SingleUseCodeRequest, arg_name="body")
@blueprint.output(InvitationPreview)
def preview_invitation(body: SingleUseCodeRequest) -> InvitationPreview:
    return invitation_acceptance.preview_invitation(body.code)


@blueprint.post("/auth/invitation/accept")
@allow_public
@blueprint.input(AcceptInvitationRequest, arg_name="body")
@blueprint.output(PasswordSession, status_code=201)
def accept_invitation(body: AcceptInvitationRequest) -> PasswordSession:
    return invitation_acceptance.accept_invitation(body)


@blueprint.get("/me")
@require_scope(SessionScope.FULL)
@blueprint.output(CurrentMember)
def get_current_member() -> CurrentMember:
    return service.get_current_member(get_actor())


@blueprint.patch("/me")
@require_scope(SessionScope.FULL)
@blueprint.input(MemberNameRequest, arg_name="body")
@blueprint.output(CurrentMember)
def update_current_member(body: MemberNameRequest) -> CurrentMember:
    service.rename_member(get_actor(), body.name)
    return service.get_current_member(get_actor())


@blueprint.get("/me/deletion")
@require_scope(SessionScope.FULL)
@blueprint.output(AccountDeletionPreview)
def preview_account_deletion() -> AccountDeletionPreview:
    return account_deletion.preview_deletion(get_actor())


@blueprint.post("/me/deletion")
@require_scope(SessionScope.FULL)
@limit_incorrect_passwords
@blueprint.input(DeleteAccountRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def delete_account(body: DeleteAccountRequest) -> str:
    account_deletion.delete_own_account(get_actor(), body)
    return NO_CONTENT
