"""An appointment's bill, and the lists of unpaid and refund-due appointments."""

from datetime import date
from uuid import UUID

from msgspec import Struct
from sqlalchemy import ColumnElement, func, select

from baari.appointments.models import (
    IS_UNPAID,
    Appointment,
    AppointmentStatus,
    build_refund_due_filter,
)
from baari.appointments.queries import SELECT_DAY, SELECT_VIEWS, get_visible_view
from baari.auth.sessions import Actor
from baari.billing.payout_settings import find_upi_id
from baari.billing.periods import Bounds
from baari.billing.queries import list_payments
from baari.billing.schemas import Bill, OutstandingKind, OutstandingPage, OutstandingQuery
from baari.clinics.models import Clinic
from baari.core.clock import to_ist_date
from baari.core.database import db
from baari.core.json_query import JsonListQuery
from baari.core.pagination import fetch_page
from baari.doctors.scope import bind_actor
from baari.doctors.service import get_doctor

COLLECTABLE_QUERY = JsonListQuery(
    SELECT_DAY.where(Appointment.status != AppointmentStatus.CANCELLED, IS_UNPAID)
)


def get_bill(actor: Actor, appointment_id: UUID) -> Bill:
    appointment = get_visible_view(actor, appointment_id)
    clinic_id = actor.clinic_id
    clinic = db.session.get_one(Clinic, clinic_id)
    return Bill(
        appointment=appointment,
        fee_paise=get_doctor(clinic_id, appointment.doctor_id).fee_paise,
        gst_rate_basis_points=clinic.gst_rate_basis_points,
        upi_id=find_upi_id(clinic_id),
        clinic=clinic,
        payments=list_payments(appointment_id),
    )


def list_collectable_appointments(actor: Actor, service_date: date) -> list[Struct]:
    return COLLECTABLE_QUERY.fetch_items(bind_actor(actor, service_date=service_date))


def build_outstanding_filter(
    clinic_id: UUID, kind: OutstandingKind, bounds: Bounds
) -> ColumnElement[bool]:
    """Refunds due ignore `bounds`, so that money owed to a patient stays listed until repaid."""
    is_in_clinic = Appointment.clinic_id == clinic_id
    if kind is OutstandingKind.REFUND_DUE:
        return is_in_clinic & build_refund_due_filter(Appointment)
    start, end = bounds
    return (
        is_in_clinic
        & (Appointment.service_date >= to_ist_date(start))
        & (Appointment.service_date < to_ist_date(end))
        & (Appointment.status == AppointmentStatus.DONE)
        & IS_UNPAID
    )


def count_outstanding(clinic_id: UUID, kind: OutstandingKind, bounds: Bounds) -> int:
    statement = select(func.count()).where(build_outstanding_filter(clinic_id, kind, bounds))
    return db.session.execute(statement).scalar_one()


def list_outstanding_appointments(clinic_id: UUID, query: OutstandingQuery) -> OutstandingPage:
    condition = build_outstanding_filter(clinic_id, query.kind, query.bounds)
    statement = SELECT_VIEWS.where(condition).order_by(None)
    rows, next_cursor = fetch_page(statement, Appointment.starts_at, Appointment.id, query.cursor)
    return OutstandingPage(items=rows, next_cursor=next_cursor)
