import pytest

from shiftline.employees.models import Role
from tests.support.builders import create_employee
from tests.support.client import run_concurrently
from tests.support.production import (
    ORDER_BODY,
    cancel_order,
    create_order,
    get_field_error,
    get_order,
    patch_order,
    post_batch,
)


def test_a_new_order_is_received_and_unscheduled(planner_client):
    order = create_order(planner_client)

    assert (order["status"], order["doneQty"], order["unscheduledQty"]) == ("received", 0, 100)


def test_numbers_restart_with_the_local_year(planner_client, clock):
    clock.set("2026-12-31T23:59")
    numbers = [create_order(planner_client)["number"] for _ in range(2)]
    clock.advance(minutes=1)
    numbers.append(create_order(planner_client)["number"])

    assert numbers == ["MO-2026-0001", "MO-2026-0002", "MO-2027-0001"]


def test_each_company_has_its_own_numbers(planner_client, sign_in, other_company):
    create_order(planner_client)
    other_client = sign_in(create_employee(other_company, Role.PLANNER))

    assert create_order(other_client)["number"] == "MO-2026-0001"


def test_simultaneous_orders_get_distinct_numbers(planner_client):
    numbers = run_concurrently(20, lambda _: create_order(planner_client)["number"])

    assert sorted(numbers) == [f"MO-2026-{sequence:04}" for sequence in range(1, 21)]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("qty", 0, "greaterThanEqual"),
        ("qty", -5, "greaterThanEqual"),
        ("qty", 1.5, "intType"),
        ("qty", 10**12, "lessThanEqual"),
        ("customer", "  ", "stringTooShort"),
        ("product", "x" * 101, "stringTooLong"),
        ("dueDate", "9999-01-01", "yearOutOfRange"),
    ],
)
def test_invalid_input_names_its_field_and_stores_nothing(
    planner_client, field, value, expected_code
):
    response = planner_client.post("/orders", json=ORDER_BODY | {field: value})

    assert get_field_error(response) == (422, field, expected_code)
    assert planner_client.get("/orders").json["items"] == []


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
