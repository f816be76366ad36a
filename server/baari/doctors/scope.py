"""Limits the doctor role to the rows of the doctor that is linked to its login."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.orm import InstrumentedAttribute

from baari.auth.models import Role
from baari.auth.sessions import Actor
from baari.doctors.models import Doctor


def build_doctor_filter(
    actor: Actor, doctor_id_column: InstrumentedAttribute[UUID]
) -> ColumnElement[bool]:
    """Combine it with a clinic filter: for other roles it admits every row."""
    if actor.role is not Role.DOCTOR:
        return true()
    linked_doctor_id = select(Doctor.id).where(Doctor.staff_id == actor.staff_id).correlate(None)
    return doctor_id_column == linked_doctor_id.scalar_subquery()
