from dataclasses import replace
from datetime import date, datetime, timedelta

from hypothesis import given
from hypothesis import strategies as st

from shiftline.attendance.rules.clocking import get_clock_state
from shiftline.attendance.rules.days import calculate_days
from shiftline.attendance.rules.records import PunchKind
from shiftline.attendance.rules.work_dates import assign_work_dates
from shiftline.core.dates import ONE_MINUTE, list_dates
from tests.attendance.builders import build_punch_record, build_shift, build_timesheet
from tests.support.clock import parse_time

# The week includes the start of DST in Prague.
DATES = [day.isoformat() for day in list_dates(date(2026, 3, 26), date(2026, 4, 1))]
FIRST_DATE, LAST_DATE = date(2026, 3, 22), date(2026, 4, 5)
LATER = parse_time("2026-05-01T00:00")

shifts = st.sampled_from(
    [
        build_shift("09:00", "18:00", break_times=("12:00", "13:00")),
        build_shift("22:00", "06:00", break_times=("02:00", "02:30")),
        build_shift("00:00", "08:00", grace_minutes=0),
        build_shift("14:00", "22:00"),
        build_shift("08:00", "08:00"),
    ]
)
times = st.integers(0, 7 * 24 * 60).map(
    lambda minutes: (datetime.fromisoformat("2026-03-26T00:00Z") + minutes * ONE_MINUTE).isoformat()
)
timesheets = st.builds(
    build_timesheet,
    shifts=st.dictionaries(st.sampled_from(DATES), shifts),
    punches=st.lists(st.tuples(st.sampled_from(PunchKind), times), unique=True, max_size=20),
    leaves=st.lists(st.lists(times, min_size=2, max_size=2, unique=True).map(sorted), max_size=1),
    timezone=st.sampled_from(["Asia/Taipei", "Europe/Prague", "America/St_Johns"]),
)


def calculate_all_days(timesheet):
    return calculate_days(timesheet, FIRST_DATE, LAST_DATE, LATER)


@given(timesheets)
def test_every_punch_belongs_to_exactly_one_day(timesheet):
    punch_ids = [punch.id for day in calculate_all_days(timesheet) for punch in day.punches]

    assert sorted(punch_ids) == sorted(punch.id for punch in timesheet.punches)


@given(timesheets, st.randoms())
def test_punch_order_does_not_matter(timesheet, random):
    shuffled = random.sample(timesheet.punches, len(timesheet.punches))

    assert calculate_all_days(replace(timesheet, punches=shuffled)) == calculate_all_days(timesheet)


@given(timesheets)
def test_worked_time_is_within_the_span_of_the_punches(timesheet):
    for day in calculate_all_days(timesheet):
        punch_times = [punch.server_time for punch in day.punches] or [LATER]

        assert 0 <= day.worked_minutes <= (max(punch_times) - min(punch_times)) // ONE_MINUTE


@given(timesheets)
def test_leave_never_exceeds_the_scheduled_time(timesheet):
    assert all(day.leave_minutes <= day.scheduled_minutes for day in calculate_all_days(timesheet))


@given(timesheets)
def test_leave_never_adds_a_late_or_missing_in(timesheet):
    days_without_leave = calculate_all_days(replace(timesheet, leaves=[]))

    for day, baseline in zip(calculate_all_days(timesheet), days_without_leave, strict=True):
        assert {"late", "missingIn"} & set(day.anomalies) <= set(baseline.anomalies)


@given(timesheets, st.integers(1, 48 * 60))
def test_suggested_punch_gets_the_current_work_date(timesheet, elapsed_minutes):
    last_time = max((punch.server_time for punch in timesheet.punches), default=LATER)
    now = last_time + timedelta(minutes=elapsed_minutes)
    state = get_clock_state(timesheet, now)

    punch = build_punch_record(state.suggested_kind, now.isoformat())
    dated_punches = assign_work_dates(replace(timesheet, punches=[*timesheet.punches, punch]))

    assert dated_punches[-1].work_date == state.day.date
