from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from shiftline.attendance.rules.clocking import ClockState, ClockStatus, get_clock_state
from shiftline.attendance.rules.days import Anomaly, DayResult
from shiftline.attendance.rules.records import Timesheet
from shiftline.attendance.timesheets import load_team_timesheets
from shiftline.employees.models import Employee


class MemberStatus(StrEnum):
    IN = "in"
    LATE = "late"
    NOT_IN = "notIn"
    OUT = "out"
    ON_LEAVE = "onLeave"
    NO_SHIFT = "noShift"


class TeamMember(NamedTuple):
    """An employee on their own current work date."""

    id: UUID
    display_name: str
    status: MemberStatus
    day: DayResult


@dataclass(frozen=True)
class TeamCount:
    present: int
    expected: int
    # Expected members with no in, other than those who are on leave now.
    not_in: int
    on_leave: list[str]


def is_on_leave(day: DayResult, now: datetime) -> bool:
    """Report whether leave covers the whole shift, or the part of it that is current or next."""
    if not day.shift or not day.leaves:
        return False
    if day.expected_start is None:
        return True
    if now < day.expected_start:
        return day.expected_start > day.shift.start
    return any(leave.start <= now < leave.end for leave in day.leaves)


def get_member_status(state: ClockState, now: datetime) -> MemberStatus:
    if state.status is ClockStatus.IN:
        return MemberStatus.LATE if Anomaly.LATE in state.day.anomalies else MemberStatus.IN
    if is_on_leave(state.day, now):
        return MemberStatus.ON_LEAVE
    if state.status is ClockStatus.OUT:
        return MemberStatus.OUT
    return MemberStatus.NOT_IN if state.day.shift else MemberStatus.NO_SHIFT


def build_team_member(timesheet: Timesheet, now: datetime) -> TeamMember:
    state = get_clock_state(timesheet, now)
    status = get_member_status(state, now)
    return TeamMember(timesheet.employee_id, timesheet.display_name, status, state.day)


def list_team_members(supervisor: Employee, now: datetime) -> list[TeamMember]:
    timesheets = load_team_timesheets(supervisor, now)
    return [build_team_member(timesheet, now) for timesheet in timesheets]


def count_team(members: Sequence[TeamMember]) -> TeamCount:
    """Members without a shift are left out. Members on leave stay in `expected`."""
    expected = [member for member in members if member.day.shift]
    return TeamCount(
        present=sum(member.day.in_at is not None for member in expected),
        expected=len(expected),
        not_in=sum(member.status is MemberStatus.NOT_IN for member in expected),
        on_leave=[
            member.display_name for member in expected if member.status is MemberStatus.ON_LEAVE
        ],
    )
