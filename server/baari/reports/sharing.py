"""What the patient app may read: only reports with `shared_with_patient`."""

from collections.abc import Sequence
from uuid import UUID

from baari.core.database import db, fetch_one
from baari.reports.models import Report
from baari.reports.queries import SELECT_REPORTS

SELECT_SHARED_REPORTS = SELECT_REPORTS.where(Report.shared_with_patient)


def list_shared_reports(appointment_id: UUID) -> Sequence[Report]:
    return db.session.scalars(
        SELECT_SHARED_REPORTS.where(Report.appointment_id == appointment_id)
    ).all()


def get_shared_report(report_id: UUID) -> Report:
    return fetch_one(SELECT_SHARED_REPORTS.where(Report.id == report_id))
