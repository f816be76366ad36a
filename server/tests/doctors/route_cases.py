from tests.support.route_cases import ALL_ROLES, RouteCase

ROUTE_CASES = {"list_doctors": RouteCase(ALL_ROLES)}
