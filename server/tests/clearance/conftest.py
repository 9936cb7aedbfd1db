import pytest

from tests.clearance.driver import ClearanceDriver


@pytest.fixture
def driver(factory):
    return ClearanceDriver(factory)
