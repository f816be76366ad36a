"""Recalls and audit entries. Their ids derive from their visits, so each is inserted once."""

from collections.abc import Sequence
from datetime import timedelta
from random import Random
from uuid import uuid5

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from baari.appointments.models import Appointment, AppointmentStatus
from baari.audit.models import AuditAction, AuditEntry
from baari.auth.models import Role
from baari.core.clock import get_today
from baari.core.database import db
from baari.recalls.models import Recall, RecallStatus
from dev.server.seed.clinic import CLINIC_ID, RAO_ID, STAFF_IDS
from dev.server.seed.sampling import draw_boolean

RECALL_NOTES = ("", "Prefers evening slots", "Call after 5 pm", "Bring earlier reports")
DEVICES = {Role.DOCTOR: "Apple iPhone 15", Role.FRONTDESK: "Samsung Galaxy A35"}


def list_finished_visits() -> Sequence[Appointment]:
    return db.session.scalars(
        select(Appointment)
        .where(Appointment.clinic_id == CLINIC_ID, Appointment.status == AppointmentStatus.DONE)
        .order_by(Appointment.starts_at.desc())
    ).all()


def build_recall(visit: Appointment) -> dict[str, object]:
    random = Random(visit.id.int)
    due_on = visit.service_date + timedelta(days=random.choice((7, 14, 30)))
    overdue_day_count = (get_today() - due_on).days
    if overdue_day_count > 5:
        status = random.choice((RecallStatus.BOOKED, RecallStatus.DISMISSED))
    elif overdue_day_count > -2:
        status = random.choice((RecallStatus.DUE, RecallStatus.CALLED))
    else:
        status = RecallStatus.DUE
    return {
        "id": uuid5(visit.id, "recall"),
        "patient_id": visit.patient_id,
        "doctor_id": visit.doctor_id,
        "due_on": due_on,
        "status": status,
        "note": random.choice(RECALL_NOTES),
        "created_at": visit.ended_at,
    }


def build_audit_entry(visit: Appointment) -> dict[str, object]:
    role = Role.DOCTOR if visit.doctor_id == RAO_ID else Role.FRONTDESK
    is_edit = role is Role.FRONTDESK and draw_boolean("edit", visit.id, 0.1)
    return {
        "id": uuid5(visit.id, "audit"),
        "clinic_id": CLINIC_ID,
        "staff_id": STAFF_IDS[role],
        "patient_id": visit.patient_id,
        "action": AuditAction.EDIT if is_edit else AuditAction.VIEW,
        "at": visit.started_at or visit.starts_at,
        "device": DEVICES[role],
    }


def create_recalls_and_audit_entries() -> None:
    visits = list_finished_visits()
    recalls = [build_recall(visit) for visit in visits if draw_boolean("recall", visit.id, 0.025)]
    entries = [build_audit_entry(visit) for visit in visits if draw_boolean("audit", visit.id, 0.4)]
    for model, rows in ((Recall, recalls), (AuditEntry, entries)):
        if rows:
            db.session.execute(insert(model).on_conflict_do_nothing(), rows)
