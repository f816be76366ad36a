from datetime import date, datetime
from uuid import UUID

from baari.appointments.schemas import AppointmentView
from baari.audit.models import AuditAction
from baari.auth.models import Role
from baari.core.pagination import PageQuery
from baari.core.schemas import IstDate, Phone, Schema
from baari.patients.schemas import PatientSummary
from baari.recalls.schemas import RecallView
from baari.reports.schemas import ReportView


class PatientSearchRequest(Schema):
    phone: Phone


class PatientList(Schema):
    items: list[PatientSummary]


class RecentPatient(PatientSummary):
    last_visit_date: date


class RecentPatientList(Schema):
    items: list[RecentPatient]


class PatientPhone(Schema):
    phone: str


class Visit(Schema):
    appointment: AppointmentView
    # Payments less refunds, GST included.
    paid_paise: int
    # A doctor can read a colleague's visit, but can't act on it or its reports.
    is_read_only: bool
    reports: list[ReportView]


class PatientRecord(PatientSummary):
    phone: str
    # Newest first.
    visits: list[Visit]
    # Those that are `due` or `called`, earliest first.
    recalls: list[RecallView]


class AuditQuery(PageQuery):
    staff_id: UUID | None = None
    patient_id: UUID | None = None
    date: IstDate | None = None


class AuditEntryView(Schema):
    id: UUID
    staff_id: UUID
    staff_name: str
    staff_role: Role
    patient_id: UUID
    patient_name: str
    action: AuditAction
    at: datetime
    device: str


class AuditEntryPage(Schema):
    items: list[AuditEntryView]
    next_cursor: str | None
