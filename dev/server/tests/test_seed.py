from datetime import timedelta

import pytest
import time_machine
from alembic import command
from sqlalchemy import func, select

from baari.appointments.models import Appointment
from baari.billing.models import Transaction
from baari.core.clock import get_day_bounds, get_now, get_today
from baari.core.database import db
from baari.slots.models import BOOKING_GRACE_PERIOD, Slot, SlotState
from dev.server.seed import seed_database
from tests.support.environment import (
    build_alembic_config,
    create_app_with,
    create_temporary_database,
)
from tests.support.factories import parse_ist

IN_PROGRESS = {"done", "in_consultation", "checked_in", "booked", "open slot"}


@pytest.fixture(autouse=True)
def empty_database(tmp_path, monkeypatch):
    monkeypatch.setattr("dev.server.seed.slots.HISTORY_DAY_COUNT", 2)
    monkeypatch.setattr("dev.server.seed.slots.FUTURE_DAY_COUNT", 1)
    monkeypatch.setattr("dev.server.seed.patients.FAMILY_COUNT", 90)
    with create_temporary_database() as url:
        command.upgrade(build_alembic_config(url), "head")
        with create_app_with(database_url=url, media_url=str(tmp_path)).app_context():
            yield


def seed_and_list_states(instant):
    with time_machine.travel(instant.timestamp()):
        db.session.remove()
        seed_database()
        is_today = Appointment.service_date == get_today()
        states = set(db.session.scalars(select(Appointment.status).where(is_today)))
        _, day_end = get_day_bounds(get_today())
        open_slots = select(Slot.id).where(
            Slot.state == SlotState.OPEN,
            Slot.starts_at >= get_now() - BOOKING_GRACE_PERIOD,
            Slot.starts_at < day_end,
        )
        return states | {"open slot"} if db.session.scalar(open_slots) else states


def count_rows():
    return [db.session.scalar(select(func.count(m.id))) for m in (Slot, Appointment, Transaction)]


@pytest.mark.parametrize("time", ["00:01", "23:58"])
def test_first_run_leaves_a_day_in_progress(time):
    assert seed_and_list_states(parse_ist(time)) >= IN_PROGRESS


@pytest.mark.parametrize("delay", [timedelta(hours=4), timedelta(hours=13.9), timedelta(days=90)])
def test_later_run_leaves_a_day_in_progress(delay):
    seed_and_list_states(parse_ist("10:00"))

    assert seed_and_list_states(parse_ist("10:00") + delay) >= IN_PROGRESS


def test_immediate_second_run_adds_nothing():
    seed_and_list_states(parse_ist("10:05"))
    expected = count_rows()

    seed_and_list_states(parse_ist("10:06"))

    assert count_rows() == expected
