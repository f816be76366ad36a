from apiflask import APIBlueprint

from baari.auth import recovery
from baari.auth.guards import get_actor, limit_incorrect_passwords, require_scope
from baari.auth.models import SessionScope
from baari.auth.password_changes import confirm_password
from baari.auth.schemas import (
    PasswordConfirmation,
    PasswordSession,
    RecoveryCodes,
    RecoveryCodeStatus,
    SingleUseCodeRequest,
)

blueprint = APIBlueprint("recovery", __name__)


@blueprint.get("/recovery-codes")
@require_scope(SessionScope.FULL)
@blueprint.output(RecoveryCodeStatus)
def get_recovery_code_status() -> RecoveryCodeStatus:
    return RecoveryCodeStatus(remaining_count=recovery.count_recovery_codes(get_actor().user_id))


@blueprint.post("/recovery-codes")
@require_scope(SessionScope.FULL)
@limit_incorrect_passwords
@blueprint.input(PasswordConfirmation, arg_name="body")
@blueprint.output(RecoveryCodes, status_code=201)
def replace_recovery_codes(body: PasswordConfirmation) -> RecoveryCodes:
    user_id = get_actor().user_id
    confirm_password(user_id, body.password)
    return RecoveryCodes(codes=recovery.replace_recovery_codes(user_id))


@blueprint.post("/recover")
@require_scope(SessionScope.PASSWORD_ONLY)
@blueprint.input(SingleUseCodeRequest, arg_name="body")
@blueprint.output(PasswordSession)
def recover_account(body: SingleUseCodeRequest) -> PasswordSession:
    return recovery.recover_account(get_actor(), body.code)
