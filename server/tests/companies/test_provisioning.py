import pytest

from shiftline.approvals.leave_kinds import list_leave_kinds
from shiftline.companies.service import provision_company
from shiftline.core.errors import InvalidFieldError
from shiftline.employees.models import Language
from tests.support.builders import create_employee


def test_new_company_has_the_built_in_apps(app, sign_in):
    company = provision_company("east", "East Plant", "Asia/Tokyo")

    assert sign_in(create_employee(company)).get("/apps").json["items"] != []


@pytest.mark.parametrize(
    ("code", "timezone", "expected_code"),
    [
        (" north ", "Asia/Taipei", "companyCodeTaken"),
        ("east plant", "Asia/Taipei", "invalidCompanyCode"),
        ("east", "Taipei", "invalidTimezone"),
    ],
)
def test_invalid_company_is_refused(company, code, timezone, expected_code):
    with pytest.raises(InvalidFieldError) as error:
        provision_company(code, "East Plant", timezone)

    assert error.value.code == expected_code


def test_chinese_company_has_chinese_leave_kinds(app):
    provision_company("east", "East Plant", "Asia/Taipei", Language.TRADITIONAL_CHINESE)

    assert list_leave_kinds()[0].name == "特休"
