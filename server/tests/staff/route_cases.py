from tests.support.route_cases import ADMIN, RouteCase

ROUTE_CASES = {
    "list_staff": RouteCase(ADMIN),
}
