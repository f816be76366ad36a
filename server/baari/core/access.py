"""Deny by default: a route that declares no access rule answers 403."""

from collections.abc import Callable
from typing import Any, TypeVar

from flask import current_app, request

from baari.core.errors import ForbiddenError

View = TypeVar("View", bound=Callable[..., Any])


def declare_access_rule(rule: Callable[[], None]) -> Callable[[View], View]:
    """`rule` runs before the request's input is parsed, and raises to refuse the request."""

    def decorate_view(view: View) -> View:
        vars(view)["access_rule"] = rule
        return view

    return decorate_view


def allow_public(view: View) -> View:
    return declare_access_rule(lambda: None)(view)


def enforce_access_rule() -> None:
    if request.endpoint is None:
        return  # Routing failed; Flask answers 404 or 405.
    rule = vars(current_app.view_functions[request.endpoint]).get("access_rule")
    if rule is None:
        raise ForbiddenError(f"endpoint {request.endpoint} declares no access rule")
    rule()
