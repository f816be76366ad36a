from http import HTTPStatus

from baari.core.errors import ApiError


class DepartmentNameTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "department_name_taken"
    constraint_names = ("uq_department_name",)


class DepartmentInUseError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "department_in_use"
    constraint_names = ("fk_doctor_department_id",)


class LoginAlreadyLinkedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "login_already_linked"
    constraint_names = ("uq_doctor_staff_id",)


class DoctorInactiveError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "doctor_inactive"
