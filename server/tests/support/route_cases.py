"""What `tests/test_route_access.py` needs to know about each route.

Each feature lists its routes as `ROUTE_CASES` in `tests/<feature>/route_cases.py`.
"""

from collections.abc import Callable
from dataclasses import dataclass

ALL_ROLES = {"admin", "frontdesk", "doctor", "accounts"}
ADMIN = {"admin"}
DESK_ROLES = {"admin", "frontdesk"}
CLINICAL_ROLES = {"admin", "frontdesk", "doctor"}


@dataclass(frozen=True)
class RouteCase:
    # The roles whose full session is admitted.
    roles: set
    # Required if the request names a row. Takes a clinic, creates the rows in it, and returns
    # the test client's arguments: `path`, and `json`, `data` or `query_string`.
    build_request: Callable | None = None
    # The limited session scopes that are admitted.
    limited_scopes: tuple = ()
    is_public: bool = False
