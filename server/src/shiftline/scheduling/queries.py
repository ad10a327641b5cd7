"""Reads of the schedule: one day, a conflicting job, and the next free interval."""

from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from shiftline.core.database import db
from shiftline.core.dates import ONE_DAY, get_day_start, get_overlap
from shiftline.core.errors import ConflictError
from shiftline.orders.models import JobStatus, ProductionLine, ScheduleJob
from shiftline.orders.schemas import JobSummary
from shiftline.scheduling.lines import get_line_by_name, list_lines
from shiftline.scheduling.schemas import (
    MAX_JOB_DURATION,
    DaySchedule,
    FreeInterval,
    FreeIntervalQuery,
    LineLoad,
)

OVERRUN_LOOKBACK = timedelta(days=31)


def select_overlapping_jobs(start: datetime, end: datetime) -> Select[ScheduleJob]:
    return (
        select(ScheduleJob)
        .where(ScheduleJob.starts_at < end, ScheduleJob.ends_at > start)
        # Implied by the maximum job duration; it bounds the index scan on `ends_at`.
        .where(ScheduleJob.ends_at < end + MAX_JOB_DURATION)
        .options(joinedload(ScheduleJob.order, innerjoin=True))
        .order_by(ScheduleJob.starts_at)
    )


def calculate_load(jobs: list[ScheduleJob], start: datetime, end: datetime) -> float:
    durations = (get_overlap(job.starts_at, job.ends_at, start, end) for job in jobs)
    return sum(durations, timedelta()) / (end - start)


def find_overrunning_job(day_start: datetime) -> JobSummary | None:
    statement = select_overlapping_jobs(day_start - OVERRUN_LOOKBACK, day_start).where(
        ScheduleJob.status == JobStatus.RUNNING, ScheduleJob.ends_at <= day_start
    )
    job = db.session.scalar(statement.limit(1))
    return JobSummary.from_job(job) if job else None


def get_day_schedule(day: date, zone: ZoneInfo, now: datetime) -> DaySchedule:
    """Return the jobs that overlap `day`. A removed line appears only if it has one of them."""
    start, end = get_day_start(day, zone), get_day_start(day + ONE_DAY, zone)
    jobs = db.session.scalars(select_overlapping_jobs(start, end)).all()
    lines = {*list_lines(), *(job.line for job in jobs)}
    line_loads = [
        LineLoad(
            id=line.id,
            name=line.name,
            active=line.active,
            load=calculate_load([job for job in jobs if job.line is line], start, end),
        )
        for line in sorted(lines, key=lambda line: (not line.active, line.position, line.name))
    ]
    return DaySchedule(
        date=day,
        start=start,
        end=end,
        lines=line_loads,
        items=[JobSummary.from_job(job) for job in jobs],
        overrunning_job=find_overrunning_job(start) if start <= now < end else None,
    )


def get_conflicting_job(
    line: ProductionLine, start: datetime, end: datetime, ignored_job_id: UUID | None
) -> ScheduleJob:
    statement = select_overlapping_jobs(start, end).where(
        ScheduleJob.line_id == line.id, ScheduleJob.id != ignored_job_id
    )
    return db.session.scalars(statement.limit(1)).one()


def find_free_interval(
    line: ProductionLine,
    earliest_start: datetime,
    duration: timedelta,
    ignored_job_id: UUID | None = None,
) -> FreeInterval:
    """Return the line's first gap of `duration` that starts at or after `earliest_start`."""
    later_jobs = db.session.execute(
        select(ScheduleJob.starts_at, ScheduleJob.ends_at)
        .where(
            ScheduleJob.line_id == line.id,
            ScheduleJob.ends_at > earliest_start,
            ScheduleJob.id != ignored_job_id,
        )
        .order_by(ScheduleJob.ends_at)
    ).all()
    start = earliest_start
    for job_start, job_end in later_jobs:
        if start + duration <= job_start:
            break
        start = job_end
    return FreeInterval(line=line.name, start=start, end=start + duration)


def find_earliest_free_interval(query: FreeIntervalQuery) -> FreeInterval:
    lines = [get_line_by_name(query.line)] if query.line else list_lines()
    if not lines:
        raise ConflictError("noLines", "The company has no production line")
    duration = timedelta(minutes=query.duration_minutes)
    intervals = [find_free_interval(line, query.earliest_start, duration) for line in lines]
    return min(intervals, key=lambda interval: interval.start)
