from datetime import date
from uuid import uuid4

from baari.clinics.models import Clinic
from baari.recalls.models import Recall
from tests.support.factories import TODAY, create_patient, save_entity


def create_recall(doctor, due_on=TODAY, patient=None, **overrides):
    patient = patient or create_patient(Clinic(id=doctor.clinic_id))
    return save_entity(
        Recall(
            patient_id=patient.id,
            doctor_id=doctor.id,
            due_on=date.fromisoformat(due_on),
            **{"note": "", **overrides},
        )
    )


def build_recall_body(doctor, patient, **overrides):
    return {
        "id": uuid4(),
        "patientId": patient.id,
        "doctorId": doctor.id,
        "dueOn": "2027-01-18",
        **overrides,
    }
