from tests.support.route_cases import DESK_ROLES, RouteCase

ROUTE_CASES = {
    "open_waiting_room": RouteCase(DESK_ROLES),
    "get_waiting_room": RouteCase(set(), limited_scopes=("waiting_room",)),
    "exit_waiting_room": RouteCase(set(), limited_scopes=("waiting_room",)),
}
