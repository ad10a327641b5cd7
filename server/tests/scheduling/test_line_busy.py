from collections import Counter

import pytest

from tests.support.client import run_concurrently
from tests.support.production import (
    cancel_order,
    create_job,
    create_order,
    format_time,
    get_order,
    move_job,
    patch_job,
    post_job,
)


def build_interval(line, start, end):
    return {"line": line, "start": format_time(start), "end": format_time(end)}


@pytest.mark.parametrize(
    ("start", "end"),
    [("10:00", "11:00"), ("07:00", "08:01"), ("11:59", "13:00"), ("07:00", "13:00")],
)
def test_an_overlap_is_refused_and_changes_nothing(planner_client, order, start, end):
    create_job(planner_client, order, "08:00", "12:00")
    other_order = create_order(planner_client)

    response = post_job(planner_client, other_order, start, end)

    assert (response.status_code, response.json["message"]) == (409, "Line busy")
    assert get_order(planner_client, other_order) == other_order


def test_line_busy_names_the_conflicting_job(planner_client, order):
    job = create_job(planner_client, order, "08:00", "12:00")

    response = post_job(planner_client, order, "10:00", "11:00")

    assert response.json["params"]["conflictingJob"] == job


def test_line_busy_offers_the_first_gap_that_is_long_enough(planner_client, order):
    for start, end in [("08:00", "12:00"), ("12:30", "14:00"), ("15:00", "16:00")]:
        create_job(planner_client, order, start, end)

    response = post_job(planner_client, order, "10:00", "11:00")

    assert response.json["params"]["nextFreeInterval"] == build_interval("Line A", "14:00", "15:00")


def test_the_offer_for_a_move_counts_the_old_interval_as_free(planner_client, order):
    create_job(planner_client, order, "08:00", "12:00")
    job = create_job(planner_client, order, "12:30", "14:30")

    response = move_job(planner_client, job, "11:00", "13:00")

    assert response.json["params"]["nextFreeInterval"] == build_interval("Line A", "12:00", "14:00")


def test_adjacent_jobs_both_save(planner_client, order):
    create_job(planner_client, order, "10:30", "11:00")

    assert post_job(planner_client, order, "11:00", "11:30").status_code == 201


def test_the_same_interval_is_free_on_another_line(planner_client, order):
    create_job(planner_client, order, "08:00", "12:00")

    assert post_job(planner_client, order, "08:00", "12:00", line="Line B").status_code == 201


def test_a_job_moves_onto_part_of_its_own_interval(planner_client, order):
    job = create_job(planner_client, order, "08:00", "12:00")

    assert move_job(planner_client, job, "10:00", "14:00").json["start"] == format_time("10:00")


def test_a_refused_move_to_another_line_leaves_the_job_unchanged(planner_client, order):
    create_job(planner_client, order, "08:00", "12:00")
    job = create_job(planner_client, order, "09:00", "10:00", line="Line B")

    response = patch_job(planner_client, job, line="Line A")

    assert response.json["code"] == "lineBusy"
    assert job in planner_client.get("/schedule-jobs").json["items"]


def test_one_of_20_simultaneous_overlapping_jobs_saves(planner_client):
    orders = [create_order(planner_client) for _ in range(20)]

    statuses = run_concurrently(
        20,
        lambda index: (
            post_job(planner_client, orders[index], f"08:{index:02}", "12:00").status_code
        ),
    )

    assert Counter(statuses) == {201: 1, 409: 19}


def test_two_jobs_that_swap_lines_at_once_are_both_refused(planner_client):
    line_names = ["Line A", "Line B"]
    jobs = [
        create_job(planner_client, create_order(planner_client), "08:00", "12:00", line=name)
        for name in line_names
    ]

    statuses = run_concurrently(
        2,
        lambda index: (
            patch_job(planner_client, jobs[index], line=line_names[1 - index]).status_code
        ),
    )

    assert statuses == [409, 409]


def test_a_cancellation_during_scheduling_leaves_no_job(planner_client, order):
    def cancel_or_schedule(hour):
        if hour == 5:
            return cancel_order(planner_client, order).status_code
        return post_job(planner_client, order, f"{hour:02}:00", f"{hour:02}:30").status_code

    statuses = run_concurrently(10, cancel_or_schedule)

    assert set(statuses) <= {200, 201, 409}
    assert get_order(planner_client, order)["jobs"] == []


def test_the_free_interval_is_on_the_line_that_is_free_first(planner_client, order):
    create_job(planner_client, order, "08:00", "12:00")
    create_job(planner_client, order, "09:30", "11:00", line="Line B")
    query = {"earliestStart": format_time("09:00"), "durationMinutes": 60}

    response = planner_client.get("/schedule-jobs/free-interval", query_string=query)

    assert response.json == build_interval("Line B", "11:00", "12:00")
