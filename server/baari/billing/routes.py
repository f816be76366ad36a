from typing import Any
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, jsonify, stream_with_context

from baari.appointments.schemas import AppointmentList, AppointmentQuery
from baari.auth.guards import get_actor, require_permission
from baari.auth.permissions import Permission
from baari.billing import bills, counter, export, payout_settings, queries, schemas, summary
from baari.billing.payout_schemas import PayoutAccountRequest, PayoutSettings, UpiIdRequest

CSV_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "The ledger", "content": {"text/csv": {"schema": {"type": "string"}}}}
}

blueprint = APIBlueprint("billing", __name__)


@blueprint.get("/appointments/<uuid:appointment_id>/bill")
@require_permission(Permission.COLLECT_PAYMENTS)
@blueprint.output(schemas.Bill)
def get_bill(appointment_id: UUID) -> schemas.Bill:
    return bills.get_bill(get_actor(), appointment_id)


@blueprint.post("/appointments/<uuid:appointment_id>/collections")
@require_permission(Permission.COLLECT_PAYMENTS)
@blueprint.input(schemas.CollectionRequest, arg_name="body")
@blueprint.output(schemas.TransactionView, status_code=201)
def collect_payment(
    appointment_id: UUID, body: schemas.CollectionRequest
) -> schemas.TransactionView:
    counter.collect_payment(get_actor(), appointment_id, body)
    return queries.get_transaction(body.id)


@blueprint.get("/collections/collectable")
@require_permission(Permission.COLLECT_PAYMENTS)
@blueprint.input(AppointmentQuery, location="query", arg_name="query")
@blueprint.output(AppointmentList)
def list_collectable_appointments(query: AppointmentQuery) -> Response:
    return jsonify(items=bills.list_collectable_appointments(get_actor(), query.date))


@blueprint.get("/collections/counter-summary")
@require_permission(Permission.COLLECT_PAYMENTS)
@blueprint.output(schemas.CounterSummary)
def get_counter_summary() -> schemas.CounterSummary:
    return summary.summarize_counter_today(get_actor().clinic_id)


@blueprint.get("/collections/summary")
@require_permission(Permission.VIEW_ACCOUNTS)
@blueprint.input(schemas.PeriodQuery, location="query", arg_name="query")
@blueprint.output(schemas.CollectionSummary)
def get_collection_summary(query: schemas.PeriodQuery) -> schemas.CollectionSummary:
    return summary.summarize_period(get_actor().clinic_id, query)


@blueprint.get("/collections/outstanding")
@require_permission(Permission.VIEW_ACCOUNTS)
@blueprint.input(schemas.OutstandingQuery, location="query", arg_name="query")
@blueprint.output(schemas.OutstandingPage)
def list_outstanding_appointments(query: schemas.OutstandingQuery) -> schemas.OutstandingPage:
    return bills.list_outstanding_appointments(get_actor().clinic_id, query)


@blueprint.get("/transactions")
@require_permission(Permission.VIEW_ACCOUNTS)
@blueprint.input(schemas.LedgerQuery, location="query", arg_name="query")
@blueprint.output(schemas.TransactionPage)
def list_transactions(query: schemas.LedgerQuery) -> schemas.TransactionPage:
    return queries.list_transactions(get_actor().clinic_id, query)


@blueprint.get("/transactions/export")
@require_permission(Permission.VIEW_ACCOUNTS)
@blueprint.input(schemas.PeriodQuery, location="query", arg_name="query")
@blueprint.doc(responses=CSV_RESPONSES)
def export_transactions(query: schemas.PeriodQuery) -> Response:
    chunks = export.generate_csv(get_actor().clinic_id, query.bounds)
    return Response(
        stream_with_context(chunks), mimetype="text/csv", headers={"Cache-Control": "no-store"}
    )


@blueprint.post("/transactions/<uuid:transaction_id>/refund")
@require_permission(Permission.REFUND_PAYMENTS)
@blueprint.input(schemas.RefundRequest, arg_name="body")
@blueprint.output(schemas.TransactionView, status_code=201)
def refund_payment(transaction_id: UUID, body: schemas.RefundRequest) -> schemas.TransactionView:
    counter.refund_payment(get_actor(), transaction_id, body)
    return queries.get_transaction(body.id)


@blueprint.get("/payout-settings")
@require_permission(Permission.VIEW_ACCOUNTS)
@blueprint.output(PayoutSettings)
def get_payout_settings() -> PayoutSettings:
    return payout_settings.get_payout_settings(get_actor().clinic_id)


@blueprint.put("/payout-settings/account")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.input(PayoutAccountRequest, arg_name="body")
@blueprint.output(PayoutSettings)
def save_payout_account(body: PayoutAccountRequest) -> PayoutSettings:
    payout_settings.save_payout_account(get_actor(), body)
    return payout_settings.get_payout_settings(get_actor().clinic_id)


@blueprint.put("/payout-settings/upi-id")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.input(UpiIdRequest, arg_name="body")
@blueprint.output(PayoutSettings)
def save_upi_id(body: UpiIdRequest) -> PayoutSettings:
    payout_settings.save_upi_id(get_actor(), body)
    return payout_settings.get_payout_settings(get_actor().clinic_id)
