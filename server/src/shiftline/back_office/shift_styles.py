"""How a shift appears in a roster cell, which has room for two letters."""

from dataclasses import dataclass

from shiftline.attendance.models import Shift
from shiftline.back_office.formatting import TONES
from shiftline.rostering.shifts import list_shifts


@dataclass(frozen=True)
class ShiftStyle:
    shift: Shift
    code: str
    tone: str


def list_shift_styles() -> list[ShiftStyle]:
    """The code is the name's first letter, numbered where several shifts share it."""
    shifts = list_shifts()
    initials = [shift.name[0].upper() for shift in shifts]
    styles = []
    for index, (shift, initial) in enumerate(zip(shifts, initials, strict=True)):
        number = initials[: index + 1].count(initial) if initials.count(initial) > 1 else ""
        styles.append(ShiftStyle(shift, f"{initial}{number}", TONES[index % len(TONES)]))
    return styles
