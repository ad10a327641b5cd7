"""The copy of a shift's times that each roster assignment stores."""

from datetime import date
from typing import Any

from shiftline.attendance.models import Shift, ShiftAssignment
from shiftline.attendance.rules.shifts import schedule_shift
from shiftline.employees.models import Company
from shiftline.employees.service import build_employment_condition

SNAPSHOT_COLUMNS = (
    "shift_id",
    "shift_name",
    "starts_at",
    "ends_at",
    "grace_minutes",
    "break_starts_at",
    "break_ends_at",
)

# An assignment outside the employment is ignored, not deleted, so a corrected date restores it.
IS_WITHIN_EMPLOYMENT = build_employment_condition(ShiftAssignment.date, ShiftAssignment.date)


def build_snapshot(company: Company, shift: Shift | None, day: date) -> dict[str, Any]:
    if shift is None:
        return dict.fromkeys(SNAPSHOT_COLUMNS)
    scheduled = schedule_shift(shift, day, company.zone)
    return {
        "shift_id": shift.id,
        "shift_name": scheduled.name,
        "starts_at": scheduled.start,
        "ends_at": scheduled.end,
        "grace_minutes": scheduled.grace_minutes,
        "break_starts_at": scheduled.break_start,
        "break_ends_at": scheduled.break_end,
    }
