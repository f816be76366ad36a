from tests.support.route_cases import ALL_ROLES, RouteCase

ROUTE_CASES = {
    "sign_up": RouteCase(ALL_ROLES, is_public=True),
    "get_current_member": RouteCase(ALL_ROLES),
    "update_current_member": RouteCase(ALL_ROLES),
    "preview_invitation": RouteCase(ALL_ROLES, is_public=True),
    "accept_invitation": RouteCase(ALL_ROLES, is_public=True),
    "preview_account_deletion": RouteCase(ALL_ROLES),
    "delete_account": RouteCase(ALL_ROLES),
}
