"""Submits every form with each field set to each invalid value."""

import re

import pytest

from tests.back_office.browser import read_form_values

INVALID_VALUES = ["", "\0", "-1", "1e999", "sNaN", "9" * 30, "0001-01-01", "9999-12-31T23:59", "%s"]


@pytest.mark.usefixtures("day_shift")
@pytest.mark.parametrize(
    ("path", "valid_values"),
    [
        ("/apps/new", {"title": "Canteen", "url": "https://canteen.example.com/"}),
        ("/attendance/{employee_id}/2026-06-01", {"reason": "Forgot"}),
        ("/company", {}),
        ("/employees/{employee_id}", {}),
        ("/holidays/new", {"name": "Founding Day", "date": "2026-06-02"}),
        ("/leave-kinds/new", {"name": "Study leave"}),
        ("/lines/new", {"name": "Line A"}),
        ("/roster/pattern", {}),
        ("/shifts/new", {"name": "Night", "start": "22:00", "end": "06:00"}),
        ("/templates/new", {"name": "Packing list"}),
    ],
)
def test_invalid_value_is_never_a_server_error(browser, employee, path, valid_values):
    path = path.format(employee_id=employee.id)
    form = browser.get(path).document.select_one("main form:is(.card, .stack)")
    values = read_form_values(form) | valid_values
    # Of the repeated weekday and step fields, the first one is enough.
    names = [name for name in values if not re.search("csrf_token|-[1-9]", name)]

    def get_status(name, value):
        return browser.client.post(f"/admin{path}", data=values | {name: value}).status_code

    failures = [
        (name, value)
        for name in names
        for value in INVALID_VALUES
        if get_status(name, value) not in (200, 303)
    ]

    assert failures == []
