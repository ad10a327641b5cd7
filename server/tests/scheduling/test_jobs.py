import pytest

from shiftline.employees.models import Role
from tests.support.builders import create_employee
from tests.support.production import (
    cancel_order,
    finish_job,
    format_time,
    get_field_error,
    get_order,
    move_job,
    patch_job,
    post_batch,
    post_job,
)


@pytest.mark.usefixtures("job")
def test_the_first_job_schedules_part_of_the_order(planner_client, order):
    detail = get_order(planner_client, order)

    assert detail["status"] == "scheduled"
    assert (detail["scheduledQty"], detail["unscheduledQty"]) == (60, 40)


@pytest.mark.parametrize(
    ("overrides", "expected_field", "expected_code"),
    [
        ({"line": "Line Z"}, "line", "unknownLine"),
        ({"end": "08:00"}, "end", "endNotAfterStart"),
        ({"end": "07:00"}, "end", "endNotAfterStart"),
        ({"end": "2026-07-02T08:01"}, "end", "jobTooLong"),
        ({"qty": 0}, "qty", "greaterThanEqual"),
        ({"qty": 2.5}, "qty", "intType"),
        ({"qty": 101}, "qty", "jobQtyAboveOrder"),
    ],
)
def test_an_invalid_job_names_its_field_and_changes_nothing(
    planner_client, order, overrides, expected_field, expected_code
):
    response = post_job(planner_client, order, **{"start": "08:00", "end": "12:00"} | overrides)

    assert get_field_error(response) == (422, expected_field, expected_code)
    assert get_order(planner_client, order) == order


def test_a_cancelled_order_cannot_be_scheduled(planner_client, order):
    cancel_order(planner_client, order)

    response = post_job(planner_client, order, "08:00", "12:00")

    assert (response.status_code, response.json["code"]) == (409, "orderCancelled")


def test_a_done_order_cannot_be_scheduled(planner_client, order):
    post_batch(planner_client, order, 100)

    assert post_job(planner_client, order, "08:00", "12:00").json["code"] == "orderDone"


def test_a_running_job_puts_the_order_in_production(planner_client, order, job):
    patch_job(planner_client, job, status="running")

    assert get_order(planner_client, order)["status"] == "inProduction"


def test_a_planned_job_cannot_skip_to_finished(planner_client, job):
    assert patch_job(planner_client, job, status="finished").json["code"] == "invalidJobTransition"


def test_a_move_may_repeat_the_current_status(planner_client, job):
    response = move_job(planner_client, job, "13:00", "17:00", status="planned")

    assert response.json["start"] == format_time("13:00")


def test_finishing_early_frees_the_line_from_the_current_minute(planner_client, order, job, clock):
    clock.set("2026-06-01T10:15:30")
    finish_job(planner_client, job)

    assert post_job(planner_client, order, "10:15", "12:00").status_code == 201


@pytest.mark.parametrize("time", ["07:00", "13:00"])
def test_finishing_outside_the_interval_keeps_the_end(planner_client, job, clock, time):
    clock.set(f"2026-06-01T{time}")

    assert finish_job(planner_client, job).json["end"] == job["end"]


def test_a_finished_job_does_not_move(planner_client, job):
    finish_job(planner_client, job)

    assert move_job(planner_client, job, "13:00", "17:00").json["code"] == "jobFinished"


def test_a_move_of_a_stale_version_is_refused(planner_client, job):
    move_job(planner_client, job, "09:00", "13:00")

    response = move_job(planner_client, job, "14:00", "18:00", version=job["version"])

    assert response.json["code"] == "staleVersion"


def test_removing_the_only_job_returns_the_order_to_received(planner_client, order, job):
    planner_client.delete(f"/schedule-jobs/{job['id']}")

    assert get_order(planner_client, order) == order


def test_a_running_job_cannot_be_removed(planner_client, job):
    patch_job(planner_client, job, status="running")

    assert planner_client.delete(f"/schedule-jobs/{job['id']}").json["code"] == "jobNotPlanned"


def test_cancelling_removes_planned_jobs(planner_client, order, job):
    assert cancel_order(planner_client, order).json["jobs"] == []


def test_cancelling_ends_a_running_job_now(planner_client, order, job, clock):
    patch_job(planner_client, job, status="running")
    clock.set("2026-06-01T10:15")

    [ended_job] = cancel_order(planner_client, order).json["jobs"]

    assert (ended_job["status"], ended_job["end"]) == ("finished", format_time("10:15"))


def test_a_supervisor_cannot_change_the_schedule(supervisor_client, order, job):
    responses = [
        post_job(supervisor_client, order, "13:00", "14:00"),
        patch_job(supervisor_client, job, status="running"),
        supervisor_client.delete(f"/schedule-jobs/{job['id']}"),
    ]

    assert [response.status_code for response in responses] == [403] * 3


def test_another_company_cannot_change_a_job(sign_in, other_company, job):
    other_client = sign_in(create_employee(other_company, Role.PLANNER))

    assert patch_job(other_client, job, status="running").status_code == 404
