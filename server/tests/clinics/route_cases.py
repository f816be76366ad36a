from tests.support.route_cases import ADMIN, ALL_ROLES, RouteCase

ROUTE_CASES = {
    "get_clinic": RouteCase(ALL_ROLES),
    "update_clinic": RouteCase(ADMIN),
    "get_setup_checklist": RouteCase(ADMIN),
}
