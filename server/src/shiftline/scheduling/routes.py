from uuid import UUID

from apiflask import APIBlueprint

from shiftline.auth.routing import route
from shiftline.core.clock import get_current_time
from shiftline.core.dates import get_local_date
from shiftline.employees.models import Employee
from shiftline.orders.access import WRITER_ROLES, require_read_access
from shiftline.orders.schemas import JobSummary
from shiftline.scheduling import lines, queries, service
from shiftline.scheduling.schemas import (
    DaySchedule,
    DayScheduleQuery,
    FreeInterval,
    FreeIntervalQuery,
    JobCreateBody,
    JobUpdateBody,
    LineList,
)

blueprint = APIBlueprint("scheduling", __name__)

JOB_PATH = "/schedule-jobs/<uuid:job_id>"


@route(blueprint, "GET", "/production-lines")
def list_lines(actor: Employee) -> LineList:
    """List the lines that accept jobs."""
    require_read_access(actor)
    return LineList.model_validate({"items": lines.list_lines()})


@route(blueprint, "GET", "/schedule-jobs")
def get_day_schedule(actor: Employee, query: DayScheduleQuery) -> DaySchedule:
    """List the jobs that overlap a date (default: today), with each line's load."""
    require_read_access(actor)
    zone, now = actor.company.zone, get_current_time()
    return queries.get_day_schedule(query.date or get_local_date(now, zone), zone, now)


@route(blueprint, "GET", "/schedule-jobs/free-interval", roles=WRITER_ROLES, errors=[409])
def find_free_interval(actor: Employee, query: FreeIntervalQuery) -> FreeInterval:
    """Find the first gap of a given length, on one line or on any."""
    return queries.find_earliest_free_interval(query)


@route(blueprint, "POST", "/schedule-jobs", roles=WRITER_ROLES, status=201, errors=[404])
def create_job(actor: Employee, body: JobCreateBody) -> JobSummary:
    """Put part of an order on a line.

    An overlap gets 409 "Line busy", with `conflictingJob` and `nextFreeInterval` in `params`.
    """
    return JobSummary.from_job(service.create_job(actor, body))


@route(blueprint, "PATCH", JOB_PATH, roles=WRITER_ROLES, errors=[409])
def update_job(actor: Employee, job_id: UUID, body: JobUpdateBody) -> JobSummary:
    """Move a job, change its quantity or advance its status. An overlap gets "Line busy"."""
    return JobSummary.from_job(service.update_job(actor, job_id, body, get_current_time()))


@route(blueprint, "DELETE", JOB_PATH, roles=WRITER_ROLES, errors=[409])
def delete_job(actor: Employee, job_id: UUID) -> None:
    """Remove a planned job."""
    service.delete_job(actor, job_id)
