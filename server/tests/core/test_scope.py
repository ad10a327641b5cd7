import gc
import weakref

import pytest
from sqlalchemy import delete, func, select, update
from sqlalchemy.exc import StatementError
from sqlalchemy.orm import aliased

from shiftline.core.database import db
from shiftline.core.errors import NotFoundError
from shiftline.core.scope import get_record, set_company_scope
from shiftline.employees.models import Employee, Role
from tests.support.builders import PASSWORD_HASH, create_employee, save_record

SELECT_EMPLOYEE_IDS = select(Employee.id)


@pytest.fixture
def outsider(company, other_company):
    """The only employee. The session is scoped to the other company."""
    employee = create_employee(other_company)
    set_company_scope(company.id)
    return employee


@pytest.mark.parametrize(
    "statement",
    [
        select(Employee),
        select(Employee.account),
        select(aliased(Employee).account),
        select(select(Employee.account).subquery()),
        select(Employee.account).union_all(select(Employee.display_name)),
        select(func.max(Employee.account)).having(func.count() > 0),
        update(Employee).values(active=False).returning(Employee.id),
        delete(Employee).returning(Employee.id),
    ],
)
def test_statement_skips_another_company(outsider, statement):
    assert db.session.execute(statement).all() == []


def test_reused_statement_follows_the_current_scope(outsider, other_company):
    db.session.execute(SELECT_EMPLOYEE_IDS)

    set_company_scope(other_company.id)

    assert db.session.scalars(SELECT_EMPLOYEE_IDS).all() == [outsider.id]


def test_record_of_another_company_is_not_found_even_when_already_loaded(outsider):
    with pytest.raises(NotFoundError):
        get_record(Employee, outsider.id)


def test_insert_defaults_to_the_scope(company):
    set_company_scope(company.id)

    employee = save_record(
        Employee(account="new", display_name="New", role=Role.EMPLOYEE, password_hash=PASSWORD_HASH)
    )

    assert employee.company_id == company.id


def test_scoped_copy_does_not_keep_its_statement_alive(outsider):
    statement = select(Employee).where(Employee.account == "temporary")
    db.session.execute(statement)
    db.session.execute(statement.where(Employee.active))
    reference = weakref.ref(statement)

    del statement
    gc.collect()

    assert reference() is None


def test_request_cannot_read_company_rows_before_authentication(app, employee):
    with app.app_context(), app.test_request_context("/health"):
        app.preprocess_request()

        with pytest.raises(StatementError, match="company_id is not set"):
            db.session.execute(SELECT_EMPLOYEE_IDS)
