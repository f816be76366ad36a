from uuid import UUID

from apiflask import APIBlueprint

from baari.auth.guards import get_actor, require_permission
from baari.auth.permissions import Permission
from baari.recalls import queries, service
from baari.recalls.schemas import RecallList, RecallRequest, RecallStatusRequest, RecallView

blueprint = APIBlueprint("recalls", __name__, url_prefix="/recalls")


@blueprint.get("")
@require_permission(Permission.VIEW_PATIENTS)
@blueprint.output(RecallList)
def list_due_recalls() -> RecallList:
    return RecallList(items=queries.list_due_recalls(get_actor()))


@blueprint.post("")
@require_permission(Permission.CREATE_RECALLS)
@blueprint.input(RecallRequest, arg_name="body")
@blueprint.output(RecallView, status_code=201)
def create_recall(body: RecallRequest) -> RecallView:
    service.create_recall(get_actor(), body)
    return queries.get_view(get_actor(), body.id)


@blueprint.patch("/<uuid:recall_id>")
@require_permission(Permission.VIEW_PATIENTS)
@blueprint.input(RecallStatusRequest, arg_name="body")
@blueprint.output(RecallView)
def set_recall_status(recall_id: UUID, body: RecallStatusRequest) -> RecallView:
    service.set_recall_status(get_actor(), recall_id, body)
    return queries.get_view(get_actor(), recall_id)
