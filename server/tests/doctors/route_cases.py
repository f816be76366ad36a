from tests.doctors.factories import build_doctor_body
from tests.support.factories import create_department, create_doctor
from tests.support.route_cases import ADMIN, ALL_ROLES, RouteCase


def build_creation_request(clinic):
    return {"path": "/doctors", "json": build_doctor_body(clinic)}


def build_department_request(clinic):
    return {"path": f"/departments/{create_department(clinic).id}", "json": {"name": "ENT"}}


def create_doctor_case(suffix):
    def build_request(clinic):
        path = f"/doctors/{create_doctor(clinic).id}{suffix}"
        return {"path": path, "json": build_doctor_body(clinic)}

    return RouteCase(ADMIN, build_request)


ROUTE_CASES = {
    "list_doctors": RouteCase(ALL_ROLES),
    "create_doctor": RouteCase(ADMIN, build_creation_request),
    "update_doctor": create_doctor_case(""),
    "deactivate_doctor": create_doctor_case("/deactivate"),
    "reactivate_doctor": create_doctor_case("/reactivate"),
    "list_upcoming_appointments": create_doctor_case("/upcoming-appointments"),
    "list_departments": RouteCase(ADMIN),
    "create_department": RouteCase(ADMIN),
    "rename_department": RouteCase(ADMIN, build_department_request),
    "delete_department": RouteCase(ADMIN, build_department_request),
}
