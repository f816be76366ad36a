from datetime import timedelta
from uuid import uuid4

from baari.core.clock import get_now
from tests.support.factories import (
    create_appointment,
    create_doctor,
    create_patient,
    create_slot,
    parse_ist,
)
from tests.support.route_cases import ADMIN, CLINICAL_ROLES, DESK_ROLES, RouteCase


def build_booking_request(clinic):
    body = {
        "id": uuid4(),
        "slotId": create_slot(create_doctor(clinic)).id,
        "patientId": create_patient(clinic).id,
        "shouldCheckIn": True,
    }
    return {"path": "/appointments", "json": body}


def build_reschedule_request(clinic):
    doctor = create_doctor(clinic)
    path = f"/appointments/{create_appointment(doctor).id}/reschedule"
    return {"path": path, "json": {"slotId": create_slot(doctor).id}}


def create_action_case(roles, suffix, status):
    def build_request(clinic):
        appointment = create_appointment(
            create_doctor(clinic),
            parse_ist("09:00"),
            status=status,
            undo_allowed_until=get_now() + timedelta(hours=1),
        )
        return {"path": f"/appointments/{appointment.id}{suffix}", "json": {}}

    return RouteCase(roles, build_request)


ROUTE_CASES = {
    "list_appointments": RouteCase(CLINICAL_ROLES),
    "create_appointment": RouteCase(DESK_ROLES, build_booking_request),
    "get_appointment": create_action_case(CLINICAL_ROLES, "", "booked"),
    "check_in_patient": create_action_case(DESK_ROLES, "/check-in", "booked"),
    "start_consultation": create_action_case(CLINICAL_ROLES, "/start", "checked_in"),
    "end_consultation": create_action_case(CLINICAL_ROLES, "/end", "in_consultation"),
    "mark_no_show": create_action_case(CLINICAL_ROLES, "/no-show", "booked"),
    "undo_final_status": create_action_case(ADMIN, "/undo", "done"),
    "cancel_appointment": create_action_case(DESK_ROLES, "/cancel", "booked"),
    "reschedule_appointment": RouteCase(DESK_ROLES, build_reschedule_request),
    "move_to_queue_end": create_action_case(CLINICAL_ROLES, "/move-to-end", "checked_in"),
    "get_wait_estimate": create_action_case(CLINICAL_ROLES, "/wait-estimate", "checked_in"),
}
