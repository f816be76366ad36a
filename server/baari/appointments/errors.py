from http import HTTPStatus

from baari.core.errors import ApiError


class SlotTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "slot_taken"
    constraint_names = ("uq_appointment_slot",)


class SlotUnavailableError(ApiError):
    """The slot is blocked or over, or its doctor is inactive."""

    status = HTTPStatus.CONFLICT
    code = "slot_unavailable"
    constraint_names = ("ck_appointment_slot_available",)


class InvalidTransitionError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "invalid_transition"


class DoctorBusyError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "doctor_busy"
    constraint_names = ("uq_appointment_consultation",)


class NotTodayError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "not_today"


class NoShowTooEarlyError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "no_show_too_early"


class UndoExpiredError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "undo_expired"


class AppointmentMovedError(ApiError):
    """Another request rescheduled the appointment first."""

    status = HTTPStatus.CONFLICT
    code = "appointment_moved"
