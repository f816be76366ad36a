from tests.support.factories import TODAY, create_doctor
from tests.support.route_cases import DESK_ROLES, RouteCase


def build_list_request(clinic):
    return {"path": "/slots", "query_string": {"doctorId": create_doctor(clinic).id, "date": TODAY}}


ROUTE_CASES = {"list_slots": RouteCase(DESK_ROLES, build_list_request)}
