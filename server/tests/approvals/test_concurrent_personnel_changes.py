"""The test's transaction stays open while a second one runs, so the order is deterministic."""

from uuid import UUID

import pytest
from sqlalchemy import select

from shiftline.approvals import submission
from shiftline.approvals.approvers import reassign_request
from shiftline.approvals.models import EmployeeRequest
from shiftline.approvals.schemas import RequestBody
from shiftline.core.database import db
from shiftline.core.errors import InvalidFieldError
from shiftline.core.scope import get_record
from shiftline.employees.models import Employee, Role
from shiftline.employees.service import lock_company
from shiftline.personnel.schemas import EmployeeInput
from shiftline.personnel.service import (
    deactivate_employee,
    describe_employee,
    transfer_team,
    update_employee,
)
from tests.approvals.builders import build_overtime, submit_request
from tests.support.builders import create_employee
from tests.support.transactions import run_in_second_transaction


def get_approver_id() -> UUID:
    return db.session.scalars(select(EmployeeRequest.approver_id)).one()


@pytest.fixture
def submit_overtime(clock, employee):
    employee_id, body = employee.id, RequestBody.model_validate(build_overtime())
    return lambda: submission.submit_request(get_record(Employee, employee_id), body, clock())


@pytest.fixture
def deactivate_supervisor(clock, supervisor):
    supervisor_id = supervisor.id
    return lambda: deactivate_employee(get_record(Employee, supervisor_id), clock())


@pytest.fixture
def manager(company):
    return create_employee(company, Role.SUPERVISOR)


@pytest.fixture
def transfer_inactive_supervisor(clock, admin, manager, supervisor):
    """Changes the employee's approver from the administrator to the manager."""
    deactivate_employee(supervisor, clock())
    db.session.commit()
    supervisor_id = supervisor.id
    values = describe_employee(supervisor) | {"supervisor_account": manager.account}
    del values["active"]
    employee_input = EmployeeInput(**values)
    return lambda: update_employee(get_record(Employee, supervisor_id), employee_input, clock())


def test_submission_during_a_deactivation_skips_that_approver(
    app, admin, deactivate_supervisor, submit_overtime
):
    deactivate_supervisor()

    run_in_second_transaction(app, submit_overtime)

    assert get_approver_id() == admin.id


def test_deactivation_during_a_submission_moves_that_request(
    app, admin, supervisor, deactivate_supervisor, submit_overtime
):
    # Otherwise the submission updates the supervisor's row, which also locks it.
    supervisor.has_assigned_requests = True
    db.session.commit()
    submit_overtime()

    run_in_second_transaction(app, deactivate_supervisor)

    assert get_approver_id() == admin.id


def test_submission_during_a_transfer_follows_the_new_chain(
    app, manager, submit_overtime, transfer_inactive_supervisor
):
    transfer_inactive_supervisor()

    run_in_second_transaction(app, submit_overtime)

    assert get_approver_id() == manager.id


def test_transfer_during_a_submission_moves_that_request(
    app, manager, submit_overtime, transfer_inactive_supervisor
):
    submit_overtime()

    run_in_second_transaction(app, transfer_inactive_supervisor)

    assert get_approver_id() == manager.id


def test_reassignment_during_the_deactivation_of_the_new_approver_is_refused(
    app, clock, admin, employee_client, manager
):
    request_id = UUID(submit_request(employee_client)["id"])
    admin_id, manager_id = admin.id, manager.id
    deactivate_employee(manager, clock())

    with pytest.raises(InvalidFieldError, match="approverId"):
        run_in_second_transaction(
            app,
            lambda: reassign_request(
                get_record(Employee, admin_id), request_id, manager_id, clock()
            ),
        )


def test_submission_that_changes_the_language_does_not_deadlock_with_a_transfer(
    app, clock, employee, employee_client, supervisor, manager
):
    headers = {"Accept-Language": "zh-Hant"}
    lock_company()

    response = run_in_second_transaction(
        app,
        lambda: employee_client.post("/requests", json=build_overtime(), headers=headers),
        before_commit=lambda: transfer_team(supervisor, manager, clock()),
    )

    assert response.status_code == 201
