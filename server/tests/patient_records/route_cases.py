from tests.patient_records.factories import build_identity
from tests.support.factories import create_member, create_patient
from tests.support.route_cases import ADMIN, CLINICAL_ROLES, DESK_ROLES, RouteCase


def create_patient_case(roles, suffix="", **arguments):
    return RouteCase(
        roles,
        lambda clinic: {"path": f"/patients/{create_patient(clinic).id}{suffix}", **arguments},
    )


def build_audit_request(clinic):
    filters = {"staffId": create_member(clinic).id, "patientId": create_patient(clinic).id}
    return {"path": "/audit-entries", "query_string": filters}


ROUTE_CASES = {
    "search_patients": RouteCase(CLINICAL_ROLES),
    "list_recent_patients": RouteCase(CLINICAL_ROLES),
    "open_patient_record": create_patient_case(CLINICAL_ROLES, "/open"),
    "reveal_patient_phone": create_patient_case(CLINICAL_ROLES, "/phone"),
    "update_patient": create_patient_case(DESK_ROLES, json=build_identity()),
    "list_audit_entries": RouteCase(ADMIN, build_audit_request),
}
