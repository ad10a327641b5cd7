import pytest

from tests.support.production import create_lines, create_order


@pytest.fixture(autouse=True)
def lines(company):
    return create_lines(company, "Line A", "Line B")


@pytest.fixture
def order(planner_client):
    return create_order(planner_client)
