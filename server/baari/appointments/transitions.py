"""Status changes: booked, checked_in, in_consultation, done; no_show; and their undo."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import DateTime, bindparam, update

from baari.appointments import errors
from baari.appointments.locks import (
    build_status_error,
    lock_appointment,
    lock_appointment_doctor,
    lock_current_consultation,
)
from baari.appointments.models import Appointment
from baari.appointments.models import AppointmentStatus as Status
from baari.appointments.queries import (
    HAS_APPOINTMENT_ID,
    IS_APPOINTMENT_VISIBLE,
    get_view,
    get_visible_view,
)
from baari.appointments.schemas import AppointmentView
from baari.appointments.views import select_written_view
from baari.auth.sessions import Actor
from baari.core.clock import get_now, get_today
from baari.core.statements import build_literal, fetch_dicts
from baari.doctors.scope import bind_actor

UNDO_WINDOW = timedelta(hours=24)
NOW = bindparam("now", type_=DateTime(timezone=True))


class Transition:
    """A change of one appointment's status, in one statement.

    A rule that is checked afterwards, on the returned view, undoes the change by raising.
    """

    def __init__(self, *allowed_statuses: Status, **new_values: object) -> None:
        self.allowed_statuses = allowed_statuses
        has_allowed_status = Appointment.status.in_(map(build_literal, allowed_statuses))
        self.statement = select_written_view(
            update(Appointment)
            .where(HAS_APPOINTMENT_ID, IS_APPOINTMENT_VISIBLE, has_allowed_status)
            .values(new_values)
        )

    def apply_change(self, actor: Actor, appointment_id: UUID) -> AppointmentView:
        parameters = bind_actor(actor, appointment_id=appointment_id, now=get_now())
        rows = fetch_dicts(self.statement, parameters)
        if not rows:
            raise build_status_error(get_visible_view(actor, appointment_id), self.allowed_statuses)
        return AppointmentView.model_validate(rows[0])


# A trigger sets a null `queued_at` to the later of the slot's start and the check-in.
CHECK_IN = Transition(Status.BOOKED, status=Status.CHECKED_IN, checked_in_at=NOW, queued_at=None)
START = Transition(Status.CHECKED_IN, status=Status.IN_CONSULTATION, started_at=NOW)
END = Transition(
    Status.IN_CONSULTATION, status=Status.DONE, ended_at=NOW, undo_allowed_until=NOW + UNDO_WINDOW
)
NO_SHOW = Transition(
    Status.BOOKED, Status.CHECKED_IN, status=Status.NO_SHOW, undo_allowed_until=NOW + UNDO_WINDOW
)


def check_is_today(service_date: date) -> None:
    if service_date != get_today():
        raise errors.NotTodayError(f"check-in requires today's slot, got {service_date}")


def check_in_patient(actor: Actor, appointment_id: UUID) -> AppointmentView:
    view = CHECK_IN.apply_change(actor, appointment_id)
    check_is_today(view.service_date)
    return view


def start_consultation(
    actor: Actor, appointment_id: UUID, end_appointment_id: UUID | None
) -> AppointmentView:
    """The doctor's current consultation is ended only if it is `end_appointment_id`."""
    lock_appointment_doctor(actor, appointment_id)
    appointment = lock_appointment(actor, appointment_id, Status.CHECKED_IN)
    current = lock_current_consultation(appointment.doctor_id)
    if current is not None:
        if current.id != end_appointment_id:
            raise errors.DoctorBusyError(
                f"appointment {current.id} is in consultation",
                current_appointment=get_view(current.id),
            )
        end_consultation(actor, current.id)
    return START.apply_change(actor, appointment_id)


def end_consultation(actor: Actor, appointment_id: UUID) -> AppointmentView:
    return END.apply_change(actor, appointment_id)


def mark_no_show(actor: Actor, appointment_id: UUID) -> AppointmentView:
    view = NO_SHOW.apply_change(actor, appointment_id)
    if get_now() <= view.no_show_allowed_after:
        raise errors.NoShowTooEarlyError(
            f"no-show is allowed after {view.no_show_allowed_after.isoformat()}"
        )
    return view


def undo_final_status(actor: Actor, appointment_id: UUID) -> None:
    lock_appointment_doctor(actor, appointment_id)
    appointment = lock_appointment(actor, appointment_id, Status.DONE, Status.NO_SHOW)
    if appointment.undo_allowed_until is None or get_now() > appointment.undo_allowed_until:
        raise errors.UndoExpiredError(f"undo was allowed until {appointment.undo_allowed_until}")

    if appointment.status is Status.NO_SHOW:
        appointment.status = Status.CHECKED_IN if appointment.checked_in_at else Status.BOOKED
    elif lock_current_consultation(appointment.doctor_id) is None:
        appointment.status = Status.IN_CONSULTATION
    else:
        appointment.status = Status.CHECKED_IN
        appointment.started_at = None
    appointment.ended_at = None
    appointment.undo_allowed_until = None
