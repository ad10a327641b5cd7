import pytest

from shiftline.core.scope import set_company_scope
from shiftline.employees.models import Company


@pytest.fixture
def company_scope(company: Company) -> None:
    set_company_scope(company.id)
