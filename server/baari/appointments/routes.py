from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, jsonify

from baari.appointments import booking, queries, rescheduling, transitions, waiting_queue
from baari.appointments.models import AppointmentSource
from baari.appointments.schemas import (
    AppointmentList,
    AppointmentQuery,
    AppointmentView,
    BookingRequest,
    CancelRequest,
    RescheduleRequest,
    StartRequest,
    WaitEstimate,
)
from baari.auth.guards import get_actor, require_permission
from baari.auth.permissions import Permission

blueprint = APIBlueprint("appointments", __name__, url_prefix="/appointments")


@blueprint.get("")
@require_permission(Permission.RUN_CONSULTATIONS)
@blueprint.input(AppointmentQuery, location="query", arg_name="query")
@blueprint.output(AppointmentList)
def list_appointments(query: AppointmentQuery) -> Response:
    return jsonify(items=queries.list_day(get_actor(), query.date))


@blueprint.post("")
@require_permission(Permission.BOOK_APPOINTMENTS)
@blueprint.input(BookingRequest, arg_name="body")
@blueprint.output(AppointmentView, status_code=201)
def create_appointment(body: BookingRequest) -> AppointmentView:
    return booking.book_slot(get_actor().clinic_id, body, AppointmentSource.WALKIN)


@blueprint.get("/<uuid:appointment_id>")
@require_permission(Permission.RUN_CONSULTATIONS)
@blueprint.output(AppointmentView)
def get_appointment(appointment_id: UUID) -> AppointmentView:
    return queries.get_visible_view(get_actor(), appointment_id)


@blueprint.post("/<uuid:appointment_id>/check-in")
@require_permission(Permission.BOOK_APPOINTMENTS)
@blueprint.output(AppointmentView)
def check_in_patient(appointment_id: UUID) -> AppointmentView:
    return transitions.check_in_patient(get_actor(), appointment_id)


@blueprint.post("/<uuid:appointment_id>/start")
@require_permission(Permission.RUN_CONSULTATIONS)
@blueprint.input(StartRequest, arg_name="body")
@blueprint.output(AppointmentView)
def start_consultation(appointment_id: UUID, body: StartRequest) -> AppointmentView:
    return transitions.start_consultation(get_actor(), appointment_id, body.end_appointment_id)


@blueprint.post("/<uuid:appointment_id>/end")
@require_permission(Permission.RUN_CONSULTATIONS)
@blueprint.output(AppointmentView)
def end_consultation(appointment_id: UUID) -> AppointmentView:
    return transitions.end_consultation(get_actor(), appointment_id)


@blueprint.post("/<uuid:appointment_id>/no-show")
@require_permission(Permission.RUN_CONSULTATIONS)
@blueprint.output(AppointmentView)
def mark_no_show(appointment_id: UUID) -> AppointmentView:
    return transitions.mark_no_show(get_actor(), appointment_id)


@blueprint.post("/<uuid:appointment_id>/undo")
@require_permission(Permission.UNDO_APPOINTMENTS)
@blueprint.output(AppointmentView)
def undo_final_status(appointment_id: UUID) -> AppointmentView:
    transitions.undo_final_status(get_actor(), appointment_id)
    return queries.get_view(appointment_id)


@blueprint.post("/<uuid:appointment_id>/cancel")
@require_permission(Permission.BOOK_APPOINTMENTS)
@blueprint.input(CancelRequest, arg_name="body")
@blueprint.output(AppointmentView)
def cancel_appointment(appointment_id: UUID, body: CancelRequest) -> AppointmentView:
    rescheduling.cancel_appointment(get_actor().clinic_id, appointment_id, body)
    return queries.get_view(appointment_id)


@blueprint.post("/<uuid:appointment_id>/reschedule")
@require_permission(Permission.BOOK_APPOINTMENTS)
@blueprint.input(RescheduleRequest, arg_name="body")
@blueprint.output(AppointmentView)
def reschedule_appointment(appointment_id: UUID, body: RescheduleRequest) -> AppointmentView:
    rescheduling.reschedule_appointment(get_actor().clinic_id, appointment_id, body)
    return queries.get_view(appointment_id)


@blueprint.post("/<uuid:appointment_id>/move-to-end")
@require_permission(Permission.RUN_CONSULTATIONS)
@blueprint.output(AppointmentView)
def move_to_queue_end(appointment_id: UUID) -> AppointmentView:
    waiting_queue.move_to_queue_end(get_actor(), appointment_id)
    return queries.get_view(appointment_id)


@blueprint.get("/<uuid:appointment_id>/wait-estimate")
@require_permission(Permission.RUN_CONSULTATIONS)
@blueprint.output(WaitEstimate)
def get_wait_estimate(appointment_id: UUID) -> WaitEstimate:
    return waiting_queue.estimate_wait(get_actor(), appointment_id)
