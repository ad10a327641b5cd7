"""Runs cases.json. A date that a case does not list has no punch and no anomaly."""

import json
from datetime import date, timedelta
from pathlib import Path

import pytest

from shiftline.attendance.rules.days import calculate_days
from shiftline.attendance.service import list_days, load_clock_state
from shiftline.attendance.team import list_team_members
from tests.attendance.builders import (
    approve_interval,
    assign_shift,
    build_shift,
    build_timesheet,
    create_punch,
)
from tests.support.builders import create_company, create_employee
from tests.support.clock import parse_time

CASES = json.loads((Path(__file__).parent / "cases.json").read_text(encoding="utf-8"))
MARGIN = timedelta(days=7)

each_case = pytest.mark.parametrize("case", CASES, ids=[case["id"] for case in CASES])


def get_shift_options(shift):
    has_break = shift.get("breakStart") is not None
    return {
        "start": shift["start"],
        "end": shift["end"],
        "grace_minutes": shift["graceMinutes"],
        "break_times": (shift["breakStart"], shift["breakEnd"]) if has_break else None,
    }


def get_date_range(case):
    dates = [date.fromisoformat(day["date"]) for day in case["expected"]]
    return min(dates) - MARGIN, max(dates) + MARGIN


def assert_days_match(days, case):
    expected = {day.date.isoformat(): (None, None, set()) for day in days} | {
        day["date"]: (
            day["inAt"] and parse_time(day["inAt"]),
            day["outAt"] and parse_time(day["outAt"]),
            set(day["anomalies"]),
        )
        for day in case["expected"]
    }
    actual = {day.date.isoformat(): (day.in_at, day.out_at, set(day.anomalies)) for day in days}
    assert actual == expected


@each_case
def test_rules_give_the_expected_days(case):
    timesheet = build_timesheet(
        shifts={shift["date"]: build_shift(**get_shift_options(shift)) for shift in case["shifts"]},
        punches=[(punch["kind"], punch["timestamp"]) for punch in case["punches"]],
        leaves=[(leave["start"], leave["end"]) for leave in case["leaves"]],
        timezone=case["timezone"],
    )

    days = calculate_days(timesheet, *get_date_range(case), parse_time(case["now"]))

    assert_days_match(days, case)


def store_employee(case):
    """Store the case's records for an employee who has a supervisor."""
    company = create_company(timezone=case["timezone"])
    employee = create_employee(company, supervisor=create_employee(company))
    for shift in case["shifts"]:
        assign_shift(employee, shift["date"], **get_shift_options(shift))
    for punch in case["punches"]:
        create_punch(employee, punch["kind"], punch["timestamp"])
    for leave in case["leaves"]:
        approve_interval(employee, "leave", leave["start"], leave["end"])
    return employee


@each_case
def test_stored_records_give_the_expected_days_when_loaded_one_at_a_time(app, case):
    employee = store_employee(case)

    dates = [date.fromisoformat(day["date"]) for day in case["expected"]]
    days = [list_days(employee, day, day, parse_time(case["now"]))[0] for day in dates]

    assert_days_match(days, case)


@each_case
def test_supervisor_sees_the_same_current_day_as_the_employee(app, case):
    employee = store_employee(case)
    times = [parse_time(case["now"]) + timedelta(hours=hours) for hours in range(-24, 25, 6)]

    team_days = [list_team_members(employee.supervisor, now)[0].day for now in times]

    assert team_days == [load_clock_state(employee, now).day for now in times]
