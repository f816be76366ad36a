from apiflask import APIBlueprint

from baari.auth.guards import get_actor, require_permission
from baari.auth.permissions import Permission
from baari.staff import invitations, members
from baari.staff.schemas import StaffList

blueprint = APIBlueprint("staff", __name__, url_prefix="/staff")


@blueprint.get("")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output(StaffList)
def list_staff() -> StaffList:
    clinic_id = get_actor().clinic_id
    return StaffList(
        items=members.list_members(clinic_id), invitations=invitations.list_invitations(clinic_id)
    )
