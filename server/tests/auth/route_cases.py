from tests.support.clients import create_role_client
from tests.support.environment import execute_sql
from tests.support.route_cases import ALL_ROLES, RouteCase


def build_device_request(clinic):
    """Names the clinic's admin session if it has one, and otherwise a front desk session."""
    create_role_client(clinic, "frontdesk")
    rows = execute_sql(
        "SELECT staff_session.id FROM staff_session JOIN staff_member ON staff_member.id = staff_id"
        " WHERE clinic_id = %s ORDER BY role",
        [clinic.id],
    )
    return {"path": f"/auth/sessions/{rows[0][0]}"}


ROUTE_CASES = {
    "sign_in": RouteCase(ALL_ROLES, is_public=True),
    "start_enrolment": RouteCase(set(), limited_scopes=("enrolment",)),
    "verify_code": RouteCase(set(), limited_scopes=("enrolment", "password_only")),
    "sign_out": RouteCase(ALL_ROLES, limited_scopes=("enrolment", "password_only", "waiting_room")),
    "request_password_reset": RouteCase(ALL_ROLES, is_public=True),
    "reset_password": RouteCase(ALL_ROLES, is_public=True),
    "change_password": RouteCase(ALL_ROLES),
    "get_recovery_code_status": RouteCase(ALL_ROLES),
    "replace_recovery_codes": RouteCase(ALL_ROLES),
    "recover_account": RouteCase(set(), limited_scopes=("password_only",)),
    "list_devices": RouteCase(ALL_ROLES),
    "sign_out_device": RouteCase(ALL_ROLES, build_device_request),
}
