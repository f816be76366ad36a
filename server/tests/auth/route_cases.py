from tests.support.route_cases import ALL_ROLES, RouteCase

ROUTE_CASES = {
    "sign_in": RouteCase(ALL_ROLES, is_public=True),
    "start_enrolment": RouteCase(set(), limited_scopes=("enrolment",)),
    "verify_code": RouteCase(set(), limited_scopes=("enrolment", "password_only")),
    "sign_out": RouteCase(ALL_ROLES, limited_scopes=("enrolment", "password_only", "waiting_room")),
}
