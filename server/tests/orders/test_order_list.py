import pytest

from tests.support.production import (
    cancel_order,
    create_job,
    create_lines,
    create_order,
    get_order,
    post_batch,
)


def list_products(client, **query):
    return [order["product"] for order in client.get("/orders", query_string=query).json["items"]]


@pytest.fixture
def mixed_orders(planner_client, company):
    """One order of each kind, with the kind as its product. Today is 2026-06-01."""
    create_lines(company, "Line A")
    create_order(planner_client, product="new", dueDate="2026-06-20")
    create_order(planner_client, product="overdue", dueDate="2026-05-30")
    on_time = create_order(planner_client, product="on time", dueDate="2026-06-01")
    create_job(planner_client, on_time, "22:00", "2026-06-02T00:00", qty=100)
    late = create_order(planner_client, product="ends late", dueDate="2026-06-02")
    create_job(planner_client, late, "2026-06-02T22:00", "2026-06-03T06:00", qty=100)
    done = create_order(planner_client, product="done", dueDate="2026-05-01")
    post_batch(planner_client, done, 100)
    cancel_order(planner_client, create_order(planner_client, product="cancelled"))


@pytest.mark.usefixtures("mixed_orders")
@pytest.mark.parametrize(
    ("query", "expected_products"),
    [
        ({}, ["cancelled", "done", "ends late", "on time", "overdue", "new"]),
        ({"status": "scheduled"}, ["ends late", "on time"]),
        ({"filter": "open"}, ["overdue", "on time", "ends late", "new"]),
        ({"filter": "unscheduled"}, ["overdue", "new"]),
        ({"filter": "atRisk"}, ["overdue", "ends late"]),
    ],
)
def test_the_list_is_filtered_and_sorted(planner_client, query, expected_products):
    assert list_products(planner_client, **query) == expected_products


@pytest.mark.usefixtures("mixed_orders")
def test_the_counts_match_the_filters(planner_client):
    assert planner_client.get("/orders/counts").json == {
        "openCount": 4,
        "unscheduledCount": 2,
        "atRiskCount": 2,
        "earliestUnscheduledDueDate": "2026-05-30",
    }


@pytest.mark.usefixtures("mixed_orders")
def test_only_at_risk_orders_state_a_risk(planner_client):
    orders = planner_client.get("/orders").json["items"]

    assert {order["product"]: order["risk"] for order in orders if order["risk"]} == {
        "overdue": {"kind": "overdue", "dayCount": 2},
        "ends late": {"kind": "endsAfterDueDate", "dayCount": 1},
    }


def test_an_order_becomes_overdue_at_local_midnight(planner_client, clock):
    order = create_order(planner_client, dueDate="2026-06-01")
    clock.set("2026-06-02T00:00")

    assert get_order(planner_client, order)["risk"] == {"kind": "overdue", "dayCount": 1}


@pytest.mark.parametrize(
    ("search", "expected_products"),
    [
        ("2026-0002", ["六角螺絲"]),
        ("hARBOR", ["Hinge bracket"]),
        ("inge br", ["Hinge bracket"]),
        ("螺絲", ["六角螺絲"]),
        ("Hi", ["Hinge bracket"]),
        ("%", ["100% cotton strap"]),
        ("_", []),
        ("\\", []),
    ],
)
def test_search_matches_literal_text_in_any_case(planner_client, search, expected_products):
    create_order(planner_client)
    create_order(planner_client, customer="大同五金", product="六角螺絲")
    create_order(planner_client, customer="Metro Carts", product="100% cotton strap")

    assert list_products(planner_client, search=search) == expected_products


def test_search_matches_a_number_without_its_year(planner_client):
    for product in "ab":
        create_order(planner_client, product=product)

    assert list_products(planner_client, search="mo-0002") == ["b"]


def test_an_order_added_between_pages_repeats_no_row(planner_client):
    for product in "abc":
        create_order(planner_client, product=product)
    cursor = planner_client.get("/orders?limit=2").json["nextCursor"]
    create_order(planner_client, product="d")

    assert list_products(planner_client, cursor=cursor) == ["a"]


def test_suggestions_are_distinct_matches_of_one_field_newest_first(planner_client):
    for customer in ["Harbor Fittings", "Metro Carts", "Harbor Fittings", "Sharp Tools"]:
        create_order(planner_client, customer=customer, product="Hardware kit")

    response = planner_client.get("/orders/suggestions?field=customer&search=har")

    assert response.json["items"] == ["Sharp Tools", "Harbor Fittings"]
