"""The morning email that tells the front desk how many recalls are due."""

from datetime import date
from uuid import UUID

from celery import shared_task
from celery.schedules import crontab
from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import insert

from baari.auth.models import Role, StaffMember, User
from baari.clinics.models import Clinic, ClinicStatus
from baari.core.clock import get_today
from baari.core.database import db
from baari.core.errors import TaskQueueUnavailableError
from baari.core.mail import get_mailer
from baari.core.tasks import EMAIL_TASK_OPTIONS, enqueue_task
from baari.doctors.models import Doctor
from baari.recalls.models import Recall, RecallDigest
from baari.recalls.queries import build_due_filter

# Celery's `timezone` is Asia/Kolkata.
BEAT_SCHEDULE = {
    "recall_digests": {
        "task": "baari.recalls.tasks.enqueue_recall_digests",
        "schedule": crontab(hour=8, minute=0),
    }
}


def select_recipients(today: date) -> Select[UUID, str, int]:
    """Select the id, email and recall count of each front desk member with recalls due."""
    return (
        select(StaffMember.id, User.email, func.count())
        .join_from(StaffMember, User)
        .join(Clinic, Clinic.id == StaffMember.clinic_id)
        .join(Doctor, Doctor.clinic_id == Clinic.id)
        .join(Recall, Recall.doctor_id == Doctor.id)
        .where(
            StaffMember.role == Role.FRONTDESK,
            StaffMember.active,
            Clinic.status != ClinicStatus.SUSPENDED,
            build_due_filter(today),
        )
        .group_by(StaffMember.id, User.email)
    )


def claim_digest(staff_id: UUID, sent_on: date) -> bool:
    """Return False if it has been sent. A concurrent claim waits for this transaction."""
    statement = insert(RecallDigest).values(staff_id=staff_id, sent_on=sent_on)
    claimed_id = db.session.scalar(
        statement.on_conflict_do_nothing().returning(RecallDigest.staff_id)
    )
    return claimed_id is not None


@shared_task(autoretry_for=(TaskQueueUnavailableError,), retry_backoff=5)
def enqueue_recall_digests() -> None:
    for staff_id in db.session.scalars(select_recipients(get_today())).all():
        enqueue_task(send_recall_digest, str(staff_id))


@shared_task(**EMAIL_TASK_OPTIONS)
def send_recall_digest(staff_id: str) -> None:
    today = get_today()
    recipient = db.session.execute(
        select_recipients(today).where(StaffMember.id == UUID(staff_id))
    ).first()
    if recipient is None or not claim_digest(recipient.id, today):
        return
    _, email, recall_count = recipient
    summary = "1 recall is due" if recall_count == 1 else f"{recall_count} recalls are due"
    get_mailer().send_email(
        email,
        summary,
        f"Good morning,\n\n{summary} within a week or overdue.\n"
        "Open Patients in Baari to see who to call.\n",
    )
    # A failed send rolls the claim back, so that the retry sends it.
    db.session.commit()
