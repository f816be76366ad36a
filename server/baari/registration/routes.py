from apiflask import APIBlueprint

from baari.auth.guards import get_actor, require_scope
from baari.auth.models import SessionScope
from baari.auth.schemas import PasswordSession
from baari.config import get_settings
from baari.core.access import allow_public
from baari.core.rate_limits import limiter
from baari.registration import service
from baari.registration.schemas import CurrentMember, MemberNameRequest, SignUpRequest

blueprint = APIBlueprint("registration", __name__)


@blueprint.post("/auth/signup")
@allow_public
@limiter.limit(lambda: get_settings().sign_up_rate_limit)
@blueprint.input(SignUpRequest, arg_name="body")
@blueprint.output(PasswordSession, status_code=201)
def sign_up(body: SignUpRequest) -> PasswordSession:
    return service.sign_up(body)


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
