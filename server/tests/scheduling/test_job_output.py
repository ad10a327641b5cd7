from tests.support.production import (
    create_job,
    create_order,
    finish_job,
    get_field_error,
    get_order,
    patch_job,
    patch_order,
    post_batch,
)


def test_a_job_asks_only_for_output_that_is_not_reported(planner_client, order, job):
    detail = post_batch(planner_client, order, 45).json

    assert detail["jobs"][0]["unreportedQty"] == 15


def test_a_repeated_finish_counts_its_output_once(planner_client, order, job):
    finish_job(planner_client, job, outputQty=30)
    patch_job(planner_client, job, status="finished", outputQty=30)

    assert get_order(planner_client, order)["doneQty"] == 30


def test_finishing_with_a_stale_order_version_is_refused(planner_client, order, job):
    post_batch(planner_client, order, 20)

    response = finish_job(planner_client, job, outputQty=60, orderVersion=order["version"])

    assert response.json["code"] == "staleVersion"


def test_finishing_with_too_much_output_leaves_the_job_running(planner_client, order, job):
    response = finish_job(planner_client, job, outputQty=101)

    assert get_field_error(response) == (422, "outputQty", "batchAboveRemaining")
    assert get_order(planner_client, order)["jobs"][0]["status"] == "running"


def test_the_shortfall_of_a_finished_job_becomes_unscheduled(planner_client, order, job):
    finish_job(planner_client, job, outputQty=50)

    assert get_order(planner_client, order)["unscheduledQty"] == 50


def test_output_of_an_unfinished_job_is_not_covered_twice(planner_client, order, job):
    detail = post_batch(planner_client, order, 45).json

    assert (detail["scheduledQty"], detail["unscheduledQty"]) == (15, 40)


def test_output_before_the_first_job_is_not_credited_to_it(planner_client, order):
    post_batch(planner_client, order, 30)
    create_job(planner_client, order, "08:00", "12:00", qty=70)

    detail = get_order(planner_client, order)

    assert (detail["unscheduledQty"], detail["jobs"][0]["unreportedQty"]) == (0, 70)


def test_output_of_the_next_job_does_not_cover_an_earlier_shortfall(planner_client):
    order = create_order(planner_client, qty=200)
    first_job = create_job(planner_client, order, "06:00", "08:00", qty=60)
    create_job(planner_client, order, "08:00", "12:00", qty=50)
    finish_job(planner_client, first_job, outputQty=50)

    detail = post_batch(planner_client, order, 20).json

    assert (detail["unscheduledQty"], detail["jobs"][1]["unreportedQty"]) == (100, 30)


def test_a_corrected_total_counts_toward_the_unfinished_job(planner_client, order, job):
    post_batch(planner_client, order, 90)

    detail = patch_order(planner_client, order, doneQty=9).json

    assert (detail["unscheduledQty"], detail["jobs"][0]["unreportedQty"]) == (40, 51)
