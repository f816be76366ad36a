from apiflask import APIBlueprint

from baari.auth.guards import get_actor, require_permission
from baari.auth.permissions import Permission
from baari.patient_records import search
from baari.patient_records.schemas import PatientList, PatientSearchRequest

blueprint = APIBlueprint("patient_records", __name__)


@blueprint.post("/patients/search")
@require_permission(Permission.VIEW_PATIENTS)
@blueprint.input(PatientSearchRequest, arg_name="body")
@blueprint.output(PatientList)
def search_patients(body: PatientSearchRequest) -> PatientList:
    """A POST, so that the phone number stays out of URLs and access logs."""
    return PatientList(items=search.search_patients(get_actor(), body.phone))
