from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select

from baari.appointments.patient_scope import IS_PATIENT_VISIBLE
from baari.auth.sessions import Actor
from baari.core.clock import get_today
from baari.core.statements import Parameters, fetch_dicts
from baari.doctors.models import Doctor
from baari.doctors.scope import ACTOR_CLINIC_ID, bind_actor, build_doctor_filter
from baari.patients.models import Patient
from baari.patients.schemas import PatientSummary
from baari.recalls.models import IS_OPEN, Recall
from baari.recalls.schemas import RecallView

RECALL_LIST_HORIZON = timedelta(days=7)

# The statement must join Patient.
IS_RECALL_VISIBLE = IS_PATIENT_VISIBLE & build_doctor_filter(Recall.doctor_id)

SELECT_VIEWS = (
    select(
        Recall.id,
        Recall.doctor_id,
        Doctor.name.label("doctor_name"),
        Recall.due_on,
        Recall.status,
        Recall.note.label("note"),
        Recall.patient_id,
        Patient.name.label("patient_name"),
        Patient.birth_year,
        Patient.sex,
    )
    .join(Patient, Patient.id == Recall.patient_id)
    .join(Doctor, Doctor.id == Recall.doctor_id)
    .where(Doctor.clinic_id == ACTOR_CLINIC_ID, IS_RECALL_VISIBLE)
    .order_by(Recall.due_on, Recall.created_at, Recall.id)
)
SELECT_OPEN_VIEWS = SELECT_VIEWS.where(IS_OPEN, Recall.patient_id == bindparam("patient_id"))


def build_due_filter(today: date) -> ColumnElement[bool]:
    return IS_OPEN & (Recall.due_on <= today + RECALL_LIST_HORIZON)


def build_view(row: dict[str, Any]) -> RecallView:
    patient = PatientSummary(
        id=row["patient_id"], name=row["patient_name"], birth_year=row["birth_year"], sex=row["sex"]
    )
    return RecallView(**row, patient=patient)


def fetch_views(statement: Select[*tuple[Any, ...]], parameters: Parameters) -> list[RecallView]:
    return [build_view(row) for row in fetch_dicts(statement, parameters)]


def get_view(actor: Actor, recall_id: UUID) -> RecallView:
    """The caller must already have authorised `recall_id`."""
    (view,) = fetch_views(SELECT_VIEWS.where(Recall.id == recall_id), bind_actor(actor))
    return view


def list_due_recalls(actor: Actor) -> list[RecallView]:
    return fetch_views(SELECT_VIEWS.where(build_due_filter(get_today())), bind_actor(actor))


def list_open_recalls(actor: Actor, patient_id: UUID) -> list[RecallView]:
    return fetch_views(SELECT_OPEN_VIEWS, bind_actor(actor, patient_id=patient_id))
