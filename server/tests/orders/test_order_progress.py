from tests.support.client import run_concurrently
from tests.support.production import (
    cancel_order,
    create_order,
    format_time,
    get_field_error,
    get_order,
    patch_order,
    post_batch,
)


def test_setting_the_total_to_the_quantity_completes_the_order(planner_client):
    order = create_order(planner_client)
    post_batch(planner_client, order, 90)

    assert patch_order(planner_client, order, doneQty=100).json["status"] == "done"


def test_batches_of_5_and_3_complete_a_quantity_of_8(planner_client):
    order = create_order(planner_client, qty=8)

    statuses = [post_batch(planner_client, order, qty).json["status"] for qty in (5, 3)]

    assert statuses == ["inProduction", "done"]


def test_lowering_the_total_reopens_the_order(planner_client):
    order = create_order(planner_client)
    post_batch(planner_client, order, 100)

    reopened = patch_order(planner_client, order, doneQty=99).json

    assert (reopened["status"], reopened["isOpen"]) == ("inProduction", True)


def test_lowering_the_quantity_to_the_output_completes_the_order(planner_client):
    order = create_order(planner_client)
    post_batch(planner_client, order, 60)

    assert patch_order(planner_client, order, qty=60).json["status"] == "done"


def test_a_total_above_the_quantity_is_refused(planner_client):
    order = create_order(planner_client)

    response = patch_order(planner_client, order, doneQty=101)

    assert get_field_error(response) == (422, "doneQty", "outputAboveQty")
    assert get_order(planner_client, order) == order


def test_a_batch_above_the_remainder_is_refused(planner_client):
    order = post_batch(planner_client, create_order(planner_client), 90).json

    response = post_batch(planner_client, order, 11)

    assert get_field_error(response) == (422, "qty", "batchAboveRemaining")
    assert get_order(planner_client, order) == order


def test_a_quantity_below_the_output_is_refused(planner_client):
    order = post_batch(planner_client, create_order(planner_client), 90).json

    response = patch_order(planner_client, order, qty=89, customer="Metro Carts")

    assert get_field_error(response) == (422, "qty", "qtyBelowOutput")
    assert get_order(planner_client, order) == order


def test_a_cancelled_order_accepts_no_output(planner_client):
    order = create_order(planner_client)
    cancel_order(planner_client, order)

    assert post_batch(planner_client, order, 1).json["code"] == "orderCancelled"


def test_simultaneous_batches_add_up(planner_client):
    order = create_order(planner_client)

    run_concurrently(20, lambda _: post_batch(planner_client, order, 3))

    assert get_order(planner_client, order)["doneQty"] == 60


def test_the_log_lists_each_change_with_who_and_when(
    planner, planner_client, admin, admin_client, clock
):
    order = create_order(planner_client)
    post_batch(planner_client, order, 40)
    clock.set("2026-06-01T10:30")
    patch_order(admin_client, order, doneQty=35)

    entries = planner_client.get(f"/orders/{order['id']}/progress").json["items"]

    assert [
        (entry["employee"]["id"], entry["createdAt"], entry["kind"], entry["qtyChange"])
        for entry in entries
    ] == [
        (str(admin.id), format_time("10:30"), "total", -5),
        (str(planner.id), format_time("09:00"), "batch", 40),
    ]
