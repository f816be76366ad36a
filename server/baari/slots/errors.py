from http import HTTPStatus

from baari.core.errors import ApiError


class SlotBookedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "slot_booked"


class SlotOverlapError(ApiError):
    """Another writer of the database inserted a slot without locking its doctor."""

    status = HTTPStatus.CONFLICT
    code = "slot_overlap"
    constraint_names = ("ex_slot_overlap",)


class NoFreeTimeError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "no_free_time"


class TooManySlotsError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "too_many_slots"
