from tests.support.route_cases import CLINICAL_ROLES, RouteCase

ROUTE_CASES = {"search_patients": RouteCase(CLINICAL_ROLES)}
