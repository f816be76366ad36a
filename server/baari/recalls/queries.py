from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from baari.appointments.patient_scope import build_patient_filter
from baari.auth.sessions import Actor
from baari.core.clock import get_today
from baari.core.database import db
from baari.doctors.models import Doctor
from baari.doctors.scope import build_doctor_filter
from baari.patients.models import Patient
from baari.recalls.models import IS_OPEN, Recall
from baari.recalls.schemas import RecallView

RECALL_LIST_HORIZON = timedelta(days=7)

SELECT_VIEWS = (
    select(Recall, Patient, Doctor.name)
    .join(Patient, Patient.id == Recall.patient_id)
    .join(Doctor, Doctor.id == Recall.doctor_id)
    .order_by(Recall.due_on, Recall.created_at, Recall.id)
)


def build_recall_filter(actor: Actor) -> ColumnElement[bool]:
    """The statement must join Patient."""
    return build_patient_filter(actor) & build_doctor_filter(actor, Recall.doctor_id)


def build_due_filter(today: date) -> ColumnElement[bool]:
    return IS_OPEN & (Recall.due_on <= today + RECALL_LIST_HORIZON)


def list_views(actor: Actor, *conditions: ColumnElement[bool]) -> list[RecallView]:
    statement = SELECT_VIEWS.where(
        Doctor.clinic_id == actor.clinic_id, build_recall_filter(actor), *conditions
    )
    return [
        RecallView(
            id=recall.id,
            patient=patient,
            doctor_id=recall.doctor_id,
            doctor_name=doctor_name,
            due_on=recall.due_on,
            status=recall.status,
            note=recall.note,
        )
        for recall, patient, doctor_name in db.session.execute(statement)
    ]


def get_view(actor: Actor, recall_id: UUID) -> RecallView:
    """The caller must already have authorised `recall_id`."""
    (view,) = list_views(actor, Recall.id == recall_id)
    return view


def list_due_recalls(actor: Actor) -> list[RecallView]:
    return list_views(actor, build_due_filter(get_today()))


def list_open_recalls(actor: Actor, patient_id: UUID) -> list[RecallView]:
    return list_views(actor, IS_OPEN, Recall.patient_id == patient_id)
