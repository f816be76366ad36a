from uuid import UUID

from apiflask import APIBlueprint

from baari.auth.guards import get_actor, require_permission
from baari.auth.permissions import Permission
from baari.slots import extra_slots, service
from baari.slots.models import SlotState
from baari.slots.schemas import ExtraSlotRequest, SlotList, SlotQuery, SlotSummary, SlotView

blueprint = APIBlueprint("slots", __name__)


@blueprint.get("/slots")
@require_permission(Permission.BOOK_APPOINTMENTS)
@blueprint.input(SlotQuery, location="query", arg_name="query")
@blueprint.output(SlotList)
def list_slots(query: SlotQuery) -> SlotList:
    return SlotList(items=service.list_slots(get_actor().clinic_id, query.doctor_id, query.date))


@blueprint.get("/slots/summary")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output(SlotSummary)
def get_slot_summary() -> SlotSummary:
    return SlotSummary(last_slot_date=service.get_last_slot_date(get_actor().clinic_id))


@blueprint.post("/slots/extra")
@require_permission(Permission.BOOK_APPOINTMENTS)
@blueprint.input(ExtraSlotRequest, arg_name="body")
@blueprint.output(SlotView, status_code=201)
def create_extra_slot(body: ExtraSlotRequest) -> SlotView:
    slot = extra_slots.create_extra_slot(get_actor().clinic_id, body.doctor_id, body.date)
    return SlotView.model_validate(slot)


@blueprint.post("/slots/<uuid:slot_id>/block")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output(SlotView)
def block_slot(slot_id: UUID) -> SlotView:
    slot = service.set_slot_state(get_actor().clinic_id, slot_id, SlotState.BLOCKED)
    return SlotView.model_validate(slot)


@blueprint.post("/slots/<uuid:slot_id>/unblock")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output(SlotView)
def unblock_slot(slot_id: UUID) -> SlotView:
    slot = service.set_slot_state(get_actor().clinic_id, slot_id, SlotState.OPEN)
    return SlotView.model_validate(slot)
