"""Ledger reads."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, select
from sqlalchemy.orm import aliased

from baari.appointments.models import Appointment
from baari.auth.models import StaffMember
from baari.billing.models import PAYMENT_KINDS, Transaction
from baari.billing.periods import Bounds
from baari.billing.schemas import LedgerQuery, TransactionPage, TransactionView
from baari.core.pagination import fetch_page
from baari.core.statements import fetch_dicts
from baari.doctors.models import Doctor
from baari.doctors.service import get_doctor
from baari.patients.models import Patient

ReversedPayment = aliased(Transaction)
Refund = aliased(Transaction)

SELECT_TRANSACTIONS = (
    select(
        Transaction.id,
        Transaction.kind,
        Transaction.method,
        Transaction.base_paise,
        Transaction.gst_paise,
        Transaction.total_paise,
        Transaction.gst_rate_basis_points,
        Transaction.occurred_at,
        Transaction.appointment_id,
        Patient.name.label("patient_name"),
        Doctor.name.label("doctor_name"),
        StaffMember.name.label("staff_name"),
        Transaction.provider_ref,
        func.coalesce(Transaction.receipt_number, ReversedPayment.receipt_number).label(
            "receipt_number"
        ),
        Transaction.refund_reason.label("refund_reason"),
        Refund.occurred_at.label("refunded_at"),
    )
    .select_from(Transaction)
    .outerjoin(Appointment, Appointment.id == Transaction.appointment_id)
    .outerjoin(Patient, Patient.id == Appointment.patient_id)
    .outerjoin(Doctor, Doctor.id == Transaction.doctor_id)
    .outerjoin(StaffMember, StaffMember.id == Transaction.staff_id)
    .outerjoin(ReversedPayment, ReversedPayment.id == Transaction.payment_id)
    .outerjoin(Refund, Refund.payment_id == Transaction.id)
)
SELECT_TRANSACTION = SELECT_TRANSACTIONS.where(Transaction.id == bindparam("transaction_id"))


def build_period_filter(clinic_id: UUID, bounds: Bounds) -> ColumnElement[bool]:
    start, end = bounds
    return and_(
        Transaction.clinic_id == clinic_id,
        Transaction.occurred_at >= start,
        Transaction.occurred_at < end,
    )


def get_transaction(transaction_id: UUID) -> TransactionView:
    """The caller must already have authorised `transaction_id`."""
    (row,) = fetch_dicts(SELECT_TRANSACTION, {"transaction_id": transaction_id})
    return TransactionView.model_validate(row)


def list_payments(appointment_id: UUID) -> list[TransactionView]:
    statement = SELECT_TRANSACTIONS.where(
        Transaction.appointment_id == appointment_id, Transaction.kind.in_(PAYMENT_KINDS)
    ).order_by(Transaction.occurred_at.desc(), Transaction.receipt_number.desc())
    return [TransactionView.model_validate(row) for row in fetch_dicts(statement)]


def list_transactions(clinic_id: UUID, query: LedgerQuery) -> TransactionPage:
    statement = SELECT_TRANSACTIONS.where(build_period_filter(clinic_id, query.bounds))
    if query.kind is not None:
        statement = statement.where(Transaction.kind == query.kind)
    if query.method is not None:
        statement = statement.where(Transaction.method == query.method)
    if query.doctor_id is not None:
        statement = statement.where(
            Transaction.doctor_id == get_doctor(clinic_id, query.doctor_id).id
        )
    rows, next_cursor = fetch_page(statement, Transaction.occurred_at, Transaction.id, query.cursor)
    return TransactionPage(items=rows, next_cursor=next_cursor)
