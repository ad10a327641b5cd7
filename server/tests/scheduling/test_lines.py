import pytest

from shiftline.core.errors import ConflictError, InvalidFieldError
from shiftline.core.scope import set_company_scope
from shiftline.scheduling.lines import (
    create_line,
    list_lines,
    move_line,
    remove_line,
    rename_line,
)
from shiftline.scheduling.schemas import LineInput
from tests.support.production import create_job, finish_job, post_job


@pytest.fixture(autouse=True)
def company_scope(company):
    set_company_scope(company.id)


def list_line_names():
    return [line.name for line in list_lines()]


def test_a_new_line_is_listed_last(planner_client):
    create_line(LineInput(name="Assembly"))

    items = planner_client.get("/production-lines").json["items"]

    assert [item["name"] for item in items] == ["Line A", "Line B", "Assembly"]


def test_a_name_that_differs_only_in_case_is_refused(lines):
    with pytest.raises(InvalidFieldError, match="another production line"):
        rename_line(lines[1].id, LineInput(name="line a"))


def test_a_renamed_line_keeps_its_jobs(planner_client, order, lines):
    create_job(planner_client, order, "08:00", "12:00")

    rename_line(lines[0].id, LineInput(name="Press"))

    assert planner_client.get("/schedule-jobs").json["items"][0]["line"] == "Press"


@pytest.mark.parametrize(
    ("offset", "expected_names"), [(1, ["Line B", "Line A"]), (-1, ["Line A", "Line B"])]
)
def test_a_line_moves_within_the_list(lines, offset, expected_names):
    move_line(lines[0].id, offset)

    assert list_line_names() == expected_names


def test_a_line_with_a_planned_job_cannot_be_removed(planner_client, order, lines):
    create_job(planner_client, order, "08:00", "12:00")

    with pytest.raises(ConflictError, match="1 planned or running"):
        remove_line(lines[0].id)


def test_a_removed_line_accepts_no_job(planner_client, order, lines):
    remove_line(lines[0].id)

    assert post_job(planner_client, order, "08:00", "12:00").json["code"] == "unknownLine"


def test_a_removed_line_stays_on_the_days_of_its_jobs(planner_client, order, lines):
    finish_job(planner_client, create_job(planner_client, order, "08:00", "12:00"))

    remove_line(lines[0].id)

    day_lines = planner_client.get("/schedule-jobs").json["lines"]
    assert [(line["name"], line["active"]) for line in day_lines] == [
        ("Line B", True),
        ("Line A", False),
    ]
