from datetime import datetime

import pytest

from tests.slots.factories import NEXT_MONDAY, read_slot_starts
from tests.support.clients import run_concurrently
from tests.support.factories import TODAY, create_doctor, create_slot, parse_ist


def create_extra_slot(client, doctor, date=TODAY):
    return client.post("/slots/extra", json={"doctorId": doctor.id, "date": date})


def parse_interval(response):
    return tuple(datetime.fromisoformat(response.json[name]) for name in ("startsAt", "endsAt"))


@pytest.mark.parametrize(
    ("existing_starts", "expected_start"),
    [
        pytest.param(["10:00", "10:15"], "10:30", id="after the last slot"),
        pytest.param(["10:00", "10:15", "17:00"], "10:30", id="in the next gap"),
        pytest.param(["10:00", "10:25"], "10:40", id="not in a gap that is too short"),
        pytest.param(["08:00", "09:00"], "10:00", id="not in a gap that is over"),
        pytest.param(["17:00"], "17:15", id="not before the first slot"),
        pytest.param([], "10:00", id="now on an empty day"),
    ],
)
def test_extra_slot_starts(desk_client, doctor, existing_starts, expected_start):
    for start in existing_starts:
        create_slot(doctor, parse_ist(start))

    starts_at, _ = parse_interval(create_extra_slot(desk_client, doctor))

    assert starts_at == parse_ist(expected_start)


def test_extra_slot_has_the_doctors_slot_length(desk_client, doctor):
    create_slot(doctor, parse_ist("10:00"), duration_minutes=25)

    interval = parse_interval(create_extra_slot(desk_client, doctor))

    assert interval == (parse_ist("10:25"), parse_ist("10:50"))


def test_extra_slot_starts_on_a_multiple_of_five_minutes(desk_client, doctor, clock):
    clock.move_to(parse_ist("10:07:42").timestamp())

    create_extra_slot(desk_client, doctor)

    assert read_slot_starts(doctor) == ["10:05"]


def test_extra_slot_on_an_empty_future_day_starts_at_nine(desk_client, doctor):
    starts_at, _ = parse_interval(create_extra_slot(desk_client, doctor, NEXT_MONDAY))

    assert starts_at == parse_ist("09:00", NEXT_MONDAY)


def test_extra_slot_is_open(desk_client, doctor):
    assert create_extra_slot(desk_client, doctor).json["state"] == "open"


def test_extra_slot_is_refused_when_slots_run_to_midnight(desk_client, doctor):
    create_slot(doctor, parse_ist("23:45"))

    assert create_extra_slot(desk_client, doctor).json["code"] == "no_free_time"


def test_extra_slot_is_refused_on_a_past_day(desk_client, doctor):
    assert create_extra_slot(desk_client, doctor, "2027-01-10").json["code"] == "no_free_time"


def test_extra_slot_is_refused_for_an_inactive_doctor(desk_client, clinic):
    doctor = create_doctor(clinic, active=False)

    assert create_extra_slot(desk_client, doctor).json["code"] == "doctor_inactive"


def test_concurrent_extra_slots_do_not_overlap(desk_client, doctor):
    run_concurrently(lambda _: create_extra_slot(desk_client, doctor), range(4))

    assert read_slot_starts(doctor) == ["10:00", "10:15", "10:30", "10:45"]
