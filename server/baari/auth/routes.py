from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response
from flask_limiter.util import get_remote_address

from baari.auth import commands, devices, password_routes, recovery_routes, service
from baari.auth.guards import get_actor, require_scope
from baari.auth.models import SessionScope
from baari.auth.schemas import (
    Enrolment,
    FullSession,
    PasswordSession,
    SignedInDeviceList,
    SignInRequest,
    VerifyCodeRequest,
)
from baari.auth.sessions import revoke_session
from baari.core.access import allow_public
from baari.core.encryption import calculate_hmac
from baari.core.rate_limits import limiter
from baari.core.schemas import NO_CONTENT

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth", cli_group="auth")
blueprint.register_blueprint(password_routes.blueprint)
blueprint.register_blueprint(recovery_routes.blueprint)
blueprint.cli.add_command(commands.reset_authenticator)


def is_unauthorized(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNAUTHORIZED


@blueprint.post("/signin")
@allow_public
@blueprint.input(SignInRequest, arg_name="body")
@blueprint.output(PasswordSession)
def sign_in(body: SignInRequest) -> PasswordSession:
    # Keyed by email as well as address, because colleagues share the clinic's address.
    key = calculate_hmac(f"{body.email}:{get_remote_address()}")
    with limiter.limit("10 per 15 minutes", key_func=lambda: key, deduct_when=is_unauthorized):
        return service.sign_in(body.email, body.password)


@blueprint.post("/totp/enrol")
@require_scope(SessionScope.ENROLMENT)
@blueprint.output(Enrolment)
def start_enrolment() -> Enrolment:
    return service.start_enrolment(get_actor())


@blueprint.post("/totp/verify")
@require_scope(SessionScope.ENROLMENT, SessionScope.PASSWORD_ONLY)
@blueprint.input(VerifyCodeRequest, arg_name="body")
@blueprint.output(FullSession)
def verify_code(body: VerifyCodeRequest) -> FullSession:
    return FullSession(access_token=service.verify_code(get_actor(), body.code, body.device))


@blueprint.post("/signout")
@require_scope(*SessionScope)
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    revoke_session(get_actor().session_id)
    return NO_CONTENT


@blueprint.get("/sessions")
@require_scope(SessionScope.FULL)
@blueprint.output(SignedInDeviceList)
def list_devices() -> SignedInDeviceList:
    return SignedInDeviceList(items=devices.list_devices(get_actor()))


@blueprint.delete("/sessions/<uuid:session_id>")
@require_scope(SessionScope.FULL)
@blueprint.output({}, status_code=204)
def sign_out_device(session_id: UUID) -> str:
    devices.sign_out_device(get_actor(), session_id)
    return NO_CONTENT
