"""Route decorators that require a staff session."""

from collections.abc import Callable
from typing import cast

from flask import Response, g, request

from baari.auth.errors import IncorrectPasswordError, WrongScopeError
from baari.auth.models import SessionScope
from baari.auth.permissions import ROLE_PERMISSIONS, Permission
from baari.auth.sessions import Actor, authenticate_token
from baari.core.access import View, declare_access_rule
from baari.core.errors import ForbiddenError, UnauthenticatedError
from baari.core.rate_limits import limiter


def get_actor() -> Actor:
    return cast(Actor, g.actor)


def authenticate_request(*scopes: SessionScope) -> None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthenticatedError("Authorization header must hold a bearer token")
    actor = authenticate_token(authorization.token)
    if actor.scope not in scopes:
        raise WrongScopeError(actor.scope, *scopes)
    g.actor = actor


def require_scope(*scopes: SessionScope) -> Callable[[View], View]:
    """Admit any role whose session has one of `scopes`."""
    return declare_access_rule(lambda: authenticate_request(*scopes))


def require_permission(permission: Permission) -> Callable[[View], View]:
    """Admit a full session whose role has `permission`."""

    def check_permission() -> None:
        authenticate_request(SessionScope.FULL)
        role = get_actor().role
        if permission not in ROLE_PERMISSIONS[role]:
            raise ForbiddenError(f"role {role} lacks permission {permission}")

    return declare_access_rule(check_permission)


def is_incorrect_password(response: Response) -> bool:
    body = response.get_json(silent=True) or {}
    return body.get("code") == IncorrectPasswordError.code


# One counter per user, across the routes that ask a signed-in member for their password.
limit_incorrect_passwords = limiter.shared_limit(
    "10 per 15 minutes",
    scope="password_confirmation",
    key_func=lambda: str(get_actor().user_id),
    deduct_when=is_incorrect_password,
)
