import pytest

from tests.support.production import create_job, create_lines, create_order


@pytest.fixture(autouse=True)
def lines(company):
    return create_lines(company, "Line A", "Line B")


@pytest.fixture
def order(planner_client):
    return create_order(planner_client)


@pytest.fixture
def job(planner_client, order):
    return create_job(planner_client, order, "08:00", "12:00", qty=60)
