import pytest

from tests.support.builders import save_record
from tests.support.production import create_job, create_order


def get_day(client, date):
    return client.get("/schedule-jobs", query_string={"date": date}).json


@pytest.mark.parametrize("date", ["2026-06-01", "2026-06-02"])
def test_a_night_job_shows_on_both_days(planner_client, order, date):
    job = create_job(planner_client, order, "22:00", "2026-06-02T06:00")

    assert get_day(planner_client, date)["items"] == [job]


def test_a_job_that_ends_at_midnight_is_not_on_the_next_day(planner_client, order):
    create_job(planner_client, order, "22:00", "2026-06-02T00:00")

    assert get_day(planner_client, "2026-06-02")["items"] == []


def test_a_job_of_the_maximum_length_shows_on_its_first_day(planner_client, order):
    job = create_job(planner_client, order, "23:59", "2026-07-02T23:59")

    assert get_day(planner_client, "2026-06-01")["items"] == [job]


def test_load_counts_only_the_part_of_a_job_inside_the_day(planner_client, order):
    create_job(planner_client, order, "22:00", "2026-06-02T06:00")

    lines = get_day(planner_client, "2026-06-02")["lines"]

    assert [(line["name"], line["load"]) for line in lines] == [("Line A", 0.25), ("Line B", 0)]


def test_a_day_has_23_hours_when_daylight_saving_starts(planner_client, company):
    company.timezone = "America/New_York"
    save_record(company)

    day = get_day(planner_client, "2026-03-08")

    assert (day["start"], day["end"]) == ("2026-03-08T05:00:00Z", "2026-03-09T04:00:00Z")


def test_the_statement_count_does_not_grow_with_jobs(planner_client, statements):
    statement_counts = []
    for hour in range(10, 14):
        create_job(planner_client, create_order(planner_client), f"{hour}:00", f"{hour}:30")
        statements.clear()
        get_day(planner_client, "2026-06-01")
        statement_counts.append(len(statements))

    assert len(set(statement_counts)) == 1


@pytest.mark.parametrize(
    ("end", "status", "date", "is_expected"),
    [
        ("23:00", "running", "2026-06-02", True),
        ("23:00", "planned", "2026-06-02", False),
        ("23:00", "running", "2026-06-03", False),
        ("2026-06-02T06:00", "running", "2026-06-02", False),
    ],
    ids=["running", "not started", "not today", "already on the timeline"],
)
def test_today_names_a_running_job_of_an_earlier_day(
    planner_client, order, clock, end, status, date, is_expected
):
    job = create_job(planner_client, order, "22:00", end)
    job = planner_client.patch(f"/schedule-jobs/{job['id']}", json={"status": status}).json
    clock.set("2026-06-02T09:00")

    assert get_day(planner_client, date)["overrunningJob"] == (job if is_expected else None)
