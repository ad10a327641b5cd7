import pytest

from tests.support.production import (
    cancel_order,
    create_order,
    get_field_error,
    get_order,
    patch_order,
    post_batch,
)


def test_an_edit_changes_only_the_given_fields(planner_client):
    order = create_order(planner_client)

    edited = patch_order(planner_client, order, product="Latch set").json

    assert edited == order | {"product": "Latch set", "version": 2}


def test_an_edit_of_a_stale_version_is_refused(planner_client):
    order = create_order(planner_client)
    post_batch(planner_client, order, 5)

    response = patch_order(planner_client, order, doneQty=3, version=order["version"])

    assert (response.status_code, response.json["code"]) == (409, "staleVersion")
    assert get_order(planner_client, order)["doneQty"] == 5


def test_a_cancelled_order_cannot_be_edited(planner_client):
    order = create_order(planner_client)
    cancel_order(planner_client, order)

    assert patch_order(planner_client, order, qty=5).json["code"] == "orderCancelled"


def test_a_done_order_cannot_be_cancelled(planner_client):
    order = create_order(planner_client)
    post_batch(planner_client, order, 100)

    assert cancel_order(planner_client, order).json["code"] == "orderDone"


def test_an_edit_to_the_cancelled_status_cancels_the_order(planner_client):
    order = create_order(planner_client)

    assert patch_order(planner_client, order, status="cancelled").json["status"] == "cancelled"


@pytest.mark.parametrize("status", ["received", "done"])
def test_an_edit_may_state_the_previous_or_resulting_status(planner_client, status):
    order = create_order(planner_client)

    assert patch_order(planner_client, order, doneQty=100, status=status).json["status"] == "done"


def test_an_edit_cannot_set_a_derived_status(planner_client):
    order = create_order(planner_client)

    response = patch_order(planner_client, order, status="done")

    assert get_field_error(response) == (422, "status", "derivedStatus")
    assert get_order(planner_client, order) == order
