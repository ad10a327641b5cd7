import pytest

from shiftline.employees.models import Role
from tests.support.builders import create_employee
from tests.support.client import run_concurrently
from tests.support.production import (
    ORDER_BODY,
    create_order,
    get_field_error,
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
