import pytest

from shiftline.employee_import.parser import parse_file
from shiftline.employee_import.planning import StoredEmployee, plan_import
from shiftline.personnel.schemas import EmployeeFields


def build_stored_employee(account, *, active=True, role="employee", **values):
    fields = EmployeeFields(account=account, display_name=account, role=role, **values)
    return StoredEmployee(fields, active, end_date=None)


STORED = {
    "hr": build_stored_employee("hr", role="admin"),
    "lee": build_stored_employee("lee", supervisor_account="hr", employee_number="A1"),
    "kim": build_stored_employee("kim", employee_number="A2"),
    "kim.duplicate": build_stored_employee("kim.duplicate", employee_number="A2"),
    "deactivated": build_stored_employee("deactivated", role="admin", active=False),
}


def plan_rows(*rows):
    content = "\n".join(["Account,Name,Role,Supervisor,Employee number", *rows]).encode()
    return plan_import(parse_file(content), STORED)


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        (["ana,,,"], [(2, "nameRequired")]),
        (["ana,Ana,,", "ANA,Anna,,"], [(3, "duplicateAccount")]),
        (["ana,Ana,,nobody"], [(2, "unknownSupervisor")]),
        (["ana,Ana,,Chih-hao Lee"], [(2, "unknownSupervisor")]),
        (["ana,Ana,,deactivated"], [(2, "inactiveSupervisor")]),
        (["ana,Ana,,ana"], [(2, "supervisorCycle")]),
        (
            ["ana,Ana,,ben", "ben,Ben,,ana", "cho,Cho,,ana"],
            [(2, "supervisorCycle"), (3, "supervisorCycle")],
        ),
        (["hr,,,lee"], [(2, "supervisorCycle")]),
        (["hr,,employee,"], [(2, "lastAdministrator")]),
        (["ana,Ana,,,a1"], [(2, "employeeNumberTaken")]),
        (["hr,,,,A1"], [(2, "employeeNumberTaken")]),
        (
            ["ana,Ana,,,B1", "ben,Ben,,,B1"],
            [(2, "employeeNumberTaken"), (3, "employeeNumberTaken")],
        ),
    ],
)
def test_rule_violation_is_reported_on_its_row(rows, expected):
    assert [(error.row_number, error.code) for error in plan_rows(*rows).errors] == expected


def test_administrator_may_be_replaced_in_one_file():
    assert plan_rows("hr,,employee,", "lee,,admin,").errors == []


def test_supervisor_with_an_invalid_row_is_one_error():
    assert [error.row_number for error in plan_rows("ana,Ana,,ben", "ben,Ben,boss,").errors] == [3]


def test_new_employee_without_a_role_is_an_employee():
    assert plan_rows("ana,Ana,,").rows[0].fields.role == "employee"


def test_employee_number_may_move_to_another_employee_in_one_file():
    assert plan_rows("hr,,,,A1", "lee,,,,A3").errors == []


def test_stored_duplicate_employee_number_does_not_block_an_update():
    assert plan_rows("kim,Kim Park,,,A2").errors == []
