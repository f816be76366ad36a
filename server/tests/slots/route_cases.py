from tests.slots.factories import build_bulk_body
from tests.support.factories import TODAY, create_doctor, create_slot
from tests.support.route_cases import ADMIN, DESK_ROLES, RouteCase


def build_list_request(clinic):
    return {"path": "/slots", "query_string": {"doctorId": create_doctor(clinic).id, "date": TODAY}}


def build_extra_slot_request(clinic):
    return {"path": "/slots/extra", "json": {"doctorId": create_doctor(clinic).id, "date": TODAY}}


def create_slot_case(action):
    return RouteCase(
        ADMIN, lambda clinic: {"path": f"/slots/{create_slot(create_doctor(clinic)).id}/{action}"}
    )


def create_bulk_case(path):
    return RouteCase(
        ADMIN, lambda clinic: {"path": path, "json": build_bulk_body(create_doctor(clinic))}
    )


ROUTE_CASES = {
    "list_slots": RouteCase(DESK_ROLES, build_list_request),
    "get_slot_summary": RouteCase(ADMIN),
    "create_extra_slot": RouteCase(DESK_ROLES, build_extra_slot_request),
    "block_slot": create_slot_case("block"),
    "unblock_slot": create_slot_case("unblock"),
    "preview_bulk_slots": create_bulk_case("/slots/bulk/preview"),
    "apply_bulk_slots": create_bulk_case("/slots/bulk"),
}
