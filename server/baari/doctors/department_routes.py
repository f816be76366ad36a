from uuid import UUID

from apiflask import APIBlueprint

from baari.auth.guards import get_actor, require_permission
from baari.auth.permissions import Permission
from baari.core.schemas import NO_CONTENT
from baari.doctors import departments
from baari.doctors.schemas import DepartmentList, DepartmentRequest, DepartmentView

blueprint = APIBlueprint("departments", __name__, url_prefix="/departments")


@blueprint.get("")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output(DepartmentList)
def list_departments() -> DepartmentList:
    return DepartmentList(items=departments.list_departments(get_actor().clinic_id))


@blueprint.post("")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.input(DepartmentRequest, arg_name="body")
@blueprint.output(DepartmentView, status_code=201)
def create_department(body: DepartmentRequest) -> DepartmentView:
    department = departments.create_department(get_actor().clinic_id, body.name)
    return DepartmentView.model_validate(department)


@blueprint.patch("/<uuid:department_id>")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.input(DepartmentRequest, arg_name="body")
@blueprint.output(DepartmentView)
def rename_department(department_id: UUID, body: DepartmentRequest) -> DepartmentView:
    department = departments.rename_department(get_actor().clinic_id, department_id, body.name)
    return DepartmentView.model_validate(department)


@blueprint.delete("/<uuid:department_id>")
@require_permission(Permission.MANAGE_PRACTICE)
@blueprint.output({}, status_code=204)
def delete_department(department_id: UUID) -> str:
    departments.delete_department(get_actor().clinic_id, department_id)
    return NO_CONTENT
