from datetime import date

import pytest
from sqlalchemy import select

from shiftline.attendance.models import Holiday, ShiftAssignment
from shiftline.core.database import db
from tests.approvals.builders import (
    build_shift_leave,
    create_annual_leave,
    get_request,
    submit_request,
)
from tests.attendance.builders import assign_shift
from tests.back_office.roster import assign_range, format_roster, list_assignments
from tests.support.builders import create_employee, save_record
from tests.support.clock import parse_time
from tests.support.sockets import connect_socket, read_topics


def apply_pattern(browser, steps=(), **changes):
    values = {"first_date": "2026-06-01", "last_date": "2026-06-10"}
    for index, (choice, day_count) in enumerate(steps):
        values |= {
            "kind": "rotation",
            f"steps-{index}-shift": choice,
            f"steps-{index}-day_count": day_count,
        }
    return browser.submit("/roster/pattern", **values | changes)


def test_range_is_assigned_to_each_selected_employee(browser, employee, planner, day_shift):
    assign_range(browser, [employee, planner], day_shift, "2026-06-02", "2026-06-04")

    assert [format_roster(employee), format_roster(planner)] == ["DDD", "DDD"]


def test_cell_can_be_changed_to_a_rest_day(browser, employee, day_shift):
    assign_range(browser, [employee], day_shift, "2026-06-02", "2026-06-04")

    assign_range(browser, [employee], None, "2026-06-03")

    assert format_roster(employee) == "D-D"


def test_assignment_is_in_the_companys_time_zone(browser, employee, night_shift):
    assign_range(browser, [employee], night_shift, "2026-06-02")

    assert list_assignments(employee)[0].ends_at == parse_time("2026-06-03T09:00")


def test_change_reaches_the_phone(browser, employee, employee_client, day_shift):
    socket = connect_socket(employee_client)

    assign_range(browser, [employee], day_shift, "2026-06-01")

    assert "today" in read_topics(socket)


def test_change_recalculates_leave(browser, company, employee, employee_client, day_shift):
    create_annual_leave(company)
    assign_range(browser, [employee], day_shift, "2026-06-02", "2026-06-05")
    request = submit_request(employee_client, build_shift_leave("2026-06-02", "2026-06-04"))

    assign_range(browser, [employee], None, "2026-06-03")

    assert get_request(employee_client, request)["durationMinutes"] == 2 * 540


def test_weekly_pattern_follows_the_weekdays(browser, employee, day_shift):
    apply_pattern(browser, first_date="2026-06-04")

    assert format_roster(employee) == "DD--DDD"


def test_pattern_at_the_end_of_a_month_suggests_the_next_month_too(
    browser, clock, admin, day_shift
):
    clock.set("2026-06-30T09:00")
    browser.sign_in(admin)

    fields = browser.get("/roster/pattern").document.select("#first_date, #last_date")

    assert [field["value"] for field in fields] == ["2026-06-30", "2026-07-31"]


def test_rotation_repeats(browser, employee, day_shift, night_shift):
    apply_pattern(browser, [(day_shift.id, 2), (night_shift.id, 2), ("rest", 4)])

    assert format_roster(employee) == "DDNN----DD"


def test_rotation_can_start_in_the_middle(browser, employee, day_shift, night_shift):
    apply_pattern(browser, [(day_shift.id, 2), (night_shift.id, 2), ("rest", 4)], first_cycle_day=3)

    assert format_roster(employee) == "NN----DDNN"


def test_empty_rotation_is_refused(browser, day_shift):
    assert apply_pattern(browser, kind="rotation").errors == [
        "Choose a shift for at least one step."
    ]


@pytest.mark.parametrize(("skip_holidays", "expected"), [("y", "D-DDD--DDD"), ("", "DDDDD--DDD")])
def test_holidays_are_skipped_on_request(
    browser, company, employee, day_shift, skip_holidays, expected
):
    save_record(Holiday(company_id=company.id, date=date(2026, 6, 2), name="Founding Day"))

    apply_pattern(browser, skip_holidays=skip_holidays)

    assert format_roster(employee) == expected


def test_pattern_covers_only_the_days_of_employment(browser, company, day_shift):
    temporary_worker = create_employee(
        company, hire_date=date(2026, 6, 4), end_date=date(2026, 6, 8)
    )

    apply_pattern(browser)

    assert format_roster(temporary_worker) == "DD--D"


def test_pattern_for_everyone_leaves_out_another_company(browser, other_company, day_shift):
    foreign_employee = create_employee(other_company)

    apply_pattern(browser)

    assert format_roster(foreign_employee) == ""


@pytest.mark.parametrize(
    "audience",
    [
        {"audience": "department", "department": "Paint"},
        {"audience": "team", "supervisor_account": "lee"},
        {"audience": "accounts", "accounts": "ANA,\r\nlee"},
    ],
)
def test_pattern_applies_only_to_its_audience(browser, company, day_shift, audience):
    leader = create_employee(company, account="lee", department="Paint")
    member = create_employee(company, account="ana", department="Paint", supervisor=leader)

    apply_pattern(browser, **audience)

    assert set(db.session.scalars(select(ShiftAssignment.employee_id))) == {leader.id, member.id}


def test_unknown_account_is_named(browser, day_shift):
    page = apply_pattern(browser, audience="accounts", accounts="nobody")

    assert page.errors == ["Nobody has the account “nobody”."]


def test_overlap_inside_a_pattern_stores_nothing(browser, employee, day_shift, night_shift):
    apply_pattern(browser, [(night_shift.id, 1), (day_shift.id, 1)])

    assert format_roster(employee) == ""


@pytest.mark.parametrize("is_night_first", [True, False])
def test_overlap_with_a_stored_day_is_refused(
    browser, employee, day_shift, night_shift, is_night_first
):
    edits = [(night_shift, "2026-06-02"), (day_shift, "2026-06-03")]
    first_edit, second_edit = edits if is_night_first else reversed(edits)
    assign_range(browser, [employee], *first_edit)

    page = assign_range(browser, [employee], *second_edit)

    assert "Night on 2 Jun 2026 would overlap" in page.errors[0]


def test_shifts_that_touch_do_not_overlap(browser, employee, night_shift):
    assign_shift(employee, "2026-06-03", "09:00", "18:00")

    assert assign_range(browser, [employee], night_shift, "2026-06-02").errors == []


def test_grid_marks_approved_leave(browser, company, employee, employee_client, supervisor_client):
    create_annual_leave(company)
    assign_shift(employee, "2026-06-02", name="Day")
    request = submit_request(employee_client, build_shift_leave("2026-06-02", "2026-06-02"))
    supervisor_client.post(f"/requests/{request['id']}/decision", json={"status": "approved"})

    [cell] = browser.get("/roster").document.select("td.has-leave")

    assert cell["aria-label"] == "Day, Approved leave"
