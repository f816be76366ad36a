from tests.staff.factories import create_invitation
from tests.support.factories import create_member
from tests.support.route_cases import ADMIN, RouteCase


def create_member_case(action, **arguments):
    def build_request(clinic):
        return {"path": f"/staff/{create_member(clinic, 'frontdesk').id}/{action}", **arguments}

    return RouteCase(ADMIN, build_request)


def create_invitation_case(path_suffix):
    def build_request(clinic):
        return {"path": f"/staff/invitations/{create_invitation(clinic).id}{path_suffix}"}

    return RouteCase(ADMIN, build_request)


ROUTE_CASES = {
    "list_staff": RouteCase(ADMIN),
    "change_staff_role": create_member_case("role", json={"role": "accounts"}),
    "deactivate_staff_member": create_member_case("deactivate"),
    "reactivate_staff_member": create_member_case("reactivate"),
    "reset_staff_authenticator": create_member_case("reset-authenticator"),
    "create_invitation": RouteCase(ADMIN),
    "resend_invitation": create_invitation_case("/resend"),
    "revoke_invitation": create_invitation_case(""),
}
