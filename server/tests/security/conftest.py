import pytest

from tests.approvals.builders import assign_day_shifts, create_annual_leave
from tests.support.production import create_lines


@pytest.fixture(autouse=True)
def configured_companies(company, other_company, employee):
    for test_company in (company, other_company):
        create_annual_leave(test_company)
        create_lines(test_company, "Line A")
    assign_day_shifts(employee, "2026-06-01", "2026-06-02")
