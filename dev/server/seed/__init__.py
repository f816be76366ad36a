"""The sample clinic. Each run keeps what exists and brings the calendar up to the present."""

from baari.clinics.models import Clinic
from baari.core.database import db
from dev.server.seed.appointments import seed_appointments
from dev.server.seed.clinic import CLINIC_ID, create_clinic
from dev.server.seed.media import create_clinic_photos, create_reports
from dev.server.seed.patients import create_patients
from dev.server.seed.payments import create_payout_settings, record_payments, record_payouts
from dev.server.seed.records import create_recalls_and_audit_entries
from dev.server.seed.slots import publish_slots


def seed_database() -> None:
    is_first_run = db.session.get(Clinic, CLINIC_ID) is None
    if is_first_run:
        create_clinic()
        create_patients()
        create_clinic_photos()
        create_payout_settings()
    publish_slots()
    seed_appointments()
    record_payments()
    record_payouts()
    create_recalls_and_audit_entries()
    if is_first_run:
        create_reports()
    db.session.commit()
