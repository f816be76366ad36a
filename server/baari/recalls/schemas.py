from datetime import date
from uuid import UUID

from baari.core.schemas import IstDate, Paragraph, Schema
from baari.patients.schemas import PatientSummary
from baari.recalls.models import RecallStatus


class RecallRequest(Schema):
    id: UUID
    patient_id: UUID
    doctor_id: UUID
    due_on: IstDate
    note: Paragraph = ""


class RecallStatusRequest(Schema):
    status: RecallStatus
    # The status that the caller last read.
    expected_status: RecallStatus


class RecallView(Schema):
    id: UUID
    patient: PatientSummary
    doctor_id: UUID
    doctor_name: str
    due_on: date
    status: RecallStatus
    note: str


class RecallList(Schema):
    items: list[RecallView]
