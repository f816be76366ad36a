from tests.recalls.factories import build_recall_body, create_recall
from tests.support.factories import create_doctor, create_patient
from tests.support.route_cases import CLINICAL_ROLES, RouteCase


def build_create_request(clinic):
    body = build_recall_body(create_doctor(clinic), create_patient(clinic))
    return {"path": "/recalls", "json": body}


def build_status_request(clinic):
    recall = create_recall(create_doctor(clinic))
    return {"path": f"/recalls/{recall.id}", "json": {"status": "called", "expectedStatus": "due"}}


ROUTE_CASES = {
    "list_due_recalls": RouteCase(CLINICAL_ROLES),
    "create_recall": RouteCase({"admin", "doctor"}, build_create_request),
    "set_recall_status": RouteCase(CLINICAL_ROLES, build_status_request),
}
