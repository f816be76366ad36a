from uuid import UUID

from apiflask import APIBlueprint

from baari.appointments import schedule
from baari.appointments.schemas import AppointmentList, BulkSlotResult
from baari.auth.guards import get_actor, require_permission
from baari.auth.permissions import Permission
from baari.slots.schemas import BulkSlotRequest

blueprint = APIBlueprint("schedule", __name__)


@blueprint.post("/slots/bulk/preview")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.input(BulkSlotRequest, arg_name="body")
@blueprint.output(BulkSlotResult)
def preview_bulk_slots(body: BulkSlotRequest) -> BulkSlotResult:
    return schedule.preview_bulk_action(get_actor().clinic_id, body)


@blueprint.post("/slots/bulk")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.input(BulkSlotRequest, arg_name="body")
@blueprint.output(BulkSlotResult)
def apply_bulk_slots(body: BulkSlotRequest) -> BulkSlotResult:
    return schedule.apply_bulk_action(get_actor().clinic_id, body)


@blueprint.get("/doctors/<uuid:doctor_id>/upcoming-appointments")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output(AppointmentList)
def list_upcoming_appointments(doctor_id: UUID) -> AppointmentList:
    appointments = schedule.list_upcoming_appointments(get_actor().clinic_id, doctor_id)
    return AppointmentList(items=appointments)
