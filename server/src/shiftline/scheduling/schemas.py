from datetime import date, datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from shiftline.core.schemas import CalendarDate, NoNul, Schema, Timestamp
from shiftline.orders.models import JobStatus
from shiftline.orders.schemas import JobSummary, OutputQuantity, Quantity, Version

MAX_JOB_DURATION = timedelta(days=31)

LineName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40), NoNul
]


class LineInput(Schema):
    name: LineName


class LineSummary(Schema):
    id: UUID
    name: str


class LineList(Schema):
    items: list[LineSummary]


class JobCreateBody(Schema):
    order_id: UUID
    line: LineName
    start: Timestamp
    end: Timestamp
    qty: Quantity


class JobUpdateBody(Schema):
    """An omitted field keeps its value."""

    line: LineName | None = None
    start: Timestamp | None = None
    end: Timestamp | None = None
    qty: Quantity | None = None
    status: JobStatus | None = None
    output_qty: OutputQuantity | None = Field(
        default=None, description="With status finished: output that is not reported yet"
    )
    version: Version | None = None
    order_version: Version | None = None


class DayScheduleQuery(Schema):
    date: CalendarDate | None = None


class LineLoad(LineSummary):
    active: bool
    load: float = Field(description="The fraction of the day that jobs occupy")


class DaySchedule(Schema):
    date: date
    start: datetime
    end: datetime
    lines: list[LineLoad]
    items: list[JobSummary]
    overrunning_job: JobSummary | None = Field(
        description="For today: the oldest running job that was to end in the 31 days before"
    )


class FreeIntervalQuery(Schema):
    line: LineName | None = Field(default=None, description="Omit it for the earliest line")
    earliest_start: Timestamp
    duration_minutes: int = Field(ge=1, le=MAX_JOB_DURATION // timedelta(minutes=1))


class FreeInterval(Schema):
    line: str
    start: datetime
    end: datetime


class LineBusyParams(Schema):
    """The `params` of the 409 error whose `code` is lineBusy."""

    conflicting_job: JobSummary
    next_free_interval: FreeInterval
