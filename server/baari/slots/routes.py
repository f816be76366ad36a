from apiflask import APIBlueprint

from baari.auth.guards import get_actor, require_permission
from baari.auth.permissions import Permission
from baari.slots import service
from baari.slots.schemas import SlotList, SlotQuery

blueprint = APIBlueprint("slots", __name__)


@blueprint.get("/slots")
@require_permission(Permission.BOOK_APPOINTMENTS)
@blueprint.input(SlotQuery, location="query", arg_name="query")
@blueprint.output(SlotList)
def list_slots(query: SlotQuery) -> SlotList:
    return SlotList(items=service.list_slots(get_actor().clinic_id, query.doctor_id, query.date))
