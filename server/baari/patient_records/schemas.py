from baari.core.schemas import Phone, Schema
from baari.patients.schemas import PatientSummary


class PatientSearchRequest(Schema):
    phone: Phone


class PatientList(Schema):
    items: list[PatientSummary]
