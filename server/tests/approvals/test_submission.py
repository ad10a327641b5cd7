from uuid import uuid4

import pytest

from shiftline.employees.models import Role
from tests.approvals.builders import (
    approve_request,
    assign_day_shifts,
    build_exact_leave,
    build_missed_punch,
    build_overtime,
    build_shift_leave,
    format_time,
    get_field_error,
    reject_request,
    submit_request,
)
from tests.attendance.builders import assign_shift
from tests.support.builders import create_employee
from tests.support.client import run_concurrently


def test_new_request_is_pending_with_the_supervisor(employee_client, supervisor):
    request = submit_request(employee_client, build_overtime(reason=" Rush order "))

    assert request["status"] == "pending"
    assert request["approverId"] == str(supervisor.id)
    assert (request["durationMinutes"], request["reason"]) == (180, "Rush order")


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        (build_overtime(end="2026-06-01T18:00"), ("end", "endNotAfterStart")),
        (build_overtime(end="2026-06-02T06:01"), ("end", "overtimeTooLong")),
        (build_overtime(reason="x" * 1001), ("reason", "stringTooLong")),
        (build_overtime(reason="a\0b"), ("reason", "nulCharacter")),
        ({"type": "overtime"}, ("start", "missing")),
        (build_missed_punch(time="2026-06-01T09:01"), ("start", "punchInFuture")),
        (build_missed_punch(workDate="2026-05-01"), ("start", "punchOutsideWorkDate")),
        (build_missed_punch(punchKind=None), ("punchKind", "missing")),
        (build_exact_leave("2026-06-02T12:00", "2026-06-02T11:00"), ("end", "endNotAfterStart")),
        (build_shift_leave("2026-06-03", "2026-06-02"), ("lastWorkDate", "endNotAfterStart")),
        (build_shift_leave("2026-06-02", "2027-06-03"), ("lastWorkDate", "leaveTooLong")),
        (build_shift_leave("2026-06-02", leaveKind="Nap"), ("leaveKind", "unknownLeaveKind")),
    ],
)
def test_invalid_request_names_its_field(employee_client, body, expected_error):
    assert get_field_error(employee_client.post("/requests", json=body)) == expected_error


def test_shift_leave_on_rest_days_is_refused(employee, employee_client):
    assign_day_shifts(employee, "2026-06-08")

    response = employee_client.post("/requests", json=build_shift_leave("2026-06-06", "2026-06-07"))

    assert get_field_error(response) == ("workDate", "noShiftInPeriod")


def test_leave_kind_may_omit_the_word_leave(employee_client):
    request = submit_request(employee_client, build_shift_leave("2026-06-02", leaveKind="annual"))

    assert request["leaveKind"] == "Annual leave"


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "leave", "leaveKind": "Annual leave"},
        {"type": "missedPunch", "punchKind": "out"},
        {"type": "overtime"},
    ],
)
def test_fields_of_other_types_may_be_null(employee_client, fields):
    body = build_overtime("2026-05-29T17:00", "2026-05-29T18:00", leaveKind=None, punchKind=None)

    assert employee_client.post("/requests", json=body | fields).status_code == 201


def test_overtime_may_last_exactly_12_hours(employee_client):
    request = submit_request(employee_client, build_overtime(end="2026-06-02T06:00"))

    assert request["durationMinutes"] == 720


def test_missed_punch_ends_at_its_start(employee_client):
    body = build_missed_punch(end=format_time("2026-05-29T19:00"))

    assert submit_request(employee_client, body)["end"] == body["start"]


def test_missed_out_of_a_night_shift_gets_the_date_of_the_shift(employee, employee_client):
    assign_shift(employee, "2026-05-29", "22:00", "06:00")

    request = submit_request(employee_client, build_missed_punch("out", "2026-05-30T06:05"))

    assert request["workDate"] == "2026-05-29"


def test_overlap_names_the_existing_request(employee_client):
    existing = submit_request(employee_client)

    response = employee_client.post(
        "/requests", json=build_overtime("2026-06-01T20:59", "2026-06-01T22:00")
    )

    assert get_field_error(response) == ("start", "requestOverlap")
    assert response.json["params"]["requestId"] == existing["id"]


def test_approved_leave_blocks_overlapping_leave(employee, employee_client, supervisor_client):
    assign_day_shifts(employee, "2026-06-02", "2026-06-03")
    existing = submit_request(employee_client, build_shift_leave("2026-06-02", "2026-06-03"))
    approve_request(supervisor_client, existing)

    response = employee_client.post("/requests", json=build_shift_leave("2026-06-03"))

    assert get_field_error(response) == ("workDate", "requestOverlap")


def test_adjacent_requests_do_not_overlap(employee_client):
    submit_request(employee_client)

    body = build_overtime("2026-06-01T21:00", "2026-06-01T22:00")

    assert employee_client.post("/requests", json=body).status_code == 201


def test_rejected_request_can_be_filed_again(employee_client, supervisor_client):
    reject_request(supervisor_client, submit_request(employee_client))

    assert employee_client.post("/requests", json=build_overtime()).status_code == 201


def test_second_pending_missed_punch_of_a_date_and_kind_is_refused(employee_client):
    submit_request(employee_client, build_missed_punch("out", "2026-05-29T18:00"))

    response = employee_client.post("/requests", json=build_missed_punch("out", "2026-05-29T18:30"))

    assert get_field_error(response) == ("start", "requestOverlap")


def test_missed_in_and_out_of_one_date_can_both_be_pending(employee_client):
    submit_request(employee_client, build_missed_punch("out", "2026-05-29T18:00"))

    body = build_missed_punch("in", "2026-05-29T09:00")

    assert employee_client.post("/requests", json=body).status_code == 201


def test_concurrent_overlapping_submissions_store_one(employee_client):
    responses = run_concurrently(
        10, lambda _: employee_client.post("/requests", json=build_overtime())
    )

    assert sorted(response.status_code for response in responses) == [201] + [422] * 9


def test_repeated_submission_with_one_key_returns_the_first_request(employee_client):
    def submit_with_key():
        headers = {"Idempotency-Key": "key"}
        return employee_client.post("/requests", json=build_overtime(), headers=headers).json["id"]

    assert submit_with_key() == submit_with_key()


def test_assistant_draft_is_submitted_once(employee_client):
    body = build_overtime(assistantMessageId=str(uuid4()))
    submit_request(employee_client, body)

    response = employee_client.post("/requests", json=body)

    assert (response.status_code, response.json["code"]) == (409, "draftAlreadySubmitted")


def test_request_without_an_approver_is_refused(company, sign_in):
    only_admin = create_employee(company, Role.ADMIN)

    response = sign_in(only_admin).post("/requests", json=build_overtime())

    assert (response.status_code, response.json["code"]) == (422, "noApprover")
