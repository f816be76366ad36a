"""A patient's shared reports, at a live clinic."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select

from baari.appointments.models import Appointment
from baari.clinics.models import Clinic
from baari.core.database import db
from baari.core.statements import fetch_one
from baari.patients.models import Patient
from baari.platform_api.directory import IS_LIVE
from baari.reports.models import Report
from baari.reports.queries import SELECT_REPORTS


def select_shared_reports(patient_id: UUID) -> Select[Report]:
    """Raise NotFoundError unless the patient's clinic is live."""
    fetch_one(select(Patient.id).join(Clinic).where(Patient.id == patient_id, IS_LIVE))
    return SELECT_REPORTS.where(Appointment.patient_id == patient_id, Report.shared_with_patient)


def list_reports(patient_id: UUID) -> Sequence[Report]:
    return db.session.scalars(select_shared_reports(patient_id)).all()


def get_report(patient_id: UUID, report_id: UUID) -> Report:
    return fetch_one(select_shared_reports(patient_id).where(Report.id == report_id))
