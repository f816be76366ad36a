import shutil
from uuid import uuid4

import pytest
import time_machine
from hypothesis import settings
from redis import Redis

from baari.core.rate_limits import limiter
from tests.support import environment, factories
from tests.support.clients import create_role_client

settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def database():
    environment.create_database()
    environment.get_app()
    yield
    environment.drop_database()
    shutil.rmtree(environment.MEDIA_DIRECTORY, ignore_errors=True)


@pytest.fixture(autouse=True)
def rate_limits(database):
    limiter.reset()


@pytest.fixture(autouse=True)
def clock():
    """Frozen at 10:00 IST on `TODAY`. A module that starts other processes overrides it."""
    frozen_timestamp = factories.parse_ist("10:00").timestamp()
    with time_machine.travel(frozen_timestamp, tick=False) as traveller:
        yield traveller


@pytest.fixture
def clinic():
    return factories.create_clinic()


@pytest.fixture
def doctor(clinic):
    return factories.create_doctor(clinic)


@pytest.fixture
def patient(clinic):
    return factories.create_patient(clinic)


@pytest.fixture
def appointment(doctor):
    return factories.create_appointment(doctor)


@pytest.fixture
def admin_client(clinic):
    return create_role_client(clinic, "admin")


@pytest.fixture
def desk_client(clinic):
    return create_role_client(clinic, "frontdesk")


@pytest.fixture
def task_queue():
    """A queue on the real Redis that no other worker consumes."""
    name = f"baari_test_{uuid4().hex}"
    yield name
    with Redis.from_url(environment.REDIS_URL) as redis:
        redis.delete(name, f"_kombu.binding.{name}")
