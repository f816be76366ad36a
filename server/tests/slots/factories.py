from baari.core.clock import IST
from tests.support.environment import execute_sql

NEXT_MONDAY = "2027-01-18"


def build_bulk_body(doctor, **overrides):
    """By default, publishes four 15-minute slots from 09:00 on NEXT_MONDAY."""
    return {
        "doctorIds": [doctor.id],
        "startDate": NEXT_MONDAY,
        "endDate": NEXT_MONDAY,
        "weekdays": [1, 2, 3, 4, 5, 6, 7],
        "startTime": "09:00",
        "endTime": "10:00",
        "slotDurationMinutes": 15,
        "action": "publish",
        **overrides,
    }


def apply_bulk_action(client, doctor, **overrides):
    return client.post("/slots/bulk", json=build_bulk_body(doctor, **overrides))


def preview_bulk_action(client, doctor, **overrides):
    return client.post("/slots/bulk/preview", json=build_bulk_body(doctor, **overrides))


def read_slot_column(doctor, column):
    statement = f"SELECT {column} FROM slot WHERE doctor_id = %s ORDER BY starts_at"
    return [value for (value,) in execute_sql(statement, [doctor.id])]


def read_slot_states(doctor):
    return read_slot_column(doctor, "state")


def read_slot_starts(doctor, time_format="%H:%M"):
    starts = read_slot_column(doctor, "starts_at")
    return [starts_at.astimezone(IST).strftime(time_format) for starts_at in starts]
