from tests.support.route_cases import ALL_ROLES, RouteCase

ROUTE_CASES = {
    "check_health": RouteCase(ALL_ROLES, is_public=True),
    "check_liveness": RouteCase(ALL_ROLES, is_public=True),
}
