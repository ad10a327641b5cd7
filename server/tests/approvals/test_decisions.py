import pytest
from sqlalchemy import select

from shiftline.attendance.models import Punch
from shiftline.core.database import db
from shiftline.employees.models import Role
from tests.approvals.builders import (
    approve_request,
    assign_day_shifts,
    build_exact_leave,
    build_missed_punch,
    build_overtime,
    build_shift_leave,
    format_time,
    get_day,
    get_field_error,
    get_request,
    reject_request,
    submit_request,
    withdraw_request,
)
from tests.attendance.builders import assign_shift, create_punch
from tests.support.builders import create_employee
from tests.support.client import run_concurrently


@pytest.fixture
def pending_request(employee_client):
    return submit_request(employee_client)


def test_timeline_records_each_step(employee, supervisor, supervisor_client, pending_request):
    supervisor_client.post(f"/requests/{pending_request['id']}/read")

    events = approve_request(supervisor_client, pending_request).json["events"]

    assert [(event["kind"], event["person"]["id"]) for event in events] == [
        ("submitted", str(employee.id)),
        ("seen", str(supervisor.id)),
        ("approved", str(supervisor.id)),
    ]


def test_requester_sees_the_reject_reason(employee_client, supervisor_client, pending_request):
    reject_request(supervisor_client, pending_request, "No backlog")

    request = get_request(employee_client, pending_request)

    assert (request["status"], request["rejectReason"]) == ("rejected", "No backlog")


@pytest.mark.parametrize("reason", [None, "", " \n"])
def test_rejection_needs_a_reason(supervisor_client, pending_request, reason):
    response = reject_request(supervisor_client, pending_request, reason)

    assert get_field_error(response) == ("rejectReason", "rejectReasonRequired")


def test_requester_can_withdraw(employee_client, pending_request):
    assert withdraw_request(employee_client, pending_request).json["status"] == "withdrawn"


def test_approver_cannot_withdraw(supervisor_client, pending_request):
    assert withdraw_request(supervisor_client, pending_request).status_code == 403


def test_supervisor_cannot_decide_their_own_request(admin, supervisor_client):
    response = approve_request(supervisor_client, submit_request(supervisor_client))

    assert (response.status_code, response.json["code"]) == (403, "ownRequest")


@pytest.mark.parametrize("role", [Role.SUPERVISOR, Role.ADMIN])
def test_only_the_approver_can_decide(company, sign_in, pending_request, role):
    response = approve_request(sign_in(create_employee(company, role)), pending_request)

    assert (response.status_code, response.json["code"]) == (403, "notApprover")


def test_colleague_cannot_read_a_request(planner_client, pending_request):
    assert get_request(planner_client, pending_request)["code"] == "forbidden"


def test_other_company_does_not_find_a_request(other_company, sign_in, pending_request):
    client = sign_in(create_employee(other_company, Role.ADMIN))

    assert get_request(client, pending_request)["code"] == "notFound"


def test_decided_request_cannot_be_decided_again(supervisor_client, pending_request):
    approve_request(supervisor_client, pending_request)

    assert reject_request(supervisor_client, pending_request).status_code == 409


def test_decided_request_cannot_be_withdrawn(employee_client, supervisor_client, pending_request):
    approve_request(supervisor_client, pending_request)

    assert withdraw_request(employee_client, pending_request).status_code == 409


def test_20_simultaneous_changes_give_one_outcome(employee_client, supervisor_client):
    request = submit_request(employee_client, build_missed_punch())
    changes = [
        lambda: approve_request(supervisor_client, request),
        lambda: approve_request(supervisor_client, request),
        lambda: reject_request(supervisor_client, request),
        lambda: withdraw_request(employee_client, request),
    ]

    responses = run_concurrently(20, lambda index: changes[index % len(changes)]())

    assert sorted(response.status_code for response in responses) == [200] + [409] * 19
    [status] = [response.json["status"] for response in responses if response.status_code == 200]
    assert get_request(employee_client, request)["status"] == status
    assert len(db.session.scalars(select(Punch)).all()) == (1 if status == "approved" else 0)


def test_20_simultaneous_approvals_create_one_punch(employee_client, supervisor_client):
    request = submit_request(employee_client, build_missed_punch())

    run_concurrently(20, lambda _: approve_request(supervisor_client, request))

    assert len(db.session.scalars(select(Punch)).all()) == 1


def test_approved_missed_punch_has_the_claimed_time(employee_client, supervisor_client):
    request = submit_request(employee_client, build_missed_punch("out", "2026-05-29T18:05"))
    approve_request(supervisor_client, request)

    [punch] = get_day(employee_client, "2026-05-29")["punches"]

    assert (punch["source"], punch["serverTime"]) == ("request", format_time("2026-05-29T18:05"))


def test_approved_missed_in_turns_missing_into_late(employee, employee_client, supervisor_client):
    assign_shift(employee, "2026-05-29", "08:00", "17:00")
    create_punch(employee, "out", "2026-05-29T17:00")
    request = submit_request(employee_client, build_missed_punch("in", "2026-05-29T09:00"))
    assert get_day(employee_client, "2026-05-29")["anomalies"] == ["missingIn"]

    approve_request(supervisor_client, request)

    assert get_day(employee_client, "2026-05-29")["anomalies"] == ["late"]


def test_leave_until_13_00_excuses_an_in_at_13_00(employee, employee_client, supervisor_client):
    assign_shift(employee, "2026-05-29", "09:00", "18:00")
    create_punch(employee, "in", "2026-05-29T13:00")
    create_punch(employee, "out", "2026-05-29T18:00")
    body = build_exact_leave("2026-05-29T09:00", "2026-05-29T13:00")
    request = submit_request(employee_client, body)
    assert get_day(employee_client, "2026-05-29")["anomalies"] == ["late"]

    approve_request(supervisor_client, request)

    assert get_day(employee_client, "2026-05-29")["anomalies"] == []


def test_approved_overtime_shows_in_attendance(employee_client, supervisor_client, pending_request):
    approve_request(supervisor_client, pending_request)

    assert get_day(employee_client, "2026-06-01")["overtimeMinutes"] == 180


def test_approver_sees_the_punches_of_the_day(employee, employee_client, supervisor_client):
    create_punch(employee, "in", "2026-05-29T08:55")

    request = get_request(supervisor_client, submit_request(employee_client, build_missed_punch()))

    assert request["day"]["inAt"] == format_time("2026-05-29T08:55")


@pytest.fixture
def teammate(company, supervisor, sign_in):
    """Has pending leave on 2026-06-03."""
    teammate = create_employee(company, supervisor=supervisor)
    assign_day_shifts(teammate, "2026-06-03")
    submit_request(sign_in(teammate), build_shift_leave("2026-06-03"))
    return teammate


@pytest.mark.parametrize(("last_date", "is_listed"), [("2026-06-03", True), ("2026-06-02", False)])
def test_approver_sees_who_else_is_away(
    employee_client, supervisor_client, teammate, last_date, is_listed
):
    request = submit_request(employee_client, build_shift_leave("2026-06-02", last_date))

    teammate_leave = get_request(supervisor_client, request)["teammateLeave"]

    expected_ids = [str(teammate.id)] if is_listed else []
    assert [leave["employee"]["id"] for leave in teammate_leave] == expected_ids


def test_requester_does_not_see_the_leave_of_teammates(employee_client, teammate):
    assert submit_request(employee_client, build_shift_leave("2026-06-03"))["teammateLeave"] is None


def test_decided_request_omits_the_leave_of_teammates(employee_client, supervisor_client, teammate):
    request = submit_request(employee_client, build_shift_leave("2026-06-09"))

    assert approve_request(supervisor_client, request).json["teammateLeave"] is None


def test_overtime_after_midnight_stays_on_the_date_of_its_in(
    employee, employee_client, supervisor_client
):
    create_punch(employee, "in", "2026-05-30T23:30")
    body = build_overtime("2026-05-31T00:00", "2026-05-31T04:00")

    approve_request(supervisor_client, submit_request(employee_client, body))

    assert get_day(employee_client, "2026-05-30")["overtimeMinutes"] == 240
