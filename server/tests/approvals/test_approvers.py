from uuid import UUID

import pytest

from shiftline.approvals.approvers import move_pending_requests, reassign_request
from shiftline.core.errors import ConflictError, InvalidFieldError
from shiftline.employees.models import Role
from tests.approvals.builders import approve_request, get_request, submit_request
from tests.support.builders import create_employee


@pytest.fixture
def new_supervisor(company):
    return create_employee(company, Role.SUPERVISOR)


@pytest.fixture
def transferred_request(clock, employee, employee_client, new_supervisor):
    request = submit_request(employee_client)
    employee.supervisor_id = new_supervisor.id
    move_pending_requests([employee.id], clock())
    return get_request(employee_client, request)


def test_inactive_supervisor_is_skipped(employee_client, supervisor, new_supervisor):
    supervisor.active, supervisor.supervisor_id = False, new_supervisor.id

    assert submit_request(employee_client)["approverId"] == str(new_supervisor.id)


def test_administrator_decides_when_the_chain_is_a_cycle(
    admin, employee, employee_client, supervisor
):
    supervisor.active, supervisor.supervisor_id = False, employee.id

    assert submit_request(employee_client)["approverId"] == str(admin.id)


def test_fallback_approver_becomes_a_supervisor(admin_client, planner_client):
    submit_request(planner_client)

    assert admin_client.get("/me").json["isSupervisor"] is True


def test_new_supervisor_can_decide_after_a_transfer(sign_in, new_supervisor, transferred_request):
    assert approve_request(sign_in(new_supervisor), transferred_request).status_code == 200


def test_old_supervisor_cannot_decide_after_a_transfer(supervisor_client, transferred_request):
    assert approve_request(supervisor_client, transferred_request).status_code == 403


def test_transfer_adds_a_timeline_event(new_supervisor, transferred_request):
    event = transferred_request["events"][-1]

    assert (event["kind"], event["person"]["id"]) == ("reassigned", str(new_supervisor.id))


def test_transfer_removes_the_notification_of_the_old_supervisor(
    supervisor_client, transferred_request
):
    assert supervisor_client.get("/notifications").json["items"] == []


def test_transfer_leaves_decided_requests(
    clock, employee, employee_client, supervisor, supervisor_client, new_supervisor
):
    request = submit_request(employee_client)
    approve_request(supervisor_client, request)

    employee.supervisor_id = new_supervisor.id
    move_pending_requests([employee.id], clock())

    assert get_request(employee_client, request)["approverId"] == str(supervisor.id)


def test_deactivation_moves_the_requests_of_the_approver(clock, admin, employee_client, supervisor):
    request = submit_request(employee_client)

    supervisor.active = False
    move_pending_requests([supervisor.id], clock())

    assert get_request(employee_client, request)["approverId"] == str(admin.id)


def test_administrator_can_reassign(clock, admin, employee_client, planner, planner_client):
    request = submit_request(employee_client)

    reassign_request(admin, UUID(request["id"]), planner.id, clock())

    assert get_request(planner_client, request)["canDecide"] is True


def test_request_cannot_be_reassigned_to_its_requester(clock, admin, employee, employee_client):
    request = submit_request(employee_client)

    with pytest.raises(InvalidFieldError, match="approverId"):
        reassign_request(admin, UUID(request["id"]), employee.id, clock())


def test_decided_request_cannot_be_reassigned(clock, admin, employee_client, supervisor_client):
    request = submit_request(employee_client)
    approve_request(supervisor_client, request)

    with pytest.raises(ConflictError):
        reassign_request(admin, UUID(request["id"]), admin.id, clock())
