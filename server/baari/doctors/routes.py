from apiflask import APIBlueprint

from baari.auth.guards import get_actor, require_scope
from baari.auth.models import SessionScope
from baari.doctors import service
from baari.doctors.schemas import DoctorList

blueprint = APIBlueprint("doctors", __name__)


@blueprint.get("/doctors")
@require_scope(SessionScope.FULL)
@blueprint.output(DoctorList)
def list_doctors() -> DoctorList:
    return DoctorList(items=service.list_doctors(get_actor().clinic_id))
