"""Limits the doctor role to the rows of the doctor that is linked to its login.

The filters name the actor through bind parameters, so that a statement can be built once.
`bind_actor` supplies their values, and a statement that is run without them raises.
"""

from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, Uuid, bindparam, select
from sqlalchemy.orm import InstrumentedAttribute

from baari.auth.models import Role
from baari.auth.sessions import Actor
from baari.core.statements import Parameters
from baari.doctors.models import Doctor

ACTOR_CLINIC_ID = bindparam("actor_clinic_id", type_=Uuid)
IS_ACTOR_DOCTOR = bindparam("is_actor_doctor", type_=Boolean)
LINKED_DOCTOR_ID = (
    select(Doctor.id)
    .where(Doctor.staff_id == bindparam("actor_staff_id"))
    .correlate(None)
    .scalar_subquery()
)


def bind_actor(actor: Actor, **other_parameters: object) -> Parameters:
    return {
        "actor_clinic_id": actor.clinic_id,
        "actor_staff_id": actor.staff_id,
        "is_actor_doctor": actor.role is Role.DOCTOR,
        **other_parameters,
    }


def build_doctor_filter(doctor_id_column: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    """Combine it with a clinic filter: for other roles it admits every row."""
    return ~IS_ACTOR_DOCTOR | (doctor_id_column == LINKED_DOCTOR_ID)
