from uuid import uuid4

from tests.billing.factories import create_payment
from tests.support.factories import TODAY, create_appointment, create_doctor
from tests.support.route_cases import ADMIN, RouteCase

COLLECTING_ROLES = {"admin", "frontdesk", "accounts"}
ACCOUNTING_ROLES = {"admin", "accounts"}


def build_bill_request(clinic):
    return {"path": f"/appointments/{create_appointment(create_doctor(clinic)).id}/bill"}


def build_collection_request(clinic):
    return {
        "path": f"/appointments/{create_appointment(create_doctor(clinic)).id}/collections",
        "json": {"id": uuid4(), "basePaise": 50000, "method": "cash"},
    }


def build_refund_request(clinic):
    payment = create_payment(create_appointment(create_doctor(clinic)))
    return {
        "path": f"/transactions/{payment.id}/refund",
        "json": {"id": uuid4(), "reason": "Charged twice"},
    }


def build_ledger_request(clinic):
    query = {"period": "day", "date": TODAY, "doctorId": create_doctor(clinic).id}
    return {"path": "/transactions", "query_string": query}


ROUTE_CASES = {
    "get_bill": RouteCase(COLLECTING_ROLES, build_bill_request),
    "collect_payment": RouteCase(COLLECTING_ROLES, build_collection_request),
    "list_collectable_appointments": RouteCase(COLLECTING_ROLES),
    "get_counter_summary": RouteCase(COLLECTING_ROLES),
    "get_collection_summary": RouteCase(ACCOUNTING_ROLES),
    "list_outstanding_appointments": RouteCase(ACCOUNTING_ROLES),
    "list_transactions": RouteCase(ACCOUNTING_ROLES, build_ledger_request),
    "export_transactions": RouteCase(ACCOUNTING_ROLES),
    "refund_payment": RouteCase(ACCOUNTING_ROLES, build_refund_request),
    "get_payout_settings": RouteCase(ACCOUNTING_ROLES),
    "save_payout_account": RouteCase(ADMIN),
    "save_upi_id": RouteCase(ADMIN),
}
