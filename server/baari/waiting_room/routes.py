from apiflask import APIBlueprint

from baari.auth.guards import get_actor, require_permission, require_scope
from baari.auth.models import SessionScope
from baari.auth.permissions import Permission
from baari.core.schemas import NO_CONTENT
from baari.waiting_room.board import build_board
from baari.waiting_room.schemas import ExitPinRequest, WaitingRoomBoard
from baari.waiting_room.session_scope import narrow_session, restore_session

blueprint = APIBlueprint("waiting_room", __name__, url_prefix="/waiting-room")


@blueprint.post("/open")
@require_permission(Permission.SHOW_WAITING_ROOM)
@blueprint.input(ExitPinRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def open_waiting_room(body: ExitPinRequest) -> str:
    narrow_session(get_actor().session_id, body.exit_pin)
    return NO_CONTENT


@blueprint.get("")
@require_scope(SessionScope.WAITING_ROOM)
@blueprint.output(WaitingRoomBoard)
def get_waiting_room() -> WaitingRoomBoard:
    return build_board(get_actor().clinic_id)


@blueprint.post("/exit")
@require_scope(SessionScope.WAITING_ROOM)
@blueprint.input(ExitPinRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def exit_waiting_room(body: ExitPinRequest) -> str:
    restore_session(get_actor().session_id, body.exit_pin)
    return NO_CONTENT
