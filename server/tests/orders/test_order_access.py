import pytest

from shiftline.employees.models import Role
from tests.support.builders import create_employee
from tests.support.production import (
    ORDER_BODY,
    cancel_order,
    create_order,
    get_order,
    patch_order,
    post_batch,
)
from tests.support.sockets import connect_socket, read_topics


@pytest.mark.parametrize("path", ["/orders", "/orders/counts", "/schedule-jobs"])
def test_an_employee_cannot_read(employee_client, path):
    assert employee_client.get(path).status_code == 403


def test_a_supervisor_can_read(planner_client, supervisor_client):
    order = create_order(planner_client)

    assert get_order(supervisor_client, order) == order


def test_an_employee_with_a_direct_report_can_read(company, employee, employee_client):
    create_employee(company, supervisor=employee)

    assert employee_client.get("/orders").status_code == 200


def test_a_supervisor_cannot_write(planner_client, supervisor_client):
    order = create_order(planner_client)

    responses = [
        supervisor_client.post("/orders", json=ORDER_BODY),
        patch_order(supervisor_client, order, qty=5),
        post_batch(supervisor_client, order, 5),
        cancel_order(supervisor_client, order),
    ]

    assert [response.status_code for response in responses] == [403] * 4


def test_another_company_sees_no_order(planner_client, sign_in, other_company):
    order = create_order(planner_client)
    other_client = sign_in(create_employee(other_company, Role.PLANNER))

    assert get_order(other_client, order)["code"] == "notFound"
    assert other_client.get("/orders").json["items"] == []
    assert other_client.get("/orders/counts").json["openCount"] == 0
    assert other_client.get("/orders/suggestions?field=customer").json["items"] == []


@pytest.mark.parametrize("role", [Role.SUPERVISOR, Role.PLANNER, Role.ADMIN])
def test_a_reader_receives_the_invalidation(planner_client, sign_in, company, role):
    socket = connect_socket(sign_in(create_employee(company, role)))

    create_order(planner_client)

    assert read_topics(socket) == {"orders", "schedule"}


def test_an_employee_with_a_direct_report_receives_the_invalidation(
    planner_client, company, employee, employee_client
):
    create_employee(company, supervisor=employee)
    socket = connect_socket(employee_client)

    create_order(planner_client)

    assert read_topics(socket) == {"orders", "schedule"}


def test_an_employee_receives_no_invalidation(planner_client, employee_client):
    socket = connect_socket(employee_client)

    create_order(planner_client)

    assert read_topics(socket) == set()


def test_another_company_receives_no_invalidation(planner_client, sign_in, other_company):
    socket = connect_socket(sign_in(create_employee(other_company, Role.PLANNER)))

    create_order(planner_client)

    assert read_topics(socket) == set()
