from http import HTTPStatus

from baari.core.errors import ApiError


class LastAdminError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "last_admin"


class OwnAuthenticatorError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "own_authenticator"


class AlreadyMemberError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "already_member"


class AlreadyInvitedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "already_invited"
    constraint_names = ("uq_invitation_clinic_id_email",)
