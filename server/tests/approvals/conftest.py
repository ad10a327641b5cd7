import pytest

from tests.approvals.builders import create_annual_leave


@pytest.fixture(autouse=True)
def annual_leave(company):
    return create_annual_leave(company)
