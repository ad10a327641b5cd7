import pytest

from tests.attendance.builders import approve_interval, assign_shift, create_punch
from tests.support.builders import create_employee


def get_member_status(supervisor_client):
    [member] = supervisor_client.get("/team").json["members"]
    return member["status"]


@pytest.mark.parametrize(
    ("punches", "expected_status"),
    [
        ([], "notIn"),
        ([("in", "08:55")], "in"),
        ([("in", "09:20")], "late"),
        ([("in", "08:55"), ("out", "10:00")], "out"),
    ],
)
def test_status_follows_the_punches(clock, employee, supervisor_client, punches, expected_status):
    clock.set("2026-06-01T11:00")
    assign_shift(employee, "2026-06-01")
    for kind, time in punches:
        create_punch(employee, kind, f"2026-06-01T{time}")

    assert get_member_status(supervisor_client) == expected_status


def test_member_on_approved_leave_is_on_leave(employee, supervisor_client):
    assign_shift(employee, "2026-06-01")
    approve_interval(employee, "leave", "2026-06-01T09:00", "2026-06-01T18:00")

    assert get_member_status(supervisor_client) == "onLeave"


def test_unrostered_member_has_no_shift(employee, supervisor_client):
    assert get_member_status(supervisor_client) == "noShift"


def test_night_worker_is_present_at_01_00(clock, employee, supervisor_client):
    assign_shift(employee, "2026-06-01", "22:00", "06:00")
    create_punch(employee, "in", "2026-06-01T21:55")
    clock.set("2026-06-02T01:00")

    summary = supervisor_client.get("/team").json["summary"]

    assert (summary["present"], summary["expected"]) == (1, 1)


def test_team_has_only_direct_reports(company, planner, supervisor_client):
    create_employee(company, supervisor=planner)

    assert supervisor_client.get("/team").json["members"] == []


def test_employee_has_no_team(employee_client):
    assert employee_client.get("/team").status_code == 403
