"""Appointment reads. They select columns, which is twice as fast as loading entities."""

from datetime import date
from typing import Any
from uuid import UUID

from msgspec import Struct
from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, bindparam, select

from baari.appointments.models import Appointment
from baari.appointments.schemas import AppointmentView
from baari.appointments.views import select_views
from baari.auth.sessions import Actor
from baari.core.errors import NotFoundError
from baari.core.json_query import JsonListQuery
from baari.core.statements import Parameters, fetch_dicts, fetch_one
from baari.doctors.models import Doctor
from baari.doctors.scope import ACTOR_CLINIC_ID, bind_actor, build_doctor_filter

view_list_adapter = TypeAdapter(list[AppointmentView])

SELECT_VIEWS = select_views(Appointment).order_by(
    Appointment.starts_at, Doctor.name, Appointment.token
)

IS_APPOINTMENT_VISIBLE = (Appointment.clinic_id == ACTOR_CLINIC_ID) & build_doctor_filter(
    Appointment.doctor_id
)
HAS_APPOINTMENT_ID = Appointment.id == bindparam("appointment_id")

SELECT_VISIBLE_APPOINTMENT = select(Appointment).where(HAS_APPOINTMENT_ID, IS_APPOINTMENT_VISIBLE)
SELECT_VIEW = SELECT_VIEWS.where(HAS_APPOINTMENT_ID)
SELECT_VISIBLE_VIEW = SELECT_VIEW.where(IS_APPOINTMENT_VISIBLE)
SELECT_DAY = SELECT_VIEWS.where(
    IS_APPOINTMENT_VISIBLE, Appointment.service_date == bindparam("service_date")
)
DAY_QUERY = JsonListQuery(SELECT_DAY)


def get_visible_appointment(actor: Actor, appointment_id: UUID) -> Appointment:
    return fetch_one(SELECT_VISIBLE_APPOINTMENT, bind_actor(actor, appointment_id=appointment_id))


def list_views(*conditions: ColumnElement[bool]) -> list[AppointmentView]:
    return view_list_adapter.validate_python(fetch_dicts(SELECT_VIEWS.where(*conditions)))


def fetch_view(statement: Select[*tuple[Any, ...]], parameters: Parameters) -> AppointmentView:
    rows = fetch_dicts(statement, parameters)
    if not rows:
        raise NotFoundError(f"appointment {parameters['appointment_id']} not found")
    return AppointmentView.model_validate(rows[0])


def get_view(appointment_id: UUID) -> AppointmentView:
    """The caller must already have authorised `appointment_id`."""
    return fetch_view(SELECT_VIEW, {"appointment_id": appointment_id})


def get_visible_view(actor: Actor, appointment_id: UUID) -> AppointmentView:
    return fetch_view(SELECT_VISIBLE_VIEW, bind_actor(actor, appointment_id=appointment_id))


def list_day(actor: Actor, service_date: date) -> list[Struct]:
    return DAY_QUERY.fetch_items(bind_actor(actor, service_date=service_date))
