from uuid import UUID

from sqlalchemy import select

from baari.appointments.patient_scope import get_visible_patient
from baari.auth.sessions import Actor
from baari.core.clock import get_today
from baari.core.database import db
from baari.core.errors import ValidationFailedError
from baari.core.idempotency import calculate_request_hash, is_repeated_request
from baari.core.statements import fetch_one, lock_one
from baari.doctors.models import Doctor
from baari.doctors.scope import bind_actor, build_doctor_filter
from baari.patients.models import Patient
from baari.recalls.errors import RecallChangedError
from baari.recalls.models import Recall
from baari.recalls.queries import IS_RECALL_VISIBLE
from baari.recalls.schemas import RecallRequest, RecallStatusRequest


def create_recall(actor: Actor, request: RecallRequest) -> None:
    """Create the recall `request.id`, unless an identical request already has."""
    patient = get_visible_patient(actor, request.patient_id)
    doctor_id = fetch_one(
        select(Doctor.id).where(
            Doctor.id == request.doctor_id,
            Doctor.clinic_id == actor.clinic_id,
            build_doctor_filter(Doctor.id),
        ),
        bind_actor(actor),
    )
    request_hash = calculate_request_hash(request, actor.clinic_id)
    if is_repeated_request(Recall, request.id, request_hash):
        return
    today = get_today()
    if request.due_on < today:
        raise ValidationFailedError({"dueOn": f"must be {today} or later, got {request.due_on}"})
    db.session.add(
        Recall(
            id=request.id,
            request_hash=request_hash,
            patient_id=patient.id,
            doctor_id=doctor_id,
            due_on=request.due_on,
            note=request.note,
        )
    )


def set_recall_status(actor: Actor, recall_id: UUID, request: RecallStatusRequest) -> None:
    is_visible = (
        select(Patient.id).where(Patient.id == Recall.patient_id, IS_RECALL_VISIBLE)
    ).exists()
    recall = lock_one(select(Recall).where(Recall.id == recall_id, is_visible), bind_actor(actor))
    if recall.status not in (request.expected_status, request.status):
        raise RecallChangedError(f"status must be {request.expected_status}, got {recall.status}")
    recall.status = request.status
