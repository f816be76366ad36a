"""Books the seeded clinic's next open slot as the patient app does: `npm run dev:book`."""

import sys

from sqlalchemy import func, insert, select

from baari.appointments.models import Appointment
from baari.appointments.queries import get_view
from baari.core.clock import IST, get_now
from baari.core.database import db
from baari.doctors.models import Doctor
from baari.patients.models import Patient
from baari.slots.models import BOOKING_GRACE_PERIOD, Slot, SlotState
from dev.server.app import create_dev_app
from dev.server.seed.clinic import CLINIC_ID


def book_next_slot() -> None:
    slot_id = db.session.scalar(
        select(Slot.id)
        .join(Doctor)
        .where(Doctor.clinic_id == CLINIC_ID, Doctor.active, Slot.state == SlotState.OPEN)
        .where(Slot.starts_at >= get_now() - BOOKING_GRACE_PERIOD)
        .order_by(Slot.starts_at)
        .limit(1)
    )
    if slot_id is None:
        sys.exit("The seeded clinic has no open slot: run `npm run dev:prepare`.")
    patient_id = db.session.scalar(
        select(Patient.id).where(Patient.clinic_id == CLINIC_ID).order_by(func.random()).limit(1)
    )
    appointment_id = db.session.scalars(
        insert(Appointment).values(slot_id=slot_id, patient_id=patient_id).returning(Appointment.id)
    ).one()
    db.session.commit()
    view = get_view(appointment_id)
    print(
        f"Booked {view.patient_name} with {view.doctor_name} on "
        f"{view.starts_at.astimezone(IST):%d %b at %H:%M} IST, token {view.token}."
    )


if __name__ == "__main__":
    with create_dev_app().app_context():
        book_next_slot()
