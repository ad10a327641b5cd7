import pytest

from shiftline.core.scope import set_company_scope
from tests.approvals.builders import create_annual_leave


@pytest.fixture(autouse=True)
def annual_leave(company):
    return create_annual_leave(company)


@pytest.fixture(autouse=True)
def company_scope(company):
    set_company_scope(company.id)
