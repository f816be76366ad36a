from uuid import UUID

from apiflask import APIBlueprint

from baari.auth.guards import get_actor, require_permission, require_scope
from baari.auth.models import SessionScope
from baari.auth.permissions import Permission
from baari.doctors import clinic_setup_routes, department_routes, service
from baari.doctors.schemas import DoctorList, DoctorRequest, DoctorView

blueprint = APIBlueprint("doctors", __name__)
blueprint.register_blueprint(clinic_setup_routes.blueprint)
blueprint.register_blueprint(department_routes.blueprint)


@blueprint.get("/doctors")
@require_scope(SessionScope.FULL)
@blueprint.output(DoctorList)
def list_doctors() -> DoctorList:
    return DoctorList(items=service.list_doctors(get_actor().clinic_id))


@blueprint.post("/doctors")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.input(DoctorRequest, arg_name="body")
@blueprint.output(DoctorView, status_code=201)
def create_doctor(body: DoctorRequest) -> DoctorView:
    return DoctorView.model_validate(service.create_doctor(get_actor().clinic_id, body))


@blueprint.put("/doctors/<uuid:doctor_id>")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.input(DoctorRequest, arg_name="body")
@blueprint.output(DoctorView)
def update_doctor(doctor_id: UUID, body: DoctorRequest) -> DoctorView:
    return DoctorView.model_validate(service.update_doctor(get_actor().clinic_id, doctor_id, body))


@blueprint.post("/doctors/<uuid:doctor_id>/deactivate")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output(DoctorView)
def deactivate_doctor(doctor_id: UUID) -> DoctorView:
    doctor = service.set_doctor_active(get_actor().clinic_id, doctor_id, is_active=False)
    return DoctorView.model_validate(doctor)


@blueprint.post("/doctors/<uuid:doctor_id>/reactivate")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output(DoctorView)
def reactivate_doctor(doctor_id: UUID) -> DoctorView:
    doctor = service.set_doctor_active(get_actor().clinic_id, doctor_id, is_active=True)
    return DoctorView.model_validate(doctor)
