from apiflask import APIBlueprint

from baari.auth.guards import get_actor, require_permission
from baari.auth.permissions import Permission
from baari.clinics.schemas import ClinicPatch, ClinicView
from baari.doctors import clinic_setup
from baari.doctors.schemas import SetupChecklist

blueprint = APIBlueprint("clinic_setup", __name__, url_prefix="/clinic")


@blueprint.patch("")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.input(ClinicPatch, arg_name="body")
@blueprint.output(ClinicView)
def update_clinic(body: ClinicPatch) -> ClinicView:
    return ClinicView.model_validate(clinic_setup.update_clinic(get_actor().clinic_id, body))


@blueprint.get("/setup")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output(SetupChecklist)
def get_setup_checklist() -> SetupChecklist:
    return clinic_setup.get_checklist(get_actor().clinic_id)
