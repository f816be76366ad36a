from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response

from baari.auth import password_changes
from baari.auth.guards import get_actor, limit_incorrect_passwords, require_scope
from baari.auth.models import SessionScope
from baari.auth.schemas import ChangePasswordRequest, ForgotPasswordRequest, ResetPasswordRequest
from baari.core.access import allow_public
from baari.core.encryption import calculate_hmac
from baari.core.rate_limits import limiter
from baari.core.schemas import NO_CONTENT

blueprint = APIBlueprint("passwords", __name__)


def is_accepted(response: Response) -> bool:
    return response.status_code == HTTPStatus.ACCEPTED


@blueprint.post("/forgot")
@allow_public
@limiter.limit("60 per hour", deduct_when=is_accepted)
@blueprint.input(ForgotPasswordRequest, arg_name="body")
@blueprint.output({}, status_code=202)
def request_password_reset(body: ForgotPasswordRequest) -> dict[str, str]:
    key = calculate_hmac(body.email)
    with limiter.limit("5 per hour", key_func=lambda: key, deduct_when=is_accepted):
        password_changes.request_password_reset(body.email)
    return {}


@blueprint.post("/password/reset")
@allow_public
@blueprint.input(ResetPasswordRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def reset_password(body: ResetPasswordRequest) -> str:
    password_changes.reset_password(body.code, body.password)
    return NO_CONTENT


@blueprint.post("/password/change")
@require_scope(SessionScope.FULL)
@limit_incorrect_passwords
@blueprint.input(ChangePasswordRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def change_password(body: ChangePasswordRequest) -> str:
    password_changes.change_password(get_actor(), body.current_password, body.new_password)
    return NO_CONTENT
