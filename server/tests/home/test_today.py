import pytest

from shiftline.apps.service import create_built_in_apps
from tests.attendance.builders import approve_interval, assign_shift, create_punch
from tests.support.builders import create_employee

TODAY = "2026-06-01"


def get_today(client):
    return client.get("/home/today").json


@pytest.fixture
def add_member(company, supervisor):
    def add_rostered_member(start="09:00", end="18:00", **overrides):
        member = create_employee(company, supervisor=supervisor, **overrides)
        assign_shift(member, TODAY, start, end)
        return member

    return add_rostered_member


def test_clock_in_after_the_grace_period_is_late(employee, employee_client, clock):
    assign_shift(employee, TODAY)
    clock.set(f"{TODAY}T09:07")

    employee_client.post("/punches", json={"kind": "in", "deviceTime": clock().isoformat()})

    today = get_today(employee_client)
    assert (today["clockStatus"], today["day"]["anomalies"]) == ("in", ["late"])


def test_rest_day_shows_the_next_shift(employee, employee_client):
    assign_shift(employee, "2026-06-15")

    today = get_today(employee_client)

    assert (today["shift"], today["nextShift"]["date"]) == (None, "2026-06-15")


def test_today_includes_the_app_grid(company, employee_client):
    create_built_in_apps(company)

    assert get_today(employee_client)["apps"] == employee_client.get("/apps").json["items"] != []


def test_today_omits_the_apps_of_another_company(other_company, employee_client):
    create_built_in_apps(other_company)

    assert get_today(employee_client)["apps"] == []


def test_shift_more_than_14_days_ahead_is_not_the_next_shift(employee, employee_client):
    assign_shift(employee, "2026-06-16")

    assert get_today(employee_client)["nextShift"] is None


def test_employee_has_no_team(employee_client):
    assert get_today(employee_client)["team"] is None


def test_team_count_leaves_out_members_without_a_shift(employee, add_member, supervisor_client):
    create_punch(employee, "in", f"{TODAY}T08:50")
    create_punch(add_member(), "in", f"{TODAY}T08:50")
    create_punch(add_member(), "in", f"{TODAY}T08:55")
    add_member()

    team = get_today(supervisor_client)["team"]

    assert team == {"present": 2, "expected": 3, "notIn": 1, "onLeave": []}


def test_member_on_leave_is_expected_and_named(add_member, supervisor_client):
    approve_interval(add_member(display_name="Kai"), "leave", f"{TODAY}T09:00", f"{TODAY}T18:00")

    team = get_today(supervisor_client)["team"]

    assert team == {"present": 0, "expected": 1, "notIn": 0, "onLeave": ["Kai"]}


def test_night_worker_is_present_after_midnight(add_member, supervisor_client, clock):
    create_punch(add_member("22:00", "06:00"), "in", f"{TODAY}T21:55")
    clock.set("2026-06-02T01:00")

    assert get_today(supervisor_client)["team"]["present"] == 1


def test_inactive_member_is_not_expected(add_member, supervisor_client):
    add_member(active=False)

    assert get_today(supervisor_client)["team"]["expected"] == 0


def test_supervisors_today_uses_2_statements(add_member, supervisor_client, statements):
    for _ in range(20):
        create_punch(add_member(), "in", f"{TODAY}T08:50")

    get_today(supervisor_client)

    assert len(statements) == 2


def test_last_punch_can_be_three_days_old(employee, employee_client):
    punch = create_punch(employee, "out", "2026-05-29T18:00")

    assert get_today(employee_client)["lastPunch"]["id"] == str(punch.id)
