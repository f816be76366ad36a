"""What the patient app may read: only reports with `shared_with_patient`."""

from baari.reports.models import Report
from baari.reports.queries import SELECT_REPORTS

SELECT_SHARED_REPORTS = SELECT_REPORTS.where(Report.shared_with_patient)
