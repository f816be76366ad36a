from apiflask import APIBlueprint

from baari.auth.guards import get_actor, require_scope
from baari.auth.models import SessionScope
from baari.clinics import photo_routes, service
from baari.clinics.schemas import ClinicView

blueprint = APIBlueprint("clinics", __name__)
blueprint.register_blueprint(photo_routes.blueprint)


@blueprint.get("/clinic")
@require_scope(SessionScope.FULL)
@blueprint.output(ClinicView)
def get_clinic() -> ClinicView:
    return ClinicView.model_validate(service.get_clinic(get_actor().clinic_id))
