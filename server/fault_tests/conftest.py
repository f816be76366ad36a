import pytest

from fault_tests.deployment import run_deployment


@pytest.fixture(scope="session")
def deployment():
    with run_deployment() as running_deployment:
        yield running_deployment
