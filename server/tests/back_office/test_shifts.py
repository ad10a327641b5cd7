import pytest
from sqlalchemy import select

from shiftline.attendance.models import Shift
from shiftline.core.database import db
from tests.attendance.builders import assign_shift
from tests.back_office.roster import assign_range, format_roster


def test_shift_edit_changes_only_days_that_have_not_started(browser, employee, day_shift):
    assign_range(browser, [employee], day_shift, "2026-05-31", "2026-06-02")

    browser.submit(f"/shifts/{day_shift.id}", name="Morning", start="07:00")

    assert format_roster(employee) == "DDM"


def test_shift_edit_that_causes_an_overlap_is_refused(browser, employee, night_shift):
    assign_shift(employee, "2026-06-03", "09:00", "18:00")
    assign_range(browser, [employee], night_shift, "2026-06-02")

    page = browser.submit(f"/shifts/{night_shift.id}", end="10:00")

    assert "would overlap" in page.errors[0]


@pytest.mark.parametrize(
    ("break_start", "break_end", "errors"),
    [
        ("23:30", "00:30", []),
        ("12:00", "13:00", ["The break must start and end within the shift."]),
        ("02:00", "", ["Give both the start and the end of the break, or neither."]),
    ],
)
def test_break_must_be_inside_the_shift(browser, break_start, break_end, errors):
    page = browser.submit(
        "/shifts/new",
        name="Night",
        start="22:00",
        end="06:00",
        break_start=break_start,
        break_end=break_end,
    )

    assert page.errors == errors


def test_unused_shift_can_be_deleted(browser, day_shift):
    browser.post(f"/shifts/{day_shift.id}/delete")

    assert db.session.scalar(select(Shift)) is None


def test_rostered_shift_cannot_be_deleted(browser, employee):
    page = browser.post(f"/shifts/{assign_shift(employee, '2026-06-02').id}/delete")

    assert page.errors == ["This shift is on the roster, so it cannot be deleted."]
