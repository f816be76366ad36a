from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from baari.appointments.models import Appointment
from baari.appointments.patient_scope import IS_PATIENT_VISIBLE
from baari.audit.service import has_viewed_patient_since
from baari.auth.sessions import Actor
from baari.core.clock import get_now
from baari.core.database import db
from baari.core.statements import fetch_one
from baari.doctors.scope import bind_actor
from baari.patients.models import Patient
from baari.reports.errors import RecordNotOpenError
from baari.reports.models import Report

IMAGE_ACCESS_DURATION = timedelta(minutes=15)

SELECT_REPORTS = select(Report).join(Appointment).order_by(Report.created_at, Report.id)
SELECT_PATIENT_REPORTS = SELECT_REPORTS.where(Appointment.patient_id == bindparam("patient_id"))


def list_patient_reports(patient_id: UUID) -> Sequence[Report]:
    return db.session.scalars(SELECT_PATIENT_REPORTS, {"patient_id": patient_id}).all()


def get_viewable_report(actor: Actor, report_id: UUID) -> Report:
    """Return a report of a patient whose record `actor` opened within IMAGE_ACCESS_DURATION."""
    patient_id = fetch_one(
        select(Patient.id)
        .join(Appointment, Appointment.patient_id == Patient.id)
        .join(Report)
        .where(Report.id == report_id, IS_PATIENT_VISIBLE),
        bind_actor(actor),
    )
    if not has_viewed_patient_since(actor, patient_id, get_now() - IMAGE_ACCESS_DURATION):
        raise RecordNotOpenError(f"record must be opened within {IMAGE_ACCESS_DURATION}")
    return fetch_one(select(Report).where(Report.id == report_id))
